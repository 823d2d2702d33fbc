import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { renderHistory } from '../utils/history';
import { openTab, pressButton, toggleSwitch } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { completeSession } from '../utils/timer';

function listDayStartHours(services) {
  return readStoredCollection(services, 'sessions').map((session) => session.dayStartHour);
}

describe('"Count it toward last night" on Session Complete, on 23 January at 00:30,', () => {
  const name = 'Count it toward last night';

  async function completeLateSession(scenario) {
    setClock('2027-01-23T00:30');
    const services = await renderApp(scenario);
    await completeSession(services);
    return services;
  }

  test('sets dayStartHour 4 on that session, and not on others or in preferences', async () => {
    const services = await completeLateSession({ sessions: [buildSession('2027-01-19T00:40')] });

    await toggleSwitch(name);

    expect(listDayStartHours(services)).toEqual([0, 4]);
    expect(readStoredCollection(services, 'preferences').dayStartHour).toBe(0);
  });

  test('shows the restored streak when the move extends a run that had ended', async () => {
    await completeLateSession({ sessions: buildDailySessions('2027-01-21', 4) });

    await toggleSwitch(name);

    expect(screen.getByText('Streak restored: 5 days')).toBeOnTheScreen();
  });

  test('can be turned off again after the move has reached a milestone', async () => {
    const services = await completeLateSession({ sessions: buildDailySessions('2027-01-21', 2) });
    await toggleSwitch(name);

    await toggleSwitch(name);

    expect(listDayStartHours(services)).toEqual([0, 0, 0]);
  });

  test.each([
    ['22 January has an evening session', [buildSession('2027-01-22T21:00')]],
    ['the save reached the 3-day milestone', buildDailySessions('2027-01-22', 2)],
  ])('is not offered when %s', async (_, sessions) => {
    await completeLateSession({ sessions });

    expect(screen.getByRole('switch', { name: 'Flossed too?' })).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name })).toBeNull();
  });

  test('is offered when an unseen milestone belongs to an earlier run that a deletion shortened', async () => {
    await completeLateSession({
      sessions: buildDailySessions('2027-01-09', 2),
      milestones: [{ dayCount: 3, date: '2027-01-10', seen: false }],
    });

    expect(screen.getByRole('switch', { name })).toBeOnTheScreen();
  });
});

describe('"Counts for the night before" in the session detail', () => {
  const name = 'Counts for the night before';

  test('moves the 22 January 00:30 session and not the 19 January 00:40 one, giving streak 6', async () => {
    const startTimes = [
      '16T21:30',
      '17T21:30',
      '18T21:30',
      '19T00:40',
      '20T21:30',
      '21T08:00',
      '22T00:30',
    ];
    await renderHistory({ sessions: startTimes.map((time) => buildSession(`2027-01-${time}`)) });
    await pressButton(/^12:30 AM/);

    await toggleSwitch(name);

    await pressButton('Close');
    await openTab('Home');
    expect(screen.getByLabelText('6 day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday, Evening, done')).toBeOnTheScreen();
  });

  test('resets dayStartHour from 4 to 0 when it is turned off', async () => {
    const services = await renderHistory({
      sessions: [buildSession('2027-01-22T03:59', { dayStartHour: 4 })],
    });
    await pressButton(/^3:59 AM/);

    await toggleSwitch(name);

    expect(listDayStartHours(services)).toEqual([0]);
  });

  test('is not offered for a session at 04:00', async () => {
    await renderHistory({ sessions: [buildSession('2027-01-22T04:00')] });

    await pressButton(/^4:00 AM/);

    expect(screen.queryByRole('switch', { name })).toBeNull();
  });
});

describe('the "Late-night brushing" setting', () => {
  test('keeps a streak of 3 that depends on the date of a stored 00:40 session', async () => {
    const startTimes = ['2027-01-20T21:30', '2027-01-21T00:40', '2027-01-22T08:00'];
    await renderApp({ sessions: startTimes.map((time) => buildSession(time)) });
    await pressButton('Settings');

    await toggleSwitch('Late-night brushing');

    await pressButton('Back');
    expect(screen.getByLabelText('3 day streak')).toBeOnTheScreen();
  });

  test("makes Home show the previous date's dots at 00:30", async () => {
    setClock('2027-01-23T00:30');

    await renderApp({
      sessions: [buildSession('2027-01-22T08:00')],
      preferences: { dayStartHour: 4 },
    });

    expect(screen.getByLabelText('Morning, Done at 8:00 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Evening, Tap if done')).toBeEnabled();
  });
});
