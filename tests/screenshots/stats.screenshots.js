import { defineScreenshot, t } from './defineScreenshot';
import { STAT_IDS } from '../../src/domain/pinnedStats';
import { buildDailySessions } from '../utils/sessions';

const HISTORIES = {
  free: ['free'],
  pro: ['pro'],
  'ten-years': ['ten-years'],
  'one-session': ['pro', { sessions: buildDailySessions('2027-01-22', 1) }],
  'long-gap': ['pro', { sessions: buildDailySessions('2026-10-05', 6) }],
};
const SCROLL_OFFSETS = { top: 0, year: 600, middle: 1320, bottom: 3000 };

for (const [historyName, scenarioArguments] of Object.entries(HISTORIES)) {
  for (const [position, offset] of Object.entries(SCROLL_OFFSETS)) {
    defineScreenshot(`stats-${historyName}-${position}`, async (fixtures) => {
      await fixtures.openScenario(...scenarioArguments);
      await fixtures.tapTab('Stats');
      await fixtures.scrollBy(offset);
    });
  }
}

defineScreenshot('stats-empty', async (fixtures) => {
  await fixtures.openScenario('first-day');
  await fixtures.tapTab('Stats');
});

for (const granularity of ['weekly', 'monthly']) {
  defineScreenshot(`stats-activity-${granularity}`, async (fixtures) => {
    await fixtures.openScenario('free', { pinnedStats: [] });
    await fixtures.tapTab('Stats');
    await fixtures.pressControl('radio', t(`stats.activity.${granularity}.name`));
    await fixtures.page
      .getByTestId('chart-plot')
      .click({ force: true, position: { x: 240, y: 100 } });
    await fixtures.scrollBy(110);
  });
}

for (const [name, scenarioName, statIds] of [
  ['free', 'free', STAT_IDS.slice(0, 4)],
  ['pro', 'pro', STAT_IDS.slice(4)],
  ['locked', 'free', STAT_IDS.slice(4, 7)],
]) {
  defineScreenshot(`home-pins-${name}`, ({ openScenario }) =>
    openScenario(scenarioName, {
      pinnedStats: statIds.map((statId, position) => ({ statId, position })),
    }),
  );
}
