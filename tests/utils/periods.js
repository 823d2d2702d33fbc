import { buildSession } from './sessions';
import { formatIsoDate, listDayIndexes, parseIsoDate } from '../../src/domain/days';

/** Builds the inclusive range between two `YYYY-MM-DD` dates. */
export function buildDayRange(firstIsoDate, lastIsoDate) {
  return { firstDayIndex: parseIsoDate(firstIsoDate), lastDayIndex: parseIsoDate(lastIsoDate) };
}

/** Builds a session at each of the `HH:mm` `times` on each day from `firstIsoDate` to `lastIsoDate`. */
export function buildRecurringSessions(firstIsoDate, lastIsoDate, times) {
  return listDayIndexes(buildDayRange(firstIsoDate, lastIsoDate)).flatMap((dayIndex) =>
    times.map((time) => buildSession(`${formatIsoDate(dayIndex)}T${time}`)),
  );
}
