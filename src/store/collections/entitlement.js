import { z } from 'zod';

import { defineObjectCollection, timestampSchema } from './defineCollection';

export const entitlement = defineObjectCollection({
  defaultValue: { pro: false, productId: null, expiresAt: null, lastCheckedAt: null },
  fieldSchemas: {
    pro: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: timestampSchema.nullable(),
    lastCheckedAt: timestampSchema.nullable(),
  },
});
