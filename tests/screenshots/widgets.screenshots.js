import { defineScreenshot, t } from './defineScreenshot';
import { TIMES_OF_DAY } from '../../src/domain/timesOfDay';

const STATES = {
  typical: ['free'],
  'first-day': ['first-day'],
  'three-times': ['ten-years', { plan: { brushingTimes: TIMES_OF_DAY } }],
};

for (const [stateName, scenarioArguments] of Object.entries(STATES)) {
  for (const size of stateName === 'typical' ? ['small', 'medium', 'large'] : ['large']) {
    defineScreenshot(`widgets-${stateName}-${size}`, async (fixtures) => {
      await fixtures.openScenario(...scenarioArguments);
      await fixtures.tapButton('settings.title');
      await fixtures.tapButton('widgets.title');
      await fixtures.pressControl('radio', t(`widgets.sizes.${size}.title`));
    });
  }
}
