import { AREAS } from './areas';
import { FACE_WEIGHTS } from './pacing';

export const TARGET_SEC_RANGE = { minimum: 60, maximum: 300, step: 10 };

export const AGE_BANDS = ['child', 'teen', 'adult'];

export const DEFAULT_PLAN = {
  targetSec: 120,
  pacing: 'even',
  areaWeights: AREAS.map(() => FACE_WEIGHTS.normal),
  ageBand: 'adult',
  braces: false,
  sensitiveGums: false,
  flossGoal: 'daily',
  brushingTimes: ['morning', 'evening'],
};
