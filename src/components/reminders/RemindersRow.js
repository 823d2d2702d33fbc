import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/RuntimeContext';
import { countEnabledReminders } from '../../domain/reminders';
import { selectPermissionProblem } from '../../store/reminderSelectors';
import { ListRow } from '../common/ListRow';

/** A ListRow that summarizes the reminders and opens them. */
export function RemindersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enabledCount = useAppStore((state) => countEnabledReminders(state.reminders));
  const permissionProblem = useAppStore(selectPermissionProblem);

  function getSubtitle() {
    if (permissionProblem) return t(`reminders.permission.${permissionProblem}`);
    if (enabledCount === 0) return t('reminders.allOff');
    return t('reminders.enabledCount', { count: enabledCount });
  }

  return (
    <ListRow
      icon={permissionProblem ? 'notifications-off' : 'notifications'}
      title={t('reminders.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
