import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFlossProgressFormatter } from './useFlossProgressFormatter';
import { useHaptics } from './useHaptics';
import { useFormatters } from '../context/LocaleContext';
import { useActions, useStoreApi } from '../context/RuntimeContext';
import {
  getFlossOccurrenceDayIndex,
  getOccurrenceStart,
  isOccurrenceDone,
} from '../domain/reminderCompletion';
import { getSessionStart } from '../domain/sessions';
import { selectStatistics, selectTodayIndex } from '../store/selectors';

/** Returns functions that log brushing or floss in one tap, and confirm it in a toast with Undo. */
export function useQuickLogging() {
  const { t } = useTranslation();
  const { formatDayPart, formatTime } = useFormatters();
  const navigation = useNavigation();
  const store = useStoreApi();
  const { checkFlossDay, clearFlossDay, logPlannedSession, saveManualSession, showToast } =
    useActions();
  const playPulse = useHaptics();
  const formatFlossProgress = useFlossProgressFormatter();

  function confirmSession({ session, restoredStreak, undoChanges }) {
    const start = getSessionStart(session);
    playPulse();
    showToast({
      message: t('home.logged', {
        dayPart: formatDayPart(start, selectTodayIndex(store.getState())),
        time: formatTime(start.minuteOfDay),
      }),
      restoredStreak,
      actions: [
        {
          label: t('common.edit'),
          onPress: () => navigation.navigate('SessionForm', { sessionId: session.id }),
        },
        { label: t('common.undo'), onPress: undoChanges },
      ],
    });
  }

  function setFlossDay(dayIndex, isFlossDay) {
    const { undoChanges } = isFlossDay ? checkFlossDay(dayIndex) : clearFlossDay(dayIndex);
    playPulse();
    showToast({
      message: isFlossDay ? formatFlossProgress() : t('floss.cleared'),
      actions: [{ label: t('common.undo'), onPress: undoChanges }],
    });
  }

  function logBrushing({ dayIndex, timeOfDay }) {
    confirmSession(logPlannedSession({ dayIndex, timeOfDay }));
  }

  /** Logs what a reminder's `occurrence` asked for, at its own day and time, unless that is recorded. */
  function logOccurrence(occurrence) {
    const state = store.getState();
    const statistics = selectStatistics(state);
    if (isOccurrenceDone(occurrence, statistics)) {
      showToast({ message: t('home.alreadyLogged') });
    } else if (occurrence.kind === 'floss') {
      setFlossDay(getFlossOccurrenceDayIndex(occurrence, statistics), true);
    } else {
      const start = getOccurrenceStart(occurrence, statistics);
      confirmSession(saveManualSession({ ...start, durationSec: state.plan.targetSec }));
    }
  }

  return { logBrushing, logOccurrence, setFlossDay };
}
