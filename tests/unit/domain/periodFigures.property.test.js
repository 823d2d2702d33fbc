import moment from 'moment';

import { getAverageSessionCount, getSessionCountChange } from '../../../src/domain/activity';
import { getConsistency, getPlanAdherence } from '../../../src/domain/consistency';
import { getWeekday } from '../../../src/domain/days';
import { countSkippedAreas, summarizeDurations } from '../../../src/domain/durations';
import { getFlossRate } from '../../../src/domain/flossRate';
import { GRANULARITIES, hasInsightData, listSessionsInRange } from '../../../src/domain/periods';
import { getTimeOfDayPattern } from '../../../src/domain/timeOfDayPattern';
import {
  checkPeriodProperty,
  countIncluded,
  filterByDates,
  getReferenceTimeMs,
  sumField,
} from '../../utils/periodProperties';

// Start and exclusive end, in hours since the day's midnight.
const HOUR_SPANS = { morning: [4, 12], afternoon: [12, 18], evening: [18, 28] };

const roundPercent = (part, total) => Math.round((part / total) * 100);

describe.each(GRANULARITIES)('on a %s page', (granularity) => {
  test('getAverageSessionCount equals the reference', () => {
    checkPeriodProperty(granularity, ({ page, reference }) => {
      const { periods, firstSessionDate, today, completedSessions } = reference;
      const wholePeriods = periods.filter(
        (dates) => dates[0] >= firstSessionDate && dates.at(-1) < today,
      );
      const sessionCount = filterByDates(completedSessions, wholePeriods.flat()).length;

      expect(getAverageSessionCount(page)).toBe(
        wholePeriods.length > 0 ? sessionCount / wholePeriods.length : null,
      );
    });
  });

  test('getSessionCountChange equals the reference', () => {
    checkPeriodProperty(granularity, ({ statistics, page, now, reference }) => {
      const { periods, previousPageDates, completedSessions, nowWallClockMs, today } = reference;
      const pageStartMs = getReferenceTimeMs(periods[0][0]);
      const elapsedDayCount = moment.utc(today).diff(pageStartMs, 'days') + 1;
      const cutoffMs = getReferenceTimeMs(previousPageDates[0]) + nowWallClockMs - pageStartMs;
      const previousSessions =
        page.pageIndex === 0
          ? filterByDates(completedSessions, previousPageDates.slice(0, elapsedDayCount)).filter(
              ({ wallClockMs }) => wallClockMs <= cutoffMs,
            )
          : filterByDates(completedSessions, previousPageDates);
      const change =
        filterByDates(completedSessions, periods.flat()).length - previousSessions.length;

      expect(getSessionCountChange(statistics, page, now)).toBe(
        previousPageDates[0] >= reference.firstSessionDate ? change : null,
      );
    });
  });
});

describe.each(['weekly', 'monthly'])('for each %s period', (granularity) => {
  test('getConsistency equals the reference', () => {
    checkPeriodProperty(granularity, ({ statistics, page, reference }) => {
      const { activeDates, firstSessionDate, today } = reference;
      const expected = reference.periods.map((periodDates) => {
        const dates = periodDates.filter((date) => granularity === 'weekly' || date <= today);
        const missedDates = dates.filter(
          (date) => date >= firstSessionDate && date < today && !activeDates.includes(date),
        );
        return {
          percent: roundPercent(countIncluded(dates, activeDates), dates.length),
          attainablePercent: roundPercent(dates.length - missedDates.length, dates.length),
        };
      });

      expect(
        page.periods.map((period) => getConsistency(statistics, period, granularity)),
      ).toMatchObject(expected);
    });
  });

  test('getFlossRate equals the reference', () => {
    checkPeriodProperty(granularity, ({ statistics, page, reference }) => {
      const { flossDates, firstRecordDate, today } = reference;
      const expected = reference.periods.map((periodDates) => {
        const dates = periodDates
          .filter((date) => date >= firstRecordDate && date <= today)
          .filter((date) => date !== today || flossDates.includes(today));
        return dates.length > 0
          ? roundPercent(countIncluded(dates, flossDates), dates.length)
          : null;
      });

      expect(page.periods.map((period) => getFlossRate(statistics, period).percent)).toEqual(
        expected,
      );
    });
  });
});

