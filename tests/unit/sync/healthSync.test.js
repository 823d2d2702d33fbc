import { MINUTE_MS } from '../../../src/domain/days';
import { flushSyncs } from '../../utils/clock';
import { buildHealthSamples, createHealthServices } from '../../utils/health';
import { launchRuntime } from '../../utils/launchRuntime';
import { readStoredCollection } from '../../utils/store';

const START_TIME = '2027-01-22T19:00';
const DELAY_MS = 1000;

async function launchWithHealth(fakeHealth, scenario) {
  const app = await launchRuntime(createHealthServices({ fakeHealth, ...scenario }));
  return { ...app, health: app.services.healthStore.state };
}

/** Launches, saves one timer session, and lets every Health call without a delay finish. */
async function launchAndSave({ durationSec = 120, scenario, ...fakeHealth } = {}) {
  const app = await launchWithHealth(fakeHealth, scenario);
  const startDate = new Date(START_TIME);
  const { session } = app.actions.saveTimerSession({ startDate, durationSec, targetSec: 120 });
  await flushSyncs();
  return { ...app, session };
}

/** Leaves storage as it is when the app is terminated between a write and storing its sample id. */
async function terminateAfterWrite() {
  const { services, session, stopRuntime } = await launchAndSave({
    delaysMs: { writeBrushing: DELAY_MS },
  });
  stopRuntime();
  services.storage.faults.shouldFailWrite = () => true;
  await jest.advanceTimersByTimeAsync(DELAY_MS);
  jest.clearAllTimers();
  services.storage.faults.shouldFailWrite = () => false;
  services.healthStore.state.delaysMs = {};
  return { services, session, health: services.healthStore.state };
}

function waitForRetry() {
  return jest.advanceTimersByTimeAsync(MINUTE_MS);
}

describe('writing', () => {
  test('a completed timer session creates a sample with its start and end', async () => {
    const { health } = await launchAndSave({ durationSec: 100 });

    expect(health.samples).toMatchObject([
      { startMs: Date.parse(START_TIME), endMs: Date.parse('2027-01-22T19:01:40') },
    ]);
  });

  test.each([
    ['an incomplete session', { durationSec: 60 }],
    ['a session while sync is off', { scenario: { preferences: { healthSyncEnabled: false } } }],
    ['a session after Pro has lapsed', { scenario: { fakeBilling: { subscription: null } } }],
  ])('skips %s', async (_description, options) => {
    const { health, store } = await launchAndSave(options);

    expect(health.calls).toEqual([]);
    expect(store.getState().healthQueue).toEqual([]);
  });

  test('skips a manual session', async () => {
    const { actions, health } = await launchWithHealth();

    actions.saveManualSession({ startDate: new Date(START_TIME), durationSec: 120 });
    await waitForRetry();

    expect(health.calls).toEqual([]);
  });

  test('is retried after a failure', async () => {
    const { health } = await launchAndSave({ failingMethods: ['writeBrushing'] });
    health.failingMethods = [];

    await waitForRetry();

    expect(health.samples).toHaveLength(1);
  });

  test('leaves one sample, with its id stored, after termination during a write', async () => {
    const { services, health } = await terminateAfterWrite();

    await launchRuntime(services);

    const [{ healthSampleId }] = readStoredCollection(services, 'sessions');
    expect(health.writeCount).toBe(2);
    expect(health.samples).toMatchObject([{ id: healthSampleId }]);
  });

  test('is not repeated for a queued session whose sample id is stored', async () => {
    const { store } = await launchAndSave();
    const { sessions } = store.getState();

    const { health } = await launchWithHealth({}, { sessions, healthQueue: sessions });

    expect(health.calls).toEqual(['requestAccess']);
  });

  test('turns sync off, with a message, when access was revoked', async () => {
    const { store } = await launchAndSave({ isWriteAllowed: false });

    expect(store.getState()).toMatchObject({
      preferences: { healthSyncEnabled: false },
      toast: { message: 'Apple Health sync is off because Glint no longer has access.' },
    });
  });
});

describe('deleting a session', () => {
  test.each([
    ['finished', {}],
    ['in flight', { delaysMs: { writeBrushing: DELAY_MS } }],
    ['queued', { failingMethods: ['writeBrushing'] }],
  ])('whose write is %s leaves no sample', async (_description, fakeHealth) => {
    const { actions, health, session, store } = await launchAndSave(fakeHealth);
    health.failingMethods = [];

    actions.deleteSession(session.id);
    await waitForRetry();

    expect(health.samples).toEqual([]);
    expect(store.getState().healthQueue).toEqual([]);
  });

  test('removes a sample whose id was never stored', async () => {
    const { services, session, health } = await terminateAfterWrite();
    health.failingMethods = ['writeBrushing'];
    const { actions } = await launchRuntime(services);

    actions.deleteSession(session.id);
    await waitForRetry();

    expect(health.samples).toEqual([]);
  });

  test('retries a failed deletion', async () => {
    const { actions, health, session } = await launchAndSave({ failingMethods: ['deleteSample'] });
    actions.deleteSession(session.id);
    await waitForRetry();
    health.failingMethods = [];

    await waitForRetry();

    expect(health.samples).toEqual([]);
  });

  test('succeeds when the sample was already removed in the Health app', async () => {
    const { actions, health, session, store } = await launchAndSave();
    health.samples = [];

    actions.deleteSession(session.id);
    await waitForRetry();

    expect(store.getState().healthQueue).toEqual([]);
  });

  test('keeps a sample of another app that has the same start', async () => {
    const samples = buildHealthSamples(START_TIME);
    const { actions, health, session } = await launchAndSave({ samples });

    actions.deleteSession(session.id);
    await waitForRetry();

    expect(health.samples).toEqual(samples);
  });
});

describe.each([
  {
    condition: 'sync is off',
    suspendSync: ({ actions }) => actions.updatePreferences({ healthSyncEnabled: false }),
    resumeSync: ({ actions }) => actions.enableHealthSync(),
  },
  {
    condition: 'Pro has lapsed',
    suspendSync: ({ services }) => services.billing.refundPurchase(),
    resumeSync: ({ services }) => services.billing.approvePurchase(),
  },
])('while $condition, a queued write', ({ suspendSync, resumeSync }) => {
  async function launchSuspended() {
    const app = await launchAndSave({ delaysMs: { requestAccess: DELAY_MS } });
    suspendSync(app);
    await waitForRetry();
    return app;
  }

  test('is not sent', async () => {
    const { health } = await launchSuspended();

    expect(health.calls).toEqual(['requestAccess']);
  });

  test('is kept until sync resumes', async () => {
    const app = await launchSuspended();

    resumeSync(app);
    await waitForRetry();

    expect(app.health.samples).toHaveLength(1);
  });
});

test.each([
  ['finished', {}],
  ['waiting for access', { delaysMs: { requestAccess: DELAY_MS } }],
  ['in flight', { delaysMs: { writeBrushing: DELAY_MS } }],
])(
  'erasing all data while a write is %s makes no Health call',
  async (_description, fakeHealth) => {
    const { actions, health, store } = await launchAndSave(fakeHealth);
    health.calls = [];

    await actions.deleteAllData();
    await waitForRetry();

    expect(health.calls).toEqual([]);
    expect(store.getState()).toMatchObject({ sessions: [], healthQueue: [] });
  },
);
