import { MINUTE_MS, SECOND_MS } from '../../../src/domain/days';
import { flushSyncs } from '../../utils/clock';
import { buildHealthSamples, buildOwnHealthSample, launchHealthRuntime } from '../../utils/health';
import { launchRuntime } from '../../utils/launchRuntime';
import { createTestServices } from '../../utils/renderApp';
import { buildSession } from '../../utils/sessions';

const START_TIME = '2027-01-10T08:00';

function launchWithSamples(wallClockTimes, { fakeHealth, ...scenario } = {}) {
  const samples = buildHealthSamples(...wallClockTimes);
  return launchHealthRuntime({ ...scenario, fakeHealth: { samples, ...fakeHealth } });
}

function runImport(actions) {
  return actions.importHealthHistory(() => {});
}

test('imports only the samples of the past two years', async () => {
  const { actions, store } = await launchWithSamples([
    '2025-01-22T19:00',
    '2025-01-22T21:00',
    '2027-01-22T21:00',
  ]);

  await runImport(actions);

  expect(store.getState().sessions).toMatchObject([{ startedAt: '2025-01-22T20:00:00.000Z' }]);
});

test('joins samples across the boundary of two read ranges, one year ago', async () => {
  const { actions, store } = await launchWithSamples(['2026-01-22T19:59', '2026-01-22T20:01:30']);

  await runImport(actions);

  expect(store.getState().sessions).toMatchObject([{ durationSec: 240 }]);
});

test('gives an imported session the current dayStartHour and targetSec', async () => {
  const { actions, store } = await launchWithSamples([START_TIME], {
    preferences: { dayStartHour: 4 },
    plan: { targetSec: 150 },
  });

  await runImport(actions);

  expect(store.getState().sessions).toMatchObject([{ dayStartHour: 4, targetSec: 150 }]);
});

test('imports without write access', async () => {
  const { actions } = await launchWithSamples([START_TIME], {
    fakeHealth: { isWriteAllowed: false },
  });

  expect(await runImport(actions)).toMatchObject({ status: 'imported', addedCount: 1 });
});

describe('without read access', () => {
  test('resolves to status empty when each sample of this app has a session', async () => {
    const { actions } = await launchWithSamples([START_TIME], {
      sessions: [buildSession('2027-01-21T08:00')],
      fakeHealth: { isReadAllowed: false },
    });

    expect(await runImport(actions)).toEqual({ status: 'empty' });
  });

  test('resolves to status ownOnly when an earlier installation wrote a sample', async () => {
    const samples = [...buildHealthSamples(START_TIME), buildOwnHealthSample('2026-06-01T08:00')];
    const { actions } = await launchHealthRuntime({
      fakeHealth: { samples, isReadAllowed: false },
    });

    expect(await runImport(actions)).toMatchObject({ status: 'ownOnly', addedCount: 1 });
  });
});

test('stores an unseen milestone when the imported sessions make a streak of 3', async () => {
  const { actions, store } = await launchWithSamples([
    '2027-01-20T08:00',
    '2027-01-21T08:00',
    '2027-01-22T08:00',
  ]);

  await runImport(actions);

  expect(store.getState().milestones).toEqual([{ dayCount: 3, date: '2027-01-22', seen: false }]);
});

test('counts a sample as a duplicate of a session that is saved during the reads', async () => {
  const { actions } = await launchWithSamples([START_TIME]);
  const result = runImport(actions);

  actions.saveManualSession({ startDate: new Date(START_TIME), durationSec: 120 });

  expect(await result).toMatchObject({ addedCount: 0, duplicateCount: 1 });
});

test('imported sessions remain after Pro has lapsed', async () => {
  const { actions, services, store } = await launchWithSamples([START_TIME]);
  await runImport(actions);

  services.billing.refundPurchase();
  await flushSyncs();

  expect(store.getState()).toMatchObject({
    entitlement: { pro: false },
    sessions: [{ source: 'health' }],
  });
});

describe('deleting an imported session', () => {
  async function importAndDeleteSession() {
    const runtime = await launchWithSamples([START_TIME]);
    await runImport(runtime.actions);
    runtime.health.calls = [];
    const [session] = runtime.store.getState().sessions;
    const { undoChanges } = runtime.actions.deleteSession(session.id);
    await flushSyncs();
    return { ...runtime, session, undoChanges };
  }

  test('excludes its sample from an import after a relaunch', async () => {
    const { services, stopRuntime } = await importAndDeleteSession();
    stopRuntime();
    const { actions } = await launchRuntime(services);

    expect(await runImport(actions)).toMatchObject({ addedCount: 0, deletedCount: 1 });
  });

  test('reads and deletes no sample', async () => {
    const { health } = await importAndDeleteSession();

    expect(health.calls).toEqual([]);
  });

  test('is undone with healthSampleId unchanged', async () => {
    const { session, store, undoChanges } = await importAndDeleteSession();

    undoChanges();

    expect(store.getState().sessions).toEqual([session]);
  });
});

describe('deleting a session', () => {
  test.each(['app', 'manual'])(
    'with source %s excludes a sample 40 s before it',
    async (source) => {
      const session = buildSession('2027-01-10T08:00:40', { source });
      const { actions } = await launchWithSamples([START_TIME], { sessions: [session] });
      actions.deleteSession(session.id);

      expect(await runImport(actions)).toMatchObject({ addedCount: 0, deletedCount: 1 });
    },
  );

  test('older than two years adds no healthDeletedStarts entry', async () => {
    const session = buildSession('2024-06-01T08:00');
    const { actions, store } = await launchHealthRuntime({ sessions: [session] });

    actions.deleteSession(session.id);

    expect(store.getState().healthDeletedStarts).toEqual([]);
  });

  test('adds no Health entry without Pro when Health was never used', async () => {
    const session = buildSession(START_TIME);
    const { actions, store } = await launchRuntime(createTestServices({ sessions: [session] }));

    actions.deleteSession(session.id);

    expect(store.getState()).toMatchObject({ healthDeletedStarts: [], healthQueue: [] });
  });
});

test('resolves to status cancelled without Pro, and makes no Health call', async () => {
  const { actions, services } = await launchRuntime(createTestServices());

  expect(await runImport(actions)).toEqual({ status: 'cancelled' });
  expect(services.healthStore.state.calls).toEqual([]);
});

test('is cancelled by deleteAllData, even when onboarded becomes true again', async () => {
  const { actions, store } = await launchWithSamples([START_TIME], {
    fakeHealth: { delaysMs: { readBrushing: SECOND_MS } },
  });
  const result = runImport(actions);
  await flushSyncs();

  await actions.deleteAllData();
  actions.updatePreferences({ onboarded: true });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await result).toEqual({ status: 'cancelled' });
  expect(store.getState().sessions).toEqual([]);
});
