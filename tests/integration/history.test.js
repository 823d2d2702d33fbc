import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderHistory } from '../utils/history';
import { pressButton, returnToForeground } from '../utils/interactions';
import { buildIncompleteSession, buildSession } from '../utils/sessions';

test('with no session, "Start your first session" has a button that opens the Timer', async () => {
  await renderHistory();
  expect(screen.getByText('Start your first session')).toBeOnTheScreen();

  await pressButton('Start brushing');

  expect(screen.getByText('Area 1 of 12')).toBeOnTheScreen();
});

describe('the calendar', () => {
  const sessions = [buildSession('2027-01-20T08:15'), buildSession('2027-01-21T09:45')];

  test.each([
    [
      'two completed sessions, one flossed,',
      '2 sessions, Flossed',
      [buildSession('2027-01-19T08:00'), buildSession('2027-01-19T21:00', { flossed: true })],
    ],
    ['only an incomplete session', 'Incomplete', [buildIncompleteSession('2027-01-19T08:00')]],
    ['no session', '0 sessions', []],
  ])('labels a day with %s as "%s"', async (_, expectedText, daySessions) => {
    await renderHistory({ sessions: [...daySessions, ...sessions] });

    expect(screen.getByLabelText(`Tuesday, January 19, 2027, ${expectedText}`)).toBeOnTheScreen();
  });

  test('filters the list to the selected day', async () => {
    await renderHistory({ sessions });

    await pressButton(/January 20, 2027/);

    expect(screen.getByText('8:15 AM')).toBeOnTheScreen();
    expect(screen.queryByText('9:45 AM')).toBeNull();
  });

  test('clears the selection on "Show all days"', async () => {
    await renderHistory({ sessions });
    await pressButton(/January 20, 2027/);

    await pressButton('Show all days');

    expect(screen.getByText('9:45 AM')).toBeOnTheScreen();
  });

  test('disables a day after today that has no session', async () => {
    await renderHistory({ sessions });

    expect(screen.getByLabelText(/January 23, 2027/)).toBeDisabled();
  });

  test('shows the previous month after a swipe to the right', async () => {
    await renderHistory({ sessions });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('calendar-swipe'), [{ translationX: 80 }]),
    );

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('stays on the month of the selected day when the current month changes', async () => {
    const services = await renderHistory({ sessions });
    await pressButton(/January 20, 2027/);

    await returnToForeground(services, '2027-02-01T00:01');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('returns to the current month on "Jump to today"', async () => {
    await renderHistory({ sessions });
    await pressButton('Previous month');

    await pressButton('Jump to today');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test.each([
    [{ source: 'app' }, '2 minutes, All 12 areas'],
    [{ source: 'manual', flossed: true }, '2 minutes, Added by hand, Flossed'],
    [{ source: 'health' }, '2 minutes, Apple Health'],
    [{ completed: false, durationSec: 50, areasDone: 5 }, '50 seconds, 5 of 12 areas, Incomplete'],
  ])('labels a session with %j as "%s"', async (overrides, expectedText) => {
    await renderHistory({ sessions: [buildSession('2027-01-22T08:00', overrides)] });

    expect(screen.getByLabelText(`8:00 AM, ${expectedText}`)).toBeOnTheScreen();
  });

  test('on 22 January includes a session dated 1 March', async () => {
    await renderHistory({ sessions: [buildSession('2027-03-01T07:30')] });

    expect(screen.getByRole('heading', { name: 'Mar 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^7:30 AM/ })).toBeOnTheScreen();
  });
});
