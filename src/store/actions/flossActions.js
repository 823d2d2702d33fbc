import { formatIsoDate } from '../../domain/days';
import { editSessions } from '../../domain/sessions';
import { getDaySummary } from '../../domain/statistics';
import { commitHistoryChanges } from '../commitHistoryChanges';
import { selectStatistics } from '../selectors';

function removeDate(flossDates, date) {
  return flossDates.filter((otherDate) => otherDate !== date);
}

/** Each action returns the result of commitHistoryChanges. */
export function createFlossActions({ store }) {
  return {
    checkFlossDay(dayIndex) {
      const date = formatIsoDate(dayIndex);
      const { flossDates } = store.getState();
      return commitHistoryChanges(
        store,
        { flossDates: [...removeDate(flossDates, date), date] },
        () => ({ flossDates }),
      );
    },

    /** Removes the day from `flossDates`, and clears `flossed` on its sessions. */
    clearFlossDay(dayIndex) {
      const state = store.getState();
      const sessionIds = getDaySummary(selectStatistics(state), dayIndex)
        .sessions.filter((session) => session.flossed)
        .map((session) => session.id);
      const setFlossed = (sessions, flossed) =>
        editSessions(sessions, { sessionIds, changes: { flossed }, now: new Date() });
      return commitHistoryChanges(
        store,
        {
          flossDates: removeDate(state.flossDates, formatIsoDate(dayIndex)),
          sessions: setFlossed(state.sessions, false),
          // Like Undo, this cancels an unseen unlock. One that is still earned is added again.
          achievements: state.achievements.filter(({ seen }) => seen),
        },
        ({ sessions }) => ({ flossDates: state.flossDates, sessions: setFlossed(sessions, true) }),
      );
    },
  };
}
