const TOAST_DURATION_MS = 5000;

export function createToastActions({ store }) {
  let dismissTimeout;

  function dismissToast() {
    clearTimeout(dismissTimeout);
    store.setState({ toast: null });
  }

  return {
    dismissToast,

    /** @param {{ message: string, action?: { label: string, onPress: () => void } }} toast */
    showToast(toast) {
      clearTimeout(dismissTimeout);
      dismissTimeout = setTimeout(dismissToast, TOAST_DURATION_MS);
      store.setState({ toast });
    },
  };
}
