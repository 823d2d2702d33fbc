import { defineScreenshot, t } from './defineScreenshot';
import { buildAchievement } from '../utils/achievements';
import { buildDailySessions, buildIncompleteSession, buildSession } from '../utils/sessions';

async function openHistory({ openScenario, tapTab }, scenarioName = 'free', overrides) {
  await openScenario(scenarioName, overrides);
  await tapTab('History');
}

function openMixedHistory(fixtures) {
  const sessions = [
    buildSession('2027-01-22T07:30', { source: 'manual', flossed: true }),
    buildSession('2027-01-22T13:00', { source: 'health', healthSampleId: 'sample-2' }),
    buildIncompleteSession('2027-01-21T21:41', { flossed: true }),
    buildSession('2027-01-19T00:40', {
      areasDone: 11,
      durationSec: 112,
      unfinishedAreaIds: ['lowerRight.chewing'],
      healthSampleId: 'sample-1',
    }),
  ];
  return openHistory(fixtures, 'first-day', {
    sessions,
    flossDates: ['2027-01-20'],
    achievements: [buildAchievement('nightOwl')],
  });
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

for (const source of ['manual', 'health']) {
  defineScreenshot(`session-detail-${source}`, async (fixtures) => {
    await openMixedHistory(fixtures);
    await fixtures.tapButton(`history.sources.${source}`);
  });
}

defineScreenshot('session-detail-after-midnight', async (fixtures) => {
  await openMixedHistory(fixtures);
  await fixtures.tapButton('common.areasDone', { done: 11, total: 12 });
});

defineScreenshot('session-deleted', async (fixtures) => {
  await openMixedHistory(fixtures);
  await fixtures.tapButton('history.sources.manual');
  await fixtures.tapButton('history.detail.delete');
});

defineScreenshot('session-edit', async (fixtures) => {
  await openMixedHistory(fixtures);
  await fixtures.tapButton('history.sources.manual');
  await fixtures.tapButton('common.edit');
  await fixtures.page.getByRole('textbox', { name: t('history.form.minutes') }).fill('1');
});

defineScreenshot('session-add', async (fixtures) => {
  await openHistory(fixtures, 'first-day', { sessions: buildDailySessions('2027-01-20', 4) });
  await fixtures.tapButton('common.addPastSession');
  await fixtures.pressControl('radio', t('history.form.presets.lastNight'));
});

defineScreenshot('session-add-errors', async (fixtures) => {
  await openHistory(fixtures);
  await fixtures.tapButton('common.addPastSession');
  await fixtures.tapButton('history.form.time');
  await fixtures.page.getByTestId('time-picker').fill('23:00');
  await fixtures.page.getByRole('textbox', { name: t('history.form.minutes') }).fill('11');
});
