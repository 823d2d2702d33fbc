import { ConsistencyChart, ConsistencyExtras } from './consistency/ConsistencyDetail';
import { DurationChart, DurationExtras } from './duration/DurationDetail';
import { FlossingChart, FlossingExtras } from './flossing/FlossingDetail';
import { TimeOfDayChart, TimeOfDayExtras } from './timeOfDay/TimeOfDayDetail';

/** The parts of each Pro statistic: its paged `Chart`, and the `Extras` below it on the detail screen. */
export const STAT_DETAILS = {
  consistency: { Chart: ConsistencyChart, Extras: ConsistencyExtras },
  timeOfDay: { Chart: TimeOfDayChart, Extras: TimeOfDayExtras },
  flossing: { Chart: FlossingChart, Extras: FlossingExtras },
  averageDuration: { Chart: DurationChart, Extras: DurationExtras },
};
