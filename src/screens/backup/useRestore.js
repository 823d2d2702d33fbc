import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingTask } from './usePendingTask';
import { useActions } from '../../context/RuntimeContext';

/** Holds the steps of a restore. `selection` is the latest result of the pickBackup action. */
export function useRestore() {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { pickBackup, restoreBackup, showToast } = useActions();
  const [pendingTaskName, runTask] = usePendingTask();
  const [selection, setSelection] = useState(null);
  const [restoreFailure, setRestoreFailure] = useState(null);

  async function chooseFile() {
    const nextSelection = await runTask('pick', pickBackup);
    if (!nextSelection) return;
    setSelection(nextSelection);
    setRestoreFailure(null);
  }

  async function confirmRestore() {
    setRestoreFailure(null);
    const failure = await runTask('restore', () => restoreBackup(selection.backup));
    setRestoreFailure(failure);
    if (failure) return;

    const count = selection.summary.addedCount;
    const messageKey =
      count > 0 ? 'restoreBackup.restored' : 'restoreBackup.restoredWithoutSessions';
    // The backup can change the language, and the hook's `t` is bound to the previous one.
    showToast({ message: i18n.t(messageKey, { count }) });
    // A restore from the welcome screen ends onboarding, which has already closed this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return { selection, restoreFailure, pendingTaskName, chooseFile, confirmRestore };
}
