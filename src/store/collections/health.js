import { z } from 'zod';

import { defineListCollection, defineObjectCollection, timestampSchema } from './defineCollection';

/**
 * One entry per saved or deleted session that Apple Health does not reflect yet. `id` is the
 * session's. The sample is written when that session exists, and deleted when it does not.
 */
export const healthQueue = defineListCollection({
  recordSchema: z.object({
    id: z.string().min(1),
    startedAt: timestampSchema,
    healthSampleId: z.string().nullable(),
  }),
});

/** The start times of deleted sessions, which an import must not add again. */
export const healthDeletedStarts = {
  ...defineListCollection({ recordSchema: timestampSchema }),
  mergeValues: (storedStarts, currentStarts) => [...storedStarts, ...currentStarts],
};

/** `isDenied` records that sync is off because write access was refused or revoked. */
export const healthAccess = defineObjectCollection({
  defaultValue: { isDenied: false },
  fieldSchemas: { isDenied: z.boolean() },
});
