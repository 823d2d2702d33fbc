/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {?number} [restoredStreak] Shows "Streak restored" with this day count above `message`.
 * @property {{ label: string, onPress: () => void }[]} [actions]
 */

const TOAST_DURATION_MS = 5000;

export function createToastActions({ store }) {
  let dismissTimeout;

  function dismissToast() {
    clearTimeout(dismissTimeout);
    store.setState({ toast: null });
  }

  return {
    dismissToast,

    /** @param {Toast} toast */
    showToast(toast) {
      clearTimeout(dismissTimeout);
      dismissTimeout = setTimeout(dismissToast, TOAST_DURATION_MS);
      store.setState({ toast });
    },
  };
}
