import { useTranslation } from 'react-i18next';

import { BackupHero } from './BackupHero';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function RestoreIntro() {
  const { t } = useTranslation();
  return (
    <>
      <BackupHero
        emblem="arrow"
        mood="smile"
        title={t('restoreBackup.headline')}
        message={t('restoreBackup.message')}
      />
      <ListGroup>
        <ListRow
          icon="folder-open"
          title={t('restoreBackup.findTitle')}
          subtitle={t('restoreBackup.findHint')}
        />
        <ListRow
          icon="eye"
          title={t('restoreBackup.reviewTitle')}
          subtitle={t('restoreBackup.reviewHint')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('restoreBackup.keepTitle')}
          subtitle={t('restoreBackup.keepHint')}
        />
      </ListGroup>
    </>
  );
}
