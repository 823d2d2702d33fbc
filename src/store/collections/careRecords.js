import { z } from 'zod';

import { defineListCollection } from './defineCollection';
import { CARE_KINDS } from '../../domain/care';

export const careRecords = defineListCollection({
  recordSchema: z.object({
    id: z.string().min(1),
    kind: z.enum(CARE_KINDS),
    date: z.iso.date(),
    note: z.string().nullable().default(null),
    // Set on onboarding's default start date, which nobody entered.
    isAssumed: z.boolean().optional(),
  }),
});
