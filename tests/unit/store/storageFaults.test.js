import { createFakeServices } from '../../../dev/createFakeServices';
import { createProState } from '../../../dev/createProState';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { createUserScenario } from '../../../dev/scenarios';
import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { COLLECTION_NAMES } from '../../../src/store/collections';
import storageVersion1 from '../../fixtures/storage-v1.json';
import { buildCollections, buildTestBackup } from '../../utils/backups';
import { DEFAULT_NOW } from '../../utils/clock';
import { buildDailySessions } from '../../utils/sessions';
import { listBackupTexts, loadAppStore } from '../../utils/store';

const now = new Date(DEFAULT_NOW);
const savedSessions = buildDailySessions('2027-01-21', 9).map((session) => ({
  ...session,
  healthSampleId: `sample-${session.id}`,
}));
const savedScenario = {
  ...createUserScenario(savedSessions, now),
  ...createProState(now),
  preferences: { onboarded: true, healthSyncEnabled: true },
};
const backup = buildTestBackup({
  sessions: buildDailySessions('2026-06-30', 3),
  careRecords: [{ id: 'restored', kind: 'dentist_visit', date: '2026-05-03', note: null }],
  plan: { ...DEFAULT_PLAN, targetSec: 180 },
});

const saveSession = (actions) =>
  actions.saveTimerSession({
    startDate: now,
    durationSec: 120,
    targetSec: 120,
    unfinishedAreaIds: [],
  });
const deleteSession = (actions) => actions.deleteSession(savedSessions[0].id);
const restoreBackup = (actions) => actions.restoreBackup(backup);
const deleteAllData = (actions) => actions.deleteAllData();

async function loadCollections(services) {
  const state = (await loadAppStore(services)).store.getState();
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, state[name]]));
}

/**
 * Launches, runs `runAction` while storage fails after `writeLimit` writes, and terminates.
 * Resolves to whether all writes succeeded.
 */
async function runAndTerminate(services, runAction, writeLimit = Infinity) {
  services.crashReporter.reportError = jest.fn();
  const { actions } = await loadAppStore(services);
  let writeCount = 0;
  services.storage.faults.shouldFailWrite = () => (writeCount += 1) > writeLimit;
  await runAction(actions);
  await actions.saveCollections();
  // The next launch gets a copy, which the terminated store cannot write to.
  services.storage = createFakeStorage(services.storage.items);
  return writeCount <= writeLimit;
}

/** Resolves to one device's services for each write at which `runAction` can be interrupted. */
async function interruptAtEachWrite(
  runAction,
  createServices = () => createFakeServices(savedScenario),
) {
  const interruptedDevices = [];
  let services = createServices();
  while (!(await runAndTerminate(services, runAction, interruptedDevices.length))) {
    interruptedDevices.push(services);
    services = createServices();
  }
  expect(interruptedDevices).not.toHaveLength(0);
  return interruptedDevices;
}

test.each([
  ['save', saveSession, savedSessions],
  ['deletion of one session', deleteSession, savedSessions.slice(1)],
  ['restore', restoreBackup, savedSessions],
])('an interrupted %s loses no saved record', async (_, runAction, expectedSessions) => {
  for (const services of await interruptAtEachWrite(runAction)) {
    expect(await loadCollections(services)).toMatchObject({
      sessions: expect.arrayContaining(expectedSessions),
      careRecords: expect.arrayContaining(savedScenario.careRecords),
      achievements: expect.arrayContaining(savedScenario.achievements),
    });
  }
});

test('repeating an interrupted restore gives the result of an uninterrupted one', async () => {
  const uninterruptedServices = createFakeServices(savedScenario);
  await runAndTerminate(uninterruptedServices, restoreBackup);
  const expectedCollections = await loadCollections(uninterruptedServices);

  for (const services of await interruptAtEachWrite(restoreBackup)) {
    await runAndTerminate(services, restoreBackup);

    expect(await loadCollections(services)).toEqual(expectedCollections);
  }
});

test('an interrupted restore on a new installation leaves onboarded false', async () => {
  for (const services of await interruptAtEachWrite(restoreBackup, createFakeServices)) {
    expect((await loadCollections(services)).preferences.onboarded).toBe(false);
  }
});

test('an interrupted deleteAllData leaves onboarded true', async () => {
  for (const services of await interruptAtEachWrite(deleteAllData)) {
    expect((await loadCollections(services)).preferences.onboarded).toBe(true);
  }
});

test('repeating an interrupted deleteAllData leaves only the entitlement', async () => {
  for (const services of await interruptAtEachWrite(deleteAllData)) {
    await runAndTerminate(services, deleteAllData);

    expect(await loadCollections(services)).toEqual(
      buildCollections({ entitlement: savedScenario.entitlement }),
    );
  }
});

test('an interrupted deleteAllData resets no collection while a backup key remains', async () => {
  function createServicesWithBackupKey() {
    const services = createFakeServices(savedScenario);
    services.storage.items.set('glint.backup.sessions.1', 'corrupt');
    return services;
  }

  const devices = await interruptAtEachWrite(deleteAllData, createServicesWithBackupKey);

  const devicesWithBackupKey = devices.filter((services) => listBackupTexts(services).length > 0);
  expect(devicesWithBackupKey.map(({ storage }) => storage.items)).toEqual([
    createServicesWithBackupKey().storage.items,
  ]);
});

test('an interrupted upgrade and change of dayStartHour keep dayStartHour 4 on each version 1 session', async () => {
  const createVersion1Services = () => ({
    ...createFakeServices(),
    storage: createFakeStorage(Object.entries(storageVersion1)),
  });
  const disableLateNight = (actions) => actions.updatePreferences({ dayStartHour: 0 });

  for (const services of await interruptAtEachWrite(disableLateNight, createVersion1Services)) {
    const { sessions } = await loadCollections(services);

    expect(new Set(sessions.map((session) => session.dayStartHour))).toEqual(new Set([4]));
  }
});
