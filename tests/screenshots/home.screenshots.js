import { defineScreenshot, t } from './defineScreenshot';
import { TIMES_OF_DAY } from '../../src/domain/timesOfDay';
import { buildDailySessions } from '../utils/sessions';

function tapGridCell({ pressControl }, timeOfDay, status) {
  return pressControl(
    'button',
    `${t(`timesOfDay.${timeOfDay}`)}, ${t(`home.grid.statuses.${status}`)}`,
  );
}

defineScreenshot('home', ({ openScenario }) => openScenario('free'));
defineScreenshot('home-first-day', ({ openScenario }) => openScenario('first-day'));
defineScreenshot('home-at-risk', ({ openScenario }) => openScenario('streak-at-risk'));
defineScreenshot('home-welcome-back', ({ openScenario }) => openScenario('long-gap'));
defineScreenshot('home-new-month', ({ openScenario }) =>
  openScenario('free', { now: '2027-02-02T20:00' }),
);
defineScreenshot('home-gap', ({ openScenario }) =>
  openScenario('missed-days', { now: '2027-01-22T08:00' }),
);

defineScreenshot('home-all-done', ({ openScenario }) =>
  openScenario('ten-years', { now: '2027-01-22T23:00', plan: { brushingTimes: TIMES_OF_DAY } }),
);

defineScreenshot('home-logged', async (fixtures) => {
  await fixtures.openScenario('streak-at-risk', { now: '2027-01-22T13:00' });
  await fixtures.tapButton('home.dots.open');
});

defineScreenshot('home-streak-restored', async (fixtures) => {
  await fixtures.openScenario('first-day', { sessions: buildDailySessions('2027-01-20', 4) });
  await tapGridCell(fixtures, 'morning', 'missed');
});

defineScreenshot('home-floss-logged', async ({ openScenario, pressControl }) => {
  await openScenario('first-day');
  await pressControl('checkbox', t('common.floss'));
});
