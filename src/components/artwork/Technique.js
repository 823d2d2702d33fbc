import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BristlesShape, BRUSH_HANDLE_COLOR } from './BristlesShape';

const BRUSH_TRANSFORMS = {
  outer: 'translate(51 30) rotate(135)',
  inner: 'translate(21 30) rotate(-135)',
  chewing: 'translate(36 51) rotate(180)',
  upright: 'translate(20 36) rotate(-100)',
};

// Moves the tooth away from the side that the brush needs.
const SCENE_OFFSETS = { outer: -7, inner: 7, chewing: 0, upright: 7 };

/** One tooth of `jaw` in cross-section, with the brush at the angle for `face`. */
export const Technique = memo(function Technique({ size, jaw, face, isUpright, hasBraces }) {
  const orientation = isUpright ? 'upright' : face;
  const jawTransform = jaw === 'lower' ? 'translate(0 72) scale(1 -1)' : '';
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} fill="#FFF1DC" />
      <G transform={`${jawTransform} translate(${SCENE_OFFSETS[orientation]} -3)`.trim()}>
        <Path
          d="M22 14C16 30 18 52 28 53c5 0 5-3 8-3s3 3 8 3c10-1 12-23 6-39Z"
          fill="#FFFFFF"
          stroke="#E5CDB4"
          strokeWidth={1.4}
        />
        <Path d="M6-2H66C66 12 58 24 52 24 46 17 26 17 20 24 14 24 6 12 6-2Z" fill="#F59F9A" />
        {hasBraces && (
          <>
            <Path d="M19.5 36H52.5" stroke="#8E9AA6" strokeWidth={1.8} />
            <Rect x={31} y={31} width={10} height={10} rx={2.5} fill="#B4BFC9" />
            <Circle cx={36} cy={36} r={2} fill="#8E9AA6" />
          </>
        )}
        <G transform={`${BRUSH_TRANSFORMS[orientation]} scale(0.6 0.8)`}>
          <BristlesShape />
          <Rect
            x={isUpright ? -81 : -21}
            y={-23}
            width={isUpright ? 104 : 44}
            height={10}
            rx={5}
            fill={BRUSH_HANDLE_COLOR}
          />
        </G>
      </G>
    </Svg>
  );
});
