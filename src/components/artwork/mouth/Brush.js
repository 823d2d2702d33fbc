import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { getBrushPose, getStrokePhase } from './brushMotion';
import { BRUSH_LENGTH, BrushShape } from '../BrushShape';

// The bristles are at the centre of the view box, which is also the origin of the view's transform.
const WIDTH = 2 * (BRUSH_LENGTH + 2);
const HEIGHT = 60;
const VIEW_BOX = `${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`;

const FOAM_LAYERS = [
  [
    { cx: 21, cy: 2, r: 5.5 },
    { cx: -26, cy: -2, r: 3 },
    { cx: 32, cy: 3, r: 2.2 },
    { cx: -9, cy: 9, r: 2.8 },
  ],
  [
    { cx: -19, cy: 5, r: 4.5 },
    { cx: 27, cy: -6, r: 3.4 },
    { cx: 13, cy: 9, r: 3.2 },
  ],
];

function FoamLayer({ bubbles, phaseOffset, positionMs, isStill }) {
  const animatedStyle = useAnimatedStyle(() => {
    const phase = getStrokePhase(positionMs.get(), 'manual') / 2 + phaseOffset;
    return {
      opacity: positionMs.get() < 0 ? 0 : 1,
      transform: [{ scale: isStill ? 1 : 1 + Math.sin(phase) * 0.14 }],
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

/** The brush on `area`. Its parent must centre it on a Mouth of the same `scale`. */
export const Brush = memo(function Brush({
  scale,
  area,
  brushType,
  motion: { positionMs, areaProgress },
}) {
  const isStill = useReducedMotion();

  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angle, flip } = getBrushPose(area, {
      brushType,
      areaProgress: isStill ? 0.5 : areaProgress.get(),
      strokePhase: isStill ? 0 : getStrokePhase(positionMs.get(), brushType),
    });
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
      testID={`${brushType}-brush`}
      aria-hidden
      style={[{ width: WIDTH * scale, height: HEIGHT * scale }, poseStyle]}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <BrushShape brushType={brushType} view={area.face === 'chewing' ? 'top' : 'side'} />
      </Svg>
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
