import { createI18n } from './i18n/createI18n';
import { commitHistoryChanges } from './store/commitHistoryChanges';
import { createAppStore } from './store/createAppStore';
import { startLanguageSync, startThemeSync } from './sync/appearanceSync';
import { startAppIconSync } from './sync/appIconSync';
import { startClockSync } from './sync/clockSync';
import { startEntitlementSync } from './sync/entitlementSync';
import { startHealthSync } from './sync/healthSync';
import { startReminderSync } from './sync/reminderSync';
import { startStorageSync } from './sync/storageSync';
import { startTimeZoneSync } from './sync/timeZoneSync';
import { startWidgetSync } from './sync/widgetSync';

const SYNC_STARTERS = [
  startClockSync,
  startTimeZoneSync,
  startStorageSync,
  startEntitlementSync,
  startReminderSync,
  startWidgetSync,
  startHealthSync,
  startAppIconSync,
];

/**
 * Loads the stored data and starts everything that runs outside React. While a collection is
 * unreadable, only the language and theme are applied. Resolves to `{ runtime, stopRuntime }`.
 *
 * @param {import('./services/createServices').Services} services
 */
export async function startRuntime(services) {
  const runtime = { ...(await createAppStore(services)), services, i18n: createI18n() };
  const { store, i18n } = runtime;
  i18n.on('missingKey', (_languages, _namespace, key) => {
    services.crashReporter.reportError(new Error(`No translation for key ${key}`));
  });
  const stopFunctions = [startLanguageSync(runtime), startThemeSync(runtime)];

  function startSyncs() {
    stopFunctions.push(...SYNC_STARTERS.map((startSync) => startSync(runtime)));
    // Termination between the writes of `sessions` and `achievements` can omit an unlock.
    commitHistoryChanges(store, {});
  }

  if (store.getState().unreadableNames.length === 0) startSyncs();
  // Only discardUnreadableCollections changes unreadableNames.
  else stopFunctions.push(store.subscribe((state) => state.unreadableNames.length, startSyncs));

  return { runtime, stopRuntime: () => stopFunctions.forEach((stopSync) => stopSync()) };
}
