import { createEmitter } from './createEmitter';
import { simulateCall } from './simulateCall';

const MAX_PENDING_COUNT = 64;

/** Like iOS, it prompts once, rejects a past trigger and drops notifications beyond the limit. */
export function createFakeNotifier(initialState) {
  const state = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    pendingNotifications: [],
    deliveredIds: [],
    // The press on a notification that launched the app.
    launchPress: null,
    doneButtonTitle: null,
    calls: [],
    delaysMs: {},
    failingMethods: [],
    ...initialState,
  };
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
    async setDoneButtonTitle(title) {
      state.doneButtonTitle = title;
    },
    async schedule(notification) {
      await simulateCall(state, 'schedule');
      if (notification.timestampMs <= Date.now()) {
        throw new Error(`timestampMs must be in the future, received ${notification.timestampMs}`);
      }
      removeNotifications([notification.id]);
      if (state.permission === 'granted' && state.pendingNotifications.length < MAX_PENDING_COUNT) {
        state.pendingNotifications.push(notification);
      }
    },
    getDeliveredIds: async () => state.deliveredIds,
    async removeDelivered(ids) {
      state.deliveredIds = state.deliveredIds.filter((id) => !ids.includes(id));
    },
    async cancel(ids) {
      await simulateCall(state, 'cancel');
      removeNotifications(ids);
    },
    async cancelAll() {
      await simulateCall(state, 'cancelAll');
      state.deliveredIds = [];
      state.pendingNotifications = [];
    },
    addPressListener(listener) {
      if (state.launchPress) listener(state.launchPress);
      state.launchPress = null;
      return pressEmitter.addListener(listener);
    },

    // Test controls
    state,
    emitPress: pressEmitter.emitEvent,
  };
}
