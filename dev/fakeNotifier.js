import { createEmitter } from './createEmitter';

const MAX_PENDING_COUNT = 64;

/** Like iOS, it prompts once, rejects a past trigger and drops notifications beyond the limit. */
export function createFakeNotifier(initialState) {
  const state = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    pendingNotifications: [],
    // The `{ routeName }` of the notification that launched the app.
    launchPress: null,
    ...initialState,
  };
  // The names of the calls that change pendingNotifications, in order.
  const calls = [];
  const pressEmitter = createEmitter();

  function removeNotifications(ids) {
    state.pendingNotifications = state.pendingNotifications.filter(({ id }) => !ids.includes(id));
  }

  return {
    getPermissionStatus: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    getPendingNotifications: async () =>
      state.pendingNotifications.map(({ id, revision }) => ({ id, revision })),
    async schedule(notification) {
      calls.push('schedule');
      if (notification.timestampMs <= Date.now()) {
        throw new Error(`timestampMs must be in the future, received ${notification.timestampMs}`);
      }
      removeNotifications([notification.id]);
      if (state.permission === 'granted' && state.pendingNotifications.length < MAX_PENDING_COUNT) {
        state.pendingNotifications.push(notification);
      }
    },
    async cancel(ids) {
      calls.push('cancel');
      removeNotifications(ids);
    },
    async cancelAll() {
      calls.push('cancelAll');
      state.pendingNotifications = [];
    },
    addPressListener(listener) {
      if (state.launchPress) listener(state.launchPress);
      state.launchPress = null;
      return pressEmitter.addListener(listener);
    },

    // Test controls
    state,
    calls,
    emitPress: pressEmitter.emitEvent,
  };
}
