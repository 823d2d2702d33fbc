import { act, fireEvent, screen } from '@testing-library/react-native';

import { setClock, SYNC_CHAIN_MS } from './clock';
import { SECOND_MS } from '../../src/domain/days';

/** Runs timers for `seconds`, and at least until pending syncs end. React renders after each second. */
export async function advanceSeconds(seconds) {
  let remainingMs = Math.max(seconds * SECOND_MS, SYNC_CHAIN_MS);
  do {
    const stepMs = Math.min(remainingMs, SECOND_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Presses a control. Only SYNC_CHAIN_MS pass, so pressing the same button again is a double tap. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceSeconds(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Delivers two presses before React renders the result of the first. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceSeconds(0);
}

export function openTab(name) {
  return pressButton(name);
}

export async function toggleSwitch(name) {
  const control = screen.getByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
  await advanceSeconds(0);
}

/** Sets the expanded picker of `mode` ('date' or 'time') to `wallClockTime`. */
export async function setPickerValue(mode, wallClockTime) {
  fireEvent(screen.getByTestId(`${mode}-picker`), 'change', new Date(wallClockTime));
}

/** Brings a suspended app back to the foreground, at `wallClockTime` when given. */
export async function returnToForeground(services, wallClockTime) {
  if (wallClockTime) setClock(wallClockTime);
  await act(async () => services.device.emitForeground());
  await advanceSeconds(0);
}
