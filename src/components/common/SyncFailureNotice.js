import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useActions, useAppStore } from '../../context/RuntimeContext';

/** Shows `message` and Try again while the latest run of the sync `syncName` has failed. */
export function SyncFailureNotice({ syncName, message }) {
  const { t } = useTranslation();
  const { runAllSyncs } = useActions();
  const hasFailed = useAppStore((state) => state.failedSyncNames.includes(syncName));
  if (!hasFailed) return null;
  return (
    <Notice
      tone="danger"
      message={message}
      action={{ label: t('common.retry'), onPress: runAllSyncs }}
    />
  );
}
