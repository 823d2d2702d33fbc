import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { IncompleteNotice } from '../../components/history/IncompleteNotice';
import { SessionSummary } from '../../components/history/SessionSummary';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { getSessionDayIndex } from '../../domain/days';
import { getSessionStart, getUnfinishedAreaIds, startsAfterMidnight } from '../../domain/sessions';
import { getDaySummary } from '../../domain/statistics';
import { LATE_DAY_START_HOUR } from '../../domain/timesOfDay';
import { useSession } from '../../hooks/useSession';
import { useSessionMove } from '../../hooks/useSessionMove';
import { selectStatistics, selectTodayIndex } from '../../store/selectors';

const SOURCE_ICONS = { app: 'timer', manual: 'create', health: 'heart' };

function SourceRow({ session: { id, source, healthSampleId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = { icon: SOURCE_ICONS[source], title: t(`history.sources.${source}`) };
  if (source === 'manual') {
    return (
      <ListRow
        {...rowProps}
        value={t('common.edit')}
        onPress={() => navigation.navigate('SessionForm', { sessionId: id })}
      />
    );
  }
  return (
    <ListRow {...rowProps} subtitle={healthSampleId && t(`history.detail.health.${source}`)} />
  );
}

export function SessionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAreaNames, formatDay, formatDayPart } = useFormatters();
  const session = useSession(route.params.sessionId);
  const todayIndex = useAppStore(selectTodayIndex);
  const { isFlossDay } = getDaySummary(useAppStore(selectStatistics), getSessionDayIndex(session));
  const { deleteSession, showToast, updateSession } = useActions();
  const moveSession = useSessionMove(session);
  const start = getSessionStart(session);
  const skippedAreaNames = formatAreaNames(getUnfinishedAreaIds(session) ?? []);

  function handleDelete() {
    const isInHealth = session.source === 'app' && session.healthSampleId !== null;
    const { undoChanges } = deleteSession(session.id);
    navigation.goBack();
    showToast({
      message: t(isInHealth ? 'history.detail.deletedFromHealth' : 'history.detail.deleted'),
      actions: [{ label: t('common.undo'), onPress: undoChanges }],
    });
  }

  return (
    <Screen
      kind="sheet"
      title={formatDayPart(start, todayIndex)}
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
        {skippedAreaNames.length > 0 && (
          <ListRow
            icon="play-skip-forward"
            title={t('history.detail.skipped')}
            subtitle={skippedAreaNames.join(' · ')}
          />
        )}
        <SwitchRow
          icon="floss"
          tone="floss"
          title={t('history.flossed')}
          subtitle={isFlossDay && !session.flossed && t('history.detail.alreadyFlossDay')}
          isOn={session.flossed}
          onChange={(flossed) => updateSession(session.id, { flossed })}
        />
        {startsAfterMidnight(session) && (
          <SwitchRow
            icon="moon"
            title={t('history.detail.nightBefore')}
            subtitle={formatDay(start.dayIndex - 1, 'weekdayMonthDay')}
            isOn={session.dayStartHour === LATE_DAY_START_HOUR}
            onChange={moveSession}
          />
        )}
        <SourceRow session={session} />
      </ListGroup>
      {!session.completed && <IncompleteNotice targetSec={session.targetSec} />}
    </Screen>
  );
}
