import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AchievementShareButton } from '../../components/achievements/AchievementShareButton';
import { Celebration } from '../../components/achievements/Celebration';
import { useCelebration } from '../../components/achievements/useCelebration';
import { Button } from '../../components/common/Button';
import { Confetti } from '../../components/common/Confetti';
import { Screen } from '../../components/common/Screen';
import { ClosingTip } from '../../components/timer/ClosingTip';
import { ResultHero } from '../../components/timer/ResultHero';
import { SessionFigures } from '../../components/timer/SessionFigures';
import { SessionQuestions } from '../../components/timer/SessionQuestions';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { AREA_COUNT } from '../../domain/areas';
import { getSessionHeadline } from '../../domain/sessionHeadline';
import { useSession } from '../../hooks/useSession';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectNow, selectStatistics } from '../../store/selectors';
import { spacing } from '../../styles/layout';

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

/** The result of a saved timer session. It is also the celebration of what that session unlocked. */
export function SessionCompleteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const session = useSession(route.params.sessionId);
  const statistics = useAppStore(selectStatistics);
  const isChild = useAppStore((state) => state.plan.ageBand === 'child');
  const { isShort } = useWindowSize();
  const { markAchievementsSeen } = useActions();
  const celebration = useCelebration();
  const { achievements, selected } = celebration;
  const { completed, durationSec, unfinishedAreaIds } = session;

  function returnHome() {
    navigation.popTo('Tabs', { screen: 'Home' });
    markAchievementsSeen();
  }

  return (
    <Screen
      kind="full"
      backdrop={(selected || (isChild && completed)) && <Confetti key={achievements.length} />}
      footer={
        <View style={styles.buttons}>
          {selected && (
            <AchievementShareButton
              achievement={selected}
              variant="secondary"
              style={styles.button}
            />
          )}
          <Button label={t('common.done')} onPress={returnHome} style={styles.button} />
        </View>
      }
    >
      {selected ? (
        <Celebration celebration={celebration} isCompact={isShort} />
      ) : (
        <SessionHero session={session} statistics={statistics} />
      )}
      <SessionFigures
        durationSec={durationSec}
        unfinishedAreaIds={unfinishedAreaIds}
        streak={statistics.currentStreak}
      />
      <SessionQuestions session={session} statistics={statistics} />
      {!selected && <ClosingTip unfinishedAreaIds={unfinishedAreaIds} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
