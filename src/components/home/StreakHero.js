import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StreakCount } from './StreakCount';
import { useAppStore } from '../../context/RuntimeContext';
import { getNextMilestone } from '../../domain/milestones';
import { getTimeOfDay } from '../../domain/timesOfDay';
import { getStreakStatus } from '../../domain/todayStatus';
import { selectHour } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

export function StreakHero({ statistics, today }) {
  const { t } = useTranslation();
  const hour = useAppStore(selectHour);
  const { currentStreak } = statistics;
  const status = getStreakStatus(statistics, today, hour);
  const isAllDone = status === 'allDone';
  const milestone = getNextMilestone(currentStreak);

  function getCaption() {
    if (currentStreak === 0) return t(`home.streak.${status}`);
    if (!milestone) return t('home.streak.beyondMilestones');
    return t('home.streak.nextMilestone', { count: milestone - currentStreak, milestone });
  }

  return (
    <>
      <View style={styles.hero}>
        <View style={styles.streak}>
          <Text variant="secondary" color={isAllDone ? 'successText' : 'secondaryText'} isBold>
            {t(isAllDone ? 'home.allDone' : `home.greeting.${getTimeOfDay(hour)}`)}
          </Text>
          <StreakCount streak={currentStreak} />
          <ProgressBar progress={milestone ? currentStreak / milestone : 1} />
          <Text variant="caption" color="secondaryText" style={styles.caption}>
            {getCaption()}
          </Text>
        </View>
        <Mascot mood={isAllDone ? 'cheer' : 'smile'} size={98} />
      </View>
      {status === 'atRisk' && (
        <Notice icon="hourglass" message={t('home.streak.atRisk', { count: currentStreak })} />
      )}
      {status === 'firstDay' && <Notice icon="sparkles" message={t('home.firstDayHint')} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  streak: { flex: 1 },
  caption: { marginTop: 6 },
});
