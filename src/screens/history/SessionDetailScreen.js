import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { IncompleteNotice, PreviousDayNotice } from '../../components/history/SessionNotices';
import { SessionSummary } from '../../components/history/SessionSummary';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { AREA_COUNT } from '../../domain/areas';
import { getSessionCalendarDayIndex, getSessionMinuteOfDay } from '../../domain/days';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSession } from '../../hooks/useSession';
import { selectIsHealthSyncActive } from '../../store/selectors';

const SOURCE_ICONS = { app: 'timer', manual: 'create', health: 'heart' };

export function SessionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const session = useSession(route.params.sessionId);
  const { deleteSession, setSessionFlossed, showToast } = useActions();
  const confirmAction = useConfirmation();
  const isHealthSyncActive = useAppStore(selectIsHealthSyncActive);
  const isTimerSession = session.source === 'app';

  async function handleDelete() {
    const isInHealth = isHealthSyncActive && isTimerSession && session.healthSampleId !== null;
    const isConfirmed = await confirmAction({
      title: t('history.detail.deleteTitle'),
      message: t(
        isInHealth ? 'history.detail.deleteSyncedMessage' : 'history.detail.deleteMessage',
      ),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    deleteSession(session.id);
    navigation.goBack();
    showToast({ message: t('history.detail.deleted') });
  }

  return (
    <Screen
      kind="sheet"
      title={t('history.detail.title')}
      footer={
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('history.detail.delete')}
          onPress={handleDelete}
        />
      }
    >
      <SessionSummary session={session} />
      <ListGroup>
        <SwitchRow
          icon="floss"
          tone="floss"
          title={t('history.flossed')}
          isOn={session.flossed}
          onChange={(flossed) => setSessionFlossed(session.id, flossed)}
        />
        <ListRow
          icon={SOURCE_ICONS[session.source]}
          title={t(`history.sources.${session.source}`)}
          value={
            isTimerSession && t('common.areasDone', { done: session.areasDone, total: AREA_COUNT })
          }
        />
      </ListGroup>
      {!session.completed && <IncompleteNotice targetSec={session.targetSec} />}
      <PreviousDayNotice
        dayIndex={getSessionCalendarDayIndex(session)}
        minuteOfDay={getSessionMinuteOfDay(session)}
      />
    </Screen>
  );
}
