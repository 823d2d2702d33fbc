import { Circle, G, Path, Rect } from 'react-native-svg';

/** The distance from the bristles to the end of the handle. */
export const BRUSH_LENGTH = 78;

/** The y of the handle's axis in the side view. */
export const HANDLE_Y = -17.5;

const HANDLE_COLOR = '#EE7F14';
const CASING_PROPS = { fill: '#FFFFFF', stroke: '#B9A794', strokeWidth: 1 };
const TUFT_XS = { manual: [-16, -9, -2, 5, 12], electric: [-10, -3, 4] };

// Each body is centred on y = 0.
const BODIES = {
  manual: {
    handle: (
      <>
        <Path d="M-16-3.5C-34-2-44-6-72-6a6 6 0 0 0 0 12C-44 6-34 2-16 3.5Z" fill={HANDLE_COLOR} />
        <Path d="M-70 0H-52" stroke="#FFD08F" strokeWidth={3} strokeLinecap="round" />
      </>
    ),
    sideHead: <Rect x={-21} y={-4.5} width={43} height={9} rx={4.5} fill={HANDLE_COLOR} />,
    topHead: <Rect x={-19} y={-10} width={38} height={20} rx={10} fill={HANDLE_COLOR} />,
  },
  electric: {
    handle: (
      <>
        <Path d="M-8-2.5L-40-4.5V4.5L-8 2.5Z" {...CASING_PROPS} />
        <Rect x={-BRUSH_LENGTH} y={-7} width={42} height={14} rx={6} {...CASING_PROPS} />
        <Rect x={-46} y={-7} width={5} height={14} fill={HANDLE_COLOR} />
        <Circle cx={-58} cy={0} r={3} fill={HANDLE_COLOR} />
      </>
    ),
    sideHead: <Rect x={-13} y={-4.5} width={26} height={9} rx={4.5} {...CASING_PROPS} />,
    topHead: (
      <>
        <Circle cx={0} cy={0} r={13} fill="#9BE3EC" stroke="#12AECB" />
        <Circle cx={0} cy={0} r={9} {...CASING_PROPS} />
      </>
    ),
  },
};

/**
 * A brush for use inside an Svg, with the tips of its bristles at the origin and its handle along -x.
 * `view` is 'side', 'top', or 'end', in which the head hides the handle.
 */
export function BrushShape({ brushType, view = 'side' }) {
  const { handle, sideHead, topHead } = BODIES[brushType];
  if (view === 'top') {
    return (
      <>
        {handle}
        {topHead}
      </>
    );
  }
  return (
    <>
      {TUFT_XS[brushType].map((x, tuftIndex) => (
        <Rect
          key={x}
          x={x}
          y={-15}
          width={5.6}
          height={17}
          rx={2.4}
          fill={tuftIndex % 2 === 0 ? '#FFFFFF' : '#9BE3EC'}
          stroke="#6CC9D6"
          strokeWidth={0.7}
        />
      ))}
      <G transform={`translate(0 ${HANDLE_Y})`}>
        {view === 'side' && handle}
        {sideHead}
      </G>
    </>
  );
}
