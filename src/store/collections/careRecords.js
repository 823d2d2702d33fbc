import { z } from 'zod';

import { defineListCollection } from './defineCollection';

export const careRecords = defineListCollection({
  recordSchema: z.object({
    id: z.string().min(1),
    kind: z.enum(['brush_replaced', 'dentist_visit']),
    date: z.iso.date(),
    note: z.string().nullable().default(null),
  }),
});
