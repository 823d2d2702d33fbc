import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFlossProgressFormatter } from './useFlossProgressFormatter';
import { useHaptics } from './useHaptics';
import { useFormatters } from '../context/LocaleContext';
import { useActions, useStoreApi } from '../context/RuntimeContext';
import { getSessionStart } from '../domain/sessions';
import { selectCalendarDayIndex } from '../store/selectors';

/** Returns functions that log brushing or floss in one tap, and confirm it in a toast with Undo. */
export function useQuickLogging() {
  const { t } = useTranslation();
  const { formatDayPart, formatTime } = useFormatters();
  const navigation = useNavigation();
  const store = useStoreApi();
  const { checkFlossDay, clearFlossDay, logPlannedSession, showToast } = useActions();
  const playPulse = useHaptics();
  const formatFlossProgress = useFlossProgressFormatter();

  function logBrushing({ dayIndex, timeOfDay }) {
    const { session, restoredStreak, undoChanges } = logPlannedSession({ dayIndex, timeOfDay });
    const start = getSessionStart(session);
    playPulse();
    showToast({
      message: t('home.logged', {
        dayPart: formatDayPart(start, selectCalendarDayIndex(store.getState())),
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

  return { logBrushing, setFlossDay };
}
