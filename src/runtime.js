import { createI18n } from './i18n/createI18n';
import { commitSessionChanges } from './store/commitSessionChanges';
import { createAppStore } from './store/createAppStore';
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

  // Termination between the writes of `sessions` and `achievements` can leave an unlock unstored.
  commitSessionChanges(runtime.store, {});

  const stopFunctions = [stopSaving, ...SYNC_STARTERS.map((startSync) => startSync(runtime))];
  return { runtime, stopRuntime: () => stopFunctions.forEach((stopTask) => stopTask()) };
}
