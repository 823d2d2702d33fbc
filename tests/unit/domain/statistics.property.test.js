import * as fc from 'fast-check';
import moment from 'moment';
import Papa from 'papaparse';

import { evaluateAchievements, listAchievementStates } from '../../../src/domain/achievements';
import { getDayStatus } from '../../../src/domain/consistency';
import { getDayProgress, getFlossStatus } from '../../../src/domain/dayProgress';
import { parseIsoDate } from '../../../src/domain/days';
import { getDaySummary } from '../../../src/domain/statistics';
import { buildSessionsCsv } from '../../../src/presenters/sessionsCsv';
import { setClock } from '../../utils/clock';
import {
  addDays,
  computeReferenceDays,
  createHistoryArbitrary,
  listRecentDates,
} from '../../utils/randomHistory';
import { buildStatistics } from '../../utils/sessions';
import { CSV_LABELS } from '../../utils/sessionsCsv';
import { buildSnapshot } from '../../utils/widgets';

const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
];

// A superset of the dates that a generated record can count toward.
const ALL_DATES = listRecentDates('2027-04-09', 22);

/** Calls `checkHistory({ history, statistics, reference })` for each generated history and zone. */
function assertProperty(checkHistory, runCount = 100) {
  const property = fc.property(
    createHistoryArbitrary({ maxSessionCount: 60 }),
    fc.constantFrom(...TIME_ZONES),
    (history, timeZone) => {
      const { sessions, now, ...options } = history;
      setClock(now, timeZone);
      const statistics = buildStatistics(sessions, options);
      checkHistory({ history, statistics, reference: computeReferenceDays(history) });
    },
  );
  fc.assert(property, { seed: 3, numRuns: runCount });
}

function filterDates(matchesDayIndex) {
  return ALL_DATES.filter((date) => matchesDayIndex(parseIsoDate(date)));
}

describe('computeStatistics equals the reference model in', () => {
  test('streaks and totals', () => {
    assertProperty(({ history, statistics, reference: { active, floss } }) => {
      expect(statistics).toMatchObject({
        currentStreak: active.currentStreak,
        longestStreak: active.longestStreak,
        activeDayCount: active.dates.length,
        currentFlossStreak: floss.currentStreak,
        longestFlossStreak: floss.longestStreak,
        flossDayCount: floss.dates.length,
        completedSessionCount: history.sessions.filter((session) => session.completed).length,
      });
    }, 500);
  });

  test('weeklyConsistencyPercent', () => {
    assertProperty(({ history, statistics, reference: { today, active } }) => {
      const weekStart = listRecentDates(today, 7).find(
        (date) => moment.utc(date).day() === history.firstWeekday,
      );
      const dates = active.dates.filter(
        (date) => date >= weekStart && date < addDays(weekStart, 7),
      );

      expect(statistics.weeklyConsistencyPercent).toBe(Math.round((dates.length / 7) * 100));
    });
  });

  test('monthlyConsistencyPercent', () => {
    assertProperty(({ statistics, reference: { today, active } }) => {
      const elapsedDates = listRecentDates(today, moment.utc(today).date());
      const dates = active.dates.filter((date) => elapsedDates.includes(date));

      expect(statistics.monthlyConsistencyPercent).toBe(
        Math.round((dates.length / elapsedDates.length) * 100),
      );
    });
  });
});

describe('the active days and floss days of the reference model are those of', () => {
  test('getDayProgress, which Home shows', () => {
    assertProperty(({ statistics, reference: { active, floss } }) => {
      const getProgress = (dayIndex) =>
        getDayProgress(statistics, dayIndex, ['morning', 'evening']);
      const hasFilledCell = ({ dots, unplannedSessions }) =>
        dots.some((dot) => dot.isDone) || unplannedSessions.length > 0;

      expect(filterDates((dayIndex) => hasFilledCell(getProgress(dayIndex)))).toEqual(active.dates);
      expect(filterDates((dayIndex) => getProgress(dayIndex).isFlossDay)).toEqual(floss.dates);
    });
  });

  test('getDaySummary, which the calendar shows', () => {
    assertProperty(({ statistics, reference: { active, floss } }) => {
      const isActiveDay = (dayIndex) => getDaySummary(statistics, dayIndex).completedCount > 0;
      const isFlossDay = (dayIndex) => getDaySummary(statistics, dayIndex).isFlossDay;

      expect(filterDates(isActiveDay)).toEqual(active.dates);
      expect(filterDates(isFlossDay)).toEqual(floss.dates);
    });
  });

  test('getDayStatus and getFlossStatus, which Stats shows', () => {
    assertProperty(({ statistics, reference: { active, floss } }) => {
      const isActiveDay = (dayIndex) => getDayStatus(statistics, dayIndex) === 'active';
      const isFlossDay = (dayIndex) => getFlossStatus(statistics, dayIndex) === 'done';

      expect(filterDates(isActiveDay)).toEqual(active.dates);
      expect(filterDates(isFlossDay)).toEqual(floss.dates);
    });
  });

  test.each([
    ['activeDays7', 'active'],
    ['floss7', 'floss'],
  ])('the count and unlock of the %s achievement', (achievementId, dayKind) => {
    assertProperty(({ statistics, reference }) => {
      const dayCount = reference[dayKind].dates.length;
      const achievements = evaluateAchievements([], statistics, new Date());

      const states = listAchievementStates({ achievements, milestones: [] }, statistics);

      expect(states.find(({ id }) => id === achievementId)).toMatchObject({
        count: dayCount,
        isUnlocked: dayCount >= 7,
      });
    });
  });

  test('the "Counts toward" column of the CSV', () => {
    assertProperty(({ statistics, reference: { active, floss } }) => {
      const text = buildSessionsCsv(statistics, { labels: CSV_LABELS, language: 'en' });
      const rows = Papa.parse(text, { header: true }).data;
      const listDates = (columnName) =>
        rows.filter((row) => row[columnName] === 'Yes').map((row) => row['Counts toward']);

      expect(new Set(listDates('Completed'))).toEqual(new Set(active.dates));
      expect(new Set(listDates('Flossed'))).toEqual(new Set(floss.dates));
    });
  });

  test('the figures of the widget snapshot', () => {
    assertProperty(({ history, reference: { today, active, floss } }) => {
      const { sessions, flossDates, dayStartHour } = history;

      const snapshot = buildSnapshot(sessions, { flossDates, dayStartHour });

      expect(snapshot.currentStreak).toBe(active.currentStreak);
      expect(snapshot.todayFlossed).toBe(floss.dates.includes(today));
      expect(snapshot.last7.map((sessionCount) => sessionCount > 0)).toEqual(
        listRecentDates(today, 7).map((date) => active.dates.includes(date)),
      );
    });
  });

  test('each entry of the widget snapshot', () => {
    assertProperty(({ history, reference: { active, floss } }) => {
      const { sessions, flossDates, dayStartHour } = history;

      const { entries } = buildSnapshot(sessions, { flossDates, dayStartHour });

      for (const { start, isActiveDay, goals } of entries) {
        const date = moment.utc([start.year, start.month - 1, start.day]).format('YYYY-MM-DD');
        expect(isActiveDay).toBe(active.dates.includes(date));
        expect(goals.at(-1)).toMatchObject({ kind: 'floss', isDone: floss.dates.includes(date) });
      }
    });
  });
});
