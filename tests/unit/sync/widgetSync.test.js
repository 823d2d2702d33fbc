import { createFakeServices } from '../../../dev/createFakeServices';
import { SECOND_MS } from '../../../src/domain/days';
import { flushSyncs } from '../../utils/clock';
import { launchRuntime } from '../../utils/launchRuntime';

function launchOnboardedRuntime() {
  return launchRuntime(createFakeServices({ preferences: { onboarded: true } }));
}

function listGoalTitles(services) {
  return services.widgets.getVisibleEntry().goals.map((goal) => goal.title);
}

test('a change of brushingTimes writes a snapshot with the new goals', async () => {
  const { actions, services } = await launchOnboardedRuntime();

  actions.setBrushingTimes(['afternoon']);
  await flushSyncs();

  expect(listGoalTitles(services)).toEqual(['Afternoon', 'Floss']);
});

test('a change of language to de writes a snapshot with German titles', async () => {
  const { actions, services } = await launchOnboardedRuntime();

  actions.updatePreferences({ language: 'de' });
  await flushSyncs();

  expect(listGoalTitles(services)).toContain('Zahnseide');
});

test('a writeSnapshot call that throws is retried after 30 s', async () => {
  const { actions, services } = await launchOnboardedRuntime();
  services.crashReporter.reportError = jest.fn();
  jest.spyOn(services.widgets, 'writeSnapshot').mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  actions.setBrushingTimes(['afternoon']);
  await flushSyncs();

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(listGoalTitles(services)).toEqual(['Afternoon', 'Floss']);
});
