import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useAppStore } from '../../context/RuntimeContext';
import { usePendingTask } from '../../hooks/usePendingTask';

/** Holds the steps of a restore. `selection` is the latest result of the pickBackup action. */
export function useRestore() {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { pickBackup, restoreBackup, showToast } = useActions();
  const isHealthSyncEnabled = useAppStore((state) => state.preferences.healthSyncEnabled);
  const [pendingTaskName, runTask] = usePendingTask();
  const [selection, setSelection] = useState(null);

  async function chooseFile() {
    const nextSelection = await runTask('pick', pickBackup);
    if (nextSelection) setSelection(nextSelection);
  }

  async function confirmRestore() {
    const isSaved = await runTask('restore', () => restoreBackup(selection.backup));
    // ScreenMessages shows a failed save.
    if (!isSaved) return;

    const count = selection.summary.addedCount;
    const messageKey =
      count > 0 ? 'restoreBackup.restored' : 'restoreBackup.restoredWithoutSessions';
    const wasSynced = selection.backup.sessions.some(
      ({ source, healthSampleId }) => source === 'app' && healthSampleId,
    );
    const messageKeys =
      wasSynced && !isHealthSyncEnabled ? [messageKey, 'restoreBackup.healthHint'] : [messageKey];
    // The backup can change the language, and the hook's `t` is bound to the previous one.
    showToast({ message: messageKeys.map((key) => i18n.t(key, { count })).join('\n') });
    // A restore from the welcome screen ends onboarding, which has already closed this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return { selection, pendingTaskName, chooseFile, confirmRestore };
}
