import {
  createLocalDate,
  getDayIndex,
  getMinuteOfDay,
  getSessionMinuteOfDay,
  parseIsoDate,
} from './days';

export const MANUAL_DURATION_SEC_RANGE = { minimum: 10, maximum: 600, step: 10 };

export const MIN_MANUAL_DAY_INDEX = parseIsoDate('2000-01-01');

const PAST_DAY_MINUTE_OF_DAY = 8 * 60;

/** Returns the calendar `dayIndex` and `minuteOfDay` that the form for `targetDayIndex` opens with. */
export function getDefaultManualStart(targetDayIndex, { now, dayStartHour }) {
  return targetDayIndex < getDayIndex(now, dayStartHour)
    ? { dayIndex: targetDayIndex, minuteOfDay: PAST_DAY_MINUTE_OF_DAY }
    : { dayIndex: getDayIndex(now), minuteOfDay: getMinuteOfDay(now) };
}

/** Converts the form's values. `startDate` or `durationSec` is null when its input is invalid. */
export function parseManualEntry({ dayIndex, minuteOfDay, durationText }, now) {
  const { minimum, maximum } = MANUAL_DURATION_SEC_RANGE;
  const startDate = createLocalDate(dayIndex, minuteOfDay);
  const durationSec = /^\s*\d+\s*$/.test(durationText) ? Number(durationText) : NaN;
  return {
    startDate: startDate <= now ? startDate : null,
    durationSec: durationSec >= minimum && durationSec <= maximum ? durationSec : null,
  };
}

/** Returns whether a session already starts in the wall-clock minute of `startDate`. */
export function hasSessionAt({ days, dayStartHour }, startDate) {
  const sessions = days.get(getDayIndex(startDate, dayStartHour))?.sessions ?? [];
  return sessions.some((session) => getSessionMinuteOfDay(session) === getMinuteOfDay(startDate));
}
