import { findCareConflicts, getCareDueDayIndex, getCareSummary } from '../../../src/domain/care';
import { formatIsoDate, parseIsoDate } from '../../../src/domain/days';
import { DEFAULT_REMINDERS } from '../../../src/domain/reminders';
import { buildBrushRecord, buildReminders, buildVisitRecord } from '../../utils/care';

function summarizeCare(kind, todayDate, inputs) {
  const todayIndex = parseIsoDate(todayDate);
  return getCareSummary(kind, { reminders: DEFAULT_REMINDERS, todayIndex, ...inputs });
}

test.each([
  ['2026-11-03', 6, '2027-05-03'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-03-31', 1, '2027-04-30'],
  ['2028-02-29', 12, '2029-02-28'],
])('a visit on %s with intervalMonths %i is next due on %s', (date, intervalMonths, dueDate) => {
  const reminders = buildReminders(['dentist'], { intervalMonths });

  const dueDayIndex = getCareDueDayIndex('dentist_visit', parseIsoDate(date), reminders);

  expect(formatIsoDate(dueDayIndex)).toBe(dueDate);
});

describe('a brush that is due on 2027-01-29', () => {
  const careRecords = [buildBrushRecord('2026-10-31')];

  test.each([
    ['2027-01-21', 'onTrack', false],
    ['2027-01-22', 'soon', true],
    ['2027-01-28', 'soon', true],
    ['2027-01-29', 'dueToday', true],
    ['2027-01-30', 'overdue', true],
  ])('on %s has status %s and needsAttention %s', (todayDate, status, needsAttention) => {
    const summary = summarizeCare('brush_replaced', todayDate, { careRecords });

    expect(summary).toMatchObject({ status, needsAttention });
  });

  test.each([
    ['2026-10-31', 1],
    ['2026-12-15', 0.5],
    ['2027-03-01', 0],
  ])('on %s has remainingFraction %d', (todayDate, expectedFraction) => {
    const summary = summarizeCare('brush_replaced', todayDate, { careRecords });

    expect(summary.remainingFraction).toBe(expectedFraction);
  });
});

describe('dueDayIndex', () => {
  test.each([
    ['follows the latest of unsorted records', ['2026-06-01', '2026-10-31', '2026-08-01']],
    ['ignores a record dated after today', ['2026-10-31', '2027-01-23']],
  ])('%s', (_description, dates) => {
    const careRecords = dates.map((date) => buildBrushRecord(date));

    const { dueDayIndex } = summarizeCare('brush_replaced', '2027-01-22', { careRecords });

    expect(formatIsoDate(dueDayIndex)).toBe('2027-01-29');
  });
});

test.each([
  ['of another kind', buildVisitRecord('2026-11-03')],
  ['dated after today', buildBrushRecord('2027-01-23')],
])('status is noDate when the only record is %s', (_description, record) => {
  const summary = summarizeCare('brush_replaced', '2027-01-22', { careRecords: [record] });

  expect(summary.status).toBe('noDate');
});

describe('an appointment on 2027-01-23', () => {
  const overdueVisit = buildVisitRecord('2026-07-10');

  function summarizeDentist(todayDate, careRecords) {
    const dentistAppointment = { date: '2027-01-23' };
    return summarizeCare('dentist_visit', todayDate, { careRecords, dentistAppointment });
  }

  test.each([
    ['2027-01-22', 'booked', false],
    ['2027-01-23', 'booked', false],
    ['2027-01-24', 'unconfirmed', true],
  ])('on %s gives an overdue checkup status %s', (todayDate, status, needsAttention) => {
    expect(summarizeDentist(todayDate, [overdueVisit])).toMatchObject({ status, needsAttention });
  });

  test.each(['2027-01-23', '2027-01-24'])('is ignored once a visit on %s is logged', (date) => {
    const summary = summarizeDentist('2027-01-25', [overdueVisit, buildVisitRecord(date)]);

    expect(summary.status).toBe('onTrack');
  });

  test('stays booked when a visit on 2027-01-22 is logged', () => {
    expect(summarizeDentist('2027-01-22', [buildVisitRecord('2027-01-22')]).status).toBe('booked');
  });
});

describe('findCareConflicts for a visit', () => {
  const latestVisit = buildVisitRecord('2026-11-03');
  const context = {
    otherRecords: [latestVisit, buildBrushRecord('2026-12-20')],
    todayIndex: parseIsoDate('2027-01-22'),
  };

  function findConflicts(date, overrides) {
    return findCareConflicts('dentist_visit', parseIsoDate(date), { ...context, ...overrides });
  }

  test('before the latest visit returns that visit as newerRecord', () => {
    expect(findConflicts('2026-11-02')).toEqual({ isDuplicate: false, newerRecord: latestVisit });
  });

  test('on the date of another visit sets isDuplicate', () => {
    expect(findConflicts('2026-11-03')).toEqual({ isDuplicate: true, newerRecord: null });
  });

  test('on the date of a brush record returns no conflict', () => {
    expect(findConflicts('2026-12-20')).toEqual({ isDuplicate: false, newerRecord: null });
  });

  test('does not return a visit dated after today as newerRecord', () => {
    const otherRecords = [buildVisitRecord('2027-03-01')];

    expect(findConflicts('2027-01-22', { otherRecords }).newerRecord).toBeNull();
  });
});
