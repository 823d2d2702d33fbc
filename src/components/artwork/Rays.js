import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const RAY_COUNT = 14;
const RAY_WIDTH_RATIO = 0.42;
const RADIUS = 100;

const ROTATION_ANIMATION = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: '60s',
  animationTimingFunction: 'linear',
  animationIterationCount: 'infinite',
};

function getRimPoint(rayPosition) {
  const angle = (2 * Math.PI * rayPosition) / RAY_COUNT;
  return `${(RADIUS * Math.cos(angle)).toFixed(1)} ${(RADIUS * Math.sin(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, rayIndex) => `M0 0L${getRimPoint(rayIndex)}L${getRimPoint(rayIndex + RAY_WIDTH_RATIO)}Z`,
).join('');

/** Slowly turning rays, centred on their parent and taking no space in its layout. */
export function Rays({ size, color = 'rays', isStill }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const frame = { width: size, height: size, marginLeft: -size / 2, marginTop: -size / 2 };

  return (
    <Animated.View style={[styles.rays, frame, !isStill && !isMotionReduced && ROTATION_ANIMATION]}>
      <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset="0.1" stopColor={colors[color]} stopOpacity={0.85} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
