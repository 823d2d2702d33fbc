import { startReconciler } from './startReconciler';
import { selectHasUnreadData, selectIconId } from '../store/selectors';

/** Makes the Home Screen icon follow the icon in effect, which also depends on Pro. */
export function startAppIconSync(runtime) {
  const { actions, services, i18n } = runtime;

  async function changeIcon(iconId) {
    try {
      await services.appIcon.setIconId(iconId);
    } catch (error) {
      actions.showToast({ message: i18n.t('appIcon.changeFailed') });
      throw error;
    }
  }

  return startReconciler(runtime, {
    selectInputs: (state) => [
      selectIconId(state),
      // iOS refuses a change in the background, so each return to the foreground retries it.
      state.foregroundCount,
      selectHasUnreadData(state),
    ],
    async reconcileState(state) {
      // Unread collections hold their defaults, which would reset the icon.
      if (selectHasUnreadData(state)) return;
      // iOS shows an alert for each change.
      const iconId = selectIconId(state);
      if (iconId !== services.appIcon.getIconId()) await changeIcon(iconId);
    },
  });
}
