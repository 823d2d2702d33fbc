import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BackupContents } from '../../components/backup/BackupContents';
import { BackupHero } from '../../components/backup/BackupHero';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { usePendingTask } from '../../hooks/usePendingTask';
import { buildSessionsCsv } from '../../presenters/sessionsCsv';
import { selectLanguage, selectStatistics } from '../../store/selectors';

export function BackupsScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sessions = useAppStore((state) => state.sessions);
  const achievements = useAppStore((state) => state.achievements);
  const careRecords = useAppStore((state) => state.careRecords);
  const { exportBackup, exportFile } = useActions();
  const [pendingTaskName, runTask] = usePendingTask();
  const [hasFailed, setHasFailed] = useState(false);
  const isBusy = pendingTaskName !== null;
  const hasRecords = useAppStore(selectStatistics).dayIndexes.length > 0;

  async function runExport(taskName, startExport) {
    setHasFailed(false);
    const isExported = await runTask(taskName, startExport);
    setHasFailed(!isExported);
  }

  function exportSpreadsheet() {
    const labels = {
      ...t('sessionsCsv', { returnObjects: true }),
      timesOfDay: t('timesOfDay', { returnObjects: true }),
      sources: t('history.sources', { returnObjects: true }),
    };
    const buildText = (state) =>
      buildSessionsCsv(selectStatistics(state), { labels, language: selectLanguage(state) });
    return exportFile({ baseName: 'glint-sessions', extension: 'csv', buildText });
  }

  return (
    <Screen
      kind="stack"
      title={t('backups.title')}
      footer={
        <>
          {hasFailed && <Notice tone="danger" message={t('backups.exportFailed')} />}
          <Button
            icon="share-outline"
            label={t('backups.backUp')}
            isLoading={pendingTaskName === 'backup'}
            isDisabled={isBusy}
            onPress={() => runExport('backup', exportBackup)}
          />
        </>
      }
    >
      <BackupHero
        emblem="heart"
        mood="smile"
        title={t('backups.headline')}
        message={t('backups.message')}
      />
      <ListGroup>
        <BackupContents
          sessions={sessions}
          achievements={achievements}
          careRecords={careRecords}
          caption={t('backups.alsoIncluded')}
        />
      </ListGroup>
      <ListGroup footnote={t('backups.footnote')}>
        <ListRow
          icon="folder-open"
          title={t('restoreBackup.title')}
          subtitle={t('backups.restoreHint')}
          isDisabled={isBusy}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          icon="grid"
          title={t('backups.spreadsheet')}
          subtitle={t(hasRecords ? 'backups.spreadsheetHint' : 'backups.spreadsheetEmpty')}
          accessory={pendingTaskName === 'csv' && <ActivityIndicator color={colors.accentText} />}
          hasChevron={hasRecords && pendingTaskName !== 'csv'}
          aria-busy={pendingTaskName === 'csv'}
          isDisabled={isBusy || !hasRecords}
          onPress={() => runExport('csv', exportSpreadsheet)}
        />
      </ListGroup>
    </Screen>
  );
}
