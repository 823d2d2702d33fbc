import { createSession, getFlossCheckTargets, setSessionsFlossed } from '../../domain/sessions';
import { commitHistoryChanges } from '../commitHistoryChanges';
import { getHealthChangesOnDelete, getHealthChangesOnSave } from '../healthChanges';
import { selectStatistics } from '../selectors';

export function createSessionActions({ store, services }) {
  function addSession(fields) {
    const state = store.getState();
    const session = createSession({
      ...fields,
      dayStartHour: state.preferences.dayStartHour,
      id: services.createId(),
      now: new Date(),
    });
    const milestone = commitHistoryChanges(store, {
      sessions: [...state.sessions, session],
      ...getHealthChangesOnSave(state, session),
    });
    return { session, milestone };
  }

  function updateFloss(sessionIds, flossed) {
    const { sessions } = store.getState();
    commitHistoryChanges(store, {
      sessions: setSessionsFlossed(sessions, { sessionIds, flossed, now: new Date() }),
    });
  }

  return {
    /** Returns `{ session, milestone }`. Session Complete celebrates that milestone. */
    saveTimerSession({ startDate, durationSec, targetSec, unfinishedAreaIds }) {
      return addSession({ source: 'app', startDate, durationSec, targetSec, unfinishedAreaIds });
    },

    updateSession(sessionId, changes) {
      const updatedAt = new Date().toISOString();
      const sessions = store
        .getState()
        .sessions.map((session) =>
          session.id === sessionId ? { ...session, ...changes, updatedAt } : session,
        );
      const milestone = commitHistoryChanges(store, { sessions });
      if (milestone) store.setState({ pendingMilestone: milestone });
    },

    saveManualSession({ startDate, durationSec, flossed }) {
      const { targetSec } = store.getState().plan;
      const fields = { source: 'manual', startDate, durationSec, targetSec, flossed };
      const { session, milestone } = addSession(fields);
      if (milestone) store.setState({ pendingMilestone: milestone });
      return session;
    },

    deleteSession(sessionId) {
      const state = store.getState();
      const deletedSession = state.sessions.find((session) => session.id === sessionId);
      if (!deletedSession) return;
      commitHistoryChanges(store, {
        sessions: state.sessions.filter((session) => session !== deletedSession),
        ...getHealthChangesOnDelete(state, deletedSession),
      });
    },

    setSessionFlossed(sessionId, flossed) {
      updateFloss([sessionId], flossed);
    },

    setTodayFlossed(flossed) {
      const { days, todayIndex } = selectStatistics(store.getState());
      const targets = getFlossCheckTargets(days.get(todayIndex)?.sessions ?? [], flossed);
      const sessionIds = targets.map((session) => session.id);
      updateFloss(sessionIds, flossed);
    },
  };
}
