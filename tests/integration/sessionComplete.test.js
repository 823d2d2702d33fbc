import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { advanceSeconds, pressButton, toggleSwitch } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { completeSession, startBrushing, suspendApp } from '../utils/timer';

test('acceptance: Streak from yesterday grows from 2 to 3, with confetti and the milestone', async () => {
  const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 2) });
  expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();

  await completeSession(services);

  expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
  expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  expect(screen.getByText('Three in a row!')).toBeOnTheScreen();
});

test('a second session on the day of a milestone has no confetti', async () => {
  const services = await renderApp({ sessions: buildDailySessions('2027-01-22', 3) });

  await completeSession(services);

  expect(screen.getByText('Sparkling clean!')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti')).toBeNull();
});

test('a new streak that reaches 3 is celebrated again', async () => {
  const sessions = [...buildDailySessions('2027-01-10', 3), ...buildDailySessions('2027-01-21', 2)];
  const services = await renderApp({ sessions });

  await completeSession(services);

  expect(screen.getByText('Three in a row!')).toBeOnTheScreen();
});

test('a skipped area is named', async () => {
  const services = await renderApp();
  await startBrushing(12);

  await pressButton('Skip area');
  await suspendApp(services, 120);

  expect(screen.getByText('Upper right, inner side')).toBeOnTheScreen();
  expect(screen.getByLabelText('11 of 12 areas')).toBeOnTheScreen();
});

test('an incomplete session says how long a session must be', async () => {
  await renderApp();
  await startBrushing(5);
  await pressButton('Stop');

  await pressButton('Save as incomplete');

  expect(screen.getByText(/Brush for 1:36 or more/)).toBeOnTheScreen();
});

test('the floss switch sets the floss check on Home', async () => {
  const services = await renderApp();
  await completeSession(services);

  await toggleSwitch('Flossed too?');
  await pressButton('Done');

  expect(screen.getByRole('checkbox', { name: 'Floss' })).toBeChecked();
});

test('a session after midnight can be counted toward the night before', async () => {
  setClock('2027-01-23T00:30');
  const services = await renderApp();
  await completeSession(services);

  await pressButton('Count it toward last night');
  await pressButton('Done');

  expect(screen.getByLabelText('Evening, Done at 12:30 AM')).toBeOnTheScreen();
});

test('a milestone reached by counting a session toward the night before is celebrated', async () => {
  setClock('2027-01-23T00:30');
  const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 2) });
  await completeSession(services);

  await pressButton('Count it toward last night');
  await pressButton('Done');
  await advanceSeconds(1);

  expect(screen.getByRole('heading', { name: 'Three in a row!' })).toBeOnTheScreen();
});
