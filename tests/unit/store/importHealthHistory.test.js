import { MINUTE_MS } from '../../../src/domain/days';
import { buildHealthSamples, createHealthServices } from '../../utils/health';
import { launchRuntime } from '../../utils/launchRuntime';
import { createTestServices } from '../../utils/renderApp';
import { buildSession } from '../../utils/sessions';

const START_TIME = '2027-01-10T08:00';

async function launchWithSamples(wallClockTimes, { sessions = [], ...fakeHealth } = {}) {
  const samples = buildHealthSamples(...wallClockTimes);
  const app = await launchRuntime(
    createHealthServices({ sessions, fakeHealth: { samples, ...fakeHealth } }),
  );
  return {
    ...app,
    health: app.services.healthStore.state,
    runImport: () => app.actions.importHealthHistory(jest.fn()),
  };
}

test('imports the past two years only', async () => {
  const { runImport, store } = await launchWithSamples([
    '2025-01-22T19:00',
    '2025-01-22T21:00',
    '2027-01-22T21:00',
  ]);

  await runImport();

  expect(store.getState().sessions).toMatchObject([{ startedAt: '2025-01-22T20:00:00.000Z' }]);
});

test('counts a sample that overlaps two read ranges once', async () => {
  const { runImport } = await launchWithSamples(['2026-01-22T19:59']);

  expect(await runImport()).toMatchObject({ addedCount: 1, duplicateCount: 0 });
});

test('needs no write access', async () => {
  const { runImport } = await launchWithSamples([START_TIME], { isWriteAllowed: false });

  expect(await runImport()).toMatchObject({ addedCount: 1 });
});

test('is empty when only the samples of timer sessions are readable', async () => {
  const { actions, runImport } = await launchWithSamples([START_TIME], { isReadAllowed: false });
  actions.saveTimerSession({ startDate: new Date(), durationSec: 120, targetSec: 120 });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await runImport()).toEqual({ status: 'empty' });
});

test('publishes a crossed streak milestone', async () => {
  const { runImport, store } = await launchWithSamples([
    '2027-01-20T08:00',
    '2027-01-21T08:00',
    '2027-01-22T08:00',
  ]);

  await runImport();

  expect(store.getState().pendingMilestone).toBe(3);
});

test('compares with a session that is saved during the reads', async () => {
  const { actions, runImport } = await launchWithSamples([START_TIME]);
  const result = runImport();

  actions.saveManualSession({ startDate: new Date(START_TIME), durationSec: 120 });

  expect(await result).toMatchObject({ addedCount: 0, duplicateCount: 1 });
});

test('imported sessions remain after Pro has lapsed', async () => {
  const { runImport, services, store } = await launchWithSamples([START_TIME]);
  await runImport();

  services.billing.refundPurchase();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toMatchObject({
    entitlement: { pro: false },
    sessions: [{ source: 'health' }],
  });
});

describe('a deleted session', () => {
  test('that was imported is not imported again after a relaunch', async () => {
    const { actions, runImport, services, store } = await launchWithSamples([START_TIME]);
    await runImport();
    actions.deleteSession(store.getState().sessions[0].id);
    await actions.saveCollections();
    const relaunchedApp = await launchRuntime(services);

    const result = await relaunchedApp.actions.importHealthHistory(jest.fn());

    expect(result).toMatchObject({ addedCount: 0, deletedCount: 1 });
  });

  test('that was imported causes no Health call', async () => {
    const { actions, health, runImport, store } = await launchWithSamples([START_TIME]);
    await runImport();
    health.calls = [];

    actions.deleteSession(store.getState().sessions[0].id);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(health.calls).toEqual([]);
  });

  test.each(['app', 'manual'])('with source %s still excludes its duplicate', async (source) => {
    const session = buildSession('2027-01-10T08:00:40', { source });
    const { actions, runImport } = await launchWithSamples([START_TIME], { sessions: [session] });
    actions.deleteSession(session.id);

    expect(await runImport()).toMatchObject({ addedCount: 0, deletedCount: 1 });
  });

  test('leaves no record when it is older than the import period', async () => {
    const session = buildSession('2024-06-01T08:00');
    const { actions, store } = await launchWithSamples([], { sessions: [session] });

    actions.deleteSession(session.id);

    expect(store.getState().healthDeletedStarts).toEqual([]);
  });

  test('leaves no record on the free tier when Health was never used', async () => {
    const session = buildSession(START_TIME);
    const { actions, store } = await launchRuntime(createTestServices({ sessions: [session] }));

    actions.deleteSession(session.id);

    expect(store.getState()).toMatchObject({ healthDeletedStarts: [], healthQueue: [] });
  });
});

test('does not run without Pro', async () => {
  const { actions, services } = await launchRuntime(createTestServices());

  expect(await actions.importHealthHistory(jest.fn())).toEqual({ status: 'cancelled' });
  expect(services.healthStore.state.calls).toEqual([]);
});

test('is cancelled by erasing all data, even when onboarding is finished again', async () => {
  const { actions, health, runImport, store } = await launchWithSamples([START_TIME], {
    delaysMs: { readBrushing: 1000 },
  });
  runImport();
  await jest.advanceTimersByTimeAsync(0);
  health.calls = [];

  await actions.deleteAllData();
  actions.updatePreferences({ onboarded: true });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(health.calls).toEqual([]);
  expect(store.getState().sessions).toEqual([]);
});
