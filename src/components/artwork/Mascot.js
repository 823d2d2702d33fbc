import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { DiagonalGradient } from './DiagonalGradient';
import { FACE_STROKE_WIDTH, MASCOT_FACES, TOOTH_PATH } from './paths';
import { SparkleShape } from './SparkleShape';
import { durationsMs } from '../../styles/layout';

const BLINK_ANIMATION = {
  animationName: {
    '0%': { transform: [{ scaleY: 1 }] },
    '95%': { transform: [{ scaleY: 1 }] },
    '97.5%': { transform: [{ scaleY: 0.1 }] },
    '100%': { transform: [{ scaleY: 1 }] },
  },
  animationDuration: 4600,
  animationIterationCount: 'infinite',
};

const HOP_ANIMATION = {
  animationName: {
    '0%': { transform: [{ translateY: 0 }, { scaleY: 0.9 }] },
    '40%': { transform: [{ translateY: -9 }, { scaleY: 1.05 }] },
    '75%': { transform: [{ translateY: 0 }, { scaleY: 0.96 }] },
    '100%': { transform: [{ translateY: 0 }, { scaleY: 1 }] },
  },
  animationDuration: durationsMs.growth,
};

function Layer({ size, children }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" strokeWidth={FACE_STROKE_WIDTH} strokeLinecap="round">
        {children}
      </G>
    </Svg>
  );
}

function renderPath(pathProps) {
  return <Path key={pathProps.d} {...pathProps} />;
}

/**
 * `mood` is a key of MASCOT_FACES. Unless it `isStill`, the mascot blinks, and hops when it mounts
 * with a `reactionKey` or that key changes. `children` are views that move with it.
 */
export function Mascot({ mood = 'smile', size, isStill, reactionKey, children }) {
  const gradientId = useId();
  const isAnimated = !useReducedMotion() && !isStill;
  const { eyes, features } = MASCOT_FACES[mood];
  return (
    <Animated.View
      key={reactionKey}
      aria-hidden
      style={[styles.body, isAnimated && reactionKey !== undefined && HOP_ANIMATION]}
    >
      <Layer size={size}>
        <DiagonalGradient id={gradientId} startColor="#FFFFFF" endColor="#FFF3E4" />
        <Ellipse cx={50} cy={95} rx={30} ry={3.5} fill="#A24B00" opacity={0.12} />
        <Path d={TOOTH_PATH} fill={`url(#${gradientId})`} stroke="#EBC9A0" strokeWidth={1.6} />
        {features.map(renderPath)}
        <SparkleShape x={88} y={12} scale={1.1} />
        <SparkleShape x={5} y={62} scale={0.5} color="#F7BA53" />
      </Layer>
      <Animated.View
        style={[styles.eyes, isAnimated && eyes === MASCOT_FACES.smile.eyes && BLINK_ANIMATION]}
      >
        <Layer size={size}>{eyes.map(renderPath)}</Layer>
      </Animated.View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { transformOrigin: 'bottom' },
  eyes: { position: 'absolute', transformOrigin: '50% 40%' },
});
