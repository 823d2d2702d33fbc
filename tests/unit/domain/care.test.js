import { findCareConflicts, getCareDueDayIndex, getCareSummary } from '../../../src/domain/care';
import { formatIsoDate, parseIsoDate } from '../../../src/domain/days';
import { DEFAULT_REMINDERS } from '../../../src/domain/reminders';
import { buildBrushRecord, buildReminders, buildVisitRecord } from '../../utils/care';

function summarizeBrush(careRecords, isoDate) {
  const todayIndex = parseIsoDate(isoDate);
  return getCareSummary('brush_replaced', {
    careRecords,
    reminders: DEFAULT_REMINDERS,
    todayIndex,
  });
}

test.each([
  ['2026-11-03', 6, '2027-05-03'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-03-31', 1, '2027-04-30'],
  ['2028-02-29', 12, '2029-02-28'],
])('a visit on %s plus %i months is due on %s', (visitDate, intervalMonths, expectedDate) => {
  const reminders = buildReminders(['dentist'], { intervalMonths });

  const dueDayIndex = getCareDueDayIndex('dentist_visit', parseIsoDate(visitDate), reminders);

  expect(formatIsoDate(dueDayIndex)).toBe(expectedDate);
});

describe('a brush that is due on 2027-01-29', () => {
  const careRecords = [buildBrushRecord('2026-10-31')];

  test.each([
    ['2027-01-21', 'onTrack', false],
    ['2027-01-22', 'soon', true],
    ['2027-01-28', 'soon', true],
    ['2027-01-29', 'dueToday', true],
    ['2027-01-30', 'overdue', true],
  ])('on %s has the status %s', (isoDate, status, needsAttention) => {
    expect(summarizeBrush(careRecords, isoDate)).toMatchObject({ status, needsAttention });
  });

  test.each([
    ['2026-10-30', 1],
    ['2026-12-15', 0.5],
    ['2027-03-01', 0],
  ])('on %s has the remaining fraction %d', (isoDate, expectedFraction) => {
    expect(summarizeBrush(careRecords, isoDate).remainingFraction).toBe(expectedFraction);
  });
});

test('the record with the latest date sets the due date, in any order', () => {
  const careRecords = ['2026-06-01', '2026-10-31', '2026-08-01'].map((date) =>
    buildBrushRecord(date),
  );

  expect(formatIsoDate(summarizeBrush(careRecords, '2027-01-22').dueDayIndex)).toBe('2027-01-29');
});

test('a kind without a record has no date', () => {
  expect(summarizeBrush([buildVisitRecord('2026-11-03')], '2027-01-22').status).toBe('noDate');
});

describe('a new visit', () => {
  const visit = buildVisitRecord('2026-11-03');
  const otherRecords = [visit, buildBrushRecord('2026-12-20')];

  test.each([
    [
      'before the latest visit is superseded',
      '2026-11-02',
      { isDuplicate: false, newerRecord: visit },
    ],
    [
      'on the day of a visit is a duplicate',
      '2026-11-03',
      { isDuplicate: true, newerRecord: null },
    ],
    [
      'on the day of a new brush has no conflict',
      '2026-12-20',
      { isDuplicate: false, newerRecord: null },
    ],
  ])('%s', (_, isoDate, expectedConflicts) => {
    expect(findCareConflicts('dentist_visit', parseIsoDate(isoDate), otherRecords)).toEqual(
      expectedConflicts,
    );
  });
});
