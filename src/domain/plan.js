import { AREAS } from './areas';
import { sumValues } from './numbers';
import { FACE_WEIGHTS, getAreaDurations } from './pacing';
import { TIMES_OF_DAY } from './timesOfDay';

const STANDARD_TARGET_SEC = 120;
const BRACES_TARGET_SEC = 150;

export const TARGET_SEC_RANGE = { minimum: 60, maximum: 300, step: 10 };

export const PACING_MODES = ['even', 'custom'];

export const AGE_BANDS = ['child', 'teen', 'adult'];

export const BRUSH_TYPES = ['manual', 'electric'];

/**
 * @typedef {object} Plan
 * @property {number} targetSec
 * @property {'even' | 'custom'} pacing
 * @property {number[]} areaWeights One of FACE_WEIGHTS per area, used when `pacing` is 'custom'.
 * @property {string} startQuadrantId The id of the quadrant that the timer starts in.
 * @property {'manual' | 'electric'} brushType
 * @property {'child' | 'teen' | 'adult'} ageBand
 * @property {boolean} braces
 * @property {boolean} sensitiveGums
 * @property {'none' | 'daily'} flossGoal
 * @property {string[]} brushingTimes At least one of TIMES_OF_DAY.
 */

/** @type {Plan} */
export const DEFAULT_PLAN = {
  targetSec: STANDARD_TARGET_SEC,
  pacing: 'even',
  areaWeights: AREAS.map(() => FACE_WEIGHTS.normal),
  startQuadrantId: 'upperRight',
  brushType: 'manual',
  ageBand: 'adult',
  braces: false,
  sensitiveGums: false,
  flossGoal: 'daily',
  brushingTimes: ['morning', 'evening'],
};

export function getRecommendedTargetSec({ braces }) {
  return braces ? BRACES_TARGET_SEC : STANDARD_TARGET_SEC;
}

/** Returns the recommended target if `braces` has made `targetSec` unsuitable, and otherwise null. */
export function getSuggestedTargetSec({ braces, targetSec }) {
  const isUnsuitable = braces ? targetSec < BRACES_TARGET_SEC : targetSec === BRACES_TARGET_SEC;
  return isUnsuitable ? getRecommendedTargetSec({ braces }) : null;
}

/** Returns the plan of a guest session, which is independent of the stored plan. */
export function createGuestPlan(ageBand) {
  return { ...DEFAULT_PLAN, ageBand };
}

/** Returns the seconds that `plan` gives the four areas of `face` together. */
export function getFaceDurationSec(plan, face) {
  return sumValues(getAreaDurations(plan).filter((_, areaIndex) => AREAS[areaIndex].face === face));
}

/** Adds or removes `timeOfDay`. The result is in chronological order. */
export function toggleBrushingTime(brushingTimes, timeOfDay) {
  if (brushingTimes.includes(timeOfDay)) return brushingTimes.filter((time) => time !== timeOfDay);
  return TIMES_OF_DAY.filter((time) => time === timeOfDay || brushingTimes.includes(time));
}

/** Returns `reminders` with each time that `nextTimes` adds enabled, and each that it removes disabled. */
export function adjustBrushingReminders(reminders, previousTimes, nextTimes) {
  const changedEntries = TIMES_OF_DAY.filter(
    (timeOfDay) => previousTimes.includes(timeOfDay) !== nextTimes.includes(timeOfDay),
  ).map((timeOfDay) => [
    timeOfDay,
    { ...reminders[timeOfDay], enabled: nextTimes.includes(timeOfDay) },
  ]);
  return { ...reminders, ...Object.fromEntries(changedEntries) };
}
