import { useTranslation } from 'react-i18next';

import { DayStrip } from './DayStrip';
import { Headline } from './Headline';
import { InsightCard } from './InsightCard';
import { TimeOfDayMeter } from './TimeOfDayMeter';
import { useFormatters } from '../../../context/LocaleContext';
import { useAppStore } from '../../../context/RuntimeContext';
import { getConsistency, getPlanAdherence } from '../../../domain/consistency';
import { computePercent } from '../../../domain/numbers';
import { hasInsightData, listSessionsInRange } from '../../../domain/periods';
import { selectNow } from '../../../store/selectors';
import { BarChart } from '../../charts/BarChart';
import { Text } from '../../common/Text';
import { TitledCard } from '../../common/TitledCard';
import { usePeriodLabels } from '../usePeriodLabels';

export function ConsistencyChart({ statistics, view: { page, selection } }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { formatAxisLabel, formatPeriodName } = usePeriodLabels(page);
  const consistencies = page.periods.map((period) =>
    getConsistency(statistics, period, page.granularity),
  );
  const shownIndex = selection.selectedIndex ?? page.periods.length - 1;
  const shownPeriod = page.periods[shownIndex];
  const { percent, activeDayCount, dayCount, missedDayCount } = consistencies[shownIndex];
  const isUnbroken = activeDayCount > 0 && missedDayCount === 0;

  const columns = page.periods.map((period, periodIndex) => {
    const axisLabel = formatAxisLabel(period, periodIndex);
    if (period.status === 'blank') return { axisLabel, value: null };
    const consistency = consistencies[periodIndex];
    const valueLabel = formatPercent(consistency.percent);
    return {
      axisLabel,
      value: consistency.percent,
      outlineValue: period.status === 'whole' ? 0 : consistency.attainablePercent,
      color: periodIndex === shownIndex ? 'success' : 'mutedSuccessBar',
      valueLabel,
      summary: `${formatPeriodName(period)}: ${valueLabel}`,
    };
  });

  return (
    <>
      <Headline
        value={formatPercent(percent)}
        unit={formatPeriodName(shownPeriod)}
        pill={
          isUnbroken && {
            tone: 'success',
            label: t(
              shownPeriod.status === 'running'
                ? 'stats.consistency.everyDaySoFar'
                : 'stats.consistency.noDayMissed',
            ),
          }
        }
      />
      <DayStrip statistics={statistics} range={shownPeriod} />
      <Text variant="caption" color="secondaryText">
        {t(`stats.consistency.formulas.${page.granularity}`, {
          active: activeDayCount,
          count: dayCount,
        })}
      </Text>
      <BarChart height={128} columns={columns} selection={selection} />
    </>
  );
}

export function ConsistencyExtras({ statistics, page: { granularity, range } }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const brushingTimes = useAppStore((state) => state.plan.brushingTimes);
  const { times, weakestSlot } = getPlanAdherence(statistics, range, {
    brushingTimes,
    now: useAppStore(selectNow),
  });
  const insight = weakestSlot
    ? {
        title: t(`stats.consistency.slips.${weakestSlot.timeOfDay}`, {
          weekday: formatDay(weakestSlot.dayIndex, 'weekday'),
        }),
        message: t('stats.consistency.slipCount', {
          kept: weakestSlot.keptCount,
          total: weakestSlot.totalCount,
        }),
      }
    : {
        title: t('stats.consistency.noSlip.title'),
        message: t('stats.consistency.noSlip.message'),
      };

  return (
    <>
      <TitledCard title={t(`stats.consistency.planTitles.${granularity}`)}>
        {times.map(({ timeOfDay, keptCount, totalCount }) => (
          <TimeOfDayMeter
            key={timeOfDay}
            timeOfDay={timeOfDay}
            value={
              totalCount > 0
                ? t('common.daysOfTotal', { part: keptCount, count: totalCount })
                : t('stats.consistency.notDue')
            }
            progress={computePercent(keptCount, totalCount) / 100}
          />
        ))}
      </TitledCard>
      <InsightCard
        hasData={hasInsightData(statistics, range, listSessionsInRange(statistics, range))}
        {...insight}
      />
    </>
  );
}
