import { parseIsoDate } from '../../../src/domain/days';
import { getFilledTimeOfDay, getTimeOfDay, getTimeOfDaySpan } from '../../../src/domain/timesOfDay';

test.each([
  [3, 'evening'],
  [4, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
])('getTimeOfDay maps hour %i to %s', (hour, expectedTimeOfDay) => {
  expect(getTimeOfDay(hour)).toBe(expectedTimeOfDay);
});

test.each([
  ['morning', '2027-01-22T04:00', '2027-01-22T12:00'],
  ['afternoon', '2027-01-22T12:00', '2027-01-22T18:00'],
  ['evening', '2027-01-22T18:00', '2027-01-23T04:00'],
])(
  'getTimeOfDaySpan of the %s of 22 January is %s to %s',
  (timeOfDay, expectedStart, expectedEnd) => {
    expect(getTimeOfDaySpan(parseIsoDate('2027-01-22'), timeOfDay)).toEqual({
      startMs: Date.parse(`${expectedStart}Z`),
      endMs: Date.parse(`${expectedEnd}Z`),
    });
  },
);

test.each([
  [0, 0, null],
  [3, 0, null],
  [4, 0, 'morning'],
  [0, 4, 'evening'],
  [3, 4, 'evening'],
])(
  'getFilledTimeOfDay of hour %i with dayStartHour %i is %s',
  (hour, dayStartHour, expectedTimeOfDay) => {
    expect(getFilledTimeOfDay(hour, dayStartHour)).toBe(expectedTimeOfDay);
  },
);
