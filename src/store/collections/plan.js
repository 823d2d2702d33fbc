import { z } from 'zod';

import { createRangeSchema, defineObjectCollection } from './defineCollection';
import { AREA_COUNT } from '../../domain/areas';
import { FACE_WEIGHTS } from '../../domain/pacing';
import { AGE_BANDS, DEFAULT_PLAN, PACING_MODES, TARGET_SEC_RANGE } from '../../domain/plan';
import { TIMES_OF_DAY } from '../../domain/timesOfDay';

export const plan = defineObjectCollection({
  defaultValue: DEFAULT_PLAN,
  fieldSchemas: {
    targetSec: createRangeSchema(TARGET_SEC_RANGE),
    pacing: z.enum(PACING_MODES),
    areaWeights: z.array(z.literal(Object.values(FACE_WEIGHTS))).length(AREA_COUNT),
    ageBand: z.enum(AGE_BANDS),
    braces: z.boolean(),
    sensitiveGums: z.boolean(),
    flossGoal: z.enum(['none', 'daily']),
    brushingTimes: z.array(z.enum(TIMES_OF_DAY)).min(1),
  },
});
