// Generated histories, and a reference model on `YYYY-MM-DD` strings that shares no logic with src.
import * as fc from 'fast-check';
import moment from 'moment';

import { buildIncompleteSession, buildSession } from './sessions';

const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(isoDate, dayCount) {
  return moment.utc(isoDate).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Lists the `dayCount` dates that end with `lastIsoDate`, in ascending order. */
export function listRecentDates(lastIsoDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastIsoDate, index + 1 - dayCount));
}

// The range includes a month end and the daylight saving changes of Berlin and Lord Howe.
const dateArbitrary = fc.constantFrom(...listRecentDates('2027-04-07', 17));
const timeArbitrary = fc.constantFrom(
  '00:00',
  '00:30',
  '03:59',
  '04:00',
  '08:00',
  '13:00',
  '21:30',
  '23:59',
);
const wallClockTimeArbitrary = fc
  .tuple(dateArbitrary, timeArbitrary)
  .map(([date, time]) => `${date}T${time}`);
const dayStartHourArbitrary = fc.constantFrom(0, 4);

function buildSessionInZone({ wallClockTime, completed, ...fields }) {
  const startedAt = moment
    .utc(wallClockTime)
    .subtract(fields.utcOffsetMin, 'minutes')
    .toISOString();
  return completed ? buildSession(startedAt, fields) : buildIncompleteSession(startedAt, fields);
}

const sessionArbitrary = fc
  .record({
    id: fc.uuid(),
    wallClockTime: wallClockTimeArbitrary,
    utcOffsetMin: fc.constantFrom(-660, -480, 0, 60, 120, 345, 840),
    dayStartHour: dayStartHourArbitrary,
    completed: fc.boolean(),
    flossed: fc.boolean(),
  })
  .map(buildSessionInZone);

/** Generates `{ sessions, flossDates, now, firstWeekday, dayStartHour }`. `now` is a wall-clock time. */
export function createHistoryArbitrary({ minSessionCount = 0, maxSessionCount }) {
  return fc.record({
    sessions: fc.array(sessionArbitrary, {
      minLength: minSessionCount,
      maxLength: maxSessionCount,
      size: 'max',
    }),
    flossDates: fc.uniqueArray(dateArbitrary, { maxLength: 6 }),
    now: wallClockTimeArbitrary,
    firstWeekday: fc.nat(6),
    dayStartHour: dayStartHourArbitrary,
  });
}

function getCountedDate(wallClockMoment, dayStartHour) {
  return addDays(
    wallClockMoment.format(DATE_FORMAT),
    wallClockMoment.hour() < dayStartHour ? -1 : 0,
  );
}

function getSessionDate({ startedAt, utcOffsetMin, dayStartHour }) {
  return getCountedDate(moment.utc(startedAt).add(utcOffsetMin, 'minutes'), dayStartHour);
}

/** Returns the distinct `dates`, and the streaks of their runs that start by `today`. */
function summarizeDates(unsortedDates, today) {
  const dates = [...new Set(unsortedDates)].sort();
  const listRunDates = (date) =>
    dates.includes(date) ? [date, ...listRunDates(addDays(date, 1))] : [];
  const runs = dates
    .filter((date) => date <= today && !dates.includes(addDays(date, -1)))
    .map(listRunDates);
  return {
    dates,
    currentStreak: runs.find((run) => run.at(-1) >= addDays(today, -1))?.length ?? 0,
    longestStreak: Math.max(0, ...runs.map((run) => run.length)),
  };
}

/** Returns `today`, and `{ dates, currentStreak, longestStreak }` for `active` and `floss` days. */
export function computeReferenceDays({ sessions, flossDates, now, dayStartHour }) {
  const today = getCountedDate(moment.utc(now), dayStartHour);
  const completedDates = sessions.filter((session) => session.completed).map(getSessionDate);
  const flossedDates = sessions.filter((session) => session.flossed).map(getSessionDate);
  return {
    today,
    active: summarizeDates(completedDates, today),
    floss: summarizeDates([...flossedDates, ...flossDates], today),
  };
}
