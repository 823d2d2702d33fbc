// Outlines in a 100 by 100 box that several pieces of artwork share.

export const TOOTH_PATH =
  'M50 17C43 17 39 10 29 10 16 10 9 21 9 34c0 11 6 18 9 28 3 12 4 29 15 29 10 0 7-21 17-21s7 21 17 21c11 0 12-17 15-29 3-10 9-17 9-28 0-13-7-24-20-24-10 0-14 7-21 7Z';

export const FLAME_PATH =
  'M52 6c3 18 30 29 30 57a32 31 0 0 1-64 0c0-12 5-20 12-27 1 7 3 11 8 13C36 32 40 16 52 6Z';

export const FLAME_CORE_PATH = 'M51 50c3 9 15 14 15 26a16 15 0 0 1-32 0c0-10 12-14 17-26Z';

/** Centred on the origin, and 20 units wide. */
export const SPARKLE_PATH = 'M0-10C1-3 3-1 10 0 3 1 1 3 0 10-1 3-3 1-10 0-3-1-1-3 0-10Z';

function buildEllipsePath(x, y, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

const FEATURE_COLOR = '#3A2408';
const SMILE = { d: 'M44 48q6 7 12 0', stroke: FEATURE_COLOR };
const CHEEKS = {
  d: buildEllipsePath(27, 49, 5.5, 3.5) + buildEllipsePath(73, 49, 5.5, 3.5),
  fill: '#FFC2B8',
};

export const FACE_STROKE_WIDTH = 2.8;

const OPEN_EYES = [
  {
    d: buildEllipsePath(36, 40, 3.6, 4.6) + buildEllipsePath(64, 40, 3.6, 4.6),
    fill: FEATURE_COLOR,
  },
  { d: buildEllipsePath(37.2, 38.3, 1.3) + buildEllipsePath(65.2, 38.3, 1.3), fill: '#FFFFFF' },
];

/** The paths of the mascot's face by mood, each with a `fill` or a `stroke` colour. */
export const MASCOT_FACES = {
  smile: { eyes: OPEN_EYES, features: [SMILE, CHEEKS] },
  cheer: {
    eyes: [{ d: 'M31 41q5-7 10 0M59 41q5-7 10 0', stroke: FEATURE_COLOR }],
    features: [
      { d: 'M42 47h16c0 12-16 12-16 0Z', fill: FEATURE_COLOR },
      { d: 'M45.5 54q4.5-4 9 0-4.5 4-9 0Z', fill: '#F58A8A' },
      CHEEKS,
    ],
  },
  sleep: {
    eyes: [{ d: 'M31 40q5 5 10 0M59 40q5 5 10 0', stroke: FEATURE_COLOR }],
    features: [SMILE, CHEEKS],
  },
};
