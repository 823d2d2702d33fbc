import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../hooks/useConfirmation';

/**
 * Asks before the screen closes while it `hasUnsavedText`.
 * Returns a function that closes it without asking.
 */
export function useDiscardGuard(hasUnsavedText) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const isCloseAllowedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: t('care.form.discardTitle'),
      message: t('care.form.discardMessage'),
      confirmLabel: t('care.form.discard'),
    });
  }

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (isCloseAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function closeScreen() {
    isCloseAllowedRef.current = true;
    navigation.goBack();
  };
}
