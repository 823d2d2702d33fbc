import { togglePinnedStat } from '../../domain/pinnedStats';

export function createPinnedStatActions({ store }) {
  return {
    /** Returns false, and changes nothing, when the limit of pins is reached. */
    togglePin(statId) {
      const pinnedStats = togglePinnedStat(store.getState().pinnedStats, statId);
      if (pinnedStats) store.setState({ pinnedStats });
      return pinnedStats !== null;
    },
  };
}
