import { parseIsoDate, parseIsoTime } from '../../../src/domain/days';
import { createFormatters } from '../../../src/i18n/createFormatters';
import { createI18n } from '../../../src/i18n/createI18n';
import { buildDayRange } from '../../utils/periods';

const TODAY_INDEX = parseIsoDate('2027-01-22');

function getFormatters(language, uses24HourClock = false) {
  return createFormatters({ t: createI18n().getFixedT(language), language, uses24HourClock });
}

function normalizeSpaces(text) {
  return text.replaceAll('\u00A0', ' ');
}

test.each([
  ['en', 'Thursday, September 2, 2027'],
  ['de', 'Donnerstag, 2. September 2027'],
  ['fr', 'Jeudi 2 septembre 2027'],
  ['es', 'Jueves, 2 de septiembre de 2027'],
  ['zh', '2027年9月2日 星期四'],
  ['hi', 'गुरुवार, 2 सितंबर 2027'],
])('formatDayTitle with the fullDate pattern in %s is "%s"', (language, expectedText) => {
  const text = getFormatters(language).formatDayTitle(parseIsoDate('2027-09-02'), 'fullDate');

  expect(normalizeSpaces(text)).toBe(expectedText);
});

test('formatTime of 11:00 in Hindi has the morning day period', () => {
  expect(getFormatters('hi').formatTime(11 * 60)).toMatch(/^सुबह\s11:00/);
});

test.each([
  ['2027-01-22', '2027-01-22', 'Jan 22'],
  ['2026-12-20', '2027-01-09', 'Dec 20 – Jan 9'],
  ['2026-12-02', '2026-12-05', 'Dec 2 – Dec 5, 2026'],
  ['2017-01-25', '2027-01-22', 'Jan 25, 2017 – Jan 22'],
])('formatDayRange from %s to %s is "%s"', (firstIsoDate, lastIsoDate, expectedText) => {
  const range = buildDayRange(firstIsoDate, lastIsoDate);

  expect(getFormatters('en').formatDayRange(range, TODAY_INDEX)).toBe(expectedText);
});

describe('formatHourSpan', () => {
  test.each([
    [7, false, 'between 7 and 8 AM'],
    [11, false, 'between 11 AM and 12 PM'],
    [23, false, 'between 11 PM and 12 AM'],
    [7, true, 'between 07:00 and 08:00'],
    [23, true, 'between 23:00 and 00:00'],
  ])('of hour %i with uses24HourClock %s is "%s"', (hour, uses24HourClock, expectedText) => {
    const text = getFormatters('en', uses24HourClock).formatHourSpan(hour);

    expect(normalizeSpaces(text)).toBe(expectedText);
  });

  test('in Hindi names a shared day period once, before the first hour', () => {
    const text = getFormatters('hi').formatHourSpan(7);

    expect(text.match(/सुबह|\d+/g)).toEqual(['सुबह', '7', '8']);
  });
});

test.each([
  ['2027-01-22', '07:30', 'This morning'],
  ['2027-01-21', '13:00', 'Yesterday afternoon'],
  ['2027-01-19', '21:30', 'Tuesday evening'],
])('formatDayPart of %s at %s is "%s"', (isoDate, time, expectedText) => {
  const start = { dayIndex: parseIsoDate(isoDate), minuteOfDay: parseIsoTime(time) };

  expect(getFormatters('en').formatDayPart(start, TODAY_INDEX)).toBe(expectedText);
});

test('formatAreaNames names the quadrant when all three of its faces are listed', () => {
  const areaIds = ['upperRight.outer', 'upperRight.inner', 'upperRight.chewing', 'lowerLeft.inner'];

  expect(getFormatters('en').formatAreaNames(areaIds)).toEqual([
    'Upper right',
    'Lower left, inner side',
  ]);
});

test.each([
  [45, '45 seconds'],
  [120, '2 minutes'],
  [61, '1 minute 1 second'],
])('formatSpokenDuration of %i s is "%s"', (durationSec, expectedText) => {
  expect(getFormatters('en').formatSpokenDuration(durationSec)).toBe(expectedText);
});
