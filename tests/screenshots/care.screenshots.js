import { defineScreenshot, t } from './defineScreenshot';
import { buildBrushRecord, buildReminders, buildVisitRecord } from '../utils/care';

const SOON_RECORDS = [buildBrushRecord('2026-10-31'), buildVisitRecord('2026-11-03')];
const OVERDUE_RECORDS = [buildBrushRecord('2026-10-24'), buildVisitRecord('2023-06-12')];
const MANY_RECORDS = [
  buildBrushRecord('2026-12-20', 'Green, extra soft'),
  buildVisitRecord(
    '2026-11-03',
    'No cavities. Floss more around the lower left molars, and ask about a night guard.',
  ),
  buildBrushRecord('2026-09-23'),
  buildBrushRecord('2026-06-28'),
  buildVisitRecord('2026-05-05', 'Cleaning and X-rays'),
  buildBrushRecord('2026-03-30'),
];

async function openCare({ openScenario, tapTab }, overrides) {
  await openScenario('free', overrides);
  await tapTab('Care');
}

async function openReminders({ openScenario, tapButton }, overrides) {
  await openScenario('free', overrides);
  await tapButton('reminders.title');
}

defineScreenshot('care', (fixtures) => openCare(fixtures, { careRecords: SOON_RECORDS }));
defineScreenshot('care-overdue', (fixtures) =>
  openCare(fixtures, { careRecords: OVERDUE_RECORDS }),
);
defineScreenshot('care-no-dates', (fixtures) =>
  openCare(fixtures, { careRecords: [], fakeNotifier: { permission: 'denied' } }),
);

defineScreenshot('care-replaced', async (fixtures) => {
  await openCare(fixtures);
  await fixtures.tapButton('care.replacedToday');
});

defineScreenshot('care-records', async (fixtures) => {
  await openCare(fixtures, { careRecords: MANY_RECORDS });
  await fixtures.scrollBy(1000);
});

defineScreenshot('care-log-visit', async (fixtures) => {
  await openCare(fixtures);
  await fixtures.tapButton('care.dentist_visit.add');
});

defineScreenshot('care-older-date', async (fixtures) => {
  await openCare(fixtures, { careRecords: [buildBrushRecord('2027-01-22')] });
  await fixtures.tapButton('care.replacedEarlier');
});

defineScreenshot('care-duplicate-date', async (fixtures) => {
  await openCare(fixtures, { careRecords: [buildVisitRecord('2027-01-22')] });
  await fixtures.tapButton('care.dentist_visit.add');
});

defineScreenshot('care-edit-record', async (fixtures) => {
  await openCare(fixtures, { careRecords: MANY_RECORDS });
  await fixtures.tapButton('care.dentist_visit.lastDate');
});

defineScreenshot('care-discard-question', async (fixtures) => {
  await openCare(fixtures);
  await fixtures.tapButton('care.dentist_visit.add');
  await fixtures.page.getByLabel(t('care.form.note')).fill('No cavities');
  await fixtures.tapButton('common.close');
});

defineScreenshot('care-home-notice', ({ openScenario }) =>
  openScenario('free', {
    careRecords: [buildBrushRecord('2026-10-27'), buildVisitRecord('2026-07-10')],
  }),
);

defineScreenshot('reminders', (fixtures) => openReminders(fixtures));
defineScreenshot('reminders-off', (fixtures) =>
  openReminders(fixtures, { reminders: buildReminders([]) }),
);
defineScreenshot('reminders-denied', (fixtures) =>
  openReminders(fixtures, { fakeNotifier: { permission: 'denied' } }),
);
defineScreenshot('reminders-undetermined', (fixtures) =>
  openReminders(fixtures, { fakeNotifier: { permission: 'undetermined' } }),
);

defineScreenshot('reminders-time-picker', async (fixtures) => {
  await openReminders(fixtures);
  await fixtures.tapButton('reminders.timeLabel.morning', { time: '' });
});

defineScreenshot('reminders-care', async (fixtures) => {
  await openReminders(fixtures, { careRecords: [buildBrushRecord('2026-10-01')] });
  await fixtures.scrollBy(1000);
});

defineScreenshot('reminders-failed', async (fixtures) => {
  await fixtures.page.addInitScript(() => (console.error = () => {}));
  await openReminders(fixtures, {
    reminders: buildReminders(['evening', 'floss']),
    fakeNotifier: { permission: 'granted', failingMethods: ['schedule'] },
  });
});

defineScreenshot('care-booked', (fixtures) =>
  openCare(fixtures, {
    careRecords: OVERDUE_RECORDS,
    dentistAppointment: { date: '2027-01-25' },
    plan: { brushType: 'electric' },
  }),
);

defineScreenshot('care-appointment-past', (fixtures) =>
  openCare(fixtures, { dentistAppointment: { date: '2027-01-20' } }),
);

defineScreenshot('care-appointment', async (fixtures) => {
  await openCare(fixtures);
  await fixtures.tapButton('care.appointment.book');
});
