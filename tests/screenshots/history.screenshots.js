import { defineScreenshot, t } from './defineScreenshot';
import { buildIncompleteSession, buildSession } from '../utils/sessions';

async function openHistory({ openScenario, tapTab }, scenarioName = 'free', overrides) {
  await openScenario(scenarioName, overrides);
  await tapTab('History');
}

function openMixedHistory(app) {
  const sessions = [
    buildSession('2027-01-22T07:30', { source: 'manual', flossed: true }),
    buildSession('2027-01-22T13:00', { source: 'health' }),
    buildIncompleteSession('2027-01-21T21:41', { flossed: true }),
  ];
  return openHistory(app, 'first-day', { sessions });
}

defineScreenshot('history', (app) => openHistory(app));
defineScreenshot('history-empty', (app) => openHistory(app, 'first-day'));

defineScreenshot('history-sources', async (app) => {
  await openMixedHistory(app);
  await app.scrollBy(400);
});

defineScreenshot('history-empty-day', async (app) => {
  await openHistory(app);
  await app.pressControl('button', t('common.sessionCount', { count: 0 }));
});

defineScreenshot('session-detail', async (app) => {
  await openHistory(app);
  await app.pressControl('button', t('history.allAreas', { total: 12 }));
});

defineScreenshot('session-detail-incomplete', async (app) => {
  await openMixedHistory(app);
  await app.pressControl('button', t('common.areasDone', { done: 5, total: 12 }));
});

defineScreenshot('session-add', async (app) => {
  await openHistory(app);
  await app.tapButton('common.addPastSession');
  await app.page.getByLabel(t('history.form.durationLabel')).fill('60');
});

defineScreenshot('session-add-errors', async (app) => {
  await openHistory(app);
  await app.tapButton('common.addPastSession');
  await app.tapButton('history.form.time');
  await app.page.getByTestId('time-picker').fill('23:00');
  await app.page.getByLabel(t('history.form.durationLabel')).fill('601');
});
