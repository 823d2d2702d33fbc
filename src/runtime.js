import { createI18n } from './i18n/createI18n';
import { createAppStore } from './store/createAppStore';
import { startAchievementSync } from './sync/achievementSync';
import { startAppIconSync } from './sync/appIconSync';
import { startClockSync } from './sync/clockSync';
import { startEntitlementSync } from './sync/entitlementSync';
import { startHealthSync } from './sync/healthSync';
import { startLanguageSync } from './sync/languageSync';
import { startReminderSync } from './sync/reminderSync';
import { startThemeSync } from './sync/themeSync';
import { startWidgetSync } from './sync/widgetSync';

const SYNC_STARTERS = [
  startClockSync,
  startLanguageSync,
  startThemeSync,
  startAchievementSync,
  startEntitlementSync,
  startReminderSync,
  startWidgetSync,
  startHealthSync,
  startAppIconSync,
];

/**
 * Loads the stored data and starts everything that runs outside React.
 * Resolves to `{ runtime, stopRuntime }`.
 */
export async function startRuntime(services) {
  const runtime = { ...createAppStore(services), services, i18n: createI18n() };
  runtime.i18n.on('missingKey', (_languages, _namespace, key) => {
    services.crashReporter.reportError(new Error(`No translation for key ${key}`));
  });
  await runtime.persistence.flushStorage();
  const stopSaving = runtime.persistence.startSaving();

  const stopFunctions = [stopSaving, ...SYNC_STARTERS.map((startSync) => startSync(runtime))];
  return { runtime, stopRuntime: () => stopFunctions.forEach((stopTask) => stopTask()) };
}
