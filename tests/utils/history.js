import { advanceSeconds, openTab, pressButton, setPickerValue, toggleSwitch } from './interactions';

/** Opens Add past session from History, and sets its date and time. */
export async function openSessionForm(wallClockTime) {
  await openTab('History');
  await pressButton('Add past session');
  await pressButton(/^Date,/);
  await setPickerValue('date', wallClockTime);
  await pressButton(/^Time,/);
  await setPickerValue('time', wallClockTime);
}

/** Adds a session through the form, and waits until any celebration has opened. */
export async function addPastSession(wallClockTime, { flossed = false } = {}) {
  await openSessionForm(wallClockTime);
  if (flossed) await toggleSwitch('Flossed');
  await pressButton('Save');
  await advanceSeconds(1);
}
