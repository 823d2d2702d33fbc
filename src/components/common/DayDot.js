import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { GOAL_ICONS, Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../../styles/colors';
import { durationsMs, shapes, SPRING_CONFIG } from '../../styles/layout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CHECK_PATH = 'M7 12.4l3.5 3.6L17 8.4';
const CHECK_LENGTH = 16;

function CheckMark({ size, progress }) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CHECK_LENGTH * (1 - progress.get()),
  }));
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <AnimatedPath
        d={CHECK_PATH}
        fill="none"
        stroke={colors.onFill}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[CHECK_LENGTH, CHECK_LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

/** The filled circle. When `isDone` becomes true, it springs in and draws its check. */
function DoneMark({ color, isDone, count, size }) {
  const scale = useSharedValue(Number(isDone));
  const checkProgress = useSharedValue(Number(isDone));
  useEffect(() => {
    scale.set(isDone ? withSpring(1, SPRING_CONFIG) : 0);
    checkProgress.set(isDone ? withTiming(1, { duration: durationsMs.growth }) : 0);
  }, [checkProgress, isDone, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  if (!isDone) return null;

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: color }, scaleStyle]}
    >
      {count > 1 ? (
        <Text variant="figure" color="onFill" allowFontScaling={false} size={size * 0.54}>
          {count}
        </Text>
      ) : (
        <CheckMark size={size} progress={checkProgress} />
      )}
    </Animated.View>
  );
}

/**
 * The mark of one daily goal. `kind` is a time of day or 'floss', and `status` is a result of
 * getBrushingStatus. A `count` above 1 replaces the check.
 */
export function DayDot({ kind, status, count = 1, size = 46, hasIcon = true }) {
  const { colors } = useTheme();
  const tone = kind === 'floss' ? 'floss' : 'accent';
  const { foreground, background } = TONES[tone];
  const emptyStyles = {
    open: [styles.dashed, { borderColor: colors[tone], backgroundColor: colors[background] }],
    later: [styles.dashed, { borderColor: colors.outline }],
    missed: { backgroundColor: colors.track },
    blank: { borderWidth: 1, borderColor: colors.track },
  };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {status !== 'done' && (
        <View style={[StyleSheet.absoluteFill, styles.circle, emptyStyles[status]]}>
          {hasIcon && (
            <Icon
              name={GOAL_ICONS[kind]}
              size={size * 0.5}
              color={status === 'later' ? 'secondaryText' : foreground}
            />
          )}
        </View>
      )}
      <DoneMark
        color={kind === 'floss' ? colors.floss : colors.success}
        isDone={status === 'done'}
        count={count}
        size={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { ...shapes.capsule, alignItems: 'center', justifyContent: 'center' },
  dashed: { borderWidth: 2, borderStyle: 'dashed' },
});
