import { defineScreenshot } from './defineScreenshot';

async function brushFor(
  seconds,
  { page, openScenario, tapButton },
  scenarioName = 'free',
  overrides,
) {
  await openScenario(scenarioName, overrides);
  await tapButton('common.startBrushing');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward((seconds + 3) * 1000);
}

defineScreenshot('timer-lead-in', async ({ openScenario, tapButton }) => {
  await openScenario('free');
  await tapButton('common.startBrushing');
});

defineScreenshot('timer-outer', (fixtures) => brushFor(31, fixtures));
defineScreenshot('timer-inner', (fixtures) => brushFor(71, fixtures));
defineScreenshot('timer-upright', (fixtures) => brushFor(13, fixtures));
defineScreenshot('timer-chewing', (fixtures) => brushFor(111, fixtures));
defineScreenshot('timer-braces', (fixtures) =>
  brushFor(61, fixtures, 'free', { plan: { braces: true } }),
);

defineScreenshot('timer-interrupted', async (fixtures) => {
  await brushFor(82, fixtures);
  await fixtures.page.evaluate(() => window.services.timerAudio.emitInterruption());
});

defineScreenshot('timer-stop-question', async (fixtures) => {
  await brushFor(52, fixtures);
  await fixtures.tapButton('timer.stop');
});

defineScreenshot('complete', (fixtures) => brushFor(120, fixtures));
defineScreenshot('complete-milestone', (fixtures) => brushFor(120, fixtures, 'streak-at-risk'));
defineScreenshot('complete-after-midnight', (fixtures) =>
  brushFor(120, fixtures, 'free', { now: '2027-01-23T00:30' }),
);

defineScreenshot('complete-incomplete', async (fixtures) => {
  await brushFor(52, fixtures);
  await fixtures.tapButton('timer.stop');
  await fixtures.tapButton('timer.stopQuestion.save');
});
