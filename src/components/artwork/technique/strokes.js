// Each scene shows the upper jaw in a 72 by 72 box.
import { G, Path, Rect } from 'react-native-svg';

import { getSteppedPosition, getStrokePhase } from '../mouth/brushMotion';

export const SCENE_SIZE = 72;

const TOOTH_PROPS = { fill: '#FFFFFF', stroke: '#E5CDB4', strokeWidth: 1.2 };
const GUM_COLOR = '#F59F9A';
const MOLAR_PITCH = 23;
const ELECTRIC_TOOTH_MS = 1100;

const SIDE_MOLAR_PATH = 'M-10 10C-13 20-11 35-5 35c3 0 3-2 5-2s2 2 5 2C11 35 13 20 10 10Z';

/** `arrowPath` shows a manual stroke, and `vibrationPath` marks an electric brush that rests. */
export const STROKES = {
  circles: {
    scene: (
      <>
        <Path d="M13 11C7 27 9 51 19 52c5 0 5-3 8-3s3 3 8 3c10-1 12-25 6-41Z" {...TOOTH_PROPS} />
        <Path d="M-4-2H58C58 10 49 21 43 21 37 14 17 14 11 21 5 21-4 10-4-2Z" fill={GUM_COLOR} />
      </>
    ),
    brushView: 'end',
    brushTransform: 'translate(44 24) rotate(-45) scale(0.62 -0.85)',
    arrowPath: 'M57 55a5.5 5.5 0 1 1-5.5 5.5M48.5 63L51.5 59.5l3.3 3',
    vibrationPath: 'M56 50q7-1 11-8M57 56q10-2 14-11',
  },
  upright: {
    scene: (
      <>
        <Path d="M38 10C36 24 44 36 50 52c2 3 5 2 5-1C60 36 61 22 58 10Z" {...TOOTH_PROPS} />
        <Path d="M-2-2H70C70 10 65 19 60 20 54 13 43 13 38 20 26 18 16 6-2 6Z" fill={GUM_COLOR} />
      </>
    ),
    brushTransform: 'translate(41 31) rotate(-108) scale(0.62 0.8)',
    arrowPath: 'M12 26V48M8.5 29.5L12 26l3.5 3.5M8.5 44.5L12 48l3.5-3.5',
    vibrationPath: 'M17 32q-2 5 1 10M12 30q-3 8 1 15',
  },
  backAndForth: {
    scene: (
      <>
        {[-1, 0, 1].map((offset) => (
          <Path
            key={offset}
            d={SIDE_MOLAR_PATH}
            transform={`translate(${36 + offset * MOLAR_PITCH} 0)`}
            {...TOOTH_PROPS}
          />
        ))}
        <Path d={`M-2-2V18H1.5${'q11.5-9 23 0'.repeat(3)}H74V-2Z`} fill={GUM_COLOR} />
      </>
    ),
    brushTransform: 'translate(36 35) scale(0.7 -0.8)',
    arrowPath: 'M24 63H48M27.5 59.5L24 63l3.5 3.5M44.5 59.5L48 63l-3.5 3.5',
    vibrationPath: 'M13 63h.1M36 63h.1M59 63h.1M23 60l3 3-3 3M46 60l3 3-3 3',
  },
};

export const BRACKET_SHAPE = (
  <G stroke="#6B7C86">
    <Path d="M10 34H44" strokeWidth={1.6} />
    <Rect x={22.5} y={29.5} width={9} height={9} rx={2.2} fill="#D3DBE3" />
  </G>
);

/** Returns the brush's offset from its `brushTransform`, in scene units. */
export function getStrokeOffset(strokeName, brushType, positionMs) {
  'worklet';
  const phase = getStrokePhase(positionMs, brushType);
  if (brushType === 'electric') {
    const toothOffset =
      (getSteppedPosition(Math.max(positionMs, 0) / ELECTRIC_TOOTH_MS + 1) % 3) - 1;
    const glideX = strokeName === 'backAndForth' ? toothOffset * MOLAR_PITCH : 0;
    return { x: glideX + Math.cos(phase) * 0.4, y: Math.sin(phase) * 0.4 };
  }
  if (strokeName === 'circles') return { x: Math.cos(phase) * 2.4, y: Math.sin(phase) * 2.4 };
  if (strokeName === 'upright') return { x: Math.sin(phase) * 2, y: Math.sin(phase) * 6 };
  return { x: Math.sin(phase) * 12, y: 0 };
}
