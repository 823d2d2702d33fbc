import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Wraps `onPress` to ignore the second tap of a double tap, and taps while it is still pending. */
export function useSinglePress(onPress) {
  const lastPressMsRef = useRef(-Infinity);
  const isPendingRef = useRef(false);

  return async function handlePress() {
    const pressMs = performance.now();
    if (isPendingRef.current || pressMs - lastPressMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMsRef.current = pressMs;
    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  };
}
