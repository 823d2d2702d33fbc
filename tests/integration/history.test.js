import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAchievement } from '../utils/achievements';
import { setClock } from '../utils/clock';
import { openTab, pressButton, returnToForeground, toggleSwitch } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildIncompleteSession, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

async function openHistory(sessions, scenario) {
  const services = await renderApp({ sessions, ...scenario });
  await openTab('History');
  return services;
}

test('an empty History leads to the Timer', async () => {
  await openHistory([]);
  expect(screen.getByText('Start your first session')).toBeOnTheScreen();

  await pressButton('Start brushing');

  expect(screen.getByText('Area 1 of 12')).toBeOnTheScreen();
});

describe('the calendar', () => {
  test.each([
    [
      '2 sessions, Flossed',
      [buildSession('2027-01-20T08:00'), buildSession('2027-01-20T21:00', { flossed: true })],
    ],
    ['Incomplete', [buildIncompleteSession('2027-01-20T08:00')]],
    ['0 sessions', [buildSession('2027-01-19T08:00')]],
  ])('describes a day as "%s"', async (expectedText, sessions) => {
    await openHistory(sessions);

    expect(screen.getByLabelText(`Wednesday, January 20, 2027, ${expectedText}`)).toBeOnTheScreen();
  });

  test('lists only the sessions of a tapped day', async () => {
    await openHistory([buildSession('2027-01-20T08:15'), buildSession('2027-01-21T09:45')]);

    await pressButton(/January 20, 2027/);

    expect(screen.getByText('8:15 AM')).toBeOnTheScreen();
    expect(screen.queryByText('9:45 AM')).toBeNull();
  });

  test('shows the previous month after a swipe to the right', async () => {
    await openHistory([buildSession('2027-01-20T08:15')]);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('calendar-swipe'), [{ translationX: 80 }]),
    );

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('stays on the month of the selected day when a new month begins', async () => {
    const services = await openHistory([buildSession('2027-01-20T08:15')]);
    await pressButton(/January 20, 2027/);

    await returnToForeground(services, '2027-02-01T00:01');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('returns to the current month with Jump to today', async () => {
    await openHistory([buildSession('2027-01-20T08:15')]);
    await pressButton('Previous month');

    await pressButton('Jump to today');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test.each([
    [0, '0 sessions', 'Evening: 1 day'],
    [4, '1 session', 'Evening: 2 days'],
  ])(
    'agrees with the grid on Home about a 00:30 session with dayStartHour %i',
    async (dayStartHour, calendarText, gridText) => {
      setClock('2027-01-20T12:00');
      await renderApp({
        sessions: [buildSession('2027-01-18T22:00'), buildSession('2027-01-20T00:30')],
        preferences: { dayStartHour },
      });
      expect(screen.getByLabelText(new RegExp(gridText))).toBeOnTheScreen();

      await openTab('History');

      expect(screen.getByLabelText(`Tuesday, January 19, 2027, ${calendarText}`)).toBeOnTheScreen();
    },
  );
});

describe('the list', () => {
  test.each([
    ['2 minutes, All 12 areas', {}],
    ['2 minutes, Added by hand, Flossed', { source: 'manual', flossed: true }],
    ['2 minutes, Apple Health', { source: 'health' }],
    ['50 seconds, 5 of 12 areas, Incomplete', { completed: false, durationSec: 50, areasDone: 5 }],
  ])('describes a session as "%s"', async (expectedText, overrides) => {
    await openHistory([buildSession('2027-01-22T08:00', overrides)]);

    expect(screen.getByLabelText(`8:00 AM, ${expectedText}`)).toBeOnTheScreen();
  });

  test('includes a session dated after today', async () => {
    const sessions = [buildSession('2027-02-01T07:30')];
    setClock('2027-01-31T23:00', 'America/Los_Angeles');

    await openHistory(sessions);

    expect(screen.getByText('7:30 AM')).toBeOnTheScreen();
  });
});

describe('the session detail', () => {
  test('sets the floss flag on every screen', async () => {
    await openHistory([buildSession('2027-01-22T08:00')]);
    await pressButton(/^8:00 AM/);

    await toggleSwitch('Flossed');
    await pressButton('Close');

    expect(screen.getByLabelText(/January 22, 2027, 1 session, Flossed/)).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByRole('checkbox', { name: 'Floss' })).toBeChecked();
  });

  test('keeps the session when the deletion is cancelled', async () => {
    const services = await openHistory([buildSession('2027-01-22T08:00')]);
    await pressButton(/^8:00 AM/);
    await pressButton('Delete session');

    await pressButton('Cancel');

    expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
  });
});

test('acceptance: Delete session recomputes a 30-day streak and keeps its badge', async () => {
  const services = await openHistory(buildDailySessions('2027-01-22', 30), {
    achievements: [buildAchievement('streak30')],
  });
  await pressButton(/January 12, 2027/);
  await pressButton(/^8:00 AM/);

  await pressButton('Delete session');
  await pressButton('Delete');

  await openTab('Home');
  expect(screen.getByLabelText('10 day streak')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'achievements')).toContainEqual(
    buildAchievement('streak30'),
  );
});
