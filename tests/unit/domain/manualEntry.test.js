import { parseIsoDate } from '../../../src/domain/days';
import { getDefaultManualStart, parseManualEntry } from '../../../src/domain/manualEntry';

const form = { dayIndex: parseIsoDate('2027-01-22'), minuteOfDay: 20 * 60, durationText: '120' };

test.each([
  ['10', 10],
  ['600', 600],
  [' 90 ', 90],
  ['9', null],
  ['601', null],
  ['', null],
  ['1e2', null],
  ['2:00', null],
  ['60.5', null],
])('the duration text %j parses to %s', (durationText, expectedSec) => {
  expect(parseManualEntry({ ...form, durationText }, new Date()).durationSec).toBe(expectedSec);
});

test('a start at the current minute is valid', () => {
  expect(parseManualEntry(form, new Date()).startDate).toEqual(new Date('2027-01-22T20:00'));
});

test('a start one minute ahead is invalid', () => {
  expect(parseManualEntry({ ...form, minuteOfDay: 20 * 60 + 1 }, new Date()).startDate).toBeNull();
});

test('before the late day boundary, the form for today opens at the current date and time', () => {
  const start = getDefaultManualStart(parseIsoDate('2027-01-22'), {
    now: new Date('2027-01-23T00:30'),
    dayStartHour: 4,
  });

  expect(start).toEqual({ dayIndex: parseIsoDate('2027-01-23'), minuteOfDay: 30 });
});
