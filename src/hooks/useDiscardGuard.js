import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/**
 * Asks before the screen closes while it `hasUnsavedInput`.
 * Returns `closeScreen(navigateAway)`, which closes it without asking, by default with `goBack`.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const isCloseAllowedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isCloseAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function closeScreen(navigateAway = navigation.goBack) {
    isCloseAllowedRef.current = true;
    navigateAway();
  };
}
