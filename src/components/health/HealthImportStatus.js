import { useTranslation } from 'react-i18next';

import { useOpenHealthAction } from './useOpenHealthAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

/** Shows the progress of an import with `status` 'reading', or the result of `importHealthHistory`. */
export function HealthImportStatus({
  status,
  progress,
  sampleCount,
  addedCount,
  duplicateCount,
  deletedCount,
}) {
  const { t } = useTranslation();
  const openHealthAction = useOpenHealthAction();
  const accessHint = ['empty', 'ownOnly'].includes(status)
    ? t(`health.import.${status}`, { count: addedCount })
    : null;
  useAnnouncement(accessHint);

  function formatResult() {
    return t(deletedCount > 0 ? 'health.import.resultWithDeleted' : 'health.import.result', {
      added: t('health.import.addedCount', { count: addedCount }),
      duplicates: t('health.import.duplicateCount', { count: duplicateCount }),
      count: deletedCount,
    });
  }

  switch (status) {
    case 'reading':
      return (
        <>
          <ProgressBar progress={progress} />
          <Text variant="secondary" color="secondaryText" isCentered>
            {t('health.import.found', { count: sampleCount })}
          </Text>
        </>
      );
    case 'imported':
      return <Notice tone="success" icon="checkmark-circle" message={formatResult()} />;
    case 'empty':
    case 'ownOnly':
      return <Notice message={accessHint} action={openHealthAction} />;
    case 'failed':
      return <Notice tone="danger" message={t('health.import.failed')} />;
    default:
      return null;
  }
}
