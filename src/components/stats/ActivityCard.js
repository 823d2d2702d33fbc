import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityTotals } from './ActivityTotals';
import { PagedContent } from './PagedContent';
import { StatCard } from './StatCard';
import { usePeriodLabels } from './usePeriodLabels';
import { usePeriodView } from './usePeriodView';
import { useAppStore } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { GRANULARITIES } from '../../domain/periods';
import { selectTodayIndex } from '../../store/selectors';
import { shapes, spacing } from '../../styles/layout';
import { BarChart } from '../charts/BarChart';
import { CountFigure } from '../common/CountFigure';
import { FadeIn } from '../common/FadeIn';
import { FigureRow } from '../common/Figure';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

function ActivityChart({ view: { page, selection } }) {
  const { t } = useTranslation();
  const { formatAxisLabel, formatPeriodName } = usePeriodLabels(page);
  const plannedCount = useAppStore((state) => state.plan.brushingTimes.length);
  const todayIndex = useAppStore(selectTodayIndex);
  const highlightedIndex =
    selection.selectedIndex ?? page.periods.findIndex(({ status }) => status === 'running');

  const columns = page.periods.map((period, periodIndex) => {
    const { sessionCount, status, dayCount } = period;
    const axisLabel = formatAxisLabel(period, periodIndex);
    if (status === 'blank' && sessionCount === 0) return { axisLabel, value: null };
    const attainableCount =
      sessionCount + plannedCount * Math.max(period.lastDayIndex - todayIndex, 0);
    return {
      axisLabel,
      value: sessionCount,
      outlineValue: status === 'whole' ? 0 : Math.max(plannedCount * dayCount, attainableCount),
      color: periodIndex === highlightedIndex ? 'accent' : 'mutedBar',
      valueLabel: String(sessionCount),
      summary: `${formatPeriodName(period)}: ${t('common.sessionCount', { count: sessionCount })}`,
    };
  });
  return <BarChart height={136} columns={columns} selection={selection} />;
}

function PeriodDetail({ page, period }) {
  const { colors } = useTheme();
  const { formatPeriodName } = usePeriodLabels(page);
  return (
    <FadeIn style={[styles.detail, { backgroundColor: colors.panel }]}>
      <Text variant="secondary" color="accentText" isBold isCentered>
        {formatPeriodName(period)}
      </Text>
      <FigureRow>
        <CountFigure count={period.sessionCount} unitKey="stats.sessionsUnit" />
        <CountFigure count={Math.round(period.durationSec / 60)} unitKey="stats.minutesUnit" />
        <CountFigure count={period.flossDayCount} unitKey="stats.flossDaysUnit" />
      </FigureRow>
    </FadeIn>
  );
}

export function ActivityCard({ statistics }) {
  const { t } = useTranslation();
  const view = usePeriodView(statistics, { granularity: 'daily' });
  const { page, selection } = view;
  const selectedPeriod = page.periods[selection.selectedIndex];
  const title = t('stats.activity.title');

  return (
    <StatCard statId="activity">
      <SegmentedControl
        label={title}
        options={GRANULARITIES.map((value) => ({
          value,
          label: t(`stats.activity.${value}.name`),
        }))}
        value={page.granularity}
        onChange={view.setGranularity}
      />
      <ActivityTotals statistics={statistics} page={page} />
      <PagedContent name={title} view={view}>
        <ActivityChart view={view} />
        {selectedPeriod && <PeriodDetail page={page} period={selectedPeriod} />}
      </PagedContent>
    </StatCard>
  );
}

const styles = StyleSheet.create({
  detail: { ...shapes.button, gap: spacing.xs, marginTop: spacing.md, padding: spacing.md },
});
