import { screen } from '@testing-library/react-native';

import { buildAchievement } from '../utils/achievements';
import { setClock } from '../utils/clock';
import { renderHistory } from '../utils/history';
import { advanceSeconds, pressButton, pressControl, toggleSwitch } from '../utils/interactions';
import { listRecentDates } from '../utils/randomHistory';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildIncompleteSession, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { completeSession } from '../utils/timer';

describe('the floss checkbox on Home', () => {
  test('pressed at 07:00 with no session is checked, and adds today to flossDates', async () => {
    setClock('2027-01-22T07:00');
    const services = await renderApp();

    await pressControl('checkbox', 'Floss');

    expect(screen.getByRole('checkbox', { name: 'Floss' })).toBeChecked();
    expect(readStoredCollection(services, 'flossDates')).toEqual(['2027-01-22']);
  });

  test('is unchecked by Undo', async () => {
    await renderApp();
    await pressControl('checkbox', 'Floss');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Floss' })).not.toBeChecked();
  });

  test('is unchecked by a press when today has a flossed session and is in flossDates', async () => {
    await renderApp({
      sessions: [buildSession('2027-01-22T08:00', { flossed: true })],
      flossDates: ['2027-01-22'],
    });

    await pressControl('checkbox', 'Floss');

    expect(screen.getByRole('checkbox', { name: 'Floss' })).not.toBeChecked();
  });

  test.each([
    [2, '4 more days to Floss Starter', []],
    [28, '1 more day to Floss Boss', ['floss7']],
    [30, 'That makes 31 floss days', ['floss7', 'floss30']],
  ])('pressed after %i floss days shows "%s"', async (dayCount, expectedText, achievementIds) => {
    await renderApp({
      sessions: buildDailySessions('2027-01-21', dayCount, { flossed: true }),
      achievements: achievementIds.map((id) => buildAchievement(id)),
    });

    await pressControl('checkbox', 'Floss');

    expect(screen.getByRole('alert')).toHaveTextContent(`Floss logged. ${expectedText}.`);
  });
});

describe("Tuesday's floss cell in the grid", () => {
  test.each([
    [[], ['2027-01-19']],
    [['2027-01-19'], []],
  ])('changes flossDates from %j to %j', async (flossDates, expectedDates) => {
    const services = await renderApp({ flossDates });

    await pressControl('checkbox', /^Tuesday, Floss/);

    expect(readStoredCollection(services, 'flossDates')).toEqual(expectedDates);
  });
});

describe('History', () => {
  test('lists a day that is in flossDates and has no session', async () => {
    await renderHistory({ flossDates: ['2027-01-10'] });

    expect(screen.getByRole('checkbox', { name: 'Floss, Jan 10' })).toBeChecked();
    expect(screen.getByText('You flossed, but logged no brushing')).toBeOnTheScreen();
  });

  test('marks a past day with no session as flossed when its checkbox is pressed', async () => {
    await renderHistory({ sessions: [buildSession('2027-01-22T08:00')] });
    await pressButton(/January 10, 2027/);

    await pressControl('checkbox', 'Floss, Jan 10');

    expect(screen.getByLabelText(/January 10, 2027, 0 sessions, Flossed/)).toBeOnTheScreen();
  });

  test('has no floss checkbox for a day after today', async () => {
    await renderHistory({ sessions: [buildSession('2027-03-01T08:00')] });

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('the floss switch in the session detail', () => {
  test("sets the session's flossed and leaves flossDates unchanged", async () => {
    const services = await renderHistory({
      sessions: [buildSession('2027-01-22T08:00')],
      flossDates: [],
    });
    await pressButton(/^8:00 AM/);

    await toggleSwitch('Flossed');

    expect(readStoredCollection(services, 'sessions')).toMatchObject([{ flossed: true }]);
    expect(readStoredCollection(services, 'flossDates')).toEqual([]);
  });

  test('unlocks Floss Starter on an incomplete 84 s session after 6 floss days', async () => {
    const services = await renderHistory({
      sessions: [
        ...buildDailySessions('2027-01-21', 6, { flossed: true }),
        buildIncompleteSession('2027-01-22T09:00', { durationSec: 84 }),
      ],
    });
    await pressButton(/^9:00 AM/);

    await toggleSwitch('Flossed');

    expect(readStoredCollection(services, 'achievements')).toMatchObject([{ id: 'floss7' }]);
  });

  test('has a subtitle when the day is in flossDates and flossed is false', async () => {
    await renderHistory({
      sessions: [buildSession('2027-01-22T08:00')],
      flossDates: ['2027-01-22'],
    });

    await pressButton(/^8:00 AM/);

    expect(screen.getByText('This day already counts as a floss day')).toBeOnTheScreen();
  });
});

describe('Session Complete', () => {
  test('shows floss as done, with no switch, after floss was checked at 07:00', async () => {
    setClock('2027-01-22T07:00');
    const services = await renderApp();
    await pressControl('checkbox', 'Floss');

    await completeSession(services);

    expect(screen.getByText('Already flossed today')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Flossed too?' })).toBeNull();
  });

  test('shows the progress toward Floss Starter when the floss switch is turned on', async () => {
    const services = await renderApp({ flossDates: ['2027-01-10'] });
    await completeSession(services);

    await toggleSwitch('Flossed too?');

    expect(screen.getByText('Floss logged. 5 more days to Floss Starter.')).toBeOnTheScreen();
  });
});

test('clearing the seventh floss day before its celebration cancels the achievement', async () => {
  const services = await renderApp({ flossDates: listRecentDates('2027-01-21', 6) });

  await pressControl('checkbox', 'Floss');
  await advanceSeconds(1);
  await pressControl('checkbox', 'Floss');

  expect(readStoredCollection(services, 'achievements')).toEqual([]);
});
