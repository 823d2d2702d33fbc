import { ConsistencyChart, ConsistencyExtras } from './ConsistencyDetail';
import { DurationChart, DurationExtras } from './DurationDetail';
import { FlossingChart, FlossingExtras } from './FlossingDetail';
import { TimeOfDayChart, TimeOfDayExtras } from './TimeOfDayDetail';

/** The parts of each Pro statistic: its paged `Chart`, and the `Extras` below it on the detail screen. */
export const STAT_DETAILS = {
  consistency: { Chart: ConsistencyChart, Extras: ConsistencyExtras },
  timeOfDay: { Chart: TimeOfDayChart, Extras: TimeOfDayExtras },
  flossing: { Chart: FlossingChart, Extras: FlossingExtras },
  averageDuration: { Chart: DurationChart, Extras: DurationExtras },
};
