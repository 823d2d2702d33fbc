import { createSession, getFlossCheckTargets, setSessionsFlossed } from '../../domain/sessions';
import { commitSessionChanges } from '../commitSessionChanges';
import { getHealthChangesOnDelete, getHealthChangesOnSave } from '../healthChanges';
import { selectStatistics } from '../selectors';

export function createSessionActions({ store, services }) {
  function addSession(fields) {
    const state = store.getState();
    const session = createSession({ ...fields, id: services.createId(), now: new Date() });
    const milestone = commitSessionChanges(store, {
      sessions: [...state.sessions, session],
      ...getHealthChangesOnSave(state, session),
    });
    return { session, milestone };
  }

  function updateFloss(sessionIds, flossed) {
    const { sessions } = store.getState();
    commitSessionChanges(store, {
      sessions: setSessionsFlossed(sessions, { sessionIds, flossed, now: new Date() }),
    });
  }

  return {
    /** Returns `{ session, milestone }`. Session Complete celebrates that milestone. */
    saveTimerSession({ startDate, durationSec, targetSec, areasDone }) {
      return addSession({ source: 'app', startDate, durationSec, targetSec, areasDone });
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
      commitSessionChanges(store, {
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
