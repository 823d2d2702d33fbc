import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { queryConfetti } from '../utils/confetti';
import { pressButton, toggleSwitch } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { completeSession, startBrushing, suspendApp } from '../utils/timer';

test('acceptance: Streak from yesterday grows from 2 to 3, with confetti and the milestone', async () => {
  const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 2) });
  expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();

  await completeSession(services);

  expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
  expect(queryConfetti()).not.toBeNull();
  expect(screen.getByText('Three in a row!')).toBeOnTheScreen();
});

test('a second session on the day of a milestone has no confetti', async () => {
  const services = await renderApp({ sessions: buildDailySessions('2027-01-22', 3) });

  await completeSession(services);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(queryConfetti()).toBeNull();
});

test('a second run that reaches 3 days celebrates the milestone again', async () => {
  const sessions = [...buildDailySessions('2027-01-10', 3), ...buildDailySessions('2027-01-21', 2)];
  const services = await renderApp({ sessions });

  await completeSession(services);

  expect(screen.getByText('Three in a row!')).toBeOnTheScreen();
});

test('the evening session after a morning session has the headline "Both brushings done"', async () => {
  const services = await renderApp({ sessions: buildDailySessions('2027-01-22', 1) });

  await completeSession(services);

  expect(screen.getByRole('heading', { name: 'Both brushings done' })).toBeOnTheScreen();
  expect(screen.getByText('Every area got its turn.')).toBeOnTheScreen();
});

test('the morning session of streak day 2 shows that day and the next planned time', async () => {
  setClock('2027-01-22T08:00');
  const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 1) });

  await completeSession(services);

  expect(screen.getByRole('heading', { name: 'That makes day 2' })).toBeOnTheScreen();
  expect(screen.getByText('See you this evening.')).toBeOnTheScreen();
});

test('a session with area 2 skipped lists that area and counts 11 of 12', async () => {
  const services = await renderApp();
  await startBrushing(12);

  await pressButton('Skip area');
  await suspendApp(services, 120);

  expect(screen.getByText('Upper right, inner side')).toBeOnTheScreen();
  expect(screen.getByLabelText('11 of 12 areas')).toBeOnTheScreen();
  expect(screen.queryByText('Every area got its turn.')).not.toBeOnTheScreen();
});

test('an incomplete session shows the completion threshold 1:36', async () => {
  await renderApp();
  await startBrushing(5);
  await pressButton('Stop');

  await pressButton('Save as incomplete');

  expect(screen.getByText(/Brush for 1:36 or more/)).toBeOnTheScreen();
});

test('enabling the floss switch checks Floss on Home', async () => {
  const services = await renderApp();
  await completeSession(services);

  await toggleSwitch('Flossed too?');
  await pressButton('Done');

  expect(screen.getByRole('checkbox', { name: 'Floss' })).toBeChecked();
});
