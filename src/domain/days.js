// A day is an integer dayIndex: the number of calendar days since 1970-01-01. Day arithmetic is
// integer arithmetic, so time zones and daylight saving cannot affect it.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;
export const MONTHS_PER_YEAR = 12;

const EPOCH_WEEKDAY = 4;

// Unlike the % operator, the result is never negative.
function getModulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the device zone's offset at `date`, in minutes east of UTC. */
export function getUtcOffsetMin(date) {
  // Historical offsets can be fractional. Unary negation would return -0 in UTC.
  return 0 - Math.round(date.getTimezoneOffset());
}

/** Returns what the device's clock shows at `date`, as milliseconds since 1970-01-01 00:00. */
export function getWallClockMs(date) {
  return date.getTime() + getUtcOffsetMin(date) * MINUTE_MS;
}

/** Returns what the clock showed at the session's start, in the zone where it was recorded. */
export function getSessionWallClockMs(session) {
  return Date.parse(session.startedAt) + session.utcOffsetMin * MINUTE_MS;
}

export function getWallClockDayIndex(wallClockMs, dayStartHour) {
  return Math.floor((wallClockMs - dayStartHour * HOUR_MS) / DAY_MS);
}

export function getWallClockHour(wallClockMs) {
  return getModulo(Math.floor(wallClockMs / HOUR_MS), 24);
}

/** Returns the day of `date` in the device zone. With `dayStartHour` 0 it is the calendar date. */
export function getDayIndex(date, dayStartHour = 0) {
  return getWallClockDayIndex(getWallClockMs(date), dayStartHour);
}

/** Returns the day that `session` counts toward. */
export function getSessionDayIndex(session) {
  return getWallClockDayIndex(getSessionWallClockMs(session), session.dayStartHour);
}

/** Returns the calendar date of the session's start, which ignores its `dayStartHour`. */
export function getSessionCalendarDayIndex(session) {
  return getWallClockDayIndex(getSessionWallClockMs(session), 0);
}

export function getSessionHour(session) {
  return getWallClockHour(getSessionWallClockMs(session));
}

export function getSessionMinuteOfDay(session) {
  return getModulo(Math.floor(getSessionWallClockMs(session) / MINUTE_MS), 24 * 60);
}

/** Returns the minutes since midnight that the device's clock shows at `date`. */
export function getMinuteOfDay(date) {
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(dayIndex) {
  return getModulo(dayIndex + EPOCH_WEEKDAY, DAYS_PER_WEEK);
}

export function getWeekStartIndex(dayIndex, firstWeekday) {
  return dayIndex - getModulo(getWeekday(dayIndex) - firstWeekday, DAYS_PER_WEEK);
}

export function getWeekRange(dayIndex, firstWeekday) {
  const firstDayIndex = getWeekStartIndex(dayIndex, firstWeekday);
  return { firstDayIndex, lastDayIndex: firstDayIndex + DAYS_PER_WEEK - 1 };
}

/** Returns the first day of the month that is `monthOffset` months after the month of `dayIndex`. */
export function getMonthStartIndex(dayIndex, monthOffset = 0) {
  const date = new Date(dayIndex * DAY_MS);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1) / DAY_MS;
}

/** Returns the range of the month that is `monthOffset` months after the month of `dayIndex`. */
export function getMonthRange(dayIndex, monthOffset = 0) {
  return {
    firstDayIndex: getMonthStartIndex(dayIndex, monthOffset),
    lastDayIndex: getMonthStartIndex(dayIndex, monthOffset + 1) - 1,
  };
}

/** Returns the `dayCount` days that end with `lastDayIndex`, in ascending order. */
export function listRecentDayIndexes(lastDayIndex, dayCount) {
  return Array.from({ length: dayCount }, (_, offset) => lastDayIndex - dayCount + 1 + offset);
}

/** Returns the days from `firstDayIndex` to `lastDayIndex` inclusive, in ascending order. */
export function listDayIndexes({ firstDayIndex, lastDayIndex }) {
  return listRecentDayIndexes(lastDayIndex, lastDayIndex - firstDayIndex + 1);
}

export function containsDay({ firstDayIndex, lastDayIndex }, dayIndex) {
  return firstDayIndex <= dayIndex && dayIndex <= lastDayIndex;
}

/** Returns the days that two ranges share. Its `dayCount` is 0 when they share none. */
export function intersectRanges(first, second) {
  const lastDayIndex = Math.min(first.lastDayIndex, second.lastDayIndex);
  const firstDayIndex = Math.min(
    Math.max(first.firstDayIndex, second.firstDayIndex),
    lastDayIndex + 1,
  );
  return { firstDayIndex, lastDayIndex, dayCount: lastDayIndex - firstDayIndex + 1 };
}

/** Returns the range from the start of the first of `ranges` to the end of the last. */
export function spanRanges(ranges) {
  return { firstDayIndex: ranges[0].firstDayIndex, lastDayIndex: ranges.at(-1).lastDayIndex };
}

/** Returns whether two `{ firstDayIndex, lastDayIndex }` ranges share a day. */
export function haveOverlap(first, second) {
  return first.firstDayIndex <= second.lastDayIndex && second.firstDayIndex <= first.lastDayIndex;
}

/** Returns `YYYY-MM-DD`, with ASCII digits in every language. */
export function formatIsoDate(dayIndex) {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the dayIndex of a `YYYY-MM-DD` date. */
export function parseIsoDate(isoDate) {
  return Date.parse(isoDate) / DAY_MS;
}

/** Returns `HH:mm`, with ASCII digits in every language. */
export function formatIsoTime(minuteOfDay) {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

/** Returns the minutes since midnight of an `HH:mm` time. */
export function parseIsoTime(isoTime) {
  const [hour, minute] = isoTime.split(':').map(Number);
  return hour * 60 + minute;
}

/** Returns the instant at which the device's clock shows `minuteOfDay` on `dayIndex`. */
export function createLocalDate(dayIndex, minuteOfDay = 12 * 60) {
  const date = new Date(dayIndex * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 0, minuteOfDay);
}

/** Returns the same day of the month `monthCount` months later, or the last day of a shorter month. */
export function addMonths(dayIndex, monthCount) {
  const { firstDayIndex, lastDayIndex } = getMonthRange(dayIndex, monthCount);
  return Math.min(firstDayIndex + dayIndex - getMonthStartIndex(dayIndex), lastDayIndex);
}

/** Like createLocalDate, but a week later if `dayIndex` is a short day, on which some times do not exist. */
export function findDateWithTime(dayIndex, minuteOfDay) {
  const isShortDay = createLocalDate(dayIndex + 1, 0) - createLocalDate(dayIndex, 0) < DAY_MS;
  return createLocalDate(isShortDay ? dayIndex + DAYS_PER_WEEK : dayIndex, minuteOfDay);
}
