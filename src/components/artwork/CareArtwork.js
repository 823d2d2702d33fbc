import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BrushShape } from './BrushShape';
import { TOOTH_PATH } from './paths';
import { SparkleShape } from './SparkleShape';
import { useTheme } from '../../context/ThemeContext';
import { useBrushType } from '../../hooks/useBrushTranslation';

const SCENES = {
  brush_replaced: (
    <>
      <Path d="M32 52H70L66 80Q65 86 59 86H43Q37 86 36 80Z" fill="#36B6C6" />
      <Rect x={30} y={49} width={42} height={7} rx={3.5} fill="#7FDCE6" />
      <Path d="M41 63L43 77" stroke="#BFF0F4" strokeWidth={3} strokeLinecap="round" />
      <SparkleShape x={75} y={31} scale={0.7} />
    </>
  ),
  dentist_visit: (
    <>
      <Rect x={23} y={25} width={54} height={55} rx={10} fill="#FFFFFF" />
      <Path d="M23 40V35Q23 25 33 25H67Q77 25 77 35V40Z" fill="#F4794B" />
      <Path d="M37 20V29M63 20V29" stroke="#A24B00" strokeWidth={4} strokeLinecap="round" />
      <Path
        d={TOOTH_PATH}
        transform="translate(34 44) scale(0.32)"
        fill="#DAF3F5"
        stroke="#15A0B0"
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <SparkleShape x={80} y={68} scale={0.7} />
    </>
  ),
};

/** A round picture for a `kind` of care. */
export function CareArtwork({ kind, size }) {
  const brushType = useBrushType();
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={colors.halo} />
      {kind === 'brush_replaced' && (
        <G transform="translate(46 26) rotate(104) scale(0.66 0.8) scale(-1 1)">
          <BrushShape brushType={brushType} />
        </G>
      )}
      {SCENES[kind]}
    </Svg>
  );
}
