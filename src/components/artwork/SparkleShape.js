import { Path } from 'react-native-svg';

import { SPARKLE_PATH } from './paths';

/** A four-pointed star for use inside an Svg, 20 units wide at `scale` 1. */
export function SparkleShape({ x, y, scale = 1, color = '#F7A822' }) {
  return <Path transform={`translate(${x} ${y}) scale(${scale})`} d={SPARKLE_PATH} fill={color} />;
}
