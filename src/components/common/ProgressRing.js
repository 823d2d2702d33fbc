import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/**
 * A ring filled to `progress` (0 to 1) around `children`. It is hollow from there to `hollowProgress`.
 * `color` names a theme colour.
 */
export function ProgressRing({
  progress,
  hollowProgress = 0,
  size,
  strokeWidth = 8,
  color = 'accent',
  children,
}) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.track} />
        <G transform={`rotate(-90 ${center} ${center})`} strokeLinecap="round">
          {hollowProgress > progress && (
            <G strokeDasharray={[circumference * hollowProgress, circumference]}>
              <Circle {...circleProps} stroke={colors[color]} />
              <Circle {...circleProps} stroke={colors.card} strokeWidth={strokeWidth - 2} />
            </G>
          )}
          {progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors[color]}
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </G>
      </Svg>
      <MaxFontScaleContext value={1.1}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
