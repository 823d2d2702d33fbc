import { useTranslation } from 'react-i18next';

import { useActions, useAppStore, useServices } from '../../context/RuntimeContext';
import { selectPermissionProblem } from '../../store/reminderSelectors';
import { Notice } from '../common/Notice';

/** Says why reminders cannot be delivered, and offers the step that fixes it. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { requestNotificationPermission } = useActions();
  const permissionProblem = useAppStore(selectPermissionProblem);
  if (!permissionProblem) return null;

  const isDenied = permissionProblem === 'denied';
  return (
    <Notice
      tone={isDenied ? 'danger' : 'accent'}
      icon="notifications-off"
      message={t(`reminders.permission.${permissionProblem}`)}
      action={
        isDenied
          ? { label: t('reminders.permission.openSettings'), onPress: device.openSettings }
          : { label: t('reminders.permission.allow'), onPress: requestNotificationPermission }
      }
    />
  );
}
