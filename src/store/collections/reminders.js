import { z } from 'zod';

import { createRangeSchema, defineObjectCollection } from './defineCollection';
import {
  BRUSH_INTERVAL_DAYS_RANGE,
  DEFAULT_REMINDERS,
  DENTIST_INTERVAL_MONTHS_RANGE,
} from '../../domain/reminders';

const reminderSchema = z.object({ enabled: z.boolean(), scheduledIds: z.array(z.string()) });
const brushingReminderSchema = reminderSchema.extend({ time: z.iso.time({ precision: -1 }) });

export const reminders = defineObjectCollection({
  defaultValue: DEFAULT_REMINDERS,
  fieldSchemas: {
    morning: brushingReminderSchema,
    afternoon: brushingReminderSchema,
    evening: brushingReminderSchema,
    brush_replace: reminderSchema.extend({
      intervalDays: createRangeSchema(BRUSH_INTERVAL_DAYS_RANGE),
    }),
    dentist: reminderSchema.extend({
      intervalMonths: createRangeSchema(DENTIST_INTERVAL_MONTHS_RANGE),
    }),
  },
});
