import { SECOND_MS } from '../../../src/domain/days';
import { buildTestBackup } from '../../utils/backups';
import { flushSyncs } from '../../utils/clock';
import {
  buildHealthSamples,
  launchAndSaveSession,
  SAVED_SESSION_START,
  terminateAfterSampleWrite,
  waitForSyncRetry,
} from '../../utils/health';
import { launchRuntime } from '../../utils/launchRuntime';

describe('deleteSession', () => {
  test.each([
    ['has resolved', {}],
    ['is pending', { delaysMs: { writeBrushing: SECOND_MS } }],
    ['has rejected', { failingMethods: ['writeBrushing'] }],
  ])('leaves no sample and no healthQueue entry when writeBrushing %s', async (_, fakeHealth) => {
    const { actions, health, session, store } = await launchAndSaveSession({ fakeHealth });
    health.failingMethods = [];

    actions.deleteSession(session.id);
    await waitForSyncRetry();

    expect(health.samples).toEqual([]);
    expect(store.getState().healthQueue).toEqual([]);
  });

  test.each([
    ['sync is off', ({ actions }) => actions.updatePreferences({ healthSyncEnabled: false })],
    ['Pro has lapsed', ({ services }) => services.billing.refundPurchase()],
  ])('deletes the sample while %s', async (_, suspendSync) => {
    const runtime = await launchAndSaveSession();
    suspendSync(runtime);
    await flushSyncs();

    runtime.actions.deleteSession(runtime.session.id);
    await flushSyncs();

    expect(runtime.health).toMatchObject({ writeCount: 1, samples: [] });
  });

  test('deletes a sample whose id was never stored', async () => {
    const { services, session, health } = await terminateAfterSampleWrite();
    health.failingMethods = ['writeBrushing'];
    const { actions } = await launchRuntime(services);

    actions.deleteSession(session.id);
    await flushSyncs();

    expect(health.samples).toEqual([]);
  });

  test('deletes the sample on a retry after deleteSample rejects', async () => {
    const { actions, health, session } = await launchAndSaveSession({
      fakeHealth: { failingMethods: ['deleteSample'] },
    });
    actions.deleteSession(session.id);
    await flushSyncs();
    health.failingMethods = [];

    await waitForSyncRetry();

    expect(health.samples).toEqual([]);
  });

  test('deletes the sample once revoked write access is granted again', async () => {
    const { actions, health, services, session } = await launchAndSaveSession();
    health.isWriteAllowed = false;
    actions.deleteSession(session.id);
    await flushSyncs();
    health.isWriteAllowed = true;

    services.device.emitForeground();
    await flushSyncs();

    expect(health.samples).toEqual([]);
  });

  test('leaves no healthQueue entry when the sample no longer exists', async () => {
    const { actions, health, session, store } = await launchAndSaveSession();
    health.samples = [];

    actions.deleteSession(session.id);
    await flushSyncs();

    expect(store.getState().healthQueue).toEqual([]);
  });

  test('keeps a sample of another app that has the same start', async () => {
    const samples = buildHealthSamples(SAVED_SESSION_START);
    const { actions, health, session } = await launchAndSaveSession({ fakeHealth: { samples } });

    actions.deleteSession(session.id);
    await flushSyncs();

    expect(health.samples).toEqual(samples);
  });
});

describe('undoing deleteSession', () => {
  test.each([
    ['deleteSample has resolved', {}],
    ['readBrushing is pending', { readBrushing: SECOND_MS }],
    ['deleteSample is pending', { deleteSample: SECOND_MS }],
  ])('leaves one sample, with its id stored, when %s', async (_, delaysMs) => {
    const { actions, health, session, store } = await launchAndSaveSession({
      fakeHealth: { delaysMs },
    });
    const { undoChanges } = actions.deleteSession(session.id);
    await flushSyncs();

    undoChanges();
    await waitForSyncRetry();

    const [{ healthSampleId }] = store.getState().sessions;
    expect(health.samples).toMatchObject([{ id: healthSampleId }]);
  });

  test('removes the healthQueue and healthDeletedStarts entries, and healthSampleId', async () => {
    const { actions, session, store } = await launchAndSaveSession();
    const { undoChanges } = actions.deleteSession(session.id);

    undoChanges();

    expect(store.getState()).toMatchObject({
      healthQueue: [],
      healthDeletedStarts: [],
      sessions: [{ id: session.id, healthSampleId: null }],
    });
  });
});

test('restoring a deleted session from a backup writes its sample again', async () => {
  const { actions, health, session, store } = await launchAndSaveSession();
  const backup = buildTestBackup({ sessions: store.getState().sessions });
  actions.deleteSession(session.id);
  await flushSyncs();

  await actions.restoreBackup(backup);
  await flushSyncs();

  expect(health.samples).toMatchObject([{ syncId: session.id }]);
});

test.each([
  ['has resolved', {}],
  ['is pending', { writeBrushing: SECOND_MS }],
])(
  'deleteAllData deletes the session but not its sample when writeBrushing %s',
  async (_, delaysMs) => {
    const { actions, health, store } = await launchAndSaveSession({ fakeHealth: { delaysMs } });

    await actions.deleteAllData();
    await waitForSyncRetry();

    expect(store.getState().sessions).toEqual([]);
    expect(health.samples).toHaveLength(1);
  },
);

test('with sync off, deletes the sample of a session whose healthSampleId is null', async () => {
  const { actions, health, store } = await launchAndSaveSession({});
  actions.updatePreferences({ healthSyncEnabled: false });
  const [{ id }] = store.getState().sessions;
  actions.updateSession(id, { healthSampleId: null });

  actions.deleteSession(id);
  await flushSyncs();

  expect(health.samples).toEqual([]);
});
