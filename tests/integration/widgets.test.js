import { screen } from '@testing-library/react-native';

import { setClock } from '../utils/clock';
import { pressButton, pressControl, returnToForeground } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { completeSession } from '../utils/timer';

/** Returns the streak and the done goals that the Home Screen shows at the test clock's time. */
function readWidget(services) {
  const { streak, goals } = services.widgets.getVisibleEntry();
  const doneKinds = goals.filter((goal) => goal.isDone).map((goal) => goal.kind);
  return { streak: streak.dayCount, doneKinds };
}

describe('the visible widget entry', () => {
  test('has streak 1 and the evening goal done after a timer session at 20:00', async () => {
    const services = await renderApp();

    await completeSession(services);

    expect(readWidget(services)).toEqual({ streak: 1, doneKinds: ['evening'] });
  });

  test('has the floss goal done after Floss is checked on Home', async () => {
    const services = await renderApp({ sessions: [buildSession('2027-01-22T08:00')] });

    await pressControl('checkbox', 'Floss');

    expect(readWidget(services).doneKinds).toEqual(['morning', 'floss']);
  });
});

describe('when the app is not opened after a 5-day streak', () => {
  async function closeAppOn(isoDate, preferences) {
    setClock(`${isoDate}T09:00`);
    const services = await renderApp({ sessions: buildDailySessions(isoDate, 5), preferences });
    await screen.unmountAsync();
    return services;
  }

  test.each([
    ['Monday night', '2027-01-18T23:59', { streak: 5, doneKinds: ['morning'] }],
    ['Tuesday', '2027-01-19T00:00', { streak: 5, doneKinds: [] }],
    ['Wednesday', '2027-01-20T00:00', { streak: 0, doneKinds: [] }],
    ['a day months later', '2027-06-01T12:00', { streak: 0, doneKinds: [] }],
  ])('on %s (%s) the widget shows %j', async (_, wallClockTime, expectedWidget) => {
    const services = await closeAppOn('2027-01-18');

    setClock(wallClockTime);

    expect(readWidget(services)).toEqual(expectedWidget);
  });

  test.each([
    ['03:59', 5],
    ['04:00', 0],
  ])('with dayStartHour 4, the streak at %s two days later is %i', async (time, expectedStreak) => {
    const services = await closeAppOn('2027-01-18', { dayStartHour: 4 });

    setClock(`2027-01-20T${time}`);

    expect(readWidget(services).streak).toBe(expectedStreak);
  });

  test('the streak is 5 at 23:30 on the 25-hour day that follows', async () => {
    const services = await closeAppOn('2026-10-24');

    setClock('2026-10-25T23:30');

    expect(readWidget(services).streak).toBe(5);
  });

  test('the streak is 5 at 23:30 on the next day in America/Los_Angeles', async () => {
    const services = await closeAppOn('2027-01-18');

    setClock('2027-01-19T23:30', 'America/Los_Angeles');

    expect(readWidget(services).streak).toBe(5);
  });

  test('the chart ends on the previous day when a zone change moves the date back', async () => {
    const services = await closeAppOn('2027-01-18');

    setClock('2027-01-17T23:30', 'Pacific/Honolulu');

    expect(services.widgets.getVisibleEntry().chart.bars.at(-1).weekdayLabel).toBe('Su');
  });
});

describe('the snapshot', () => {
  const sessions = buildDailySessions('2027-01-22', 2);

  test('is null before onboarding', async () => {
    const services = await renderApp({ preferences: { onboarded: false } });

    expect(services.widgets.state.snapshot).toBeNull();
  });

  test('is stored again on a new day', async () => {
    const services = await renderApp({ sessions });

    await returnToForeground(services, '2027-01-23T07:00');

    expect(readStoredCollection(services, 'widgetSnapshot')).toEqual({
      currentStreak: 2,
      todayCount: 0,
      todayFlossed: false,
      last7: [0, 0, 0, 0, 1, 1, 0],
      updatedAt: '2027-01-23T06:00:00.000Z',
    });
  });
});

describe('the Widgets page', () => {
  async function openWidgetsPage(sessions) {
    await renderApp({ sessions });
    await pressButton('Settings');
    await pressButton('Widgets');
  }

  test.each([
    ['Streak', ['2 day streak']],
    ['Today', ['2 day streak', 'Morning: done']],
    ['Week', ['2 day streak', 'Morning: done', 'Thursday: 1 session']],
  ])('previews the %s widget with the labels %j', async (sizeName, expectedLabels) => {
    const labels = ['2 day streak', 'Morning: done', 'Thursday: 1 session'];
    await openWidgetsPage(buildDailySessions('2027-01-22', 2));

    await pressControl('radio', sizeName);

    expect(labels.filter((label) => screen.queryByLabelText(label))).toEqual(expectedLabels);
  });

  test('shows the empty message in the Week widget when there are no sessions', async () => {
    await openWidgetsPage([]);

    await pressControl('radio', 'Week');

    expect(screen.getByText('Your next session will show up here.')).toBeOnTheScreen();
  });

  test('shows the instructions for adding a widget', async () => {
    await openWidgetsPage([]);

    expect(screen.getByText('Search for Glint')).toBeOnTheScreen();
  });
});
