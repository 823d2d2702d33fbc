import { startRuntime } from '../../../src/runtime';
import { createTestServices } from '../../utils/renderApp';

async function startTestRuntime() {
  const { runtime } = await startRuntime(createTestServices());
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

async function listGoalTitles(services) {
  await jest.advanceTimersByTimeAsync(0);
  return services.widgets.getVisibleEntry().goals.map((goal) => goal.title);
}

test('a change of the brushing times reaches the widgets', async () => {
  const { actions, services } = await startTestRuntime();

  actions.updatePlan({ brushingTimes: ['afternoon'] });

  expect(await listGoalTitles(services)).toEqual(['Afternoon', 'Floss']);
});

test('a change of language reaches the widgets', async () => {
  const { actions, services, i18n } = await startTestRuntime();
  i18n.addResource('de', 'translation', 'common.floss', 'Zahnseide');

  actions.updatePreferences({ language: 'de' });

  expect(await listGoalTitles(services)).toContain('Zahnseide');
});
