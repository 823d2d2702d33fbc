import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { getSuggestedTargetSec } from '../../domain/plan';
import { Notice } from '../common/Notice';

/**
 * Offers the duration that suits `plan.braces`, because an answer in Settings never changes the
 * timer. The shorter duration is offered only when the user has just changed that answer.
 */
export function BracesDurationOffer({ hasBracesChanged }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const plan = useAppStore((state) => state.plan);
  const { showToast, updatePlan } = useActions();
  const targetSec = getSuggestedTargetSec(plan);
  if (targetSec === null || !(plan.braces || hasBracesChanged)) return null;
  const duration = formatDuration(targetSec);

  function acceptOffer() {
    updatePlan({ targetSec });
    showToast({ message: t('settings.profile.durationChanged', { duration }) });
  }

  return (
    <Notice
      icon="timer"
      message={t(plan.braces ? 'settings.profile.bracesAdvice' : 'settings.profile.noBracesAdvice')}
      action={{ label: t('settings.profile.useDuration', { duration }), onPress: acceptOffer }}
    />
  );
}
