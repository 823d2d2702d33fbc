import { clearOwnSampleId } from '../../domain/healthQueue';
import { importHealthHistory } from '../importHealthHistory';

export function createHealthActions({ store, services }) {
  /** Sync is on exactly when write access `isGranted`. */
  function applyHealthAccess(isGranted) {
    store.setState((state) => ({
      preferences: { ...state.preferences, healthSyncEnabled: isGranted },
      healthAccess: { isDenied: !isGranted },
    }));
  }

  return {
    applyHealthAccess,

    /** Asks for access, and resolves to 'granted', 'denied' or 'failed'. */
    async enableHealthSync() {
      try {
        const isGranted = await services.healthStore.requestAccess();
        // Restored sessions can refer to samples that this phone's Apple Health lacks.
        if (isGranted)
          store.setState(({ sessions }) => ({ sessions: sessions.map(clearOwnSampleId) }));
        applyHealthAccess(isGranted);
        return isGranted ? 'granted' : 'denied';
      } catch {
        return 'failed';
      }
    },

    importHealthHistory: (onProgress) => importHealthHistory({ store, services }, onProgress),
  };
}
