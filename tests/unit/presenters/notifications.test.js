import { createI18n } from '../../../src/i18n/createI18n';
import { buildNotification } from '../../../src/presenters/notifications';
import { buildBrushRecord, buildReminders, buildVisitRecord } from '../../utils/care';
import { buildSchedule } from '../../utils/reminders';

const t = createI18n().getFixedT('en');

function buildNotifications(kind, { brushType = 'manual', ...inputs }) {
  return buildSchedule(buildReminders([kind]), inputs).map((reminder) =>
    buildNotification(reminder, { t, brushType }),
  );
}

function listTitles(kind, inputs) {
  return buildNotifications(kind, inputs).map(({ title }) => title);
}

test.each([
  ['morning', 'Timer', true],
  ['afternoon', 'Timer', true],
  ['evening', 'Timer', true],
  ['floss', 'Home', true],
  ['brush_replace', 'Care', false],
  ['dentist', 'Care', false],
])('the %s reminder has routeName %s and hasDoneButton %s', (kind, routeName, hasDoneButton) => {
  const careRecords = [buildBrushRecord('2027-01-02'), buildVisitRecord('2026-11-03')];

  const [notification] = buildNotifications(kind, { careRecords });

  expect(notification).toMatchObject({ routeName, hasDoneButton });
});

test.each([
  ['manual', '2027-01-02', 'Time for a new toothbrush'],
  ['electric', '2027-01-02', 'Time for a new brush head'],
  ['manual', '2026-10-01', 'Still the same toothbrush?'],
  ['electric', '2026-10-01', 'Still the same brush head?'],
])('brushType %s, started on %s, has the title "%s"', (brushType, date, expectedTitle) => {
  const careRecords = [buildBrushRecord(date)];

  expect(listTitles('brush_replace', { brushType, careRecords })).toEqual([expectedTitle]);
});

test.each([
  ['2026-11-03', null, ['Your dentist checkup is due', 'Seen the dentist yet?']],
  ['2026-03-02', null, ['Your dentist checkup is overdue']],
  ['2026-03-02', '2027-02-10', ['Dentist tomorrow']],
])('a visit on %s and the appointment %s have the titles %j', (visitDate, date, expectedTitles) => {
  const inputs = { careRecords: [buildVisitRecord(visitDate)], dentistAppointment: { date } };

  expect(listTitles('dentist', inputs)).toEqual(expectedTitles);
});
