import { Alert } from 'react-native';

export function createDialogs() {
  return {
    /**
     * Shows the system alert and resolves to the `id` of the pressed button.
     * Each of `buttons` is `{ id, label, style }`, where `style` is 'cancel', 'destructive' or absent.
     */
    showAlert({ title, message, buttons }) {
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
