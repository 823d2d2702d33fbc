import { useTranslation } from 'react-i18next';

import { DayStrip } from './DayStrip';
import { Headline } from './Headline';
import { InsightCard } from './InsightCard';
import { TimeOfDayMeter } from './TimeOfDayMeter';
import { useFormatters } from '../../../context/LocaleContext';
import { useAppStore } from '../../../context/RuntimeContext';
import { getConsistency, getPlanAdherence } from '../../../domain/consistency';
import { containsDay } from '../../../domain/days';
import { computePercent, sumValues } from '../../../domain/numbers';
import { hasInsightData, listSessionsInRange } from '../../../domain/periods';
import { selectNow } from '../../../store/selectors';
import { BarChart } from '../../charts/BarChart';
import { Text } from '../../common/Text';
import { TitledCard } from '../../common/TitledCard';
import { usePeriodLabels } from '../usePeriodLabels';

function PeriodConsistency({ statistics, page, period }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { formatPeriodName } = usePeriodLabels(page);
  if (period.status === 'blank') return <Text color="secondaryText">{t('stats.emptyPeriod')}</Text>;

  const { percent, activeDayCount, dayCount, missedDayCount } = getConsistency(
    statistics,
    period,
    page.granularity,
  );
  const isUnbroken = activeDayCount > 0 && missedDayCount === 0;
  const unbrokenKey =
    period.status === 'running'
      ? 'stats.consistency.everyDaySoFar'
      : 'stats.consistency.noDayMissed';
  return (
    <>
      <Headline
        value={formatPercent(percent)}
        unit={formatPeriodName(period)}
        pill={isUnbroken && { tone: 'success', label: t(unbrokenKey) }}
      />
      <DayStrip statistics={statistics} range={period} />
      <Text variant="caption" color="secondaryText">
        {t(`stats.consistency.formulas.${page.granularity}`, {
          active: activeDayCount,
          count: dayCount,
        })}
      </Text>
    </>
  );
}

export function ConsistencyChart({ statistics, view: { page, selection } }) {
  const { formatPercent } = useFormatters();
  const { formatAxisLabel, formatPeriodName } = usePeriodLabels(page);
  const shownIndex = selection.selectedIndex ?? page.periods.length - 1;

  const columns = page.periods.map((period, periodIndex) => {
    const axisLabel = formatAxisLabel(period, periodIndex);
    if (period.status === 'blank') return { axisLabel, value: null };
    const consistency = getConsistency(statistics, period, page.granularity);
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
      <PeriodConsistency statistics={statistics} page={page} period={page.periods[shownIndex]} />
      <BarChart height={128} columns={columns} selection={selection} />
    </>
  );
}

function SlipInsight({ hasData, weakestSlot, weakestWeekdays }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();

  function getTexts() {
    if (weakestSlot) {
      const { dayIndex, timeOfDay, keptCount, totalCount } = weakestSlot;
      return {
        title: t(`stats.consistency.slips.${timeOfDay}`, {
          weekday: formatDay(dayIndex, 'weekday'),
        }),
        message: t('stats.consistency.slipCount', { kept: keptCount, total: totalCount }),
      };
    }
    if (weakestWeekdays.length > 0) {
      const [weekday, otherWeekday] = weakestWeekdays.map(({ dayIndex }) =>
        formatDay(dayIndex, 'weekday'),
      );
      return {
        title: t(`stats.consistency.slips.${otherWeekday ? 'twoDays' : 'day'}`, {
          weekday,
          otherWeekday,
        }),
        message: t('stats.consistency.daySlipCount', {
          kept: sumValues(weakestWeekdays.map(({ keptCount }) => keptCount)),
          total: sumValues(weakestWeekdays.map(({ totalCount }) => totalCount)),
        }),
      };
    }
    return {
      title: t('stats.consistency.noSlip.title'),
      message: t('stats.consistency.noSlip.message'),
    };
  }

  return <InsightCard hasData={hasData} {...getTexts()} />;
}

export function ConsistencyExtras({ statistics, page: { granularity, range } }) {
  const { t } = useTranslation();
  const brushingTimes = useAppStore((state) => state.plan.brushingTimes);
  const { times, ...slips } = getPlanAdherence(statistics, range, {
    brushingTimes,
    now: useAppStore(selectNow),
  });
  const undecidedText = containsDay(range, statistics.todayIndex)
    ? t('stats.consistency.notDue')
    : '–';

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
                : undecidedText
            }
            progress={computePercent(keptCount, totalCount) / 100}
          />
        ))}
      </TitledCard>
      <SlipInsight
        hasData={hasInsightData(statistics, range, listSessionsInRange(statistics, range))}
        {...slips}
      />
    </>
  );
}
