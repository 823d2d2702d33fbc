import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { formatIsoDate } from '../../domain/days';
import { findStreakGap } from '../../domain/streaks';
import { useQuickLogging } from '../../hooks/useQuickLogging';
import { spacing } from '../../styles/layout';
import { Flame } from '../artwork/Flame';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';

/** Offers to add the one or two missed days that ended a streak, until the user dismisses it. */
export function StreakGapCard({ statistics }) {
  const { t } = useTranslation();
  const { formatDay, formatDayTitle } = useFormatters();
  const { updateInstallation } = useActions();
  const { logBrushing } = useQuickLogging();
  const [timeOfDay] = useAppStore((state) => state.plan.brushingTimes);
  const dismissedGapDate = useAppStore((state) => state.installation.dismissedGapDate);
  const gap = findStreakGap(statistics);
  if (!gap) return null;
  const gapDate = formatIsoDate(gap.missedDayIndexes[0]);
  if (gapDate === dismissedGapDate) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Flame size={38} />}
        title={t('home.gap.title', { count: gap.endedRun.dayCount })}
        subtitle={t('home.gap.message')}
      />
      <View style={styles.buttons}>
        {gap.missedDayIndexes.map((dayIndex) => (
          <Chip
            key={dayIndex}
            icon="add"
            title={formatDayTitle(dayIndex, 'weekday')}
            label={t('home.gap.add', { weekday: formatDay(dayIndex, 'weekday') })}
            onPress={() => logBrushing({ dayIndex, timeOfDay })}
          />
        ))}
        <Chip
          variant="plain"
          title={t('home.gap.dismiss')}
          onPress={() => updateInstallation({ dismissedGapDate: gapDate })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
