import { AREA_IDS } from '../../src/domain/areas';
import { formatIsoDate, listRecentDayIndexes, parseIsoDate } from '../../src/domain/days';
import { createSession } from '../../src/domain/sessions';
import { computeStatistics } from '../../src/domain/statistics';

/** Builds a completed 120 s timer session that starts at `wallClockTime` in the current zone. */
export function buildSession(wallClockTime, overrides) {
  const startDate = new Date(wallClockTime);
  const session = createSession({
    id: `session-${wallClockTime}`,
    source: 'app',
    startDate,
    durationSec: 120,
    targetSec: 120,
    unfinishedAreaIds: [],
    now: startDate,
  });
  return { ...session, ...overrides };
}

export function buildIncompleteSession(wallClockTime, overrides) {
  return buildSession(wallClockTime, {
    completed: false,
    durationSec: 50,
    areasDone: 5,
    unfinishedAreaIds: AREA_IDS.slice(5),
    ...overrides,
  });
}

/** Builds one 08:00 session for each of the `dayCount` days that end with `lastIsoDate`. */
export function buildDailySessions(lastIsoDate, dayCount, overrides) {
  return listRecentDayIndexes(parseIsoDate(lastIsoDate), dayCount).map((dayIndex) =>
    buildSession(`${formatIsoDate(dayIndex)}T08:00`, overrides),
  );
}

/** Computes statistics at the test clock's time, by default with weeks that start on Monday. */
export function buildStatistics(sessions, options) {
  return computeStatistics(sessions, {
    now: new Date(),
    firstWeekday: 1,
    dayStartHour: 0,
    ...options,
  });
}
