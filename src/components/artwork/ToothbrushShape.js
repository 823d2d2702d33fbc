import { G, Path } from 'react-native-svg';

/** A toothbrush for use inside an Svg, in a 100 by 100 box. */
export function ToothbrushShape({ color }) {
  return (
    <G transform="rotate(45 50 50)" fill="none" stroke={color} strokeLinecap="round">
      <Path d="M60 1V30Q60 42 54 52" strokeWidth={10} />
      <Path d="M54 54Q52 58 52 64V102" strokeWidth={14} />
      <Path d="M39 2H56M39 14H56M39 26H56" strokeWidth={8} />
    </G>
  );
}
