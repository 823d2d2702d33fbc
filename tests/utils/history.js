import { fireEvent, screen } from '@testing-library/react-native';

import { advanceSeconds, openTab, pressButton, setPickerValue, toggleSwitch } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app in the state of `scenario`, opens History, and resolves to the services. */
export async function renderHistory(scenario) {
  const services = await renderApp(scenario);
  await openTab('History');
  return services;
}

/** Expands the session form's date and time pickers, and sets both to `wallClockTime`. */
export async function setFormStart(wallClockTime) {
  await pressButton(/^Date,/);
  await setPickerValue('date', wallClockTime);
  await pressButton(/^Time,/);
  await setPickerValue('time', wallClockTime);
}

/** Types `durationText`, which is `m:ss`, into the session form's two duration fields. */
export function typeFormDuration(durationText) {
  const [minutesText, secondsText] = durationText.split(':');
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutesText);
  fireEvent.changeText(screen.getByLabelText('Seconds'), secondsText);
}

/** Opens the session form from History, and sets its start to `wallClockTime`. */
export async function openSessionForm(wallClockTime) {
  await openTab('History');
  await pressButton('Add past session');
  await setFormStart(wallClockTime);
}

/** Adds a session through the form, and waits until any celebration has opened. */
export async function addPastSession(wallClockTime, { flossed = false } = {}) {
  await openSessionForm(wallClockTime);
  if (flossed) await toggleSwitch('Flossed');
  await pressButton('Save');
  await advanceSeconds(1);
}
