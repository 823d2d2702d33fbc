import { useTranslation } from 'react-i18next';

import { BackupHero } from '../../components/backup/BackupHero';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { useConfirmation } from '../../hooks/useConfirmation';

/** Replaces the app while a collection of user data cannot be read. */
export function UnreadableDataScreen() {
  const { t } = useTranslation();
  const unreadableNames = useAppStore((state) => state.unreadableNames);
  const { discardUnreadableCollections } = useActions();
  const confirmAction = useConfirmation();
  const titles = new Set(unreadableNames.map((name) => t(`storage.collections.${name}`)));
  const names = [...titles].join(t('common.listSeparator'));

  async function handleStartEmpty() {
    const isConfirmed = await confirmAction({
      title: t('storage.unreadable.confirmTitle'),
      message: t('storage.unreadable.confirmMessage', { names }),
      confirmLabel: t('storage.unreadable.confirm'),
    });
    if (isConfirmed) discardUnreadableCollections();
  }

  return (
    <Screen
      kind="full"
      footer={
        <Button
          variant="plain"
          label={t('storage.unreadable.startEmpty')}
          onPress={handleStartEmpty}
        />
      }
    >
      <BackupHero
        emblem="heart"
        mood="sleep"
        title={t('storage.unreadable.title')}
        message={t('storage.unreadable.message')}
      />
      <ListGroup>
        <ListRow
          icon="refresh"
          title={t('storage.unreadable.reopenTitle')}
          subtitle={t('storage.unreadable.reopenHint')}
        />
        <ListRow
          icon="power"
          title={t('storage.unreadable.restartTitle')}
          subtitle={t('storage.unreadable.restartHint')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('storage.unreadable.untouched')}
          subtitle={names}
        />
      </ListGroup>
    </Screen>
  );
}
