import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useAppStore } from '../../context/RuntimeContext';
import { isMilestone } from '../../domain/achievements';
import { canFillNightBefore } from '../../domain/dayProgress';
import { getSessionDayIndex } from '../../domain/days';
import { getDaySummary } from '../../domain/statistics';
import { LATE_DAY_START_HOUR } from '../../domain/timesOfDay';
import { useFlossProgressFormatter } from '../../hooks/useFlossProgressFormatter';
import { useSessionMove } from '../../hooks/useSessionMove';
import { selectAchievementStates } from '../../store/achievementSelectors';
import { DayDot } from '../common/DayDot';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

function FlossQuestion({ session, statistics }) {
  const { t } = useTranslation();
  const { updateSession } = useActions();
  const formatFlossProgress = useFlossProgressFormatter();
  const { isFlossDay } = getDaySummary(statistics, getSessionDayIndex(session));

  if (isFlossDay && !session.flossed) {
    return (
      <ListRow
        leading={<DayDot kind="floss" status="done" size={40} />}
        title={t('sessionComplete.alreadyFlossed')}
      />
    );
  }
  return (
    <SwitchRow
      icon="floss"
      tone="floss"
      title={t('sessionComplete.flossQuestion')}
      subtitle={session.flossed ? formatFlossProgress() : t('sessionComplete.flossTip')}
      isOn={session.flossed}
      onChange={(flossed) => updateSession(session.id, { flossed })}
    />
  );
}

/** The floss switch of a session that was just saved, and the offer to count it toward last night. */
export function SessionQuestions({ session, statistics }) {
  const { t } = useTranslation();
  const moveSession = useSessionMove(session);
  const hasNewMilestone = useAppStore(selectAchievementStates).some(
    (achievement) => isMilestone(achievement) && achievement.isUnseen,
  );
  // Decided once, so that the switch stays after it has moved the session.
  const [isMoveOffered] = useState(!hasNewMilestone && canFillNightBefore(statistics, session));

  return (
    <ListGroup>
      <FlossQuestion session={session} statistics={statistics} />
      {isMoveOffered && (
        <SwitchRow
          icon="moon"
          title={t('sessionComplete.countTowardLastNight')}
          isOn={session.dayStartHour === LATE_DAY_START_HOUR}
          onChange={moveSession}
        />
      )}
    </ListGroup>
  );
}
