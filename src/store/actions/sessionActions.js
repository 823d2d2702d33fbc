import { getChangesOnUndoDelete, getHealthChangesOnDelete } from '../../domain/healthQueue';
import { getPlannedStart } from '../../domain/manualEntry';
import { createSession, editSessions } from '../../domain/sessions';
import { commitHistoryChanges } from '../commitHistoryChanges';
import { selectIsPro } from '../selectors';

function removeSession(sessions, sessionId) {
  return sessions.filter((session) => session.id !== sessionId);
}

/** Each action returns the result of commitHistoryChanges, with the `session` if it adds one. */
export function createSessionActions({ store, services }) {
  function addSession(fields) {
    const state = store.getState();
    const session = createSession({
      id: services.createId(),
      dayStartHour: state.preferences.dayStartHour,
      targetSec: state.plan.targetSec,
      now: new Date(),
      ...fields,
    });
    const result = commitHistoryChanges(
      store,
      { sessions: [...state.sessions, session] },
      ({ sessions }) => ({ sessions: removeSession(sessions, session.id) }),
    );
    return { ...result, session };
  }

  return {
    saveTimerSession: (fields) => addSession({ ...fields, source: 'app' }),

    saveManualSession: (fields) => addSession({ ...fields, source: 'manual' }),

    /** Adds a manual session of the target duration that fills `timeOfDay` on `dayIndex`. */
    logPlannedSession({ dayIndex, timeOfDay }) {
      const { plan, preferences, reminders } = store.getState();
      const start = getPlannedStart(
        { dayIndex, timeOfDay },
        { reminders, dayStartHour: preferences.dayStartHour, now: new Date() },
      );
      return addSession({ ...start, source: 'manual', durationSec: plan.targetSec });
    },

    updateSession(sessionId, changes) {
      const { sessions } = store.getState();
      return commitHistoryChanges(store, {
        sessions: editSessions(sessions, { sessionIds: [sessionId], changes, now: new Date() }),
      });
    },

    deleteSession(sessionId) {
      const state = store.getState();
      const session = state.sessions.find(({ id }) => id === sessionId);
      return commitHistoryChanges(
        store,
        {
          sessions: removeSession(state.sessions, sessionId),
          ...getHealthChangesOnDelete(state, session, {
            isPro: selectIsPro(state),
            now: new Date(),
          }),
        },
        (laterState) => getChangesOnUndoDelete(laterState, session),
      );
    },
  };
}
