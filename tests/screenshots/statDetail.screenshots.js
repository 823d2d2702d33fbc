import { defineScreenshot, t } from './defineScreenshot';
import { buildDailySessions } from '../utils/sessions';

const PRO_STAT_IDS = ['consistency', 'timeOfDay', 'flossing', 'averageDuration'];

async function openDetail({ openScenario, tapTab, pressControl }, statId, ...scenarioArguments) {
  await openScenario(...scenarioArguments);
  await tapTab('Stats');
  await pressControl('button', `${t(`stats.${statId}.title`)}, ${t('stats.openDetail')}`);
}

for (const statId of PRO_STAT_IDS) {
  defineScreenshot(`detail-${statId}`, (fixtures) => openDetail(fixtures, statId, 'pro'));

  defineScreenshot(`detail-${statId}-months`, async (fixtures) => {
    await openDetail(fixtures, statId, 'pro');
    await fixtures.pressControl('radio', t('stats.granularities.monthly'));
  });

  defineScreenshot(`detail-${statId}-first-day`, (fixtures) =>
    openDetail(fixtures, statId, 'pro', { sessions: buildDailySessions('2027-01-22', 1) }),
  );
}
