import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AchievementBadge } from './AchievementBadge';
import { useAchievementTexts } from './useAchievementTexts';
import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { isMilestone } from '../../domain/achievements';
import { selectTodayIndex } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function AchievementCell({ achievement, columnCount }) {
  const { t } = useTranslation();
  const { formatDay, formatShortDay } = useFormatters();
  const navigation = useNavigation();
  const todayIndex = useAppStore(selectTodayIndex);
  const getAchievementTexts = useAchievementTexts();
  const { name, remainingText } = getAchievementTexts(achievement);
  const { count, goal, isUnlocked, unlockDayIndexes } = achievement;
  const timesText =
    unlockDayIndexes.length > 1 &&
    t('achievements.timesReached', { count: unlockDayIndexes.length });
  const statusParts = isUnlocked
    ? [t('achievements.unlockedOn', { date: formatDay(unlockDayIndexes[0]) }), timesText]
    : [t('achievements.locked'), remainingText];

  return (
    <Touchable
      label={[name, ...statusParts].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AchievementDetail', { achievementId: achievement.id })}
      style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
    >
      <AchievementBadge achievement={achievement} size={columnCount > 3 ? 70 : 88} />
      {/* The ribbon of a milestone already shows its length. */}
      {!isMilestone(achievement) && (
        <Text variant="caption" isBold isCentered size={13}>
          {name}
        </Text>
      )}
      <Text variant="caption" color="secondaryText" isCentered>
        {isUnlocked
          ? timesText || formatShortDay(unlockDayIndexes[0], todayIndex)
          : t('common.fraction', { part: count, total: goal })}
      </Text>
      {!isUnlocked && (
        <ProgressBar progress={count / goal} height={6} color="accent" style={styles.progress} />
      )}
    </Touchable>
  );
}

/** The badges of `achievements`, each of which opens its detail. */
export function AchievementGrid({ achievements, columnCount }) {
  return (
    <MaxFontScaleContext value={1.2}>
      <View style={styles.grid}>
        {achievements.map((achievement) => (
          <AchievementCell
            key={achievement.id}
            achievement={achievement}
            columnCount={columnCount}
          />
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.sm,
  },
  cell: { alignItems: 'center', gap: 2 },
  progress: { width: 54, marginTop: 2 },
});
