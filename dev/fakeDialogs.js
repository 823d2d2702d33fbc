import { createStore } from 'zustand';

/** AlertOverlay shows the alert held in `store`. */
export function createFakeDialogs() {
  const store = createStore(() => ({ alert: null }));
  return {
    store,
    showAlert(alert) {
      return new Promise((resolve) => {
        function pressButton(buttonId) {
          store.setState({ alert: null });
          resolve(buttonId);
        }
        store.setState({ alert: { ...alert, pressButton } });
      });
    },
  };
}
