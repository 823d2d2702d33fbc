import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useActions, useServices } from '../../context/RuntimeContext';
import { listOtherAreaIds } from '../../domain/areas';
import { isCompletedDuration } from '../../domain/sessions';
import { getTimerProgress, isPauseExpired, pauseTimer, resumeTimer } from '../../domain/timer';

/**
 * Saves or discards the session when the timer ends, is stopped, or was paused for too long.
 * Takes the result of useTimer, and returns `{ stopSession, resumeSession }`. With a `guestAgeBand`,
 * nothing is saved.
 */
export function useSessionEnding({ timer, progress, applyTransition }, guestAgeBand) {
  const { t } = useTranslation();
  const { formatCompletionThreshold, formatDuration } = useFormatters();
  const navigation = useNavigation();
  const { device, dialogs } = useServices();
  const { saveTimerSession } = useActions();
  const isStoppingRef = useRef(false);

  function askForOutcome({ durationSec, canResume }) {
    return dialogs.showAlert({
      title: t(
        canResume || guestAgeBand ? 'timer.stopQuestion.title' : 'timer.stopQuestion.endedTitle',
      ),
      message: t(guestAgeBand ? 'guest.nothingSaved' : 'timer.stopQuestion.message', {
        duration: formatDuration(durationSec),
        threshold: formatCompletionThreshold(timer.targetSec),
      }),
      buttons: [
        !guestAgeBand && { id: 'save', label: t('timer.stopQuestion.save') },
        { id: 'discard', label: t('timer.stopQuestion.discard'), style: 'destructive' },
        canResume && { id: 'resume', label: t('timer.stopQuestion.resume'), style: 'cancel' },
      ].filter(Boolean),
    });
  }

  /** Resolves to 'save', 'discard' or 'resume'. */
  async function decideOutcome(pausedTimer) {
    const { phase, durationSec } = getTimerProgress(pausedTimer, Date.now());
    if (isCompletedDuration(durationSec, timer.targetSec)) return 'save';
    if (durationSec === 0) return 'discard';
    if (guestAgeBand && phase === 'ended') return 'save';

    const canResume = phase === 'brushing' && !isPauseExpired(pausedTimer, Date.now());
    const outcome = await askForOutcome({ durationSec, canResume });
    const hasExpiredMeanwhile = outcome === 'resume' && isPauseExpired(pausedTimer, Date.now());
    return hasExpiredMeanwhile ? askForOutcome({ durationSec, canResume: false }) : outcome;
  }

  function finishSession(pausedTimer) {
    const { durationSec, doneAreaIds } = getTimerProgress(pausedTimer, Date.now());
    const result = { durationSec, unfinishedAreaIds: listOtherAreaIds(doneAreaIds) };
    if (guestAgeBand) {
      navigation.replace('GuestComplete', { ...result, guestAgeBand });
      return;
    }
    const { startedAtMs, targetSec } = pausedTimer;
    const { session } = saveTimerSession({
      ...result,
      startDate: new Date(startedAtMs),
      targetSec,
    });
    navigation.replace('SessionComplete', { sessionId: session.id });
  }

  async function stopSession() {
    if (isStoppingRef.current) return;
    isStoppingRef.current = true;
    const pausedTimer = pauseTimer(timer, Date.now());
    applyTransition(() => pausedTimer);

    const outcome = await decideOutcome(pausedTimer);
    if (outcome === 'save') finishSession(pausedTimer);
    if (outcome === 'discard') navigation.goBack();
    if (outcome === 'resume') {
      isStoppingRef.current = false;
      applyTransition(resumeTimer);
    }
  }

  function resumeSession() {
    if (isPauseExpired(timer, Date.now())) stopSession();
    else applyTransition(resumeTimer);
  }

  const handleEnd = useEffectEvent(() => stopSession());
  useEffect(() => {
    if (progress.phase === 'ended') handleEnd();
  }, [progress.phase]);

  const handleForeground = useEffectEvent(() => {
    if (isPauseExpired(timer, Date.now())) stopSession();
  });
  useEffect(() => device.addForegroundListener(() => handleForeground()), [device]);

  return { stopSession, resumeSession };
}
