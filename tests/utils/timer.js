import { advanceSeconds, pressButton, returnToForeground } from './interactions';
import { SECOND_MS } from '../../src/domain/days';

/** Opens the Timer, skips the lead-in, and brushes for `seconds`. */
export async function startBrushing(seconds = 0) {
  await pressButton('Start brushing');
  await pressButton('Tap to start now');
  await advanceSeconds(seconds);
}

/** Moves the clock forward by `seconds` while no timer fires, and returns to the foreground. */
export async function suspendApp(services, seconds) {
  jest.setSystemTime(Date.now() + seconds * SECOND_MS);
  await returnToForeground(services);
}

/** Runs a whole session, and stops on Session Complete. */
export async function completeSession(services) {
  await startBrushing(1);
  await suspendApp(services, 300);
}
