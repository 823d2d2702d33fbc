import { correctUtcOffsets } from '../domain/sessions';
import { selectIsTimeZoneStale } from '../store/selectors';

/**
 * Corrects the timer sessions that are saved between a change of time zone and the next reload,
 * while `Date` returns the previous zone's offset.
 */
export function startTimeZoneSync({ store, actions }) {
  const { sessions, installation } = store.getState();
  if (installation.timeZoneChangedAt !== null) {
    store.setState({ sessions: correctUtcOffsets(sessions, installation.timeZoneChangedAt) });
    actions.updateInstallation({ timeZoneChangedAt: null });
  }

  return store.subscribe(selectIsTimeZoneStale, (isStale) => {
    actions.updateInstallation({ timeZoneChangedAt: isStale ? new Date().toISOString() : null });
  });
}
