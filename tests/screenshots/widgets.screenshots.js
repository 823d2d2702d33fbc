import { defineScreenshot } from './defineScreenshot';
import { TIMES_OF_DAY } from '../../src/domain/timesOfDay';

const WIDGET_STATES = {
  widgets: ['free'],
  'widgets-first-day': ['first-day'],
  'widgets-extra-session': ['ten-years'],
  'widgets-three-times': ['ten-years', { plan: { brushingTimes: TIMES_OF_DAY } }],
};

for (const [name, [scenarioName, overrides]] of Object.entries(WIDGET_STATES)) {
  const openPage = async ({ openScenario, tapButton }) => {
    await openScenario(scenarioName, overrides);
    await tapButton('settings.title');
    await tapButton('widgets.title');
  };

  defineScreenshot(name, openPage);
  defineScreenshot(`${name}-end`, async (fixtures) => {
    await openPage(fixtures);
    await fixtures.scrollBy(2000);
  });
}
