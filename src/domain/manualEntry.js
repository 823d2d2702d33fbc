import { isTimeOfDayFilled } from './dayProgress';
import {
  createLocalDate,
  getDayIndex,
  getMinuteOfDay,
  getSessionCalendarDayIndex,
  getSessionMinuteOfDay,
  parseIsoDate,
  parseIsoTime,
} from './days';
import { DEFAULT_REMINDERS } from './reminders';
import { getDaySummary } from './statistics';
import { getFilledTimeOfDay, getTimeOfDay, LATE_DAY_START_HOUR } from './timesOfDay';

/**
 * @typedef {object} ManualStart The wall-clock start of a session that the timer did not record.
 * @property {number} dayIndex The calendar date.
 * @property {number} minuteOfDay
 * @property {0 | 4} dayStartHour
 */

export const MANUAL_DURATION_SEC_RANGE = { minimum: 10, maximum: 600, step: 10 };

export const MIN_MANUAL_DAY_INDEX = parseIsoDate('2000-01-01');

/** Returns the time of the reminder for `timeOfDay`, or the default if it is set outside that time of day. */
export function getPlannedMinuteOfDay(timeOfDay, reminders) {
  const minuteOfDay = parseIsoTime(reminders[timeOfDay].time);
  const isInTimeOfDay = getTimeOfDay(Math.floor(minuteOfDay / 60)) === timeOfDay;
  return isInTimeOfDay ? minuteOfDay : parseIsoTime(DEFAULT_REMINDERS[timeOfDay].time);
}

/** @returns {ManualStart} */
export function createManualStart(date, dayStartHour) {
  return { dayIndex: getDayIndex(date), minuteOfDay: getMinuteOfDay(date), dayStartHour };
}

/** Returns the `{ startDate, dayStartHour }` of a session that fills `timeOfDay` on `dayIndex`. */
export function getPlannedStart({ dayIndex, timeOfDay }, { reminders, dayStartHour, now }) {
  const minuteOfDay = getPlannedMinuteOfDay(timeOfDay, reminders);
  const isAfterMidnight = minuteOfDay < LATE_DAY_START_HOUR * 60;
  const plannedDate = createLocalDate(isAfterMidnight ? dayIndex + 1 : dayIndex, minuteOfDay);
  return {
    startDate: plannedDate < now ? plannedDate : now,
    dayStartHour: isAfterMidnight ? LATE_DAY_START_HOUR : dayStartHour,
  };
}

/** Lists the form's shortcuts as `{ id, start }`. A planned time must be past and have no session. */
export function listStartPresets(statistics, { reminders, now }) {
  const { todayIndex, dayStartHour } = statistics;
  const plannedPresets = [
    { id: 'thisMorning', dayIndex: todayIndex, timeOfDay: 'morning' },
    { id: 'lastNight', dayIndex: todayIndex - 1, timeOfDay: 'evening' },
  ]
    .filter(({ dayIndex, timeOfDay }) => !isTimeOfDayFilled(statistics, dayIndex, timeOfDay))
    .map((preset) => ({
      id: preset.id,
      ...getPlannedStart(preset, { reminders, dayStartHour, now }),
    }))
    .filter(({ startDate }) => startDate < now);
  return [{ id: 'justNow', startDate: now, dayStartHour }, ...plannedPresets].map((preset) => ({
    id: preset.id,
    start: createManualStart(preset.startDate, preset.dayStartHour),
  }));
}

/**
 * Returns `start` at `minuteOfDay`. An evening that moves past midnight stays in the same night,
 * unless that is after `now`.
 */
export function moveStartTime(start, minuteOfDay, now) {
  const { dayIndex, dayStartHour } = start;
  const staysInNight =
    getFilledTimeOfDay(Math.floor(start.minuteOfDay / 60), 0) === 'evening' &&
    minuteOfDay < LATE_DAY_START_HOUR * 60 &&
    createLocalDate(dayIndex + 1, minuteOfDay) <= now;
  return staysInNight
    ? { dayIndex: dayIndex + 1, minuteOfDay, dayStartHour: LATE_DAY_START_HOUR }
    : { dayIndex, minuteOfDay, dayStartHour };
}

/** Splits `durationSec` into the texts of the form's minutes and seconds fields. */
export function splitDuration(durationSec) {
  return {
    minutesText: String(Math.floor(durationSec / 60)),
    secondsText: String(durationSec % 60).padStart(2, '0'),
  };
}

/** Returns the seconds of the two fields without validation, or 0 when they are not numbers. */
export function joinDuration({ minutesText, secondsText }) {
  return Number(minutesText) * 60 + Number(secondsText) || 0;
}

/** Returns the seconds of the two fields, or null when they are not whole numbers within range. */
export function parseDuration({ minutesText, secondsText }) {
  if (![minutesText, secondsText].every((text) => /^\d*$/.test(text.trim()))) return null;
  const { minimum, maximum } = MANUAL_DURATION_SEC_RANGE;
  const durationSec = joinDuration({ minutesText, secondsText });
  return durationSec >= minimum && durationSec <= maximum ? durationSec : null;
}

/** Returns whether a session other than `ownSessionId` starts in the wall-clock minute of `start`. */
export function hasOtherSessionAt(statistics, { dayIndex, minuteOfDay }, ownSessionId) {
  // A session after midnight can count toward the previous day.
  return [dayIndex - 1, dayIndex]
    .flatMap((index) => getDaySummary(statistics, index).sessions)
    .some(
      (session) =>
        session.id !== ownSessionId &&
        getSessionCalendarDayIndex(session) === dayIndex &&
        getSessionMinuteOfDay(session) === minuteOfDay,
    );
}
