import { createFakeServices } from '../../../dev/createFakeServices';
import { getDayIndex, MINUTE_MS } from '../../../src/domain/days';
import { createDraft } from '../../../src/domain/onboarding';
import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { getStorageKey } from '../../../src/store/collectionStorage';
import { buildReminders } from '../../utils/care';
import { flushSyncs } from '../../utils/clock';
import { launchRuntime } from '../../utils/launchRuntime';
import { createTestServices } from '../../utils/renderApp';
import { buildDailySessions } from '../../utils/sessions';
import { corruptCollection, failNextRead, listBackupTexts } from '../../utils/store';

const sessions = buildDailySessions('2027-01-21', 100);
const sessionsText = JSON.stringify(sessions);

describe('a failed read', () => {
  async function launchWithFailedRead(collectionName) {
    const services = createTestServices({
      sessions,
      reminders: buildReminders(['morning']),
      fakeNotifier: { permission: 'granted' },
    });
    const initialItems = new Map(services.storage.items);
    failNextRead(services, collectionName);
    const runtime = await launchRuntime(services);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    return { ...runtime, initialItems };
  }

  test('leaves all 100 sessions for the next launch', async () => {
    const { services, stopRuntime } = await launchWithFailedRead('sessions');
    stopRuntime();
    services.storage.restartProcess();

    const { store } = await launchRuntime(services);

    expect(store.getState().sessions).toHaveLength(100);
  });

  test('prevents every write, including that of saveCollections', async () => {
    const { services, actions, initialItems } = await launchWithFailedRead('sessions');

    actions.updatePlan({ targetSec: 180 });
    await actions.saveCollections();

    expect(services.storage.items).toEqual(initialItems);
  });

  test('starts no sync', async () => {
    const { services } = await launchWithFailedRead('sessions');

    expect(services.widgets.state.snapshot).toBeNull();
    expect(services.notifier.state.pendingNotifications).toEqual([]);
    expect(services.billing.state.calls).toEqual([]);
  });

  test('starts the syncs after discardUnreadableCollections', async () => {
    const { services, actions } = await launchWithFailedRead('careRecords');

    actions.discardUnreadableCollections();
    await flushSyncs();

    expect(services.widgets.state.snapshot.currentStreak).toBe(100);
  });

  test('is reported with the collection name only', async () => {
    const { services } = await launchWithFailedRead('sessions');

    expect(services.crashReporter.reportError.mock.calls).toEqual([
      [new Error('Stored collection sessions is unreadable')],
    ]);
  });

  test.each(['entitlement', 'widgetSnapshot'])(
    'of the cache %s does not block the syncs',
    async (collectionName) => {
      const { services } = await launchWithFailedRead(collectionName);

      expect(services.widgets.state.snapshot.currentStreak).toBe(100);
    },
  );
});

describe('a corrupt value', () => {
  async function launchWithText(collectionName, text, scenario) {
    const services = createFakeServices(scenario);
    corruptCollection(services, collectionName, text);
    return launchRuntime(services);
  }

  test.each(['[{"id":', '', '42', 'null', '{"a":1}', '\0\0\0'])(
    '%j is copied to a backup key',
    async (text) => {
      const { services } = await launchWithText('sessions', text);

      expect(listBackupTexts(services)).toEqual([text]);
    },
  );

  test.each([
    ['lacks the final bracket', sessionsText.slice(0, -1), { keptCount: 100, lostCount: null }],
    ['ends inside the last record', sessionsText.slice(0, -20), { keptCount: 99, lostCount: null }],
    [
      'has one invalid record',
      sessionsText.replace('"durationSec":120', '"durationSec":-1'),
      { keptCount: 99, lostCount: 1 },
    ],
  ])('that %s keeps its valid records', async (_, text, expectedCounts) => {
    const { store } = await launchWithText('sessions', text);

    expect(store.getState().sessions).toHaveLength(expectedCounts.keptCount);
    expect(store.getState().damageReports).toMatchObject([expectedCounts]);
  });

  test('with one invalid field keeps the other fields', async () => {
    const text = JSON.stringify({ ...DEFAULT_PLAN, targetSec: 9000, braces: true });

    const { store } = await launchWithText('plan', text);

    expect(store.getState().plan).toEqual({ ...DEFAULT_PLAN, braces: true });
  });

  test('is reported with the collection name only', async () => {
    const { services } = await launchWithText('sessions', sessionsText.slice(0, -1));

    expect(services.crashReporter.reportError.mock.calls).toEqual([
      [new Error('Stored collection sessions is corrupt')],
    ]);
  });

  test('of a cache adds no damage report', async () => {
    const { store } = await launchWithText('entitlement', 'corrupt');

    expect(store.getState().damageReports).toEqual([]);
  });

  test('of preferences leaves onboarded false when no plan is stored', async () => {
    const { store } = await launchWithText('preferences', 'corrupt');

    expect(store.getState().preferences.onboarded).toBe(false);
  });

  test('of preferences leaves onboarded true after onboarding with the default answers', async () => {
    const { services, actions, stopRuntime } = await launchRuntime(createFakeServices());
    actions.completeOnboarding(createDraft(getDayIndex(new Date())));
    await flushSyncs();
    stopRuntime();
    corruptCollection(services, 'preferences', 'corrupt');

    const { store } = await launchRuntime(services);

    expect(store.getState().preferences.onboarded).toBe(true);
  });

  test('does not overwrite the backup key of an earlier corrupt value', async () => {
    const { services, stopRuntime } = await launchWithText('sessions', 'text 1');
    stopRuntime();
    corruptCollection(services, 'sessions', 'text 2');

    await launchRuntime(services);

    expect(listBackupTexts(services)).toEqual(['text 1', 'text 2']);
  });

  test('has one backup key after 5 minutes of failed writes and a relaunch', async () => {
    const services = createFakeServices();
    corruptCollection(
      services,
      'sessions',
      sessionsText.replace('"durationSec":120', '"durationSec":-1'),
    );
    services.storage.faults.shouldFailWrite = (key) => key === getStorageKey('sessions');
    const { stopRuntime } = await launchRuntime(services);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    stopRuntime();

    const { store } = await launchRuntime(services);

    expect(store.getState().sessions).toHaveLength(99);
    expect(listBackupTexts(services)).toHaveLength(1);
  });

  test('is not overwritten while its backup key cannot be written', async () => {
    const services = createFakeServices();
    corruptCollection(services, 'sessions', 'corrupt');
    services.storage.faults.shouldFailWrite = (key) => key.startsWith('glint.backup.');

    await launchRuntime(services);

    expect(services.storage.items.get(getStorageKey('sessions'))).toBe('corrupt');
  });
});

test('corrupt preferences count as onboarded with stored reminders and no stored plan', async () => {
  const services = createTestServices({ reminders: buildReminders(['morning']) });
  services.storage.items.delete(getStorageKey('plan'));
  corruptCollection(services, 'preferences', '?');

  const { store } = await launchRuntime(services);

  expect(store.getState().preferences.onboarded).toBe(true);
});
