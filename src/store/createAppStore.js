import { createStore } from 'zustand';
import { subscribeWithSelector } from 'zustand/middleware';

import { createAchievementActions } from './actions/achievementActions';
import { createBackupActions } from './actions/backupActions';
import { createBillingActions } from './actions/billingActions';
import { createCareActions } from './actions/careActions';
import { createFlossActions } from './actions/flossActions';
import { createHealthActions } from './actions/healthActions';
import { createOnboardingActions } from './actions/onboardingActions';
import { createReminderActions } from './actions/reminderActions';
import { createSessionActions } from './actions/sessionActions';
import { createSettingsActions } from './actions/settingsActions';
import { createStorageActions } from './actions/storageActions';
import { createToastActions } from './actions/toastActions';
import { loadCollections } from './loadCollections';
import { createPersistence } from './persistence';

/**
 * @typedef {object} AppState One field per collection in schemas.js, and these unstored fields.
 * @property {number} nowMs Updated each minute and on return to the foreground.
 * @property {number} foregroundCount The number of returns to the foreground.
 * @property {object} deviceSettings The result of `device.getSettings()`.
 * @property {string} launchTimeZone `deviceSettings.timeZone` at launch.
 * @property {'undetermined' | 'granted' | 'denied'} notificationPermission
 * @property {string[]} unreadableNames Collections of user data whose read failed.
 * @property {string[]} failedSyncNames Syncs whose latest run failed or timed out.
 * @property {number} syncRequestCount Incremented to run every sync again.
 * @property {?import('./actions/toastActions').Toast} toast
 */

/** Reads storage, and resolves to `{ store, persistence, actions }`. */
export async function createAppStore(services) {
  const { initialState, ...storageContents } = await loadCollections(services);
  const deviceSettings = services.device.getSettings();
  const store = createStore(
    subscribeWithSelector(() => ({
      ...initialState,
      nowMs: Date.now(),
      foregroundCount: 0,
      deviceSettings,
      launchTimeZone: deviceSettings.timeZone,
      notificationPermission: 'undetermined',
      failedSyncNames: [],
      syncRequestCount: 0,
      toast: null,
    })),
  );
  const persistence = createPersistence(store, services.storage, storageContents);
  const dependencies = { store, services, persistence };
  const actions = {
    ...createAchievementActions(dependencies),
    ...createBackupActions(dependencies),
    ...createBillingActions(dependencies),
    ...createCareActions(dependencies),
    ...createFlossActions(dependencies),
    ...createHealthActions(dependencies),
    ...createOnboardingActions(dependencies),
    ...createReminderActions(dependencies),
    ...createSessionActions(dependencies),
    ...createSettingsActions(dependencies),
    ...createStorageActions(dependencies),
    ...createToastActions(dependencies),
    runAllSyncs: () =>
      store.setState((state) => ({ syncRequestCount: state.syncRequestCount + 1 })),
  };
  return { store, persistence, actions };
}
