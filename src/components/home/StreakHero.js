import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../context/RuntimeContext';
import { isStreakAtRisk } from '../../domain/dayProgress';
import { getStreakGoal } from '../../domain/milestones';
import { getTimeOfDay } from '../../domain/timesOfDay';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectNow } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Flame } from '../artwork/Flame';
import { Mascot } from '../artwork/Mascot';
import { ProgressBar } from '../common/ProgressBar';
import { RollingNumber } from '../common/RollingNumber';
import { Text } from '../common/Text';

const LONG_STREAK_DAY_COUNT = 1000;

function RunningStreak({ currentStreak, isAtRisk }) {
  const { t } = useTranslation();
  const { goal, progress, yearCount } = getStreakGoal(currentStreak);

  function formatCaption() {
    if (isAtRisk) return t('home.streak.atRisk', { count: currentStreak });
    if (yearCount > 0) return t('home.streak.years', { count: yearCount });
    return t('home.streak.nextMilestone', { count: goal - currentStreak, milestone: goal });
  }

  return (
    <>
      <View
        accessible
        aria-label={t('common.streakCount', { count: currentStreak })}
        style={styles.count}
      >
        <Flame size={42} />
        <RollingNumber
          value={currentStreak}
          variant="display"
          size={currentStreak >= LONG_STREAK_DAY_COUNT ? 36 : 52}
        />
        <Text variant="heading" style={styles.unit}>
          {t('common.streakUnit', { count: currentStreak })}
        </Text>
      </View>
      <ProgressBar progress={progress} />
      <Text
        variant="caption"
        color={isAtRisk ? 'accentText' : 'secondaryText'}
        isBold={isAtRisk}
        style={styles.caption}
      >
        {formatCaption()}
      </Text>
    </>
  );
}

/** Replaces a streak of 0 with a first-day prompt, or with what the user has achieved. */
function Welcome({ statistics: { activeDayCount, longestStreak } }) {
  const { t } = useTranslation();
  const textKey = longestStreak > 0 ? 'home.welcomeBack' : 'home.firstDay';
  return (
    <>
      <Text role="heading" variant="title" numberOfLines={2} adjustsFontSizeToFit>
        {t(`${textKey}.title`)}
      </Text>
      <Text variant="secondary" color="secondaryText">
        {t(`${textKey}.message`, {
          count: activeDayCount,
          bestStreak: t('common.dayCount', { count: longestStreak }),
        })}
      </Text>
    </>
  );
}

export function StreakHero({ statistics, today }) {
  const { t } = useTranslation();
  const hour = useAppStore(selectNow).getHours();
  const { isNarrow } = useWindowSize();
  const { currentStreak } = statistics;
  const { isPlanDone, completedCount, isFlossDay } = today;
  const hasFlossGoal = useAppStore((state) => state.plan.flossGoal === 'daily');
  const doneKey = hasFlossGoal && !isFlossDay ? 'home.flossRemains' : 'home.allDone';

  return (
    <View style={styles.hero}>
      <View style={styles.texts}>
        <Text variant="secondary" color={isPlanDone ? 'successText' : 'secondaryText'} isBold>
          {t(isPlanDone ? doneKey : `home.greeting.${getTimeOfDay(hour)}`)}
        </Text>
        {currentStreak > 0 ? (
          <RunningStreak
            currentStreak={currentStreak}
            isAtRisk={isStreakAtRisk(statistics, hour)}
          />
        ) : (
          <Welcome statistics={statistics} />
        )}
      </View>
      <Mascot
        mood={isPlanDone ? 'cheer' : 'smile'}
        size={isNarrow ? 72 : 98}
        reactionKey={completedCount + Number(isFlossDay)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  unit: { alignSelf: 'flex-end', marginBottom: 7 },
  caption: { marginTop: 6 },
});
