import { startReconciler } from './startReconciler';
import { selectIconId } from '../store/selectors';

/** Sets the Home Screen icon to the icon in effect, which also depends on Pro. */
export function startAppIconSync(runtime) {
  const { appIcon } = runtime.services;
  return startReconciler(runtime, {
    name: 'appIcon',
    selectInputs: (state) => [selectIconId(state)],
    async reconcileState(state) {
      // iOS shows an alert for each call of setIconId.
      const iconId = selectIconId(state);
      if (iconId !== appIcon.getIconId()) await appIcon.setIconId(iconId);
    },
    // iOS rejects a change in the background.
    isFailureExpected: true,
  });
}
