import { renderAsync, screen } from '@testing-library/react-native';
import { Switch, View } from 'react-native';

import { advanceSeconds } from './interactions';
import { createFakeServices } from '../../dev/createFakeServices';
import { PreviewApp } from '../../dev/PreviewApp';

function DatePicker({ mode, ...props }) {
  return <View testID={`${mode}-picker`} {...props} />;
}

/** Creates the stand-ins of `scenario`, onboarded unless its preferences say otherwise. */
export function createTestServices(scenario = {}) {
  const preferences = { onboarded: true, ...scenario.preferences };
  return { ...createFakeServices({ ...scenario, preferences }), DatePicker, Switch };
}

export async function launchApp(services, renderOptions) {
  await renderAsync(<PreviewApp services={services} />, renderOptions);
  await advanceSeconds(0);
}

/** Launches the real App in the state of `scenario`, and resolves to its stand-in services. */
export async function renderApp(scenario) {
  const services = createTestServices(scenario);
  await launchApp(services);
  return services;
}

/** Terminates the app and launches it again on the same device. */
export async function relaunchApp(services) {
  await screen.unmountAsync();
  services.storage.restartProcess();
  await launchApp(services);
}
