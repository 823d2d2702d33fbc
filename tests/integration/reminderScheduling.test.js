// The effects of screens other than Reminders on the pending notifications.
import { screen } from '@testing-library/react-native';

import { listPendingTriggers } from '../utils/care';
import { setClock } from '../utils/clock';
import { pressControl } from '../utils/interactions';
import { buildReminderScenario } from '../utils/reminders';
import { renderApp } from '../utils/renderApp';
import { openSettingsPage } from '../utils/settings';
import { completeSession, startBrushing } from '../utils/timer';

test('the 21:30 trigger is pending when the app terminates during a timer started at 21:25', async () => {
  setClock('2027-01-22T21:25');
  const services = await renderApp(buildReminderScenario(['evening']));
  await startBrushing(2);

  await screen.unmountAsync();

  expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
});

test('a timer session completed on Friday at 20:00 makes Saturday 21:30 the next trigger', async () => {
  const services = await renderApp(buildReminderScenario(['evening']));

  await completeSession(services);

  expect(listPendingTriggers(services)[0]).toBe('weekly Sat 21:30');
});

test('unchecking and rechecking the only brushing time with a reminder keeps its trigger', async () => {
  const services = await openSettingsPage(/^Brushing times/, buildReminderScenario(['evening']));
  await pressControl('checkbox', 'Evening, Reminder at 9:30 PM');

  await pressControl('checkbox', 'Evening, No reminder');

  expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
});
