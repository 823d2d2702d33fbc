import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { computePercent } from '../../domain/numbers';
import { spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { Card } from '../common/Card';
import { CountFigure } from '../common/CountFigure';
import { FigureRow } from '../common/Figure';
import { MeterRow } from '../common/MeterRow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Wordmark } from '../common/Wordmark';

function DaysMeter({ days: { part, total }, ...meterProps }) {
  const { t } = useTranslation();
  return (
    <MeterRow
      value={t('common.daysOfTotal', { part, count: total })}
      progress={computePercent(part, total) / 100}
      {...meterProps}
    />
  );
}

/** Describes a `summary` from getPeriodSummary. `children` picture its days. */
export function SummaryCard({ periodName, summary, highlightId, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { activeDayCount, brushed } = summary;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.titles}>
          <Text variant="secondary" color="secondaryText" isBold>
            {periodName}
          </Text>
          <View style={styles.dayCount}>
            <Text variant="display">{formatNumber(activeDayCount)}</Text>
            <Text isBold>{t('summary.brushedUnit', { count: brushed.total })}</Text>
          </View>
          {highlightId && (
            <Pill
              tone={highlightId === 'perfect' ? 'success' : 'floss'}
              label={t(`summary.highlights.${highlightId}`)}
            />
          )}
        </View>
        <Mascot mood={activeDayCount > 0 ? 'cheer' : 'sleep'} size={76} isStill />
      </View>
      {children}
      <FigureRow>
        <CountFigure count={summary.sessionCount} unitKey="stats.sessionsUnit" />
        <CountFigure count={summary.minuteCount} unitKey="stats.minutesUnit" />
        <CountFigure count={summary.bestStreak} unitKey="stats.bestStreakUnit" />
      </FigureRow>
      <DaysMeter
        icon="repeat"
        tone="success"
        color="success"
        title={t('summary.twiceADay')}
        days={summary.twice}
      />
      <DaysMeter
        icon="floss"
        tone="floss"
        color="floss"
        title={t('history.flossed')}
        days={summary.flossed}
      />
      <View aria-hidden style={styles.signature}>
        <Wordmark size={18} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1, alignItems: 'flex-start' },
  dayCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    maxWidth: '100%',
  },
  signature: { alignItems: 'center' },
});
