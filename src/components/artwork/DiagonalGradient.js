import { Defs, LinearGradient, Stop } from 'react-native-svg';

/** Defines the artwork's standard gradient inside an Svg. Reference it as `url(#id)`. */
export function DiagonalGradient({ id, startColor, endColor }) {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0.35" y2="1">
        <Stop offset="0" stopColor={startColor} />
        <Stop offset="1" stopColor={endColor} />
      </LinearGradient>
    </Defs>
  );
}
