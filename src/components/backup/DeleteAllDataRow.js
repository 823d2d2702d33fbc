import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActions, useServices } from '../../context/RuntimeContext';
import { ListRow } from '../common/ListRow';

export function DeleteAllDataRow() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { deleteAllData, showToast } = useActions();

  async function confirmDeletion() {
    const buttonId = await dialogs.showAlert({
      title: t('deleteAllData.question'),
      message: t('deleteAllData.message'),
      buttons: [
        { id: 'backup', label: t('deleteAllData.backUpFirst') },
        { id: 'delete', label: t('deleteAllData.confirm'), style: 'destructive' },
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
      ],
    });
    if (buttonId === 'backup') navigation.navigate('Backups');
    if (buttonId !== 'delete') return;

    const isDeleted = await deleteAllData();
    // Deleting resets the language, and `t` is bound to the previous one.
    showToast({
      message: i18n.t(isDeleted ? 'deleteAllData.deleted' : 'deleteAllData.unfinished'),
    });
  }

  return (
    <ListRow
      icon="trash"
      tone="danger"
      title={t('deleteAllData.title')}
      hasChevron={false}
      onPress={confirmDeletion}
    />
  );
}
