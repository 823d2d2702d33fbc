// Worklets that turn the timer's motion values into the brush's pose in mouth coordinates.
import { getArchPoint, getQuadrantScale } from './arch';

// The arch parameter of each tooth, in the order of TOOTH_SHAPES.
const TOOTH_TS = [0.93, 0.77, 0.62, 0.485, 0.345, 0.21, 0.09];

const STROKE_PERIODS_MS = { manual: 560, electric: 110 };
const STROKE_RADII = { manual: 3, electric: 0.5 };
const SCRUB_AMPLITUDE_T = 0.04;

// The part of each tooth's time in which an electric brush moves to the next tooth.
const GLIDE_FRACTION = 0.25;

// `angleOffset` turns the handle away from the other teeth. `flip` points the bristles at the face.
const FACE_POSES = {
  outer: { depthRatio: 0.85, angleOffset: Math.PI, flip: -1 },
  inner: { depthRatio: -0.65, angleOffset: -0.35, flip: -1 },
  chewing: { depthRatio: 0, angleOffset: -0.82, flip: 1 },
};

export function clampFraction(value) {
  'worklet';
  return Math.min(Math.max(value, 0), 1);
}

/** Returns the elapsed part, 0 to 1, of the time that the tooth at `toothIndex` gets. */
export function getToothProgress(areaProgress, toothIndex) {
  'worklet';
  return clampFraction(areaProgress * TOOTH_TS.length - toothIndex);
}

/** Returns the phase of the current stroke, in radians. It is 0 during the lead-in. */
export function getStrokePhase(positionMs, brushType) {
  'worklet';
  return (Math.max(positionMs, 0) / STROKE_PERIODS_MS[brushType]) * 2 * Math.PI;
}

/** Makes a continuous `position` rest at each integer, and then glide to the next. */
export function getSteppedPosition(position) {
  'worklet';
  return Math.floor(position) + clampFraction(((position % 1) - 1) / GLIDE_FRACTION + 1);
}

function getArchParameter(areaProgress, brushType) {
  'worklet';
  const position = areaProgress * TOOTH_TS.length;
  const toothPosition = brushType === 'electric' ? getSteppedPosition(position) : position - 0.5;
  const toothIndex = Math.min(Math.max(Math.floor(toothPosition), 0), TOOTH_TS.length - 2);
  const weight = clampFraction(toothPosition - toothIndex);
  return TOOTH_TS[toothIndex] * (1 - weight) + TOOTH_TS[toothIndex + 1] * weight;
}

/**
 * Returns the position of the bristles, and the `angle` and vertical `flip` of a brush whose handle
 * points along -x. It moves from the last molar to the front as `areaProgress` goes from 0 to 1.
 */
export function getBrushPose({ quadrant, face }, { brushType, areaProgress, strokePhase }) {
  'worklet';
  const isScrubbing = face === 'chewing' && brushType === 'manual';
  const scrubT = isScrubbing ? Math.sin(strokePhase) * SCRUB_AMPLITUDE_T : 0;
  const radius = isScrubbing ? 0 : STROKE_RADII[brushType];
  const { depthRatio, angleOffset, flip } = FACE_POSES[face];
  const point = getArchPoint(getArchParameter(areaProgress, brushType) + scrubT, depthRatio, 0);
  const angle = point.angle + angleOffset;
  const { scaleX, scaleY } = getQuadrantScale(quadrant);

  return {
    x: (point.x + Math.cos(strokePhase) * radius) * scaleX,
    y: (point.y + Math.sin(strokePhase) * radius) * scaleY,
    angle: Math.atan2(Math.sin(angle) * scaleY, Math.cos(angle) * scaleX),
    flip: flip * scaleX * scaleY,
  };
}
