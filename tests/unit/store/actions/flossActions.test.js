import { createFakeServices } from '../../../../dev/createFakeServices';
import { parseIsoDate } from '../../../../src/domain/days';
import { buildDailySessions, buildIncompleteSession, buildSession } from '../../../utils/sessions';
import { loadAppStore } from '../../../utils/store';

const DAY_INDEX = parseIsoDate('2027-01-21');

function loadScenario(scenario) {
  return loadAppStore(createFakeServices(scenario));
}

function listFlossFlags(store) {
  return store.getState().sessions.map((session) => session.flossed);
}

function listAchievementIds(store) {
  return store.getState().achievements.map(({ id }) => id);
}

describe('checkFlossDay', () => {
  const sixFlossedSessions = buildDailySessions('2027-01-20', 6, { flossed: true });

  test('adds the date to flossDates and changes no session', async () => {
    const sessions = [buildSession('2027-01-21T08:00')];
    const { store, actions } = await loadScenario({ sessions, flossDates: ['2027-01-10'] });

    actions.checkFlossDay(DAY_INDEX);

    expect(store.getState()).toMatchObject({ sessions, flossDates: ['2027-01-10', '2027-01-21'] });
  });

  test('does not duplicate a date that is already in flossDates', async () => {
    const { store, actions } = await loadScenario({ flossDates: ['2027-01-21'] });

    actions.checkFlossDay(DAY_INDEX);

    expect(store.getState().flossDates).toEqual(['2027-01-21']);
  });

  test('unlocks only floss7 on the seventh floss day', async () => {
    const { store, actions } = await loadScenario({ sessions: sixFlossedSessions });

    actions.checkFlossDay(DAY_INDEX);

    expect(listAchievementIds(store)).toEqual(['floss7']);
  });

  test('undoChanges removes the date and the unseen floss7 achievement', async () => {
    const { store, actions } = await loadScenario({ sessions: sixFlossedSessions });
    const { undoChanges } = actions.checkFlossDay(DAY_INDEX);

    undoChanges();

    expect(store.getState()).toMatchObject({ flossDates: [], achievements: [] });
  });
});

describe('clearFlossDay', () => {
  const scenario = {
    flossDates: ['2027-01-20', '2027-01-21'],
    sessions: [
      buildSession('2027-01-20T21:00', { flossed: true }),
      buildSession('2027-01-21T08:00', { flossed: true }),
      buildSession('2027-01-21T13:00'),
      buildIncompleteSession('2027-01-21T21:00', { flossed: true }),
    ],
  };

  test('removes the date from flossDates and clears flossed on that day only', async () => {
    const { store, actions } = await loadScenario(scenario);

    actions.clearFlossDay(DAY_INDEX);

    expect(store.getState().flossDates).toEqual(['2027-01-20']);
    expect(listFlossFlags(store)).toEqual([true, false, false, false]);
  });

  test('selects 00:30 sessions with dayStartHour 4 by the day that they count toward', async () => {
    const sessions = ['2027-01-21T00:30', '2027-01-22T00:30'].map((time) =>
      buildSession(time, { flossed: true, dayStartHour: 4 }),
    );
    const { store, actions } = await loadScenario({ sessions });

    actions.clearFlossDay(DAY_INDEX);

    expect(listFlossFlags(store)).toEqual([true, false]);
  });

  test('undoChanges restores flossDates and the previous flossed of each session', async () => {
    const { store, actions } = await loadScenario(scenario);
    const { undoChanges } = actions.clearFlossDay(DAY_INDEX);

    undoChanges();

    expect(store.getState().flossDates).toEqual(['2027-01-20', '2027-01-21']);
    expect(listFlossFlags(store)).toEqual([true, true, false, true]);
  });
});
