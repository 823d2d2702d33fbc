import { correctUtcOffsets } from '../domain/sessions';
import { commitHistoryChanges } from '../store/commitHistoryChanges';
import { selectIsTimeZoneStale } from '../store/selectors';

/**
 * Corrects the timer sessions that are saved between a change of time zone and the next reload,
 * while `Date` returns the previous zone's offset, and stores what all sessions of that time unlock.
 */
export function startTimeZoneSync({ store, actions }) {
  const { sessions, installation } = store.getState();
  if (installation.timeZoneChangedAt !== null) {
    const changedAtMs = Date.parse(installation.timeZoneChangedAt);
    // A milestone is new only in comparison with the sessions from before the change.
    store.setState({
      sessions: sessions.filter(({ createdAt }) => Date.parse(createdAt) < changedAtMs),
    });
    commitHistoryChanges(store, {
      sessions: correctUtcOffsets(sessions, installation.timeZoneChangedAt),
    });
    actions.updateInstallation({ timeZoneChangedAt: null });
  }

  return store.subscribe(selectIsTimeZoneStale, (isStale) => {
    actions.updateInstallation({ timeZoneChangedAt: isStale ? new Date().toISOString() : null });
  });
}
