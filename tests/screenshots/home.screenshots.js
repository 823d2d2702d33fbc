import { defineScreenshot } from './defineScreenshot';
import { TIMES_OF_DAY } from '../../src/domain/timesOfDay';

defineScreenshot('home', ({ openScenario }) => openScenario('free'));
defineScreenshot('home-first-day', ({ openScenario }) => openScenario('first-day'));
defineScreenshot('home-at-risk', ({ openScenario }) => openScenario('streak-at-risk'));
defineScreenshot('home-streak-ended', ({ openScenario }) => openScenario('long-gap'));

defineScreenshot('home-all-done', ({ openScenario }) =>
  openScenario('ten-years', { now: '2027-01-22T23:00', plan: { brushingTimes: TIMES_OF_DAY } }),
);
