import { useId } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

// Shared by all controls, because the first tap can put another screen under the second.
let lastPress = null;

function isSecondTap({ controlId, timeMs, x, y }) {
  if (!lastPress || timeMs - lastPress.timeMs >= DOUBLE_TAP_INTERVAL_MS) return false;
  const distance = Math.hypot(x - lastPress.x, y - lastPress.y);
  return controlId === lastPress.controlId || distance <= DOUBLE_TAP_RADIUS;
}

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a double tap.
 * A press on a control with `isRepeatable` does not start a double tap.
 */
export function useDoubleTapFilter(onPress, isRepeatable) {
  const controlId = useId();
  return function handlePress(event) {
    // A press without a touch, as from VoiceOver, has no position.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const press = { controlId, timeMs: performance.now(), x, y };
    if (isSecondTap(press)) return;
    if (!isRepeatable) lastPress = press;
    onPress();
  };
}
