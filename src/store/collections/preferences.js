import { z } from 'zod';

import { defineObjectCollection, timestampSchema } from './defineCollection';
import {
  DEFAULT_PREFERENCES,
  HAPTIC_STRENGTHS,
  ICON_IDS,
  LANGUAGES,
  SOUND_IDS,
  THEMES,
} from '../../domain/preferences';
import { LATE_DAY_START_HOUR } from '../../domain/timesOfDay';

export const preferences = defineObjectCollection({
  defaultValue: DEFAULT_PREFERENCES,
  fieldSchemas: {
    theme: z.enum(THEMES),
    language: z.enum(LANGUAGES).nullable(),
    soundId: z.enum(SOUND_IDS),
    haptics: z.enum(HAPTIC_STRENGTHS),
    spokenGuidance: z.boolean(),
    iconId: z.enum(ICON_IDS),
    dayStartHour: z.literal([0, LATE_DAY_START_HOUR]),
    healthSyncEnabled: z.boolean(),
    lastHealthImportAt: timestampSchema.nullable(),
    onboarded: z.boolean(),
  },
});
