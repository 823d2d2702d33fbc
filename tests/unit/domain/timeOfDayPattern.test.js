import { parseIsoTime } from '../../../src/domain/days';
import { getTimeOfDayPattern } from '../../../src/domain/timeOfDayPattern';
import { buildIncompleteSession, buildSession } from '../../utils/sessions';

function getPattern(times) {
  return getTimeOfDayPattern(times.map((time) => buildSession(`2027-01-20T${time}`)));
}

test('hours starts at hour 4 and ends at hour 3', () => {
  const { hours } = getPattern([]);

  expect([hours[0].hour, hours[23].hour]).toEqual([4, 3]);
});

test('peak is the hour with the most sessions', () => {
  expect(getPattern(['07:10', '21:05', '21:55']).peak).toMatchObject({ hour: 21, sessionCount: 2 });
});

test('an incomplete session is not counted', () => {
  const { peak } = getTimeOfDayPattern([buildIncompleteSession('2027-01-20T08:00')]);

  expect(peak.sessionCount).toBe(0);
});

test('the percentages of three equal shares sum to 100', () => {
  expect(getPattern(['04:00', '17:59', '03:59']).shares).toMatchObject([
    { timeOfDay: 'morning', percent: 34 },
    { timeOfDay: 'afternoon', percent: 33 },
    { timeOfDay: 'evening', percent: 33 },
  ]);
});

test('without sessions, every share has percent 0 and a null median', () => {
  expect(getPattern([]).shares).toMatchObject(
    new Array(3).fill({ percent: 0, medianMinuteOfDay: null }),
  );
});

test.each([
  [['21:00', '23:30', '00:30'], '23:30'],
  [['23:30', '00:15', '01:00'], '00:15'],
])('the median of the evening starts %j is %s', (times, expectedTime) => {
  expect(getPattern(times).shares.at(-1).medianMinuteOfDay).toBe(parseIsoTime(expectedTime));
});
