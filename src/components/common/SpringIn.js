import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../../styles/layout';

/** A view that springs to its full size when it mounts. Reanimated skips that with Reduce Motion. */
export function SpringIn({ children }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRING_CONFIG)), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.2 + 0.8 * progress.get() },
      { rotate: `${((progress.get() - 1) * 24).toFixed(2)}deg` },
    ],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
