import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BRACKET_SHAPE, getStrokeOffset, SCENE_SIZE, STROKES } from './strokes';
import { BrushShape } from '../BrushShape';
import { getQuadrantScale } from '../mouth/arch';
import { clampFraction } from '../mouth/brushMotion';

// The brush reaches the three front teeth at this `areaProgress`.
const FRONT_TEETH_PROGRESS = 4 / 7;
const CROSS_FADE_PROGRESS = 0.03;

function SceneLayer({ size, children }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SCENE_SIZE} ${SCENE_SIZE}`}>
      {children}
    </Svg>
  );
}

function Stroke({ strokeName, size, brushType, hasBracket, positionMs }) {
  const isStill = useReducedMotion();
  const { scene, brushView, brushTransform, arrowPath, vibrationPath } = STROKES[strokeName];
  const unit = size / SCENE_SIZE;
  const offsetStyle = useAnimatedStyle(() => {
    const { x, y } = getStrokeOffset(strokeName, brushType, isStill ? 0 : positionMs.get());
    return { transform: [{ translateX: x * unit }, { translateY: y * unit }] };
  });

  return (
    <View testID={`stroke-${strokeName}`}>
      <SceneLayer size={size}>
        <Rect width={SCENE_SIZE} height={SCENE_SIZE} fill="#FFF1DC" />
        {scene}
        {hasBracket && BRACKET_SHAPE}
        <Path
          d={brushType === 'manual' ? arrowPath : vibrationPath}
          fill="none"
          stroke="#12AECB"
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </SceneLayer>
      {/* Twice the scene's size, so that the handle is not cut off when the layer moves. */}
      <Animated.View style={[styles.brush, { left: -size / 2, top: -size / 2 }, offsetStyle]}>
        <SceneLayer size={2 * size}>
          <G
            transform={`scale(0.5) translate(${SCENE_SIZE / 2} ${SCENE_SIZE / 2}) ${brushTransform}`}
          >
            <BrushShape brushType={brushType} view={brushView} />
          </G>
        </SceneLayer>
      </Animated.View>
    </View>
  );
}

/** An animated close-up of the stroke for `area`. An inner face turns upright at the front teeth. */
export const Technique = memo(function Technique({
  size,
  area: { quadrant, face },
  brushType,
  hasBraces,
  motion: { positionMs, areaProgress },
}) {
  const strokeProps = { size, brushType, positionMs };
  const transform = [
    { scaleX: face === 'inner' ? -1 : 1 },
    { scaleY: getQuadrantScale(quadrant).scaleY },
  ];
  const uprightStyle = useAnimatedStyle(() => ({
    opacity: clampFraction((areaProgress.get() - FRONT_TEETH_PROGRESS) / CROSS_FADE_PROGRESS),
  }));

  return (
    <View aria-hidden style={{ transform }}>
      <Stroke
        strokeName={face === 'chewing' ? 'backAndForth' : 'circles'}
        hasBracket={hasBraces && face === 'outer'}
        {...strokeProps}
      />
      {face === 'inner' && (
        <Animated.View style={[StyleSheet.absoluteFill, uprightStyle]}>
          <Stroke strokeName="upright" {...strokeProps} />
        </Animated.View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  brush: { position: 'absolute' },
});
