import { useTranslation } from 'react-i18next';

import { getFlossRate } from '../../../domain/flossRate';
import { TrendChart } from '../../charts/TrendChart';
import { CountFigure } from '../../common/CountFigure';
import { FigureRow } from '../../common/Figure';
import { Text } from '../../common/Text';
import { TitledCard } from '../../common/TitledCard';
import { usePeriodLabels } from '../usePeriodLabels';
import { YearGrid } from '../YearGrid';

export function FlossingChart({ statistics, view: { page, selection } }) {
  const { t } = useTranslation();
  const { formatAxisLabel, formatPeriodName } = usePeriodLabels(page);

  const columns = page.periods.map((period, periodIndex) => {
    const { percent, flossDayCount, dayCount } = getFlossRate(statistics, period);
    const summaryKey =
      period.status === 'running' ? 'stats.flossing.runningRate' : 'stats.flossing.rate';
    return {
      axisLabel: formatAxisLabel(period, periodIndex),
      value: percent,
      isUnfinished: period.status !== 'whole',
      summary:
        percent !== null &&
        t(summaryKey, { period: formatPeriodName(period), part: flossDayCount, count: dayCount }),
    };
  });
  const shownColumn =
    columns[selection?.selectedIndex] ?? columns.findLast((column) => column.summary);

  return (
    <>
      <FigureRow>
        <CountFigure count={statistics.currentFlossStreak} unitKey="stats.flossing.currentStreak" />
        <CountFigure count={statistics.longestFlossStreak} unitKey="stats.bestStreakUnit" />
        <CountFigure count={statistics.flossDayCount} unitKey="stats.flossing.totalUnit" />
      </FigureRow>
      <TrendChart height={120} color="floss" columns={columns} selection={selection} />
      <Text variant="secondary" color="flossText" isBold isCentered>
        {shownColumn?.summary ?? t('stats.flossing.empty')}
      </Text>
    </>
  );
}

export function FlossingExtras({ statistics }) {
  const { t } = useTranslation();
  const title = t('stats.flossing.year');
  return (
    <TitledCard title={title}>
      <YearGrid statistics={statistics} kind="floss" name={title} />
    </TitledCard>
  );
}
