import { useTranslation } from 'react-i18next';

import { useRestore } from './useRestore';
import { RejectedFile } from '../../components/backup/RejectedFile';
import { RestoreIntro } from '../../components/backup/RestoreIntro';
import { RestorePreview } from '../../components/backup/RestorePreview';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';

export function RestoreBackupScreen() {
  const { t } = useTranslation();
  const { selection, pendingTaskName, chooseFile, confirmRestore } = useRestore();
  const hasBackup = Boolean(selection?.backup);
  const isBusy = pendingTaskName !== null;

  return (
    <Screen
      kind="stack"
      title={t('restoreBackup.title')}
      footer={
        <>
          {hasBackup && (
            <Button
              label={t('restoreBackup.confirm')}
              isLoading={pendingTaskName === 'restore'}
              isDisabled={isBusy}
              onPress={confirmRestore}
            />
          )}
          <Button
            variant={hasBackup ? 'plain' : 'primary'}
            label={t(selection ? 'restoreBackup.chooseAnotherFile' : 'restoreBackup.chooseFile')}
            isLoading={pendingTaskName === 'pick'}
            isDisabled={isBusy}
            onPress={chooseFile}
          />
        </>
      }
    >
      {!selection && <RestoreIntro />}
      {selection?.failure && <RejectedFile {...selection} />}
      {hasBackup && <RestorePreview {...selection} />}
    </Screen>
  );
}
