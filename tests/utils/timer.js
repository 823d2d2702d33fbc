import { advanceSeconds, pressButton, returnToForeground } from './interactions';
import { SECOND_MS } from '../../src/domain/days';

/** Opens the Timer, skips the lead-in, and runs it for `seconds`. */
export async function startBrushing(seconds = 0) {
  await pressButton('Start brushing');
  await pressButton('Tap to start now');
  await advanceSeconds(seconds);
}

/** Presses Skip area `areaCount` times, 0.5 s apart, which exceeds the double-tap interval. */
export async function skipAreas(areaCount) {
  for (let pressIndex = 0; pressIndex < areaCount; pressIndex += 1) {
    await pressButton('Skip area');
    await advanceSeconds(0.5);
  }
}

/** Moves the clock forward by `seconds` while no timer fires, and returns to the foreground. */
export async function suspendApp(services, seconds) {
  jest.setSystemTime(Date.now() + seconds * SECOND_MS);
  await returnToForeground(services);
}

/** Runs the Timer from Home to its end, which opens Session Complete. */
export async function completeSession(services) {
  await startBrushing(1);
  await suspendApp(services, 300);
}
