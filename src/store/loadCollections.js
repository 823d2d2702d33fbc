import { COLLECTION_NAMES, holdsUserData } from './collections';
import { readCollection } from './collectionStorage';
import { upgradeHistory } from '../domain/upgrade';

function isIntact({ status }) {
  return status === 'valid' || status === 'missing';
}

function collectValues(results) {
  return Object.fromEntries(results.map(({ name, value }) => [name, value]));
}

/**
 * Reads every collection once. A read is never retried: after a failed read, AsyncStorage reports
 * the key as missing until the process restarts.
 *
 * Resolves to the store's `initialState`, the `storedValues` that need no write, and `damagedTexts`,
 * a Map from each backup key to the corrupt text that must be written under it.
 */
export async function loadCollections({ storage, crashReporter }) {
  const results = await Promise.all(
    COLLECTION_NAMES.map(async (name) => ({ name, ...(await readCollection(storage, name)) })),
  );
  const getResult = (name) => results.find((result) => result.name === name);
  const failures = results.filter((result) => !isIntact(result));
  for (const { name, status } of failures) {
    crashReporter.reportError(new Error(`Stored collection ${name} is ${status}`));
  }

  const values = collectValues(results);
  // Onboarding would replace both. A `plan` that equals the default may never have been written.
  const hasOnboardingData = ['plan', 'reminders'].some(
    (name) => getResult(name).status !== 'missing',
  );
  if (!isIntact(getResult('preferences')) && hasOnboardingData) {
    values.preferences = { ...values.preferences, onboarded: true };
  }

  const corruptions = failures.filter(({ status }) => status === 'corrupt');
  for (const { report } of corruptions.filter(({ name }) => holdsUserData(name))) {
    const otherReports = values.damageReports.filter(
      (other) => other.backupKey !== report.backupKey,
    );
    values.damageReports = [...otherReports, report];
  }

  const unreadableNames = failures
    .filter(({ name, status }) => status === 'unreadable' && holdsUserData(name))
    .map(({ name }) => name);

  return {
    initialState: { ...values, ...upgradeHistory(values, new Date()), unreadableNames },
    storedValues: collectValues(results.filter(isIntact)),
    damagedTexts: new Map(corruptions.map(({ report, text }) => [report.backupKey, text])),
  };
}
