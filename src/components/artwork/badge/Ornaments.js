import { Circle, G, Path, Rect } from 'react-native-svg';

// Degrees clockwise from the top of the badge.
const LEAF_ANGLES = [136, 121, 106, 91, 76];

function LaurelBranch({ palette }) {
  return LEAF_ANGLES.map((angle) => (
    <Path
      key={angle}
      d="M0 0C-7-5-7-16 0-24 7-16 7-5 0 0Z"
      transform={`rotate(${angle} 60 58) translate(60 14) rotate(-38)`}
      fill={palette.base}
      stroke={palette.dark}
      strokeWidth={0.8}
      strokeLinejoin="round"
    />
  ));
}

export function Laurel({ palette }) {
  return (
    <>
      <LaurelBranch palette={palette} />
      <G transform="translate(120 0) scale(-1 1)">
        <LaurelBranch palette={palette} />
      </G>
    </>
  );
}

export function Crown({ palette, gemColor }) {
  return (
    <G stroke={palette.dark} strokeWidth={1} strokeLinejoin="round">
      <Path d="M45 17L41-1 52 6 60-6 68 6 79-1 75 17Q60 21 45 17Z" fill={palette.base} />
      <Circle cx={41} cy={-1} r={2.6} fill={palette.light} />
      <Circle cx={60} cy={-6} r={3} fill={palette.light} />
      <Circle cx={79} cy={-1} r={2.6} fill={palette.light} />
      <Path d="M60 6L64 11 60 16 56 11Z" fill={gemColor} stroke={palette.light} />
    </G>
  );
}

export function Ribbon({ palette }) {
  return (
    <>
      <Path d="M24 91H96l-5 9 5 9H24l5-9Z" fill={palette.base} />
      <Rect x={35} y={86} width={50} height={24} rx={8} fill={palette.dark} />
    </>
  );
}
