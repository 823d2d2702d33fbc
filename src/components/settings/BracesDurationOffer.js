import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { getRecommendedTargetSec } from '../../domain/plan';
import { Notice } from '../common/Notice';

/** Offers the longer duration for braces, because an answer in Settings never changes the timer. */
export function BracesDurationOffer() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const plan = useAppStore((state) => state.plan);
  const { showToast, updatePlan } = useActions();
  const recommendedSec = getRecommendedTargetSec(plan);
  const duration = formatDuration(recommendedSec);
  if (!plan.braces || plan.targetSec >= recommendedSec) return null;

  function acceptOffer() {
    updatePlan({ targetSec: recommendedSec });
    showToast({ message: t('settings.profile.durationChanged', { duration }) });
  }

  return (
    <Notice
      icon="timer"
      message={t('settings.profile.bracesAdvice')}
      action={{ label: t('settings.profile.useDuration', { duration }), onPress: acceptOffer }}
    />
  );
}
