import { defineScreenshot, t } from './defineScreenshot';
import { BADGES } from '../../src/domain/badges';
import { buildAchievement } from '../utils/achievements';

const COLLECTIONS = {
  typical: ['free'],
  locked: ['first-day'],
  unlocked: ['free', { achievements: BADGES.map(({ id }) => buildAchievement(id)) }],
};

async function openBadge(app, badgeId) {
  await app.openScenario('free');
  await app.tapTab('Achievements');
  await app.tapButton(`achievements.names.${badgeId}`);
}

for (const [name, scenarioArguments] of Object.entries(COLLECTIONS)) {
  for (const [position, offset] of Object.entries({ top: 0, bottom: 1000 })) {
    defineScreenshot(`achievements-${name}-${position}`, async (app) => {
      await app.openScenario(...scenarioArguments);
      await app.tapTab('Achievements');
      await app.scrollBy(offset);
    });
  }
}

defineScreenshot('badge-locked', (app) => openBadge(app, 'streak100'));
defineScreenshot('badge-unlocked', (app) => openBadge(app, 'floss30'));

defineScreenshot('badge-share', async (app) => {
  await openBadge(app, 'sessions100');
  await app.tapButton('common.share');
  await app.page.getByRole('dialog').waitFor();
});

defineScreenshot('badge-share-failed', async (app) => {
  await openBadge(app, 'earlyBird');
  await app.page.evaluate(() => (window.services.imageSharing.state.shouldFail = true));
  await app.tapButton('common.share');
});

defineScreenshot('celebration-queue', async ({ openScenario, page }) => {
  const achievements = ['streak100', 'nightOwl', 'floss7'].map((id) =>
    buildAchievement(id, { seen: false }),
  );
  await openScenario('first-day', { achievements });
  await page.getByText(t('achievements.skipAll')).waitFor();
});

defineScreenshot('celebration-milestone', async (app) => {
  await app.openScenario('two-day-streak');
  await app.tapButton('common.startBrushing');
  await app.page.clock.fastForward('03:00');
  await app.tapButton('achievements.milestoneReached');
});
