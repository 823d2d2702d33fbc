import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { BADGE_FAMILIES } from '../../domain/badges';
import { isPerfectMonth } from '../../domain/summary';
import { selectStatistics } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Badge } from '../artwork/badge/Badge';
import { FigureRow } from '../common/Figure';
import { Pill } from '../common/Pill';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';
import { TitledCard } from '../common/TitledCard';
import { Touchable } from '../common/Touchable';
import { PagedContent } from '../stats/PagedContent';
import { usePeriodView } from '../stats/usePeriodView';

const RING_SIZE = 42;

function MonthBadge({ month }) {
  const { t } = useTranslation();
  const { formatDayTitle, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { firstDayIndex, activeDayCount, dayCount, status } = month;
  const resultText = isPerfectMonth(month)
    ? t('achievements.names.perfectMonth')
    : t('common.dayCount', { count: activeDayCount });

  return (
    <Touchable
      label={`${formatDayTitle(firstDayIndex, 'monthYear')}, ${resultText}`}
      accessibilityHint={t('summary.openHint')}
      disabled={status === 'blank'}
      onPress={() => navigation.navigate('MonthSummary', { monthStartIndex: firstDayIndex })}
      style={styles.month}
    >
      <View style={styles.badge}>
        {isPerfectMonth(month) ? (
          <Badge family="perfectMonth" tier={2} size={RING_SIZE * 1.3} />
        ) : (
          <ProgressRing
            progress={activeDayCount / dayCount}
            size={RING_SIZE}
            strokeWidth={4}
            color="success"
          >
            {status !== 'blank' && (
              <Text variant="secondary" isBold>
                {formatNumber(activeDayCount)}
              </Text>
            )}
          </ProgressRing>
        )}
      </View>
      <Text variant="caption" color="secondaryText" isBold maxFontSizeMultiplier={1.2}>
        {formatDayTitle(firstDayIndex, 'shortMonth')}
      </Text>
    </Touchable>
  );
}

/** The active days of each month, with the Perfect Month badge on each perfect one. */
export function MonthBadges() {
  const { t } = useTranslation();
  const statistics = useAppStore(selectStatistics);
  const view = usePeriodView(statistics, { granularity: 'monthly' });
  const perfectCount = BADGE_FAMILIES.perfectMonth.getCount(statistics);
  const title = t('achievements.months.title');

  return (
    <TitledCard
      title={title}
      accessory={
        perfectCount > 0 && (
          <Pill
            tone="success"
            label={t('achievements.months.perfectCount', { count: perfectCount })}
          />
        )
      }
    >
      <Text variant="caption" color="secondaryText" style={styles.caption}>
        {t('achievements.months.caption')}
      </Text>
      <PagedContent name={title} view={view}>
        <FigureRow>
          {view.page.periods.map((month) => (
            <MonthBadge key={month.firstDayIndex} month={month} />
          ))}
        </FigureRow>
      </PagedContent>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -spacing.md },
  month: { flex: 1, alignItems: 'center' },
  badge: { height: 52, justifyContent: 'center' },
});
