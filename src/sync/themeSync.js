import { startReconciler } from './startReconciler';

/** Makes native controls, alerts and the keyboard follow the theme preference. */
export function startThemeSync(runtime) {
  return startReconciler(runtime, {
    selectInputs: (state) => [state.preferences.theme],
    reconcileState: (state) => runtime.services.device.setTheme(state.preferences.theme),
  });
}
