import { useId } from 'react';
import Svg, { Path } from 'react-native-svg';

import { DiagonalGradient } from './DiagonalGradient';
import { FLAME_CORE_PATH, FLAME_PATH } from './paths';

const ACTIVE_COLORS = { start: '#FFB43C', end: '#F4632C', core: '#FFE9A8' };
const INACTIVE_COLORS = { start: '#D9C6B2', end: '#B09A85', core: '#F3E8DA' };

/** The streak symbol. It is grey when `isActive` is false. */
export function Flame({ size, isActive = true }) {
  const gradientId = useId();
  const { start, end, core } = isActive ? ACTIVE_COLORS : INACTIVE_COLORS;
  return (
    <Svg aria-hidden width={size * 0.72} height={size} viewBox="14 0 72 100">
      <DiagonalGradient id={gradientId} startColor={start} endColor={end} />
      <Path d={FLAME_PATH} fill={`url(#${gradientId})`} />
      <Path d={FLAME_CORE_PATH} fill={core} />
    </Svg>
  );
}
