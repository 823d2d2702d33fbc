import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceSeconds, pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app in the state of `scenario`, opens Settings, and resolves to the services. */
export async function openSettings(scenario) {
  const services = await renderApp(scenario);
  await pressButton('Settings');
  return services;
}

/** Calls openSettings, presses the row `rowName`, and resolves to the services. */
export async function openSettingsPage(rowName, scenario) {
  const services = await openSettings(scenario);
  await pressButton(rowName);
  return services;
}

/** Chooses `optionName` in the segmented control labelled `controlName`. */
export async function chooseSegment(controlName, optionName) {
  const control = within(screen.getByLabelText(controlName));
  fireEvent.press(control.getByRole('radio', { name: optionName }));
  await advanceSeconds(0);
}
