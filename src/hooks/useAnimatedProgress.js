import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { clampValue } from '../domain/numbers';
import { durationsMs } from '../styles/layout';

/** Returns a shared value that grows from 0 to `progress` (0 to 1) and then follows it. */
export function useAnimatedProgress(progress) {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: durationsMs.growth, easing: Easing.out(Easing.cubic) };
    animatedProgress.set(withTiming(clampValue(progress, 0, 1), timing));
  }, [animatedProgress, progress]);
  return animatedProgress;
}
