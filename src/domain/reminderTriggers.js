import {
  createLocalDate,
  findDateWithTime,
  formatIsoDate,
  formatIsoTime,
  getDayIndex,
  getWeekday,
  getWeekStartIndex,
  parseIsoDate,
  parseIsoTime,
} from './days';

/**
 * @typedef {object} ScheduledReminder
 * @property {string} id `<messageId>.<date, 'daily' or 'weekly' + weekday>.<time>`, in wall-clock time.
 * @property {string} kind The key of its setting in `reminders`.
 * @property {string} messageId The key of its texts. For a daily reminder it equals `kind`.
 * @property {number} dayIndex The calendar day of the first delivery.
 * @property {number} minuteOfDay
 * @property {number} timestampMs A delivery in the device's current zone.
 * @property {boolean} repeatsDaily
 * @property {boolean} repeatsWeekly
 */

const DAILY = 'daily';
const WEEKLY = 'weekly';

/** Returns the first day on which `minuteOfDay` is after `now`. */
export function getNextDeliveryDayIndex(minuteOfDay, now) {
  const todayIndex = getDayIndex(now);
  return createLocalDate(todayIndex, minuteOfDay) > now ? todayIndex : todayIndex + 1;
}

/** @returns {ScheduledReminder} */
export function createSingleTrigger({ kind, messageId = kind, dayIndex, minuteOfDay }) {
  return {
    id: [messageId, formatIsoDate(dayIndex), formatIsoTime(minuteOfDay)].join('.'),
    kind,
    messageId,
    dayIndex,
    minuteOfDay,
    timestampMs: createLocalDate(dayIndex, minuteOfDay).getTime(),
    repeatsDaily: false,
    repeatsWeekly: false,
  };
}

/** Creates a trigger that repeats every `intervalDays`, 1 or 7. @returns {ScheduledReminder} */
export function createRepeatingTrigger(occurrence, intervalDays) {
  const { kind, dayIndex, minuteOfDay } = occurrence;
  const repeatsDaily = intervalDays === 1;
  return {
    ...createSingleTrigger(occurrence),
    id: [
      kind,
      repeatsDaily ? DAILY : WEEKLY + getWeekday(dayIndex),
      formatIsoTime(minuteOfDay),
    ].join('.'),
    // iOS repeats the clock time of timestampMs.
    timestampMs: findDateWithTime(dayIndex, minuteOfDay).getTime(),
    repeatsDaily,
    repeatsWeekly: !repeatsDaily,
  };
}

/** Returns the latest delivery of the notification `id` at or before `now`. iOS reports no date with a press. */
export function getLatestOccurrence(id, now) {
  const [kind, dayText, time] = id.split('.');
  const minuteOfDay = parseIsoTime(time);
  const latestDayIndex = getNextDeliveryDayIndex(minuteOfDay, now) - 1;
  const occurrence = { kind, minuteOfDay, repeatsDaily: dayText === DAILY };
  if (occurrence.repeatsDaily) return { ...occurrence, dayIndex: latestDayIndex };
  if (!dayText.startsWith(WEEKLY)) return { ...occurrence, dayIndex: parseIsoDate(dayText) };
  return { ...occurrence, dayIndex: getWeekStartIndex(latestDayIndex, Number(dayText.at(-1))) };
}
