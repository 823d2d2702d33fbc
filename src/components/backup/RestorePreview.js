import { useTranslation } from 'react-i18next';

import { BackupContents } from './BackupContents';
import { BackupHero } from './BackupHero';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getDayIndex, getMinuteOfDay } from '../../domain/days';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

function FileCard({ fileName, backup, summary: { firstDayIndex, lastDayIndex } }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const exportDate = new Date(backup.exportedAt);
  const title = t('restoreBackup.backupDate', {
    date: formatDay(getDayIndex(exportDate)),
    time: formatTime(getMinuteOfDay(exportDate)),
  });

  function formatDateRange() {
    if (backup.sessions.length === 0) return t('restoreBackup.noSessions');
    const dates = { firstDate: formatDay(firstDayIndex), lastDate: formatDay(lastDayIndex) };
    return t(
      firstDayIndex === lastDayIndex ? 'restoreBackup.singleDate' : 'restoreBackup.dateRange',
      dates,
    );
  }

  return (
    <ListGroup>
      <ListRow icon="document-text" title={title} subtitle={fileName} />
      <BackupContents
        sessions={backup.sessions}
        achievements={backup.achievements}
        careRecords={backup.careRecords}
        caption={formatDateRange()}
      />
    </ListGroup>
  );
}

function RestoreEffects({ summary: { addedCount, existingCount } }) {
  const { t } = useTranslation();
  const isOnboarded = useAppStore((state) => state.preferences.onboarded);
  const isHealthSyncEnabled = useAppStore((state) => state.preferences.healthSyncEnabled);
  return (
    <ListGroup
      title={t('restoreBackup.effectsTitle')}
      footnote={t(isHealthSyncEnabled ? 'restoreBackup.footnote' : 'restoreBackup.healthFootnote')}
    >
      <ListRow
        icon="add-circle"
        tone="success"
        title={
          addedCount > 0
            ? t('restoreBackup.addedSessions', { count: addedCount })
            : t('restoreBackup.noAddedSessions')
        }
        subtitle={
          existingCount > 0 && t('restoreBackup.existingSessions', { count: existingCount })
        }
      />
      {isOnboarded && (
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('restoreBackup.keepTitle')}
          subtitle={t('restoreBackup.keepHint')}
        />
      )}
      <ListRow
        icon="options"
        title={t(isOnboarded ? 'restoreBackup.replaceTitle' : 'restoreBackup.returnTitle')}
        subtitle={t('restoreBackup.settingsHint')}
      />
    </ListGroup>
  );
}

/** Shows what a valid backup holds, and what restoring it changes. */
export function RestorePreview({ fileName, backup, summary }) {
  const { t } = useTranslation();
  const title = t('restoreBackup.ready');
  useAnnouncement(title);

  return (
    <>
      <BackupHero emblem="check" mood="cheer" title={title} />
      <FileCard fileName={fileName} backup={backup} summary={summary} />
      <RestoreEffects summary={summary} />
    </>
  );
}
