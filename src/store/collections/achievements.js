import { z } from 'zod';

import { defineListCollection, timestampSchema } from './defineCollection';

/** Holds one record per unlocked badge. */
export const achievements = defineListCollection({
  recordSchema: z.object({
    id: z.string().min(1),
    category: z.enum(['milestone', 'active_days', 'streak', 'floss', 'special']),
    threshold: z.int().positive(),
    unlockedAt: timestampSchema,
    seen: z.boolean(),
  }),
});
