import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Confetti } from '../../components/common/Confetti';
import { Screen } from '../../components/common/Screen';
import { ClosingTip } from '../../components/timer/ClosingTip';
import { ResultHero } from '../../components/timer/ResultHero';
import { SessionFigures } from '../../components/timer/SessionFigures';
import { SessionQuestions } from '../../components/timer/SessionQuestions';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { AREA_COUNT } from '../../domain/areas';
import { getSessionHeadline } from '../../domain/sessionHeadline';
import { useSession } from '../../hooks/useSession';
import { selectNow, selectStatistics } from '../../store/selectors';

function SessionHero({ session, statistics }) {
  const { t } = useTranslation();
  const { formatCompletionThreshold } = useFormatters();
  const brushingTimes = useAppStore((state) => state.plan.brushingTimes);
  const { id, nextTimeOfDay } = getSessionHeadline(session, {
    statistics,
    brushingTimes,
    now: useAppStore(selectNow),
  });

  function getMessageKey() {
    if (!session.completed) return 'incomplete';
    if (nextTimeOfDay) return `next.${nextTimeOfDay}`;
    return session.areasDone === AREA_COUNT ? 'allAreas' : 'mostAreas';
  }

  return (
    <ResultHero
      unfinishedAreaIds={session.unfinishedAreaIds}
      mood={session.completed ? 'cheer' : 'smile'}
      title={t(`sessionComplete.headlines.${id}`, { streak: statistics.currentStreak })}
      message={t(`sessionComplete.messages.${getMessageKey()}`, {
        threshold: formatCompletionThreshold(session.targetSec),
      })}
    />
  );
}

export function SessionCompleteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const session = useSession(route.params.sessionId);
  const statistics = useAppStore(selectStatistics);
  const isChild = useAppStore((state) => state.plan.ageBand === 'child');
  const { durationSec, unfinishedAreaIds } = session;

  return (
    <Screen
      kind="full"
      backdrop={isChild && session.completed && <Confetti />}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <SessionHero session={session} statistics={statistics} />
      <SessionFigures
        durationSec={durationSec}
        unfinishedAreaIds={unfinishedAreaIds}
        streak={statistics.currentStreak}
      />
      <SessionQuestions session={session} statistics={statistics} />
      <ClosingTip unfinishedAreaIds={unfinishedAreaIds} />
    </Screen>
  );
}
