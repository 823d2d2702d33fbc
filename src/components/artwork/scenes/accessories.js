import { Circle, G, Path, Rect } from 'react-native-svg';

import { BrushShape } from '../BrushShape';
import { SparkleShape } from '../SparkleShape';

const INK_COLOR = '#3A2408';

function Sun({ x, y, radius, color }) {
  const rayDash = (2 * Math.PI * (radius + 7)) / 10;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius + 7}
        fill="none"
        stroke={color}
        strokeWidth={5}
        strokeLinecap="butt"
        strokeDasharray={[2.6, rayDash - 2.6]}
      />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </>
  );
}

function StandingBrush({ brushType, x }) {
  return (
    <G transform={`translate(${x} 20) rotate(90) scale(-0.95 0.95)`}>
      <BrushShape brushType={brushType} />
    </G>
  );
}

function Headphones() {
  return (
    <>
      <Path d="M7 32C4-12 96-12 93 32" fill="none" stroke="#5B4CC2" strokeWidth={5} />
      <Rect x={-1} y={24} width={14} height={26} rx={7} fill="#7C6CDE" />
      <Rect x={87} y={24} width={14} height={26} rx={7} fill="#7C6CDE" />
      <Path d="M119 30V12l13-3v17" fill="none" stroke="#7C6CDE" strokeWidth={2.6} />
      <Circle cx={116} cy={30} r={4} fill="#7C6CDE" />
      <Circle cx={129} cy={26} r={4} fill="#7C6CDE" />
    </>
  );
}

const VIBRATION_WAVES = [
  'M-2 30q-7 14 0 28M102 30q7 14 0 28',
  'M-12 23q-10 21 0 42M112 23q10 21 0 42',
  'M-22 16q-13 28 0 56M122 16q13 28 0 56',
];

function Vibration({ waveCount }) {
  return (
    <Path
      d={VIBRATION_WAVES.slice(0, waveCount).join('')}
      fill="none"
      stroke="#F4794B"
      strokeWidth={3.4}
    />
  );
}

/** Shapes around and on the mascot, which fills the box from (0, 0) to (100, 100). */
export const ACCESSORIES = {
  child: (
    <>
      <Path d="M-2 22C-6 40 10 44 13 54" fill="none" stroke="#B9A794" strokeWidth={1.2} />
      <Path d="M-2-14c17 0 18 26 2 35l2 4h-8l2-4C-20 12-19-14-2-14Z" fill="#F4794B" />
      <Path d="M-10-2q1-5 6-7" fill="none" stroke="#FFC7AE" strokeWidth={2.4} />
      <Path d="M38 15L52-15 63 15Q50 21 38 15Z" fill="#36B6C6" />
      <Path d="M44 4q8 3 14-1M41 11q10 4 20 0" fill="none" stroke="#DAF3F5" strokeWidth={2} />
      <Circle cx={52} cy={-15} r={3.6} fill="#F7BA53" />
    </>
  ),
  teen: <Headphones />,
  sound: <Headphones />,
  lightHaptics: <Vibration waveCount={1} />,
  strongHaptics: <Vibration waveCount={3} />,
  adult: (
    <>
      <G fill="none" stroke={INK_COLOR} strokeWidth={1.8}>
        <Circle cx={36} cy={39} r={9} />
        <Circle cx={64} cy={39} r={9} />
        <Path d="M45 38q5-3 10 0M27 37L11 33M73 37l16-4" />
      </G>
      <Path
        d="M50 62L39 56V68ZM50 62L61 56V68Z"
        fill="#F4794B"
        stroke="#F4794B"
        strokeWidth={2.4}
      />
      <Circle cx={50} cy={62} r={3.2} fill="#C9552B" />
    </>
  ),
  manual: <StandingBrush brushType="manual" x={106} />,
  electric: (
    <>
      <StandingBrush brushType="electric" x={106} />
      <Path d="M134 13q4 7 0 14M140 9q7 11 0 22" fill="none" stroke="#36B6C6" strokeWidth={2.2} />
    </>
  ),
  braces: (
    <G stroke="#6B7C86">
      <Path d="M17 58Q50 66 83 58" fill="none" strokeWidth={1.8} />
      <Rect x={26} y={56.5} width={8} height={8} rx={2} fill="#7FDCE6" />
      <Rect x={46} y={58} width={8} height={8} rx={2} fill="#7FDCE6" />
      <Rect x={66} y={56.5} width={8} height={8} rx={2} fill="#7FDCE6" />
    </G>
  ),
  sensitiveGums: (
    <>
      <Path
        d="M6 92C6 78 18 78 24 82q9 5 16-2 10-7 20 0 7 7 16 2c6-4 18-4 18 10 0 12-88 12-88 0Z"
        fill="#F59F9A"
      />
      <Path d="M-16 44c-20-12-9-26 0-16 9-10 20 4 0 16Z" fill="#F58A8A" />
      <Path d="M-28 62c-11-7-5-14 0-9 5-5 11 2 0 9Z" fill="#FBC2B9" />
    </>
  ),
  morning: (
    <>
      <Sun x={-42} y={52} radius={12} color="#F7A822" />
      <Path d="M-62 78h40M-54 85h24" stroke="#F4794B" strokeWidth={3} />
    </>
  ),
  afternoon: <Sun x={-2} y={2} radius={10} color="#F4794B" />,
  evening: (
    <>
      <Path d="M136 26A20 20 0 1 0 160 51 17 17 0 0 1 136 26Z" fill="#7C6CDE" />
      <SparkleShape x={156} y={26} scale={0.6} color="#9A8CF5" />
      <SparkleShape x={148} y={78} scale={0.45} color="#9A8CF5" />
    </>
  ),
  flossBox: (
    <>
      <Rect x={118} y={60} width={34} height={36} rx={9} fill="#15A0B0" />
      <Path d="M118 72h34" stroke="#7FDCE6" strokeWidth={2} strokeLinecap="butt" />
      <Circle cx={135} cy={84} r={5} fill="#DAF3F5" />
    </>
  ),
  flossThread: (
    <Path
      d="M135 60C140 30 108 36 104 52 100 66 70 66 50 65 20 64 0 70-12 56-24 42-44 44-38 58-33 69-20 56-34 30"
      fill="none"
      stroke="#15A0B0"
      strokeWidth={2.4}
    />
  ),
  crown: (
    <Path
      d="M35 15L31-8 42 1 50-13 58 1 69-8 65 15Q50 20 35 15Z"
      fill="#F7BA53"
      stroke="#E0952B"
      strokeWidth={1.8}
    />
  ),
  calendar: (
    <G transform="translate(-62 38) rotate(-8)">
      <Rect
        x={0}
        y={4}
        width={48}
        height={50}
        rx={9}
        fill="#FFFFFF"
        stroke="#EBC9A0"
        strokeWidth={1.2}
      />
      <Path d="M0 18V13Q0 4 9 4H39Q48 4 48 13V18Z" fill="#F4794B" />
      <Path d="M13 0V8M35 0V8" stroke="#A24B00" strokeWidth={3.6} />
      <Path d="M14 36l7 7 13-15" fill="none" stroke="#2E9E5B" strokeWidth={4} />
    </G>
  ),
};
