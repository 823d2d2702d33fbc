import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AccentGradient } from './AccentGradient';
import { useTheme } from '../../context/ThemeContext';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { shapes } from '../../styles/layout';

/**
 * Illustrates `progress` (0 to 1) that adjacent text states, so VoiceOver skips it.
 * The fill is the accent gradient, or the theme colour named by `color`.
 */
export function ProgressBar({ progress, color, height = 8, style }) {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View aria-hidden style={[styles.bar, { height, backgroundColor: colors.track }, style]}>
      <Animated.View style={[styles.bar, { height, backgroundColor: colors[color] }, widthStyle]}>
        {!color && <AccentGradient style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...shapes.capsule, overflow: 'hidden' },
});
