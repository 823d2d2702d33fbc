import { createStore } from 'zustand';

import { createAchievementActions } from './actions/achievementActions';
import { createBackupActions } from './actions/backupActions';
import { createBillingActions } from './actions/billingActions';
import { createCareActions } from './actions/careActions';
import { createHealthActions } from './actions/healthActions';
import { createOnboardingActions } from './actions/onboardingActions';
import { createPinnedStatActions } from './actions/pinnedStatActions';
import { createReminderActions } from './actions/reminderActions';
import { createSessionActions } from './actions/sessionActions';
import { createSettingsActions } from './actions/settingsActions';
import { createToastActions } from './actions/toastActions';
import { COLLECTION_NAMES, getDefaultValues } from './collections';
import { createPersistence } from './persistence';

function createInitialState(services) {
  return {
    ...getDefaultValues(COLLECTION_NAMES),

    // The remaining fields are never stored.
    nowMs: Date.now(),
    foregroundCount: 0,
    deviceSettings: services.device.getSettings(),
    notificationPermission: 'undetermined',
    isTimerRunning: false,
    pendingMilestone: null,
    storageFailure: null,
    toast: null,
  };
}

export function createAppStore(services) {
  const store = createStore(() => createInitialState(services));
  const persistence = createPersistence(store, services.storage);
  const dependencies = { store, services, persistence };
  const actions = {
    ...createAchievementActions(dependencies),
    ...createBackupActions(dependencies),
    ...createBillingActions(dependencies),
    ...createCareActions(dependencies),
    ...createHealthActions(dependencies),
    ...createOnboardingActions(dependencies),
    ...createPinnedStatActions(dependencies),
    ...createReminderActions(dependencies),
    ...createSessionActions(dependencies),
    ...createSettingsActions(dependencies),
    ...createToastActions(dependencies),
    flushStorage: persistence.flushStorage,
  };
  return { store, persistence, actions };
}
