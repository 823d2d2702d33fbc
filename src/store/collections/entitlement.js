import { z } from 'zod';

import { defineObjectCollection, timestampSchema } from './defineCollection';

export const entitlement = {
  ...defineObjectCollection({
    defaultValue: {
      pro: false,
      productId: null,
      expiresAt: null,
      lastCheckedAt: null,
      lastCheckFailed: false,
    },
    fieldSchemas: {
      pro: z.boolean(),
      productId: z.string().nullable(),
      expiresAt: timestampSchema.nullable(),
      // The time of the last successful check.
      lastCheckedAt: timestampSchema.nullable(),
      lastCheckFailed: z.boolean().default(false),
    },
  }),
  // A merge by field would let a stored `pro: true` override a newer check that reported false.
  mergeValues: (storedValue, currentValue) =>
    currentValue.lastCheckedAt === null
      ? { ...storedValue, lastCheckFailed: currentValue.lastCheckFailed }
      : currentValue,
};
