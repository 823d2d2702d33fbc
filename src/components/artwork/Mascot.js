import { useId } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { DiagonalGradient } from './DiagonalGradient';
import { FACE_STROKE_WIDTH, MASCOT_FACES, TOOTH_PATH } from './paths';
import { SparkleShape } from './SparkleShape';

/** `mood` is 'smile', 'cheer' or 'sleep'. */
export function Mascot({ mood = 'smile', size }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <DiagonalGradient id={gradientId} startColor="#FFFFFF" endColor="#FFF3E4" />
      <Ellipse cx={50} cy={95} rx={30} ry={3.5} fill="#A24B00" opacity={0.12} />
      <Path d={TOOTH_PATH} fill={`url(#${gradientId})`} stroke="#EBC9A0" strokeWidth={1.6} />
      <G fill="none" strokeWidth={FACE_STROKE_WIDTH} strokeLinecap="round">
        {MASCOT_FACES[mood].map((pathProps) => (
          <Path key={pathProps.d} {...pathProps} />
        ))}
      </G>
      <SparkleShape x={88} y={12} scale={1.1} />
      <SparkleShape x={5} y={62} scale={0.5} color="#F7BA53" />
    </Svg>
  );
}
