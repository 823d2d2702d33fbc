import { Path } from 'react-native-svg';

/** A four-pointed star for use inside an Svg, 20 units wide at `scale` 1. */
export function SparkleShape({ x, y, scale = 1, color = '#F7A822' }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-10C1-3 3-1 10 0 3 1 1 3 0 10-1 3-3 1-10 0-3-1-1-3 0-10Z"
      fill={color}
    />
  );
}
