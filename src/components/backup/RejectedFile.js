import { useTranslation } from 'react-i18next';

import { BackupHero } from './BackupHero';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_BACKUP_SIZE_MB } from '../../store/backupFile';
import { COLLECTION_NAMES } from '../../store/collections';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

function describeInvalidPart([collectionName, recordKey], t) {
  if (!COLLECTION_NAMES.includes(collectionName)) return t('restoreBackup.invalidHeader');
  const name = t(`storage.collections.${collectionName}`);
  return typeof recordKey === 'number'
    ? t('restoreBackup.invalidRecord', { name, position: recordKey + 1 })
    : t('restoreBackup.invalidPart', { name });
}

/** Names the cause for which the picked file cannot be restored. */
export function RejectedFile({ fileName, failure, invalidPath }) {
  const { t } = useTranslation();
  const title = t(`restoreBackup.fileFailures.${failure}.title`);
  const message = t(`restoreBackup.fileFailures.${failure}.message`, {
    maxSizeMb: MAX_BACKUP_SIZE_MB,
  });
  useAnnouncement(title);

  return (
    <>
      <BackupHero emblem="alert" mood="sleep" title={title} message={message} />
      <ListGroup>
        {fileName && (
          <ListRow
            icon="document"
            tone="neutral"
            title={fileName}
            subtitle={invalidPath && describeInvalidPart(invalidPath, t)}
          />
        )}
        <ListRow icon="shield-checkmark" tone="success" title={t('restoreBackup.nothingChanged')} />
      </ListGroup>
    </>
  );
}
