import { Alert, AppState } from 'react-native';

// An alert that is requested in the background never appears, because there is no key window.
async function waitUntilActive() {
  if (AppState.currentState === 'active') return;
  await new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export function createDialogs() {
  return {
    /**
     * Shows the system alert once the app is active, and resolves to the `id` of the pressed button.
     * Each of `buttons` is `{ id, label, style }`, where `style` is 'cancel', 'destructive' or absent.
     */
    async showAlert({ title, message, buttons }) {
      await waitUntilActive();
      return new Promise((resolve) => {
        const alertButtons = buttons.map(({ id, label, style }) => ({
          text: label,
          style,
          onPress: () => resolve(id),
        }));
        Alert.alert(title, message, alertButtons);
      });
    },
  };
}
