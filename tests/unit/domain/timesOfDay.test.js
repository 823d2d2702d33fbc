import { getTimeOfDayPattern } from '../../../src/domain/timeOfDayPattern';
import { buildSession, buildStatistics } from '../../utils/sessions';

function getPattern(times) {
  const sessions = times.map((time) => buildSession(`2027-01-20T${time}`));
  return getTimeOfDayPattern(buildStatistics(sessions).hourCounts);
}

test('the shares of three equal buckets sum to 100', () => {
  expect(getPattern(['04:00', '17:59', '03:59']).shares).toEqual([
    { timeOfDay: 'morning', percent: 34 },
    { timeOfDay: 'afternoon', percent: 33 },
    { timeOfDay: 'evening', percent: 33 },
  ]);
});

test('the peak is the hour with the most sessions', () => {
  expect(getPattern(['07:10', '21:05', '21:55']).peakHour).toBe(21);
});

test('there is no pattern without sessions', () => {
  expect(getPattern([])).toBeNull();
});
