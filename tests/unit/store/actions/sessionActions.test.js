import { createFakeServices } from '../../../../dev/createFakeServices';
import { parseIsoDate } from '../../../../src/domain/days';
import { DEFAULT_REMINDERS } from '../../../../src/domain/reminders';
import { buildAchievement } from '../../../utils/achievements';
import { buildDailySessions, buildSession } from '../../../utils/sessions';
import { loadAppStore } from '../../../utils/store';

const THIS_MORNING = { dayIndex: parseIsoDate('2027-01-22'), timeOfDay: 'morning' };

function loadScenario(scenario) {
  return loadAppStore(createFakeServices(scenario));
}

function getHistory(store) {
  const { sessions, achievements, milestones } = store.getState();
  return { sessions, achievements, milestones };
}

describe('logPlannedSession', () => {
  test('adds a completed manual session of targetSec at the time of the reminder', async () => {
    const { store, actions } = await loadScenario({
      plan: { targetSec: 150 },
      reminders: { morning: { ...DEFAULT_REMINDERS.morning, time: '08:15' } },
    });

    actions.logPlannedSession(THIS_MORNING);

    expect(store.getState().sessions).toMatchObject([
      {
        source: 'manual',
        startedAt: new Date('2027-01-22T08:15').toISOString(),
        durationSec: 150,
        targetSec: 150,
        completed: true,
        flossed: false,
        unfinishedAreaIds: null,
      },
    ]);
  });
});

describe('undoChanges of a logPlannedSession that completes a 7-day streak', () => {
  const sessions = buildDailySessions('2027-01-21', 6);

  test('restores sessions, achievements and milestones', async () => {
    const { store, actions } = await loadScenario({ sessions });
    const previousHistory = getHistory(store);
    const { undoChanges } = actions.logPlannedSession(THIS_MORNING);

    undoChanges();

    expect(getHistory(store)).toEqual(previousHistory);
  });

  test('keeps an unseen achievement that an earlier change unlocked', async () => {
    const achievements = [buildAchievement('earlyBird', { seen: false })];
    const { store, actions } = await loadScenario({ sessions, achievements });
    const { undoChanges } = actions.logPlannedSession(THIS_MORNING);

    undoChanges();

    expect(store.getState().achievements).toEqual(achievements);
  });

  test('keeps the achievements and the milestone once they are seen', async () => {
    const { store, actions } = await loadScenario({ sessions });
    const { undoChanges } = actions.logPlannedSession(THIS_MORNING);
    actions.markAchievementsSeen();

    undoChanges();

    expect(getHistory(store)).toMatchObject({
      sessions,
      achievements: [{ id: 'streak7' }, { id: 'activeDays7' }],
      milestones: [{ dayCount: 3 }, { dayCount: 7 }],
    });
  });
});

test.each([0, 4])('saveTimerSession stores preferences.dayStartHour %i', async (dayStartHour) => {
  const { store, actions } = await loadScenario({ preferences: { dayStartHour } });

  actions.saveTimerSession({ startDate: new Date(), durationSec: 120, unfinishedAreaIds: [] });

  expect(store.getState().sessions).toMatchObject([{ dayStartHour }]);
});

test('updateSession applies the changes and a new updatedAt to that session only', async () => {
  const [otherSession, session] = buildDailySessions('2027-01-22', 2);
  const { store, actions } = await loadScenario({ sessions: [otherSession, session] });

  actions.updateSession(session.id, { flossed: true });

  expect(store.getState().sessions).toEqual([
    otherSession,
    { ...session, flossed: true, updatedAt: new Date().toISOString() },
  ]);
});

test('undoChanges of deleteSession keeps a session that was added after the deletion', async () => {
  const deletedSession = buildSession('2027-01-21T08:00');
  const { store, actions } = await loadScenario({ sessions: [deletedSession] });
  const { undoChanges } = actions.deleteSession(deletedSession.id);
  const { session: addedSession } = actions.logPlannedSession(THIS_MORNING);

  undoChanges();

  expect(new Set(store.getState().sessions)).toEqual(new Set([deletedSession, addedSession]));
});
