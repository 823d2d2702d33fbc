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

const CELEBRATIONS = {
  one: ['earlyBird'],
  several: ['streak7', 'activeDays7', 'floss7'],
  many: BADGES.map(({ id }) => id),
};

for (const [name, badgeIds] of Object.entries(CELEBRATIONS)) {
  defineScreenshot(`celebration-${name}`, async ({ openScenario, page }) => {
    await openScenario('first-day', {
      achievements: badgeIds.map((id) => buildAchievement(id, { seen: false })),
    });
    await page.getByRole('button', { name: t('common.continue') }).waitFor();
  });
}

async function openMilestones(fixtures, ...scenarioArguments) {
  await fixtures.openScenario(...scenarioArguments);
  await fixtures.tapTab('Achievements');
  await fixtures.pressControl('radio', t('achievements.pages.milestones'));
}

defineScreenshot('milestones', (fixtures) => openMilestones(fixtures, 'free'));
defineScreenshot('milestones-first-day', (fixtures) => openMilestones(fixtures, 'first-day'));
defineScreenshot('milestones-new-month', (fixtures) =>
  openMilestones(fixtures, 'ten-years', { now: '2027-02-02T20:00' }),
);

defineScreenshot('milestone-detail', async (fixtures) => {
  await openMilestones(fixtures, 'free');
  await fixtures.tapButton('common.streakCount', { count: 14 });
});
