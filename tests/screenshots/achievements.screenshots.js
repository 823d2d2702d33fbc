import { defineScreenshot, t } from './defineScreenshot';
import { BADGES } from '../../src/domain/badges';
import { buildAchievement } from '../utils/achievements';

const COLLECTIONS = {
  typical: ['free'],
  locked: ['first-day'],
  unlocked: ['free', { achievements: BADGES.map(({ id }) => buildAchievement(id)) }],
};

async function openBadge(fixtures, badgeId) {
  await fixtures.openScenario('free');
  await fixtures.tapTab('Achievements');
  await fixtures.tapButton(`achievements.names.${badgeId}`);
}

for (const [name, scenarioArguments] of Object.entries(COLLECTIONS)) {
  for (const [position, offset] of Object.entries({ top: 0, bottom: 1000 })) {
    defineScreenshot(`achievements-${name}-${position}`, async (fixtures) => {
      await fixtures.openScenario(...scenarioArguments);
      await fixtures.tapTab('Achievements');
      await fixtures.scrollBy(offset);
    });
  }
}

defineScreenshot('badge-locked', (fixtures) => openBadge(fixtures, 'streak100'));
defineScreenshot('badge-unlocked', (fixtures) => openBadge(fixtures, 'floss30'));

defineScreenshot('badge-share', async (fixtures) => {
  await openBadge(fixtures, 'sessions100');
  await fixtures.tapButton('common.share');
  await fixtures.page.getByRole('dialog').waitFor();
});

defineScreenshot('badge-share-failed', async (fixtures) => {
  await openBadge(fixtures, 'earlyBird');
  await fixtures.page.evaluate(() => (window.services.imageSharing.state.shouldFail = true));
  await fixtures.tapButton('common.share');
});

defineScreenshot('celebration-queue', async ({ openScenario, page }) => {
  const achievements = ['streak100', 'nightOwl', 'floss7'].map((id) =>
    buildAchievement(id, { seen: false }),
  );
  await openScenario('first-day', { achievements });
  await page.getByText(t('achievements.skipAll')).waitFor();
});

defineScreenshot('celebration-milestone', async (fixtures) => {
  await fixtures.openScenario('two-day-streak');
  await fixtures.tapButton('common.startBrushing');
  await fixtures.page.clock.fastForward('03:00');
  await fixtures.tapButton('achievements.milestoneReached');
});
