import { defineScreenshot, t } from './defineScreenshot';
import { buildIncompleteSession, buildSession } from '../utils/sessions';

async function openHistory({ openScenario, tapTab }, scenarioName = 'free', overrides) {
  await openScenario(scenarioName, overrides);
  await tapTab('History');
}

function openMixedHistory(fixtures) {
  const sessions = [
    buildSession('2027-01-22T07:30', { source: 'manual', flossed: true }),
    buildSession('2027-01-22T13:00', { source: 'health' }),
    buildIncompleteSession('2027-01-21T21:41', { flossed: true }),
  ];
  return openHistory(fixtures, 'first-day', { sessions });
}

defineScreenshot('history', (fixtures) => openHistory(fixtures));
defineScreenshot('history-empty', (fixtures) => openHistory(fixtures, 'first-day'));

defineScreenshot('history-sources', async (fixtures) => {
  await openMixedHistory(fixtures);
  await fixtures.scrollBy(400);
});

defineScreenshot('history-empty-day', async (fixtures) => {
  await openHistory(fixtures);
  await fixtures.pressControl('button', t('common.sessionCount', { count: 0 }));
});

defineScreenshot('session-detail', async (fixtures) => {
  await openHistory(fixtures);
  await fixtures.pressControl('button', t('history.allAreas', { total: 12 }));
});

defineScreenshot('session-detail-incomplete', async (fixtures) => {
  await openMixedHistory(fixtures);
  await fixtures.pressControl('button', t('common.areasDone', { done: 5, total: 12 }));
});

defineScreenshot('session-add', async (fixtures) => {
  await openHistory(fixtures);
  await fixtures.tapButton('common.addPastSession');
  await fixtures.page.getByLabel(t('history.form.durationLabel')).fill('60');
});

defineScreenshot('session-add-errors', async (fixtures) => {
  await openHistory(fixtures);
  await fixtures.tapButton('common.addPastSession');
  await fixtures.tapButton('history.form.time');
  await fixtures.page.getByTestId('time-picker').fill('23:00');
  await fixtures.page.getByLabel(t('history.form.durationLabel')).fill('601');
});
