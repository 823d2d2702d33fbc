import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppStore } from '../../context/RuntimeContext';
import { SECOND_MS } from '../../domain/days';
import { getTimerPositionMs } from '../../domain/timer';

/** Returns a shared value that follows the position of `timer`, in ms, on the UI thread. */
export function useAnimatedPosition(timer) {
  const positionMs = useSharedValue(timer.positionMs);
  // The animation clock stops while the device sleeps, so each return to the foreground restarts it.
  const foregroundCount = useAppStore((state) => state.foregroundCount);

  useEffect(() => {
    const currentMs = getTimerPositionMs(timer, Date.now());
    const endMs = timer.targetSec * SECOND_MS;
    positionMs.set(currentMs);
    if (timer.pauseReason) return;
    // The value is a clock. Each view that reads it applies Reduce Motion itself.
    const timing = {
      duration: endMs - currentMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    positionMs.set(withTiming(endMs, timing));
  }, [foregroundCount, positionMs, timer]);

  return positionMs;
}
