import { z } from 'zod';

import { defineListCollection, timestampSchema } from './defineCollection';
import { AREA_COUNT } from '../../domain/areas';

const MAX_UTC_OFFSET_MIN = 18 * 60;

export const sessions = defineListCollection({
  recordSchema: z.object({
    id: z.string().min(1),
    startedAt: timestampSchema,
    utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    durationSec: z.int().nonnegative(),
    targetSec: z.int().positive(),
    completed: z.boolean(),
    flossed: z.boolean(),
    areasDone: z.int().min(0).max(AREA_COUNT),
    source: z.enum(['app', 'manual', 'health']),
    healthSampleId: z.string().nullable().default(null),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
});
