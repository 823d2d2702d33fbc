import { z } from 'zod';

import { defineListCollection } from './defineCollection';
import { DEFAULT_PINNED_STATS, MAX_PINNED_STAT_COUNT, STAT_IDS } from '../../domain/pinnedStats';

export const pinnedStats = {
  ...defineListCollection({
    defaultValue: DEFAULT_PINNED_STATS,
    recordSchema: z.object({
      statId: z.enum(STAT_IDS),
      position: z.int().min(0).lt(MAX_PINNED_STAT_COUNT),
    }),
  }),
  // A union of two pin lists could exceed MAX_PINNED_STAT_COUNT.
  mergeValues: (storedPins) => storedPins,
};
