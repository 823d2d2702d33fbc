import { useId } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { DiagonalGradient } from './DiagonalGradient';
import { TOOTH_PATH } from './paths';
import { SparkleShape } from './SparkleShape';

const FEATURE_COLOR = '#3A2408';
const LINE_PROPS = {
  fill: 'none',
  stroke: FEATURE_COLOR,
  strokeWidth: 2.8,
  strokeLinecap: 'round',
};

const EXPRESSIONS = {
  smile: (
    <>
      <Ellipse cx={36} cy={40} rx={3.6} ry={4.6} fill={FEATURE_COLOR} />
      <Ellipse cx={64} cy={40} rx={3.6} ry={4.6} fill={FEATURE_COLOR} />
      <Circle cx={37.2} cy={38.3} r={1.3} fill="#FFFFFF" />
      <Circle cx={65.2} cy={38.3} r={1.3} fill="#FFFFFF" />
      <Path d="M44 48q6 7 12 0" {...LINE_PROPS} />
    </>
  ),
  cheer: (
    <>
      <Path d="M31 41q5-7 10 0M59 41q5-7 10 0" {...LINE_PROPS} />
      <Path d="M42 47h16c0 12-16 12-16 0Z" fill={FEATURE_COLOR} />
      <Path d="M45.5 54q4.5-4 9 0-4.5 4-9 0Z" fill="#F58A8A" />
    </>
  ),
  sleep: <Path d="M31 40q5 5 10 0M59 40q5 5 10 0M44 48q6 7 12 0" {...LINE_PROPS} />,
};

/** `mood` is 'smile', 'cheer' or 'sleep'. */
export function Mascot({ mood = 'smile', size }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <DiagonalGradient id={gradientId} startColor="#FFFFFF" endColor="#FFF3E4" />
      <Ellipse cx={50} cy={95} rx={30} ry={3.5} fill="#A24B00" opacity={0.12} />
      <Path d={TOOTH_PATH} fill={`url(#${gradientId})`} stroke="#EBC9A0" strokeWidth={1.6} />
      {EXPRESSIONS[mood]}
      <Ellipse cx={27} cy={49} rx={5.5} ry={3.5} fill="#FFC2B8" />
      <Ellipse cx={73} cy={49} rx={5.5} ry={3.5} fill="#FFC2B8" />
      <SparkleShape x={88} y={12} scale={1.1} />
      <SparkleShape x={5} y={62} scale={0.5} color="#F7BA53" />
    </Svg>
  );
}