describe('getPlanAdherence', () => {
  const brushingTimes = ['morning', 'evening'];

  function countAdherence({ sessions, completedSessions, nowWallClockMs }, dates, timeOfDay) {
    const firstStartMs = Math.min(...sessions.map(({ wallClockMs }) => wallClockMs));
    const counts = { timeOfDay, keptCount: 0, missedCount: 0 };
    for (const date of dates) {
      const [startMs, endMs] = HOUR_SPANS[timeOfDay].map((hour) => getReferenceTimeMs(date, hour));
      const isKept = filterByDates(completedSessions, [date]).some(
        ({ wallClockMs }) => wallClockMs >= startMs && wallClockMs < endMs,
      );
      if (isKept) counts.keptCount += 1;
      else if (endMs > firstStartMs && endMs <= nowWallClockMs) counts.missedCount += 1;
    }
    return counts;
  }

  test('times equals the reference', () => {
    checkPeriodProperty('weekly', ({ statistics, page, now, reference }) => {
      const { times } = getPlanAdherence(statistics, page.range, { brushingTimes, now });

      expect(times).toMatchObject(
        brushingTimes.map((timeOfDay) =>
          countAdherence(reference, reference.periods.flat(), timeOfDay),
        ),
      );
    });
  });

  test('weakestSlot equals the reference', () => {
    checkPeriodProperty('monthly', ({ statistics, page, now, reference }) => {
      const slots = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => {
        const dates = reference.periods
          .flat()
          .filter((date) => new Date(date).getUTCDay() === weekday);
        return brushingTimes.map((timeOfDay) => {
          const { keptCount, missedCount } = countAdherence(reference, dates, timeOfDay);
          return {
            key: [weekday, timeOfDay],
            missedCount,
            missRate: missedCount / (keptCount + missedCount),
          };
        });
      });
      const [highest, secondHighest] = slots
        .filter(({ missedCount }) => missedCount >= 2)
        .sort((first, second) => second.missRate - first.missRate);

      const { weakestSlot } = getPlanAdherence(statistics, page.range, { brushingTimes, now });

      expect(weakestSlot && [getWeekday(weakestSlot.dayIndex), weakestSlot.timeOfDay]).toEqual(
        highest?.missRate === secondHighest?.missRate ? null : highest.key,
      );
    });
  });
});

describe('getTimeOfDayPattern', () => {
  test('the sessionCount of each hour equals the reference', () => {
    checkPeriodProperty('weekly', ({ statistics, page, reference }) => {
      const sessions = filterByDates(reference.completedSessions, reference.periods.flat());

      const { hours } = getTimeOfDayPattern(listSessionsInRange(statistics, page.range));

      expect(hours.map(({ sessionCount }) => sessionCount)).toEqual(
        hours.map(({ hour }) => sessions.filter((session) => session.hour === hour).length),
      );
    });
  });

  test('each share has the reference median, and a percent within 1 of the reference', () => {
    checkPeriodProperty('weekly', ({ statistics, page, reference }) => {
      const startMinutes = filterByDates(reference.completedSessions, reference.periods.flat())
        .map(({ hour, minute }) => (hour < 4 ? hour + 24 : hour) * 60 + minute)
        .sort((first, second) => first - second);

      const { shares } = getTimeOfDayPattern(listSessionsInRange(statistics, page.range));

      for (const { timeOfDay, percent, medianMinuteOfDay } of shares) {
        const [start, end] = HOUR_SPANS[timeOfDay].map((hour) => hour * 60);
        const minutes = startMinutes.filter((minute) => minute >= start && minute < end);
        const median = minutes[Math.floor(minutes.length / 2)];
        const exactPercent = (100 * minutes.length) / Math.max(startMinutes.length, 1);
        expect(medianMinuteOfDay).toBe(minutes.length > 0 ? median % (24 * 60) : null);
        expect(Math.abs(percent - exactPercent)).toBeLessThan(1);
      }
    });
  });
});

test('averageSec and targetSec of summarizeDurations equal the reference', () => {
  checkPeriodProperty('weekly', ({ statistics, page, reference }) => {
    const sessions = filterByDates(reference.completedSessions, reference.periods.flat()).filter(
      ({ source, durationSec }) => !(source === 'health' && durationSec < 10),
    );
    const getMean = (field) => Math.round(sumField(sessions, field) / sessions.length);

    const durations = summarizeDurations(listSessionsInRange(statistics, page.range));

    expect(durations && [durations.averageSec, durations.targetSec]).toEqual(
      sessions.length > 0 ? [getMean('durationSec'), getMean('targetSec')] : null,
    );
  });
});

test('each skipCount of countSkippedAreas equals the reference', () => {
  checkPeriodProperty('weekly', ({ statistics, page, reference }) => {
    const expectedCounts = {};
    for (const { unfinishedAreaIds } of filterByDates(
      reference.sessions,
      reference.periods.flat(),
    )) {
      for (const id of unfinishedAreaIds ?? []) expectedCounts[id] = (expectedCounts[id] ?? 0) + 1;
    }

    const { areas } = countSkippedAreas(listSessionsInRange(statistics, page.range));

    expect(Object.fromEntries(areas.map(({ id, skipCount }) => [id, skipCount]))).toEqual(
      expectedCounts,
    );
  });
});

test('hasInsightData equals the reference', () => {
  checkPeriodProperty('monthly', ({ statistics, page, reference }) => {
    const pageDates = reference.periods.flat();
    const sessionDates = filterByDates(reference.sessions, pageDates)
      .map(({ date }) => date)
      .sort();
    const dates = pageDates.filter((date) => date >= sessionDates[0] && date <= reference.today);
    const weeksWithSessions = Array.from({ length: Math.floor(dates.length / 7) }, (_, weekIndex) =>
      dates.slice(weekIndex * 7, weekIndex * 7 + 7),
    ).filter((weekDates) => countIncluded(weekDates, sessionDates) > 0);

    expect(
      hasInsightData(statistics, page.range, listSessionsInRange(statistics, page.range)),
    ).toBe(weeksWithSessions.length >= 4);
  });
});
