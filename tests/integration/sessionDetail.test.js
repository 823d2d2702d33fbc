import { screen } from '@testing-library/react-native';

import { Mouth } from '../../src/components/artwork/mouth/Mouth';
import { AREA_IDS } from '../../src/domain/areas';
import { buildAchievement } from '../utils/achievements';
import { renderHistory } from '../utils/history';
import { doubleTapButton, openTab, pressButton } from '../utils/interactions';
import { buildDailySessions, buildIncompleteSession, buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

const START = '2027-01-22T08:00';

async function renderSessionDetail(session) {
  const services = await renderHistory({ sessions: [session] });
  await pressButton(/^8:00 AM/);
  return services;
}

describe('a timer session', () => {
  test('shows the mouth with every area outside unfinishedAreaIds as done', async () => {
    await renderSessionDetail(
      buildSession(START, { areasDone: 10, unfinishedAreaIds: AREA_IDS.slice(10) }),
    );

    expect(screen.UNSAFE_getByType(Mouth.type).props.doneAreaIds).toEqual(AREA_IDS.slice(0, 10));
    expect(screen.getByLabelText('10 of 12 areas')).toBeOnTheScreen();
  });

  test('lists the names of unfinishedAreaIds', async () => {
    const unfinishedAreaIds = ['upperRight.inner', 'lowerLeft.outer'];

    await renderSessionDetail(buildSession(START, { areasDone: 10, unfinishedAreaIds }));

    expect(screen.getByText('Upper right, inner side · Lower left, outer side')).toBeOnTheScreen();
  });

  test('with areasDone 12 and unfinishedAreaIds null shows all areas as done', async () => {
    await renderSessionDetail(buildSession(START, { unfinishedAreaIds: null }));

    expect(screen.getByLabelText('12 of 12 areas')).toBeOnTheScreen();
    expect(screen.queryByText('Skipped')).toBeNull();
  });

  test('with completed false shows the threshold of its own targetSec', async () => {
    await renderSessionDetail(buildIncompleteSession(START, { targetSec: 150 }));

    expect(screen.getByText(/Sessions under 2:00 are incomplete/)).toBeOnTheScreen();
  });
});

test.each([
  ['manual', 0],
  ['health', 0],
  ['app', 10],
])(
  'source %s with areasDone %i and unfinishedAreaIds null shows the date and duration, and no mouth',
  async (source, areasDone) => {
    await renderSessionDetail(buildSession(START, { source, areasDone, unfinishedAreaIds: null }));

    expect(screen.getByText('Friday, January 22, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 minutes brushed')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Mouth.type)).toBeNull();
  },
);

test.each([
  ['app', 'Guided timer'],
  ['health', 'Apple Health'],
])('source %s is shown as "%s" with no Edit button', async (source, expectedText) => {
  await renderSessionDetail(buildSession(START, { source }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit/ })).toBeNull();
});

describe('Delete session', () => {
  const session = buildSession(START, { flossed: true });

  test('removes the stored session and returns to History with a toast', async () => {
    const services = await renderSessionDetail(session);

    await pressButton('Delete session');

    expect(readStoredCollection(services, 'sessions')).toEqual([]);
    expect(screen.getByText('Start your first session')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Session deleted');
  });

  test('is reversed by Undo, which stores the same session again', async () => {
    const services = await renderSessionDetail(session);
    await pressButton('Delete session');

    await pressButton('Undo');

    expect(readStoredCollection(services, 'sessions')).toEqual([session]);
    expect(screen.getByRole('button', { name: /^8:00 AM/ })).toBeOnTheScreen();
  });

  test('is reversed once by a double tap on Undo', async () => {
    const services = await renderSessionDetail(session);
    await pressButton('Delete session');

    await doubleTapButton('Undo');

    expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
  });
});

test('acceptance: Delete session recomputes a 30-day streak and keeps its achievement', async () => {
  const services = await renderHistory({
    sessions: buildDailySessions('2027-01-22', 30),
    achievements: [buildAchievement('streak30')],
  });
  await pressButton(/January 12, 2027/);
  await pressButton(/^8:00 AM/);

  await pressButton('Delete session');

  await openTab('Home');
  expect(screen.getByLabelText('10 day streak')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'achievements')).toContainEqual(
    buildAchievement('streak30'),
  );
});
