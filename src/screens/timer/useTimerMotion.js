import { useEffect, useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAppStore } from '../../context/RuntimeContext';
import { SECOND_MS } from '../../domain/days';
import { getTimerPositionMs } from '../../domain/timer';

/**
 * Returns the shared values that drive all of the Timer's animation on the UI thread: `positionMs`
 * on the timeline, and `areaProgress` from 0 to 1 within the active area.
 */
export function useTimerMotion(timer, { areaStartMs, areaEndMs }) {
  const positionMs = useSharedValue(timer.positionMs);
  // The animation clock stops while the device sleeps, so each return to the foreground restarts it.
  const foregroundCount = useAppStore((state) => state.foregroundCount);

  useEffect(() => {
    const currentMs = getTimerPositionMs(timer, Date.now());
    const endMs = timer.targetSec * SECOND_MS;
    positionMs.set(currentMs);
    if (timer.pauseReason) return;
    // Each view that reads positionMs applies Reduce Motion itself.
    const timing = {
      duration: endMs - currentMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    positionMs.set(withTiming(endMs, timing));
  }, [foregroundCount, positionMs, timer]);

  const areaProgress = useDerivedValue(() => {
    const fraction = (positionMs.get() - areaStartMs) / (areaEndMs - areaStartMs);
    return Math.min(Math.max(fraction, 0), 1);
  });

  return useMemo(() => ({ positionMs, areaProgress }), [areaProgress, positionMs]);
}
