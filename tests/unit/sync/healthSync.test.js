import { SECOND_MS } from '../../../src/domain/days';
import { getStorageKey } from '../../../src/store/collectionStorage';
import { buildTestBackup } from '../../utils/backups';
import { flushSyncs } from '../../utils/clock';
import {
  launchAndSaveSession,
  launchHealthRuntime,
  terminateAfterSampleWrite,
  waitForSyncRetry,
} from '../../utils/health';
import { launchRuntime } from '../../utils/launchRuntime';
import { buildDailySessions, buildIncompleteSession, buildSession } from '../../utils/sessions';
import { readStoredCollection } from '../../utils/store';

const SYNC_OFF = { preferences: { healthSyncEnabled: false } };
const START_TIME = '2027-01-21T08:00';

test('writes a sample from 19:00:00 to 19:01:40 for a 100 s timer session at 19:00', async () => {
  const { health } = await launchAndSaveSession({}, 100);

  expect(health.samples).toMatchObject([
    { startMs: Date.parse('2027-01-22T19:00'), endMs: Date.parse('2027-01-22T19:01:40') },
  ]);
});

test('stores healthSampleId and changes no other field of the session', async () => {
  const session = buildSession(START_TIME);

  const { services, health } = await launchHealthRuntime({ sessions: [session] });

  expect(readStoredCollection(services, 'sessions')).toEqual([
    { ...session, healthSampleId: health.samples[0].id },
  ]);
});

test.each([
  ['an incomplete session', buildIncompleteSession(START_TIME)],
  ['a manual session', buildSession(START_TIME, { source: 'manual' })],
  ['an imported session', buildSession(START_TIME, { source: 'health' })],
  ['a session with a healthSampleId', buildSession(START_TIME, { healthSampleId: 'sample' })],
])('writes no sample for %s', async (_, session) => {
  const { health } = await launchHealthRuntime({ sessions: [session] });

  expect(health.samples).toEqual([]);
});

describe.each([
  {
    condition: 'sync is off',
    scenario: SYNC_OFF,
    resumeSync: ({ actions }) => actions.enableHealthSync(),
  },
  {
    condition: 'Pro has lapsed',
    scenario: { fakeBilling: { subscription: null } },
    resumeSync: ({ services }) => services.billing.approvePurchase(),
  },
])('a session that is saved while $condition', ({ scenario, resumeSync }) => {
  test('gets no sample before sync resumes', async () => {
    const { health } = await launchAndSaveSession(scenario);

    expect(health.samples).toEqual([]);
  });

  test('gets one sample when sync resumes', async () => {
    const runtime = await launchAndSaveSession(scenario);

    resumeSync(runtime);
    await flushSyncs();

    expect(runtime.health.samples).toMatchObject([{ syncId: runtime.session.id }]);
  });
});

test('writes a sample for a restored timer session that has none', async () => {
  const session = buildSession(START_TIME);
  const { actions, health } = await launchHealthRuntime();

  await actions.restoreBackup(buildTestBackup({ sessions: [session] }));
  await flushSyncs();

  expect(health.samples).toMatchObject([{ syncId: session.id }]);
});

test('treats a version 1 healthQueue entry of an existing session as a write', async () => {
  const session = buildSession(START_TIME);
  const healthQueue = [{ id: session.id, startedAt: session.startedAt, healthSampleId: null }];

  const { health, store } = await launchHealthRuntime({ sessions: [session], healthQueue });

  expect(health.samples).toMatchObject([{ syncId: session.id }]);
  expect(store.getState().healthQueue).toEqual([]);
});

describe('enabling sync with 1,000 sessions', () => {
  async function enableSync() {
    const sessions = buildDailySessions('2027-01-21', 1000);
    const { actions, services, health } = await launchHealthRuntime({ ...SYNC_OFF, sessions });
    const setItem = jest.spyOn(services.storage, 'setItem');
    await actions.enableHealthSync();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    return { health, writtenKeys: setItem.mock.calls.map(([key]) => key) };
  }

  test('writes each sample once', async () => {
    const { health } = await enableSync();

    expect(health.samples).toHaveLength(1000);
    expect(health.writeCount).toBe(1000);
  });

  test('stores the sample ids in 2 to 10 batches', async () => {
    const { writtenKeys } = await enableSync();

    const batchCount = writtenKeys.filter((key) => key === getStorageKey('sessions')).length;
    expect(batchCount).toBeGreaterThanOrEqual(2);
    expect(batchCount).toBeLessThanOrEqual(10);
  });
});

describe('failures', () => {
  test('retries a write that rejects', async () => {
    const { health } = await launchAndSaveSession({
      fakeHealth: { failingMethods: ['writeBrushing'] },
    });
    health.failingMethods = [];

    await waitForSyncRetry();

    expect(health.samples).toHaveLength(1);
  });

  test('retries a write that never settles', async () => {
    const { actions, services, health } = await launchAndSaveSession(SYNC_OFF);
    jest.spyOn(services.healthStore, 'writeBrushing').mockReturnValueOnce(new Promise(() => {}));
    await actions.enableHealthSync();

    await waitForSyncRetry();

    expect(health.samples).toHaveLength(1);
  });

  test('stores the other sample ids of a batch in which one write rejects', async () => {
    const sessions = buildDailySessions('2027-01-21', 3);
    const { actions, services } = await launchHealthRuntime({ ...SYNC_OFF, sessions });
    jest
      .spyOn(services.healthStore, 'writeBrushing')
      .mockResolvedValueOnce('sample-1')
      .mockResolvedValueOnce('sample-2')
      .mockRejectedValue(new Error('Injected write failure'));

    await actions.enableHealthSync();
    await flushSyncs();

    expect(readStoredCollection(services, 'sessions')).toMatchObject([
      { healthSampleId: 'sample-1' },
      { healthSampleId: 'sample-2' },
      { healthSampleId: null },
    ]);
  });

  test('replaces a sample whose id was not stored before termination', async () => {
    const { services, health } = await terminateAfterSampleWrite();

    await launchRuntime(services);

    const [{ healthSampleId }] = readStoredCollection(services, 'sessions');
    expect(health.writeCount).toBe(2);
    expect(health.samples).toMatchObject([{ id: healthSampleId }]);
  });
});

describe('a restored session whose healthSampleId is not in Apple Health', () => {
  const sessions = [buildSession(START_TIME, { healthSampleId: 'sample-of-another-phone' })];

  test('gets a sample while sync is on', async () => {
    const { actions, health } = await launchHealthRuntime({});

    actions.restoreBackup(buildTestBackup({ sessions }));
    await flushSyncs();

    expect(health.samples).toHaveLength(1);
  });

  test('gets a sample when sync is enabled later', async () => {
    const { actions, health } = await launchHealthRuntime({ ...SYNC_OFF, sessions });

    await actions.enableHealthSync();
    await flushSyncs();

    expect(health.samples).toHaveLength(1);
  });
});
