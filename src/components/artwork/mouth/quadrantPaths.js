import { getArchPoint } from './arch';

// `outline` is the right half of a tooth as two cubic curves, in units of its half width and half
// depth. `grooves` are quadratic curves in plain units.
const INCISOR = {
  outline: '0,-1 0.8,-1 1,-0.75 1,-0.25 1,0.45 0.55,1 0,1',
  grooves: ['-6,-3 0,-5.5 6,-3'],
};
const PREMOLAR = {
  outline: '0,-1 0.8,-1 1,-0.75 1,-0.25 1,0.45 0.8,1 0,1',
  grooves: ['-5,0 0,2 5,0'],
};
const MOLAR = {
  outline: '0,-0.94 0.8,-1.08 1,-0.6 1,0 1,0.6 0.75,1.08 0,0.94',
  grooves: ['-7,0 0,1.5 7,0', '0,-6 1.5,0 0,6'],
};

const TEETH = [
  { ...INCISOR, x: 13.2, y: -151.2, degrees: 6.7, halfWidth: 12.9, halfDepth: 11 },
  { ...INCISOR, x: 36.7, y: -145.8, degrees: 19.9, halfWidth: 10.8, halfDepth: 10.5 },
  { ...INCISOR, x: 57.4, y: -135.5, degrees: 33.2, halfWidth: 11.8, halfDepth: 12.5 },
  { ...PREMOLAR, x: 76, y: -120, degrees: 46.8, halfWidth: 11.8, halfDepth: 15 },
  { ...PREMOLAR, x: 90.7, y: -100.5, degrees: 59, halfWidth: 11.8, halfDepth: 16 },
  { ...MOLAR, x: 102.9, y: -73.9, degrees: 71.3, halfWidth: 17.1, halfDepth: 19 },
  { ...MOLAR, x: 110.6, y: -40.3, degrees: 82.7, halfWidth: 16.5, halfDepth: 19 },
];

const ARCH_SEGMENT_COUNT = 24;
const GUM_END_T = 0.96;

function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

// Applying each tooth's transform here makes a quadrant one path, and so one native view.
function transformPoints(points, tooth, scaleX, scaleY) {
  const cos = Math.cos((tooth.degrees * Math.PI) / 180);
  const sin = Math.sin((tooth.degrees * Math.PI) / 180);
  return points.split(' ').map((point) => {
    const [unitX, unitY] = point.split(',').map(Number);
    const x = unitX * scaleX;
    const y = unitY * scaleY;
    return formatPoint({ x: tooth.x + x * cos - y * sin, y: tooth.y + x * sin + y * cos });
  });
}

function buildToothPath(tooth) {
  const { outline, halfWidth, halfDepth } = tooth;
  const [start, ...rightHalf] = transformPoints(outline, tooth, halfWidth, halfDepth);
  const leftHalf = transformPoints(outline, tooth, -halfWidth, halfDepth).reverse().slice(1);
  return `M${start}C${rightHalf.join(' ')} ${leftHalf.join(' ')}Z`;
}

function buildGroovePaths(tooth) {
  return tooth.grooves.map((groove) => {
    const [start, control, end] = transformPoints(groove, tooth, 1, 1);
    return `M${start}Q${control} ${end}`;
  });
}

function sampleArch({ depthRatio, margin = 0, startT = 0, endT = 1.02 }) {
  return Array.from({ length: ARCH_SEGMENT_COUNT + 1 }, (_, index) => {
    const t = startT + ((endT - startT) * index) / ARCH_SEGMENT_COUNT;
    return formatPoint(getArchPoint(t, depthRatio, margin));
  });
}

function buildBandPath(outerEdge, innerEdge) {
  return `M${[...sampleArch(outerEdge), ...sampleArch(innerEdge).reverse()].join('L')}Z`;
}

function buildRailPath(direction) {
  const edge = { depthRatio: direction, margin: 9 * direction, startT: 0.035, endT: 0.98 };
  return `M${sampleArch(edge).join('L')}`;
}

function getBracket({ x, y, degrees, halfDepth }) {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x + Math.sin(radians) * (halfDepth - 1),
    y: y - Math.cos(radians) * (halfDepth - 1),
    degrees,
  };
}

/** The centre and the outline of each tooth, in brushing order: from the last molar to the front. */
export const TOOTH_SHAPES = TEETH.map((tooth) => ({
  x: tooth.x,
  y: tooth.y,
  path: buildToothPath(tooth),
})).reverse();

export const TEETH_PATH = TOOTH_SHAPES.map(({ path }) => path).join('');

/** The position and rotation of each bracket. The last molar has none. */
export const BRACKETS = TEETH.slice(0, -1).map(getBracket);

export const WIRE_PATH = `M0 ${BRACKETS[0].y.toFixed(1)}L${BRACKETS.map(formatPoint).join('L')}`;

export const GROOVES_PATH = TEETH.flatMap(buildGroovePaths).join('');

/** Narrower than the gum, which is this path with a wide, round stroke. */
export const GUM_PATH = buildBandPath(
  { depthRatio: 1, margin: -7.5, endT: GUM_END_T },
  { depthRatio: -1, margin: 7.5, endT: GUM_END_T },
);

export const FACE_PATHS = {
  outer: buildBandPath({ depthRatio: 1.45 }, { depthRatio: 0.2 }),
  inner: buildBandPath({ depthRatio: -0.2 }, { depthRatio: -1.45 }),
  chewing: buildBandPath({ depthRatio: 0.48 }, { depthRatio: -0.48 }),
};

export const RAIL_PATHS = { outer: buildRailPath(1), inner: buildRailPath(-1) };
