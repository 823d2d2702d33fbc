/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {?number} [restoredStreak] Shows "Streak restored" with this day count above `message`.
 * @property {{ label: string, onPress: () => void }[]} [actions]
 */

const TOAST_DURATION_MS = 5000;

// VoiceOver needs several gestures to reach an action such as Undo.
const SCREEN_READER_EXTENSION_MS = 20_000;

export function createToastActions({ store, services }) {
  let dismissTimeout;

  function dismissToast() {
    clearTimeout(dismissTimeout);
    store.setState({ toast: null });
  }

  async function expireToast(toast) {
    const needsMoreTime = toast.actions && (await services.device.isScreenReaderEnabled());
    if (store.getState().toast !== toast) return;
    if (needsMoreTime) dismissTimeout = setTimeout(dismissToast, SCREEN_READER_EXTENSION_MS);
    else dismissToast();
  }

  return {
    dismissToast,

    /** @param {Toast} toast */
    showToast(toast) {
      clearTimeout(dismissTimeout);
      dismissTimeout = setTimeout(() => expireToast(toast), TOAST_DURATION_MS);
      store.setState({ toast });
    },
  };
}
