import { useTranslation } from 'react-i18next';

import { useActions } from '../../context/RuntimeContext';
import { getSessionHour } from '../../domain/days';
import { LATE_DAY_START_HOUR } from '../../domain/timesOfDay';
import { Notice } from '../common/Notice';

/** Says which day a session after midnight counts toward, and offers the late day boundary. */
export function LateSessionOffer({ session }) {
  const { t } = useTranslation();
  const { updateSession } = useActions();
  if (!session.completed || getSessionHour(session) >= LATE_DAY_START_HOUR) return null;

  if (session.dayStartHour === LATE_DAY_START_HOUR) {
    return <Notice icon="moon" message={t('sessionComplete.lateSession.counted')} />;
  }
  return (
    <Notice
      icon="moon"
      message={t('sessionComplete.lateSession.offer')}
      action={{
        label: t('sessionComplete.lateSession.accept'),
        onPress: () => updateSession(session.id, { dayStartHour: LATE_DAY_START_HOUR }),
      }}
    />
  );
}
