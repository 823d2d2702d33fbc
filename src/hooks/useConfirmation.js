import { useTranslation } from 'react-i18next';

import { useServices } from '../context/RuntimeContext';

/** Returns a function that asks before a destructive action and resolves to whether to proceed. */
export function useConfirmation() {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return async function confirmAction({ title, message, confirmLabel }) {
    const buttonId = await dialogs.showAlert({
      title,
      message,
      buttons: [
        { id: 'confirm', label: confirmLabel, style: 'destructive' },
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
      ],
    });
    return buttonId === 'confirm';
  };
}
