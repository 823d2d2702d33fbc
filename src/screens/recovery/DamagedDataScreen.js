import { useTranslation } from 'react-i18next';

import { BackupHero } from '../../components/backup/BackupHero';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useActions, useAppStore } from '../../context/RuntimeContext';

function describeLoss({ keptCount, lostCount }, t) {
  if (keptCount === null) return t('storage.damaged.fieldsReset');
  if (keptCount === 0) return t('storage.damaged.nothingKept');
  if (lostCount === null) return t('storage.damaged.keptWithUnknownLoss', { count: keptCount });
  return t('storage.damaged.keptOfTotal', { keptCount, count: keptCount + lostCount });
}

/** Tells the user once what corrupt collections have lost. */
export function DamagedDataScreen({ navigation }) {
  const { t } = useTranslation();
  const damageReports = useAppStore((state) => state.damageReports);
  const { dismissDamageReports, exportFile, readDamagedText, showToast } = useActions();

  async function exportDamagedText({ collectionName, backupKey }) {
    const isExported = await exportFile({
      baseName: `glint-damaged-${collectionName}`,
      extension: 'txt',
      buildText: () => readDamagedText(backupKey),
    });
    if (!isExported) showToast({ message: t('backups.exportFailed') });
  }

  return (
    <Screen
      kind="full"
      footer={
        <>
          <Button label={t('common.continue')} onPress={dismissDamageReports} />
          <Button
            variant="secondary"
            label={t('restoreBackup.title')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        </>
      }
    >
      <BackupHero
        emblem="heart"
        mood="smile"
        title={t('storage.damaged.title')}
        message={t('storage.damaged.message')}
      />
      {damageReports.map((report) => (
        <ListGroup key={report.backupKey}>
          <ListRow
            icon="bandage"
            title={t(`storage.collections.${report.collectionName}`)}
            subtitle={describeLoss(report, t)}
          />
          <ListRow
            icon="share-outline"
            title={t('storage.damaged.export')}
            subtitle={t('storage.damaged.exportHint')}
            onPress={() => exportDamagedText(report)}
          />
        </ListGroup>
      ))}
    </Screen>
  );
}
