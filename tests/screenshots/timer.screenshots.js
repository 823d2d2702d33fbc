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

defineScreenshot('timer-lead-in', (app) => brushFor(-3, app));
defineScreenshot('timer-outer', (app) => brushFor(31, app));
defineScreenshot('timer-inner', (app) => brushFor(71, app));
defineScreenshot('timer-upright', (app) => brushFor(13, app));
defineScreenshot('timer-chewing', (app) => brushFor(111, app));
defineScreenshot('timer-braces', (app) => brushFor(61, app, 'free', { plan: { braces: true } }));

defineScreenshot('timer-interrupted', async (app) => {
  await brushFor(82, app);
  await app.page.evaluate(() => window.services.timerAudio.emitInterruption());
});

defineScreenshot('timer-stop-question', async (app) => {
  await brushFor(52, app);
  await app.tapButton('timer.stop');
});

defineScreenshot('complete', (app) => brushFor(120, app));
defineScreenshot('complete-milestone', (app) => brushFor(120, app, 'streak-at-risk'));
defineScreenshot('complete-after-midnight', (app) =>
  brushFor(120, app, 'free', { now: '2027-01-23T00:30' }),
);

defineScreenshot('complete-incomplete', async (app) => {
  await brushFor(52, app);
  await app.tapButton('timer.stop');
  await app.tapButton('timer.stopQuestion.save');
});
