import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { SECOND_MS } from '../../../src/domain/days';
import { startReconciler } from '../../../src/sync/startReconciler';
import { flushSyncs } from '../../utils/clock';

const ERROR = new Error('Injected failure');

let store;
let reconcileState;
let reportError;

beforeEach(() => {
  store = createStore(
    subscribeWithSelector(() => ({
      input: 0,
      foregroundCount: 0,
      syncRequestCount: 0,
      failedSyncNames: [],
    })),
  );
  reconcileState = jest.fn().mockResolvedValue();
  reportError = jest.fn();
});

/** Starts a reconciler named 'example' and its first run. Resolves to its stop function. */
async function startExampleSync(options) {
  const stopReconciler = startReconciler(
    { store, services: { crashReporter: { reportError } } },
    { name: 'example', selectInputs: (state) => [state.input], reconcileState, ...options },
  );
  await flushSyncs();
  return stopReconciler;
}

function changeState(changes) {
  store.setState(changes);
  return flushSyncs();
}

function advanceTimers(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
}

function delayNextRun(seconds) {
  reconcileState.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, seconds * SECOND_MS)),
  );
}

function listRunInputs() {
  return reconcileState.mock.calls.map(([state]) => state.input);
}

describe('reconcileState', () => {
  test('runs once at the start', async () => {
    await startExampleSync();

    await advanceTimers(120);

    expect(reconcileState).toHaveBeenCalledTimes(1);
  });

  test.each(['input', 'foregroundCount', 'syncRequestCount'])(
    'runs again when %s changes',
    async (fieldName) => {
      await startExampleSync();

      await changeState({ [fieldName]: 1 });

      expect(reconcileState).toHaveBeenCalledTimes(2);
    },
  );

  test('does not run when a field outside selectInputs changes', async () => {
    await startExampleSync();

    await changeState({ otherField: 1 });

    expect(reconcileState).toHaveBeenCalledTimes(1);
  });

  test('does not start while the previous run is in progress', async () => {
    delayNextRun(5);
    await startExampleSync();

    await changeState({ input: 1 });

    expect(listRunInputs()).toEqual([0]);
  });

  test('runs once with the latest state after two changes during a run', async () => {
    delayNextRun(5);
    await startExampleSync();
    await changeState({ input: 1 });
    await changeState({ input: 2 });

    await advanceTimers(5);

    expect(listRunInputs()).toEqual([0, 2]);
  });
});

describe('a run that rejects', () => {
  beforeEach(() => {
    reconcileState.mockRejectedValueOnce(ERROR);
  });

  test('adds name to failedSyncNames', async () => {
    await startExampleSync();

    expect(store.getState().failedSyncNames).toEqual(['example']);
  });

  test.each([
    [undefined, 1, 29],
    [undefined, 2, 30],
    [5000, 2, 5],
  ])('with retryDelayMs %p makes %i runs in %i s', async (retryDelayMs, runCount, seconds) => {
    await startExampleSync({ retryDelayMs });

    await advanceTimers(seconds);

    expect(reconcileState).toHaveBeenCalledTimes(runCount);
  });

  test('has only its own name removed from failedSyncNames by a successful retry', async () => {
    store.setState({ failedSyncNames: ['other'] });
    await startExampleSync();

    await advanceTimers(30);

    expect(store.getState().failedSyncNames).toEqual(['other']);
  });

  test('is not retried after a change has caused a successful run', async () => {
    await startExampleSync();
    await changeState({ input: 1 });

    await advanceTimers(60);

    expect(listRunInputs()).toEqual([0, 1]);
  });

  test('is not reported when isFailureExpected is true', async () => {
    await startExampleSync({ isFailureExpected: true });

    expect(reportError).not.toHaveBeenCalled();
  });

  test('is reported again when a successful run precedes it', async () => {
    await startExampleSync();
    await changeState({ input: 1 });
    reconcileState.mockRejectedValueOnce(ERROR);

    await changeState({ input: 2 });

    expect(reportError).toHaveBeenCalledTimes(2);
  });
});

describe('consecutive failures', () => {
  beforeEach(async () => {
    reconcileState.mockRejectedValue(ERROR);
    await startExampleSync();
  });

  test('are retried every 30 s', async () => {
    await advanceTimers(90);

    expect(reconcileState).toHaveBeenCalledTimes(4);
  });

  test('are reported once', async () => {
    await advanceTimers(90);

    expect(reportError.mock.calls).toEqual([[ERROR]]);
  });
});

describe('a run that never settles', () => {
  beforeEach(async () => {
    reconcileState.mockReturnValueOnce(new Promise(() => {}));
    await startExampleSync();
  });

  test.each([
    [29, []],
    [30, ['example']],
  ])('after %i s gives failedSyncNames %j', async (seconds, expectedNames) => {
    await advanceTimers(seconds);

    expect(store.getState().failedSyncNames).toEqual(expectedNames);
  });

  test('is retried 30 s after its timeout', async () => {
    await advanceTimers(60);

    expect(reconcileState).toHaveBeenCalledTimes(2);
  });
});

describe('after the stop function is called', () => {
  test('a change starts no run', async () => {
    const stopReconciler = await startExampleSync();
    stopReconciler();

    await changeState({ input: 1 });

    expect(reconcileState).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['has rejected', () => Promise.reject(ERROR)],
    ['times out later', () => new Promise(() => {})],
  ])('a run that %s is not retried', async (_description, runOnce) => {
    reconcileState.mockImplementationOnce(runOnce);
    const stopReconciler = await startExampleSync();
    stopReconciler();

    await advanceTimers(120);

    expect(reconcileState).toHaveBeenCalledTimes(1);
  });
});
