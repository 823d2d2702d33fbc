import { getFlossRate } from '../../../src/domain/flossRate';
import { getPeriodPage } from '../../../src/domain/periods';
import { setClock } from '../../utils/clock';
import { buildDayRange } from '../../utils/periods';
import { buildDailySessions, buildStatistics } from '../../utils/sessions';

const currentWeek = buildDayRange('2027-01-18', '2027-01-24');

test('after 397 consecutive floss days, all 8 weeks are at 100 percent on the first day of a week', () => {
  setClock('2027-01-18T20:00');
  const statistics = buildStatistics(buildDailySessions('2027-01-18', 397, { flossed: true }));
  const { periods } = getPeriodPage(statistics, { granularity: 'weekly' });

  const percents = periods.map((week) => getFlossRate(statistics, week).percent);

  expect(percents).toEqual(new Array(8).fill(100));
});

test('percent is null on the first day of a week until that day is a floss day', () => {
  setClock('2027-01-18T07:00');
  const statistics = buildStatistics(buildDailySessions('2027-01-17', 397, { flossed: true }));

  expect(getFlossRate(statistics, currentWeek).percent).toBeNull();
});

test('dayCount includes finished days without floss', () => {
  const statistics = buildStatistics([], { flossDates: ['2027-01-18'] });

  expect(getFlossRate(statistics, currentWeek)).toEqual({
    flossDayCount: 1,
    dayCount: 4,
    percent: 25,
  });
});

test('dayCount excludes the days before the first record', () => {
  const statistics = buildStatistics([], { flossDates: ['2027-01-21', '2027-01-22'] });

  expect(getFlossRate(statistics, currentWeek)).toEqual({
    flossDayCount: 2,
    dayCount: 2,
    percent: 100,
  });
});

test('percent is null without any record', () => {
  expect(getFlossRate(buildStatistics([]), currentWeek).percent).toBeNull();
});
