import { z } from 'zod';

import { defineObjectCollection, timestampSchema } from './defineCollection';
import { DAYS_PER_WEEK } from '../../domain/days';

const countSchema = z.int().nonnegative();

/** The figures last sent to the widgets. Only the App Group holds the snapshot's `entries`. */
export const widgetSnapshot = defineObjectCollection({
  defaultValue: {
    currentStreak: 0,
    todayCount: 0,
    todayFlossed: false,
    last7: new Array(DAYS_PER_WEEK).fill(0),
    updatedAt: null,
  },
  fieldSchemas: {
    currentStreak: countSchema,
    todayCount: countSchema,
    todayFlossed: z.boolean(),
    last7: z.array(countSchema).length(DAYS_PER_WEEK),
    updatedAt: timestampSchema.nullable(),
  },
});
