// Worklets that turn a position on the timer's timeline into the brush's pose in mouth coordinates.
import { getArchPoint, getQuadrantScale } from './arch';

const FULL_TURN = 2 * Math.PI;
const STROKE_PERIOD_MS = 520;
const TRANSITION_MS = 420;
const BACK_T = 0.9;
const FRONT_T = 0.14;
const CIRCLE_RADIUS = 3.5;
const SCRUB_AMPLITUDE_T = 0.04;
const FACE_DEPTH_RATIOS = { outer: 0.95, inner: -0.95, chewing: 0 };

/** Returns the phase of the current brush stroke, in radians. */
export function getStrokePhase(positionMs) {
  'worklet';
  return (positionMs / STROKE_PERIOD_MS) * FULL_TURN;
}

/** Returns the pose in `area`. Over `areaProgress` 0 to 1, it moves to the front and back again. */
export function getAreaPose({ quadrant, face }, areaProgress, strokePhase) {
  'worklet';
  const isChewing = face === 'chewing';
  const frontWeight = (1 - Math.cos(areaProgress * FULL_TURN)) / 2;
  const scrubT = isChewing ? Math.sin(strokePhase) * SCRUB_AMPLITUDE_T : 0;
  const t = BACK_T + (FRONT_T - BACK_T) * frontWeight + scrubT;
  const point = getArchPoint(t, FACE_DEPTH_RATIOS[face], 0);
  const radius = isChewing ? 0 : CIRCLE_RADIUS;
  const { scaleX, scaleY } = getQuadrantScale(quadrant);

  return {
    x: (point.x + Math.cos(strokePhase) * radius) * scaleX,
    y: (point.y + Math.sin(strokePhase) * radius) * scaleY,
    angle: Math.atan2(Math.sin(point.angle) * scaleY, Math.cos(point.angle) * scaleX),
    // Points the bristles at the teeth.
    flip: (face === 'inner' ? -1 : 1) * scaleX * scaleY,
  };
}

function interpolatePose(from, to, weight) {
  'worklet';
  const angleDelta = to.angle - from.angle;
  const shortestDelta = Math.atan2(Math.sin(angleDelta), Math.cos(angleDelta));
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    angle: from.angle + shortestDelta * weight,
    flip: from.flip + (to.flip - from.flip) * weight,
  };
}

/** Returns the pose at `positionMs`, which includes the transition from `previousArea`, if any. */
export function getBrushPose({ area, previousArea, areaStartMs, areaEndMs }, positionMs) {
  'worklet';
  const elapsedMs = Math.max(positionMs - areaStartMs, 0);
  const strokePhase = getStrokePhase(Math.max(positionMs, 0));
  const pose = getAreaPose(area, Math.min(elapsedMs / (areaEndMs - areaStartMs), 1), strokePhase);
  if (!previousArea || elapsedMs >= TRANSITION_MS) return pose;

  const easedWeight = Math.sin(((elapsedMs / TRANSITION_MS) * Math.PI) / 2);
  return interpolatePose(getAreaPose(previousArea, 1, strokePhase), pose, easedWeight);
}
