import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const TOOTH_CENTER_XS = [5, 35, 65, 95];
const GUMLINE_PATH = `M-10 44${'c3-20 27-20 30 0'.repeat(TOOTH_CENTER_XS.length)}`;
const TOOTH_PROPS = { y: 18, width: 29, height: 58, rx: 10, fill: '#FFFFFF', stroke: '#EBC9A0' };
const BRACKET_PROPS = { y: 49, width: 12, height: 12, rx: 3, fill: '#36B6C6' };

const DETAILS = {
  sensitiveGums: (
    <Path d={GUMLINE_PATH} fill="none" stroke="#E8595A" strokeWidth={6} strokeLinejoin="round" />
  ),
  floss: (
    <Path
      d="M0 92C30 92 50 88 50 48C50 88 70 80 100 78"
      fill="none"
      stroke="#15A0B0"
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
  ),
  braces: (
    <>
      {TOOTH_CENTER_XS.map((x) => (
        <Rect key={x} x={x - BRACKET_PROPS.width / 2} {...BRACKET_PROPS} />
      ))}
      <Path d="M0 55H100" stroke="#6B7C86" strokeWidth={2.5} />
    </>
  ),
};

/** A round close-up of the front teeth. `detail` is a key of DETAILS. */
export function FrontTeeth({ detail, size }) {
  const { colors } = useTheme();
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={50} cy={50} r={50} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={100} height={100} fill={colors.halo} />
        {TOOTH_CENTER_XS.map((x) => (
          <Rect key={x} x={x - TOOTH_PROPS.width / 2} strokeWidth={2} {...TOOTH_PROPS} />
        ))}
        <Path d={`${GUMLINE_PATH}V0H-10Z`} fill={colors.gum} />
        {DETAILS[detail]}
      </G>
    </Svg>
  );
}
