import { DAY_MS, HOUR_MS } from './days';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'];

const TIME_OF_DAY_START_HOURS = { morning: 4, afternoon: 12, evening: 18 };
const TIME_OF_DAY_END_HOURS = { morning: 12, afternoon: 18, evening: 24 + 4 };

/** The value of `dayStartHour` that counts brushing after midnight toward the previous day. */
export const LATE_DAY_START_HOUR = TIME_OF_DAY_START_HOURS.morning;

/** Returns the bucket of a wall-clock `hour`. Evening continues past midnight until morning. */
export function getTimeOfDay(hour) {
  if (hour < TIME_OF_DAY_START_HOURS.morning || hour >= TIME_OF_DAY_START_HOURS.evening) {
    return 'evening';
  }
  return hour < TIME_OF_DAY_START_HOURS.afternoon ? 'morning' : 'afternoon';
}

/** Returns the wall-clock `startMs` and exclusive `endMs` of `timeOfDay` on `dayIndex`. */
export function getTimeOfDaySpan(dayIndex, timeOfDay) {
  return {
    startMs: dayIndex * DAY_MS + TIME_OF_DAY_START_HOURS[timeOfDay] * HOUR_MS,
    endMs: dayIndex * DAY_MS + TIME_OF_DAY_END_HOURS[timeOfDay] * HOUR_MS,
  };
}

/**
 * Returns the time of day that a session at `hour` fills within its own day, or null when the
 * session precedes that day's morning and therefore must not fill the coming evening.
 */
export function getFilledTimeOfDay(hour, dayStartHour) {
  const precedesMorning = hour >= dayStartHour && hour < TIME_OF_DAY_START_HOURS.morning;
  return precedesMorning ? null : getTimeOfDay(hour);
}
