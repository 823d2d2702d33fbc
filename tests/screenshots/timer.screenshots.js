import { defineScreenshot } from './defineScreenshot';
import { buildAchievement } from '../utils/achievements';
import { buildDailySessions } from '../utils/sessions';

const LEAD_IN_MS = 3000;

async function runTimer(
  { openScenario, tapButton, page },
  seconds,
  overrides,
  scenarioName = 'free',
) {
  await openScenario(scenarioName, overrides);
  await tapButton('common.startBrushing');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward(LEAD_IN_MS + seconds * 1000);
}

async function runGuestTimer({ openScenario, tapButton, page }, ageBand, seconds) {
  await openScenario('free');
  await tapButton('guest.button');
  await tapButton(`plan.ageBands.${ageBand}.name`);
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward(LEAD_IN_MS + seconds * 1000);
}

const ELECTRIC = { plan: { brushType: 'electric' } };

defineScreenshot('timer-lead-in', (fixtures) => runTimer(fixtures, -3));
defineScreenshot('timer-outer', (fixtures) => runTimer(fixtures, 2));
defineScreenshot('timer-inner', (fixtures) => runTimer(fixtures, 70));
defineScreenshot('timer-upright', (fixtures) => runTimer(fixtures, 15));
defineScreenshot('timer-chewing', (fixtures) => runTimer(fixtures, 51));
defineScreenshot('timer-electric-chewing', (fixtures) => runTimer(fixtures, 111, ELECTRIC));
defineScreenshot('timer-electric-upright', (fixtures) => runTimer(fixtures, 75, ELECTRIC));
defineScreenshot('timer-electric-braces', (fixtures) =>
  runTimer(fixtures, 31, { plan: { brushType: 'electric', braces: true } }),
);
defineScreenshot('timer-guest-child', (fixtures) => runGuestTimer(fixtures, 'child', 61));

defineScreenshot('timer-interrupted', async (fixtures) => {
  await runTimer(fixtures, 42);
  await fixtures.page.evaluate(() => window.services.timerAudio.emitInterruption());
});

defineScreenshot('timer-stop-question', async (fixtures) => {
  await runTimer(fixtures, 42);
  await fixtures.tapButton('timer.stop');
});

defineScreenshot('guest', async ({ openScenario, tapButton }) => {
  await openScenario('free');
  await tapButton('guest.button');
});

defineScreenshot('complete', (fixtures) => runTimer(fixtures, 120));
defineScreenshot('complete-guest-child', (fixtures) => runGuestTimer(fixtures, 'child', 120));
defineScreenshot('complete-milestone', (fixtures) => runTimer(fixtures, 120, {}, 'two-day-streak'));
defineScreenshot('complete-after-midnight', (fixtures) =>
  runTimer(fixtures, 120, {
    now: '2027-01-23T00:30',
    sessions: buildDailySessions('2027-01-22', 4),
    achievements: [buildAchievement('nightOwl')],
  }),
);

defineScreenshot('complete-several-unlocks', (fixtures) =>
  runTimer(
    fixtures,
    120,
    {
      now: '2027-01-23T00:30',
      sessions: buildDailySessions('2027-01-22', 9),
      achievements: ['streak7', 'activeDays7'].map((id) => buildAchievement(id)),
    },
    'first-day',
  ),
);

defineScreenshot('complete-incomplete', async (fixtures) => {
  await runTimer(fixtures, 42, {}, 'streak-at-risk');
  await fixtures.tapButton('timer.stop');
  await fixtures.tapButton('timer.stopQuestion.save');
});
