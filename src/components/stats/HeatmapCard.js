import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StatCard } from './StatCard';
import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { listWeekStartIndexes, summarizePastYear } from '../../domain/activity';
import { DAYS_PER_WEEK, getMonthStartIndex, listRecentDayIndexes } from '../../domain/days';
import { spacing } from '../../styles/layout';
import { HeatmapGrid } from '../charts/HeatmapGrid';
import { EdgeFade } from '../common/EdgeFade';
import { Text } from '../common/Text';

const WEEK_COUNT = 53;
const CELL_PITCH = 18;
const MONTH_ROW_HEIGHT = 20;

function Caption({ style, children }) {
  return (
    <Text variant="caption" color="secondaryText" style={style}>
      {children}
    </Text>
  );
}

/** Labels the week that contains the first day of each month. */
function MonthLabels({ statistics }) {
  const { formatDay } = useFormatters();
  return listWeekStartIndexes(statistics, WEEK_COUNT).map((weekStartIndex, weekIndex) => {
    const lastDayIndex = Math.min(weekStartIndex + DAYS_PER_WEEK - 1, statistics.todayIndex);
    if (getMonthStartIndex(lastDayIndex) < weekStartIndex) return null;
    return (
      <Caption key={weekStartIndex} style={[styles.monthLabel, { left: weekIndex * CELL_PITCH }]}>
        {formatDay(lastDayIndex, 'shortMonth')}
      </Caption>
    );
  });
}

function Legend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <Caption style={styles.legendTitle}>{t('stats.heatmap.legend')}</Caption>
      {colors.heatmap.map((color, level) => (
        <View key={color} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Caption>{level === colors.heatmap.length - 1 ? `${level}+` : level}</Caption>
        </View>
      ))}
    </View>
  );
}

export function HeatmapCard({ statistics }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const scrollRef = useRef(null);

  return (
    <StatCard statId="heatmap">
      <Text variant="secondary" color="secondaryText">
        {t('stats.heatmap.summary', { count: summarizePastYear(statistics).activeDayCount })}
      </Text>
      <MaxFontScaleContext value={1}>
        <View aria-hidden style={styles.chart}>
          <View style={styles.weekdays}>
            {listRecentDayIndexes(statistics.currentWeek.lastDayIndex, DAYS_PER_WEEK).map(
              (dayIndex) => (
                <Caption key={dayIndex} style={styles.weekday}>
                  {formatDay(dayIndex, 'narrowWeekday')}
                </Caption>
              ),
            )}
          </View>
          <View style={styles.viewport}>
            <ScrollView
              ref={scrollRef}
              horizontal

              contentContainerStyle={styles.grid}
              onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
            >
              <MonthLabels statistics={statistics} />
              <HeatmapGrid statistics={statistics} weekCount={WEEK_COUNT} cellPitch={CELL_PITCH} />
            </ScrollView>
            <EdgeFade edge="left" color="card" />
          </View>
        </View>
      </MaxFontScaleContext>
      <Legend />
    </StatCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  viewport: { flex: 1 },
  weekdays: { paddingTop: MONTH_ROW_HEIGHT },
  weekday: { fontSize: 11, lineHeight: CELL_PITCH },
  // The right padding leaves space for a month label over the last column.
  grid: { paddingTop: MONTH_ROW_HEIGHT, paddingRight: spacing.md, paddingBottom: 6 },
  monthLabel: { position: 'absolute', top: 0 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendTitle: { flex: 1 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
