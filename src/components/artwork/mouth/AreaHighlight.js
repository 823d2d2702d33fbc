import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { getQuadrantScale, getQuadrantTransform, MOUTH_HEIGHT, MOUTH_WIDTH } from './arch';
import { getToothProgress } from './brushMotion';
import { MouthCanvas } from './MouthCanvas';
import { FACE_PATHS, RAIL_PATHS, TOOTH_SHAPES } from './quadrantPaths';
import { FadeIn } from '../../common/FadeIn';

const RAIL_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const TOOTH_BOX_SIZE = 56;

/** The aqua face of one tooth. It fades out while the brush is on that tooth. */
function ToothTint({ scale, area: { quadrant, face }, toothIndex, areaProgress }) {
  const clipId = useId();
  const { x, y, path } = TOOTH_SHAPES[toothIndex];
  const { scaleX, scaleY } = getQuadrantScale(quadrant);
  const left = x * scaleX - TOOTH_BOX_SIZE / 2;
  const top = y * scaleY - TOOTH_BOX_SIZE / 2;
  const frame = { left: (left + MOUTH_WIDTH / 2) * scale, top: (top + MOUTH_HEIGHT / 2) * scale };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - getToothProgress(areaProgress.get(), toothIndex),
  }));

  return (
    <Animated.View testID="tooth-tint" style={[styles.tooth, frame, fadeStyle]}>
      <Svg
        width={TOOTH_BOX_SIZE * scale}
        height={TOOTH_BOX_SIZE * scale}
        viewBox={`${left} ${top} ${TOOTH_BOX_SIZE} ${TOOTH_BOX_SIZE}`}
      >
        <G transform={getQuadrantTransform(quadrant)}>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={path} />
            </ClipPath>
          </Defs>
          <Path d={FACE_PATHS[face]} clipPath={`url(#${clipId})`} fill="#3BCBE5" />
        </G>
      </Svg>
    </Animated.View>
  );
}

function Rail({ face }) {
  if (face === 'chewing') {
    return Object.values(RAIL_PATHS).map((path) => (
      <Path
        key={path}
        d={path}
        stroke="#12AECB"
        strokeWidth={3.5}
        strokeDasharray={[0.1, 8]}
        {...RAIL_PROPS}
      />
    ));
  }
  return (
    <>
      <Path d={RAIL_PATHS[face]} stroke="#FFFFFF" strokeWidth={12} {...RAIL_PROPS} />
      <Path d={RAIL_PATHS[face]} stroke="#12AECB" strokeWidth={8} {...RAIL_PROPS} />
    </>
  );
}

/** Marks `area` over a Mouth, and uncovers it tooth by tooth as `motion.areaProgress` increases. */
export const AreaHighlight = memo(function AreaHighlight({ scale, area, motion }) {
  return (
    <FadeIn aria-hidden style={StyleSheet.absoluteFill}>
      <MouthCanvas scale={scale}>
        <G transform={getQuadrantTransform(area.quadrant)}>
          <Rail face={area.face} />
        </G>
      </MouthCanvas>
      {TOOTH_SHAPES.map((_, toothIndex) => (
        <ToothTint
          key={toothIndex}
          scale={scale}
          area={area}
          toothIndex={toothIndex}
          areaProgress={motion.areaProgress}
        />
      ))}
    </FadeIn>
  );
});

const styles = StyleSheet.create({
  tooth: { position: 'absolute' },
});
