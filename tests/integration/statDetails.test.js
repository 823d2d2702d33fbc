import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VictoryArea } from 'victory-native/lib/components/victory-area';

import { ColoredMouth, DONE_COLOR } from '../../src/components/artwork/mouth/Mouth';
import { AREA_IDS } from '../../src/domain/areas';
import { setClock } from '../utils/clock';
import { pressButton, pressControl, returnToForeground } from '../utils/interactions';
import { buildRecurringSessions } from '../utils/periods';
import { buildDailySessions, buildSession } from '../utils/sessions';
import { countDashedShapes, layOutLastChart, openStatDetail } from '../utils/stats';

describe('the detail frame', () => {
  const sessions = buildRecurringSessions('2026-11-23', '2027-01-22', ['08:00']);

  test('pages back as far as the week of the first session', async () => {
    await openStatDetail('Consistency', { sessions });

    await pressButton('Earlier period, Consistency');

    expect(screen.getByLabelText('Nov 23 – Nov 29, 2026: 100%')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier period, Consistency' })).toBeDisabled();
  });

  test.each([
    [80, 'Oct 5 – Nov 29, 2026'],
    [-80, 'Nov 30 – Jan 24'],
  ])(
    'after a swipe with translationX %i on the latest page, shows %s',
    async (translationX, expectedText) => {
      await openStatDetail('Consistency', { sessions });

      await act(async () =>
        fireGestureHandler(getByGestureTestId('Consistency-swipe'), [{ translationX }]),
      );

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('shows the latest six months when Months is selected on an earlier page', async () => {
    await openStatDetail('Consistency', { sessions });
    await pressButton('Earlier period, Consistency');

    await pressControl('radio', 'Months');

    expect(screen.getByText('Aug 2026 – Jan 2027')).toBeOnTheScreen();
  });

  test('replaces the chart with the locked card when Pro expires', async () => {
    const services = await openStatDetail('Consistency', { sessions });

    await returnToForeground(services, '2028-01-22T20:00');

    expect(screen.getByRole('button', { name: /^Consistency, Unlock with Pro/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Months' })).toBeNull();
  });
});

describe('Flossing', () => {
  const sessions = [
    ...buildDailySessions('2027-01-08', 5, { flossed: true }),
    ...buildDailySessions('2027-01-22', 2, { flossed: true }),
  ];

  test('after 397 consecutive floss days, the trend is level on the first day of a week', async () => {
    setClock('2027-01-18T20:00');

    await openStatDetail('Flossing', {
      sessions: buildDailySessions('2027-01-18', 397, { flossed: true }),
    });

    const { data } = layOutLastChart().findByType(VictoryArea).props;
    expect(new Set(data.map(({ y }) => y))).toEqual(new Set([100]));
    expect(screen.getByText('Jan 18 – Jan 24: 1 of 1 day so far')).toBeOnTheScreen();
  });

  test('draws the running week as a dashed marker', async () => {
    await openStatDetail('Flossing', { sessions });

    expect(countDashedShapes(layOutLastChart())).toBe(1);
  });

  test('draws a partial first week as a second dashed marker', async () => {
    await openStatDetail('Flossing', {
      sessions: buildDailySessions('2027-01-22', 20, { flossed: true }),
    });

    expect(countDashedShapes(layOutLastChart())).toBe(2);
  });

  test('shows the current and the best floss streak', async () => {
    await openStatDetail('Flossing', { sessions });

    expect(screen.getByLabelText('2 days in a row')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 days in best streak')).toBeOnTheScreen();
  });

  test('shows the floss days of a pressed week', async () => {
    await openStatDetail('Flossing', { sessions });

    await pressButton(/^Jan 4 – Jan 10/);

    expect(screen.getByText('Jan 4 – Jan 10: flossed on 5 of 7 days')).toBeOnTheScreen();
  });

  test('the floss year counts floss days, including one without a session', async () => {
    await openStatDetail('Flossing', { sessions, flossDates: ['2026-12-24'] });

    expect(screen.getByText('8 floss days in 12 months')).toBeOnTheScreen();
  });
});

describe('Time of day', () => {
  test('four weeks of sessions at 07:55 read "between 7 and 8 AM"', async () => {
    await openStatDetail('Time of day', {
      sessions: buildRecurringSessions('2026-12-26', '2027-01-22', ['07:55']),
    });

    expect(screen.getByText('You brush most often between 7 and 8 AM')).toBeOnTheScreen();
  });

  test('the histogram counts only the sessions of the shown page', async () => {
    await openStatDetail('Time of day', {
      sessions: [buildSession('2026-11-10T21:30'), buildSession('2027-01-20T07:30')],
    });

    await pressButton('Earlier period, Time of day');

    expect(screen.getByLabelText('between 9 and 10 PM: 1 session')).toBeOnTheScreen();
    expect(screen.queryByLabelText('between 7 and 8 AM: 1 session')).toBeNull();
  });

  describe('with three sessions at 08:00 and one at 21:30', () => {
    const sessions = [buildSession('2027-01-19T21:30'), ...buildDailySessions('2027-01-22', 3)];

    test('shows the session count of a pressed hour', async () => {
      await openStatDetail('Time of day', { sessions });

      await pressButton('between 9 and 10 PM: 1 session');

      expect(screen.getByLabelText('1 session between 9 and 10 PM')).toBeOnTheScreen();
    });

    test('shows the share and the median start of each time of day', async () => {
      await openStatDetail('Time of day', { sessions });

      expect(screen.getByLabelText('Morning, 75% · typically 8:00 AM')).toBeOnTheScreen();
      expect(screen.getByLabelText('Afternoon, 0%')).toBeOnTheScreen();
      expect(screen.getByLabelText('Evening, 25% · typically 9:30 PM')).toBeOnTheScreen();
    });
  });
});

describe('Average duration', () => {
  const sessions = buildDailySessions('2027-01-22', 2);
  const sessionWithSkip = buildSession('2027-01-12T08:00', {
    areasDone: 11,
    unfinishedAreaIds: ['lowerLeft.inner'],
  });

  test('sessions that met their targetSec of 120 are on target when the plan has 150', async () => {
    await openStatDetail('Average duration', { sessions, plan: { targetSec: 150 } });

    expect(screen.getByText('On target')).toBeOnTheScreen();
  });

  test('compares a pressed week of 100 s with its target of 120 s', async () => {
    await openStatDetail('Average duration', {
      sessions: [buildSession('2027-01-12T08:00', { durationSec: 100 }), ...sessions],
    });

    await pressButton('Jan 11 – Jan 17: 1 minute 40 seconds');

    expect(screen.getByText('20 seconds short')).toBeOnTheScreen();
  });

  test('labels the axis every 2:00 up to 10:00 for an average of 600 s', async () => {
    await openStatDetail('Average duration', {
      sessions: [buildSession('2027-01-22T08:00', { source: 'manual', durationSec: 600 })],
    });

    const labels = within(layOutLastChart()).getAllByText(/^\d+:\d\d$/, {
      includeHiddenElements: true,
    });
    expect(labels.map(({ props }) => props.children).join(' ')).toBe(
      '0:00 2:00 4:00 6:00 8:00 10:00',
    );
  });

  test('lists a skipped area with its share of the timer sessions', async () => {
    await openStatDetail('Average duration', { sessions: [sessionWithSkip, ...sessions] });

    expect(screen.getByText('Lower left, inner side')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 sessions')).toBeOnTheScreen();
  });

  test('shades only the skipped area of the mouth', async () => {
    await openStatDetail('Average duration', { sessions: [sessionWithSkip] });

    const { getAreaColor } = screen.UNSAFE_getByType(ColoredMouth).props;
    expect(AREA_IDS.filter((areaId) => getAreaColor(areaId) !== DONE_COLOR)).toEqual([
      'lowerLeft.inner',
    ]);
  });

  test('states that all areas were finished when every session has areasDone 12', async () => {
    await openStatDetail('Average duration', { sessions });

    expect(
      screen.getByText(`You finished all 12 areas in ${sessions.length} sessions.`),
    ).toBeOnTheScreen();
  });

  test('the count of whole sessions excludes a version 1 session with areasDone 11', async () => {
    const version1Session = { ...sessionWithSkip, unfinishedAreaIds: null };

    await openStatDetail('Average duration', { sessions: [version1Session, ...sessions] });

    expect(
      screen.getByText(`You finished all 12 areas in ${sessions.length} sessions.`),
    ).toBeOnTheScreen();
  });
});

test('the Time of day insight names each of three tied hours', async () => {
  const sessions = buildRecurringSessions('2026-12-01', '2027-01-21', ['07:30', '13:00', '21:30']);

  await openStatDetail('Time of day', { sessions });

  expect(
    screen.getByText(/7 and 8 AM, between 1 and 2 PM, and between 9 and 10 PM$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('156 of 156 sessions')).toBeOnTheScreen();
});
