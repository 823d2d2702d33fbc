import { defineScreenshot, t } from './defineScreenshot';
import { TIMES_OF_DAY } from '../../src/domain/timesOfDay';

defineScreenshot('home', ({ openScenario }) => openScenario('free'));
defineScreenshot('home-first-day', ({ openScenario }) => openScenario('first-day'));
defineScreenshot('home-at-risk', ({ openScenario }) => openScenario('streak-at-risk'));
defineScreenshot('home-streak-ended', ({ openScenario }) => openScenario('long-gap'));

defineScreenshot('home-all-done', ({ openScenario }) =>
  openScenario('ten-years', { now: '2027-01-22T23:00', plan: { brushingTimes: TIMES_OF_DAY } }),
);

defineScreenshot('home-floss-without-session', async ({ openScenario, pressControl }) => {
  await openScenario('first-day');
  await pressControl('checkbox', t('common.floss'));
});

defineScreenshot('crash', async ({ openScenario, page, tapButton }) => {
  await openScenario('free');
  await page.evaluate(() => {
    console.error = () => {};
    window.services.Switch = undefined;
  });
  await tapButton('settings.title');
});
