import { getConsistency, getDayStatus, getPlanAdherence } from '../../../src/domain/consistency';
import { getWeekday, parseIsoDate } from '../../../src/domain/days';
import { buildDayRange, buildRecurringSessions } from '../../utils/periods';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';

const currentWeek = buildDayRange('2027-01-18', '2027-01-24');

describe('getConsistency', () => {
  test.each([
    ['weekly', '2027-01-18', '2027-01-24', { activeDayCount: 3, dayCount: 7, percent: 43 }],
    ['monthly', '2027-01-01', '2027-01-31', { activeDayCount: 20, dayCount: 22, percent: 91 }],
    ['monthly', '2026-12-01', '2026-12-31', { activeDayCount: 10, dayCount: 31, percent: 32 }],
  ])(
    'for 30 active days until 20 January, %s from %s to %s is %j',
    (granularity, firstIsoDate, lastIsoDate, expected) => {
      const statistics = buildStatistics(buildDailySessions('2027-01-20', 30));
      const range = buildDayRange(firstIsoDate, lastIsoDate);

      expect(getConsistency(statistics, range, granularity)).toMatchObject(expected);
    },
  );

  test('does not count today or later days as missed', () => {
    const statistics = buildStatistics(buildDailySessions('2027-01-21', 30));

    expect(getConsistency(statistics, currentWeek, 'weekly')).toMatchObject({
      missedDayCount: 0,
      attainablePercent: 100,
    });
  });

  test('does not count days before the first session as missed', () => {
    const statistics = buildStatistics([buildSession('2027-01-21T08:00')]);

    expect(getConsistency(statistics, currentWeek, 'weekly').missedDayCount).toBe(0);
  });

  test('has attainablePercent 86 in a week with one missed day', () => {
    const statistics = buildStatistics(buildDailySessions('2027-01-20', 30));

    expect(getConsistency(statistics, currentWeek, 'weekly').attainablePercent).toBe(86);
  });
});

describe('getDayStatus with a completed session on 19 January and an incomplete one on 20 January', () => {
  test.each([
    ['2027-01-18', 'blank'],
    ['2027-01-19', 'active'],
    ['2027-01-20', 'missed'],
    ['2027-01-21', 'missed'],
    ['2027-01-22', 'ahead'],
  ])('of %s is %s', (isoDate, expectedStatus) => {
    const statistics = buildStatistics([
      buildSession('2027-01-19T08:00'),
      buildIncompleteSession('2027-01-20T08:00'),
    ]);

    expect(getDayStatus(statistics, parseIsoDate(isoDate))).toBe(expectedStatus);
  });
});

describe('getPlanAdherence', () => {
  const SATURDAY = 6;

  function getAdherence(sessions) {
    return getPlanAdherence(buildStatistics(sessions), buildDayRange('2026-11-30', '2027-01-24'), {
      brushingTimes: ['morning', 'evening'],
      now: new Date(),
    });
  }

  /** Builds a morning and an evening session a day from 21 December, except on `missedEveningDates`. */
  function buildHistory(missedEveningDates) {
    const mornings = buildRecurringSessions('2026-12-21', '2027-01-22', ['07:30']);
    const evenings = buildRecurringSessions('2026-12-21', '2027-01-21', ['21:30']).filter(
      ({ startedAt }) => !missedEveningDates.includes(startedAt.slice(0, 10)),
    );
    return [...mornings, ...evenings];
  }

  test('counts a morning that has ended today, but not the evening in progress', () => {
    const sessions = buildRecurringSessions('2027-01-20', '2027-01-21', ['07:30', '21:30']);

    expect(getAdherence(sessions).times).toMatchObject([
      { timeOfDay: 'morning', keptCount: 2, totalCount: 3 },
      { timeOfDay: 'evening', keptCount: 2, totalCount: 2 },
    ]);
  });

  test('does not count the morning before a first session in the evening', () => {
    const [morning] = getAdherence([buildSession('2027-01-22T19:00')]).times;

    expect(morning.totalCount).toBe(0);
  });

  test('weakestSlot is Saturday evening when two of four were missed', () => {
    const { weakestSlot } = getAdherence(buildHistory(['2027-01-02', '2027-01-09', '2027-01-12']));

    expect(getWeekday(weakestSlot.dayIndex)).toBe(SATURDAY);
    expect(weakestSlot).toMatchObject({ timeOfDay: 'evening', keptCount: 2, totalCount: 4 });
  });

  test.each([
    ['no slot was missed', []],
    ['one slot was missed once', ['2027-01-09']],
    [
      'two slots were missed equally often',
      ['2027-01-02', '2027-01-09', '2027-01-03', '2027-01-10'],
    ],
  ])('weakestSlot is null when %s', (_condition, missedEveningDates) => {
    expect(getAdherence(buildHistory(missedEveningDates)).weakestSlot).toBeNull();
  });
});
