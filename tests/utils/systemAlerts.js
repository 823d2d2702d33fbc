import { Alert, AppState } from 'react-native';

import { createEmitter } from '../../dev/createEmitter';

/**
 * Mocks AppState and Alert.alert. As on iOS, an alert is dropped unless AppState is 'active'.
 * Returns the `shownAlerts`, `setAppState`, and `pressAlertButton` for the latest alert.
 */
export function mockSystemAlerts() {
  const shownAlerts = [];
  const appStateEmitter = createEmitter();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => ({
    remove: appStateEmitter.addListener(listener),
  }));
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons) => {
    if (AppState.currentState === 'active') shownAlerts.push({ title, message, buttons });
  });

  return {
    shownAlerts,
    setAppState(appState) {
      AppState.currentState = appState;
      appStateEmitter.emitEvent(appState);
    },
    pressAlertButton(buttonText) {
      const { buttons } = shownAlerts.at(-1);
      buttons.find(({ text }) => text === buttonText).onPress();
    },
  };
}
