import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Toast } from './Toast';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { selectHasSaveFailed } from '../../store/selectors';
import { spacing } from '../../styles/layout';

/** Shows toasts inside the focused screen, because iOS draws a root overlay behind a sheet. */
export function ScreenMessages({ bottomInset }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const toast = useAppStore((state) => state.toast);
  const hasSaveFailed = useAppStore(selectHasSaveFailed);
  const { dismissToast, runAllSyncs } = useActions();
  if (!isFocused || (!toast && !hasSaveFailed)) return null;

  function addDismissal({ label, onPress }) {
    function handlePress() {
      dismissToast();
      onPress();
    }
    return { label, onPress: handlePress };
  }

  return (
    <View style={[styles.messages, { bottom: bottomInset + spacing.sm }]}>
      {toast && <Toast {...toast} actions={toast.actions?.map(addDismissal)} />}
      {hasSaveFailed && (
        <Toast
          message={t('storage.saveFailed')}
          actions={[{ label: t('common.retry'), onPress: runAllSyncs }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  messages: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
