import { parseIsoDate } from '../../../src/domain/days';
import { createFormatters } from '../../../src/i18n/createFormatters';
import { createI18n } from '../../../src/i18n/createI18n';

function getFormatters(language, uses24HourClock = false) {
  return createFormatters({ t: createI18n().getFixedT(language), language, uses24HourClock });
}

test.each([
  ['en', 'Thursday, September 2, 2027'],
  ['de', 'Donnerstag, 2. September 2027'],
  ['fr', 'Jeudi 2 septembre 2027'],
  ['es', 'Jueves, 2 de septiembre de 2027'],
  ['zh', '2027年9月2日 星期四'],
  ['hi', 'गुरुवार, 2 सितंबर 2027'],
])('a date title in %s is "%s"', (language, expectedText) => {
  const text = getFormatters(language).formatDayTitle(parseIsoDate('2027-09-02'), 'fullDate');

  expect(text.replaceAll('\u00A0', ' ')).toBe(expectedText);
});

test('11:00 is in the morning in Hindi', () => {
  expect(getFormatters('hi').formatTime(11 * 60)).toMatch(/^सुबह\s11:00/);
});

test.each([
  ['2027-01-22', '2027-01-22', 'Jan 22'],
  ['2026-12-20', '2027-01-09', 'Dec 20 – Jan 9'],
  ['2017-01-25', '2027-01-22', 'Jan 25, 2017 – Jan 22'],
])('the range from %s to %s is "%s"', (firstIsoDate, lastIsoDate, expectedText) => {
  const range = {
    firstDayIndex: parseIsoDate(firstIsoDate),
    lastDayIndex: parseIsoDate(lastIsoDate),
  };

  expect(getFormatters('en').formatDayRange(range, parseIsoDate('2027-01-22'))).toBe(expectedText);
});
