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
  await tapButton('home.openReminders');
}

defineScreenshot('care', (app) => openCare(app, { careRecords: SOON_RECORDS }));
defineScreenshot('care-overdue', (app) => openCare(app, { careRecords: OVERDUE_RECORDS }));
defineScreenshot('care-no-dates', (app) =>
  openCare(app, { careRecords: [], fakeNotifier: { permission: 'denied' } }),
);

defineScreenshot('care-replaced', async (app) => {
  await openCare(app);
  await app.tapButton('care.replacedToday');
});

defineScreenshot('care-records', async (app) => {
  await openCare(app, { careRecords: MANY_RECORDS });
  await app.scrollBy(1000);
});

defineScreenshot('care-log-visit', async (app) => {
  await openCare(app);
  await app.tapButton('care.dentist_visit.add');
});

defineScreenshot('care-older-date', async (app) => {
  await openCare(app, { careRecords: [buildBrushRecord('2027-01-22')] });
  await app.tapButton('care.replacedEarlier');
});

defineScreenshot('care-duplicate-date', async (app) => {
  await openCare(app, { careRecords: [buildVisitRecord('2027-01-22')] });
  await app.tapButton('care.dentist_visit.add');
});

defineScreenshot('care-edit-record', async (app) => {
  await openCare(app, { careRecords: MANY_RECORDS });
  await app.tapButton('care.dentist_visit.lastDate');
});

defineScreenshot('care-discard-question', async (app) => {
  await openCare(app);
  await app.tapButton('care.dentist_visit.add');
  await app.page.getByLabel(t('care.form.note')).fill('No cavities');
  await app.tapButton('common.close');
});

defineScreenshot('care-home-notice', ({ openScenario }) =>
  openScenario('free', {
    careRecords: [buildBrushRecord('2026-10-27'), buildVisitRecord('2026-07-10')],
  }),
);

defineScreenshot('reminders', (app) => openReminders(app));
defineScreenshot('reminders-off', (app) => openReminders(app, { reminders: buildReminders([]) }));
defineScreenshot('reminders-denied', (app) =>
  openReminders(app, { fakeNotifier: { permission: 'denied' } }),
);
defineScreenshot('reminders-undetermined', (app) =>
  openReminders(app, { fakeNotifier: { permission: 'undetermined' } }),
);

defineScreenshot('reminders-time-picker', async (app) => {
  await openReminders(app);
  await app.tapButton('reminders.timeLabel.morning', { time: '' });
});

defineScreenshot('reminders-care', async (app) => {
  await openReminders(app, { careRecords: [buildBrushRecord('2026-10-01')] });
  await app.scrollBy(1000);
});
