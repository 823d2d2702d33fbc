import { screen } from '@testing-library/react-native';

import { buildVisitRecord } from '../utils/care';
import { setClock } from '../utils/clock';
import { openTab, pressButton } from '../utils/interactions';
import { buildRecurringSessions } from '../utils/periods';
import { relaunchApp } from '../utils/renderApp';
import { openStats, renderAppWithHistory } from '../utils/stats';

// December has 10 days with two sessions, 1 without any, and 20 with one.
const history = {
  sessions: [
    ...buildRecurringSessions('2026-12-01', '2026-12-10', ['08:00', '21:00']),
    ...buildRecurringSessions('2026-12-12', '2027-01-02', ['08:00']),
  ],
  flossDates: ['2026-12-05', '2026-12-11', '2026-12-24'],
};

describe('a month summary', () => {
  test('opens from a month of the year card, with the six figures of that month', async () => {
    await openStats(history);

    await pressButton('December 2026, 30 days');

    expect(screen.getByText('of 31 days brushed')).toBeOnTheScreen();
    expect(screen.getByText('30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Twice a day, 10 of 31 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Flossed, 3 of 31 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('40 sessions')).toBeOnTheScreen();
    expect(screen.getByLabelText('80 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('20 days in best streak')).toBeOnTheScreen();
  });

  test('opens for the current month from the Stats header', async () => {
    await openStats(history);

    await pressButton('This month’s summary');

    expect(screen.getByRole('heading', { name: 'Your January' })).toBeOnTheScreen();
  });

  test('is shared as an image with text, without Pro', async () => {
    await openStats(history);
    await pressButton('December 2026, 30 days');

    await pressButton('Share');

    expect(screen.getByText('Glint - December 2026.png')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'My brushing in Glint, December 2026. Brushed: 30 of 31 days. Twice a day: 10 of 31 days. Flossed: 3 of 31 days.',
      ),
    ).toBeOnTheScreen();
  });

  test('has the perfect month highlight when all 31 days are active', async () => {
    await openStats({ sessions: buildRecurringSessions('2026-12-01', '2026-12-31', ['08:00']) });

    await pressButton('December 2026, 31 days');

    expect(screen.getByText('A perfect month')).toBeOnTheScreen();
  });
});

describe('the summary on the dentist card', () => {
  async function openCare(scenario) {
    await renderAppWithHistory(scenario);
    await openTab('Care');
  }

  test('covers the days from the latest visit through today', async () => {
    await openCare({
      ...history,
      careRecords: [buildVisitRecord('2026-12-24'), buildVisitRecord('2026-06-01')],
    });

    await pressButton(/^Since your last visit/);

    expect(screen.getByText('Dec 24, 2026 – Jan 22, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 sessions')).toBeOnTheScreen();
  });

  test('covers six months without a visit', async () => {
    await openCare(history);

    await pressButton(/^Your last six months/);

    expect(screen.getByText('Jul 22, 2026 – Jan 22, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('42 sessions')).toBeOnTheScreen();
  });

  test('shows the empty state and no Share button without sessions', async () => {
    await openCare({ sessions: [] });

    await pressButton(/^Your last six months/);

    expect(screen.getByText('Nothing to sum up yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('on 2 January, the banner for the December summary', () => {
  const BANNER_NAME = 'Your December is ready, You brushed on 30 of 31 days';

  beforeEach(() => setClock('2027-01-02T12:00'));

  test('opens that summary from Home', async () => {
    await renderAppWithHistory(history);

    await pressButton(BANNER_NAME);

    expect(screen.getByRole('heading', { name: 'Your December' })).toBeOnTheScreen();
  });

  test('is absent from Home after the summary was opened and the app relaunched', async () => {
    const services = await renderAppWithHistory(history);
    await pressButton(BANNER_NAME);

    await relaunchApp(services);

    expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
  });

  test('remains on Achievements after the summary was opened', async () => {
    await renderAppWithHistory(history);
    await pressButton(BANNER_NAME);
    await pressButton('Close');

    await openTab('Achievements');

    expect(screen.getByRole('button', { name: BANNER_NAME })).toBeOnTheScreen();
  });
});

describe('the summary on the first day of a month', () => {
  async function openSummary(lastSessionDate) {
    setClock('2027-02-01T09:00');
    await openStats({ sessions: buildRecurringSessions('2027-01-20', lastSessionDate, ['08:00']) });
    await pressButton('This month’s summary');
  }

  test('is empty before the first session of that day', async () => {
    await openSummary('2027-01-31');

    expect(screen.getByText('Nothing to sum up yet')).toBeOnTheScreen();
  });

  test('has a total of 1 day after one session', async () => {
    await openSummary('2027-02-01');

    expect(screen.getByLabelText('Twice a day, 0 of 1 day')).toBeOnTheScreen();
  });
});
