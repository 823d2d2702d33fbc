import { flushSyncs } from '../../utils/clock';
import { launchRuntime } from '../../utils/launchRuntime';
import { createTestServices } from '../../utils/renderApp';

async function listGoalTitles(services) {
  await flushSyncs();
  return services.widgets.getVisibleEntry().goals.map((goal) => goal.title);
}

test('a change of the brushing times reaches the widgets', async () => {
  const { actions, services } = await launchRuntime(createTestServices());

  actions.updatePlan({ brushingTimes: ['afternoon'] });

  expect(await listGoalTitles(services)).toEqual(['Afternoon', 'Floss']);
});

test('a change of language reaches the widgets', async () => {
  const { actions, services } = await launchRuntime(createTestServices());

  actions.updatePreferences({ language: 'de' });

  expect(await listGoalTitles(services)).toContain('Zahnseide');
});
