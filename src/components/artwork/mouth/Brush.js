import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AREAS } from '../../../domain/areas';
import { BristlesShape, BRUSH_HANDLE_COLOR } from '../BristlesShape';
import { getAreaPose, getBrushPose, getStrokePhase } from './brushMotion';

// The bristles are at the centre of the view box, which is also the origin of the view's transform.
const VIEW_BOX = '-100 -30 200 60';
const WIDTH = 224;
const HEIGHT = 67.2;

const SIDE_VIEW_PATH = 'M-92-27Q-50-20-22-22H18a4.5 4.5 0 0 1 0 9H-22Q-50-12-92-15Z';
const TOP_VIEW_PATH = 'M-92-7L-26-4Q-20-4-18-10H14a10 10 0 0 1 0 20H-18Q-20 4-26 4L-92 7Z';

const FOAM_LAYERS = [
  [
    { cx: 24, cy: 2, r: 6 },
    { cx: -29, cy: -2, r: 3 },
    { cx: 37, cy: 3, r: 2.2 },
    { cx: -9, cy: 9, r: 2.8 },
  ],
  [
    { cx: -22, cy: 4, r: 5 },
    { cx: 31, cy: -6, r: 3.6 },
    { cx: 16, cy: 9, r: 3.4 },
  ],
];

function FoamLayer({ bubbles, phaseOffset, positionMs, isStill }) {
  const animatedStyle = useAnimatedStyle(() => {
    const scaleOffset = isStill ? 0 : Math.sin(getStrokePhase(positionMs.get()) / 2 + phaseOffset);
    return {
      opacity: positionMs.get() < 0 ? 0 : 1,
      transform: [{ scale: 1 + scaleOffset * 0.14 }],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {bubbles.map((bubble) => (
          <Circle key={bubble.cx} {...bubble} fill="#FFFFFF" stroke="#9BD9E2" strokeWidth={0.9} />
        ))}
      </Svg>
    </Animated.View>
  );
}

function BrushBody({ isTopView }) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={-52}
          y1={0}
          x2={-92}
          y2={0}
        >
          <Stop offset="0" stopColor={BRUSH_HANDLE_COLOR} />
          <Stop offset="1" stopColor={BRUSH_HANDLE_COLOR} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {!isTopView && <BristlesShape />}
      <Path d={isTopView ? TOP_VIEW_PATH : SIDE_VIEW_PATH} fill={`url(#${gradientId})`} />
      {isTopView && <Path d="M-12-4H12" stroke="#FFD08F" strokeWidth={3} strokeLinecap="round" />}
    </Svg>
  );
}

/** The brush over a Mouth. The shared value `positionMs` drives it on the UI thread. */
export const Brush = memo(function Brush({
  scale,
  activeAreaIndex,
  areaStartMs,
  areaEndMs,
  positionMs,
  isPaused,
}) {
  const isStill = useReducedMotion();
  const area = AREAS[activeAreaIndex];
  // After a skip during a pause, no time passes in which the brush could glide.
  const previousArea = isPaused ? undefined : AREAS[activeAreaIndex - 1];

  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angle, flip } = isStill
      ? getAreaPose(area, 0.2, 0)
      : getBrushPose({ area, previousArea, areaStartMs, areaEndMs }, positionMs.get());
    return {
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${angle.toFixed(4)}rad` },
        { scaleY: flip },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.brush, { width: WIDTH * scale, height: HEIGHT * scale }, poseStyle]}
    >
      <BrushBody isTopView={area.face === 'chewing'} />
      {FOAM_LAYERS.map((bubbles, layerIndex) => (
        <FoamLayer
          key={layerIndex}
          bubbles={bubbles}
          phaseOffset={layerIndex * Math.PI}
          positionMs={positionMs}
          isStill={isStill}
        />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // Without insets, the parent's alignment centres it on the mouth.
  brush: { position: 'absolute' },
});
