import { useTranslation } from 'react-i18next';

import { Headline } from './Headline';
import { InsightCard } from './InsightCard';
import { TimeOfDayMeter } from './TimeOfDayMeter';
import { useFormatters } from '../../../context/LocaleContext';
import { hasInsightData, listSessionsInRange } from '../../../domain/periods';
import { getTimeOfDayPattern } from '../../../domain/timeOfDayPattern';
import { BarChart } from '../../charts/BarChart';
import { Text } from '../../common/Text';
import { TitledCard } from '../../common/TitledCard';

const LABELLED_HOUR_STEP = 6;

export function TimeOfDayChart({ statistics, view: { page, selection } }) {
  const { t } = useTranslation();
  const { formatHour, formatHourSpan, formatNumber } = useFormatters();
  const { hours, peak } = getTimeOfDayPattern(listSessionsInRange(statistics, page.range));
  const selectedHour = hours[selection?.selectedIndex];
  const { hour, sessionCount } = selectedHour ?? peak;

  const columns = hours.map((entry) => ({
    axisLabel: entry.hour % LABELLED_HOUR_STEP === 0 ? formatHour(entry.hour) : null,
    value: entry.sessionCount,
    color: !selectedHour || entry === selectedHour ? entry.timeOfDay : 'outline',
    summary:
      entry.sessionCount > 0 &&
      `${formatHourSpan(entry.hour)}: ${t('common.sessionCount', { count: entry.sessionCount })}`,
  }));

  return (
    <>
      {sessionCount > 0 ? (
        <Headline
          value={formatNumber(sessionCount)}
          unit={t('stats.timeOfDay.hourUnit', { count: sessionCount, span: formatHourSpan(hour) })}
        />
      ) : (
        <Text color="secondaryText">{t('stats.emptyPeriod')}</Text>
      )}
      <BarChart
        height={128}
        yTicks={[0, Math.max(peak.sessionCount, 2)].map((value) => ({
          value,
          label: formatNumber(value),
        }))}
        columns={columns}
        selection={selection}
      />
    </>
  );
}

export function TimeOfDayExtras({ statistics, page: { range } }) {
  const { t } = useTranslation();
  const { formatHourSpan, formatPercent, formatTime } = useFormatters();
  const { completedSessions, hours, peak, shares } = getTimeOfDayPattern(
    listSessionsInRange(statistics, range),
  );

  const peakSpans = hours
    .filter(({ sessionCount }) => sessionCount === peak.sessionCount)
    .map(({ hour }) => formatHourSpan(hour));

  function formatShare({ percent, medianMinuteOfDay }) {
    if (medianMinuteOfDay === null) return formatPercent(percent);
    return t('stats.timeOfDay.share', {
      percent: formatPercent(percent),
      time: formatTime(medianMinuteOfDay),
    });
  }

  return (
    <>
      <TitledCard title={t('stats.timeOfDay.sharesTitle')}>
        {shares.map((share) => (
          <TimeOfDayMeter
            key={share.timeOfDay}
            timeOfDay={share.timeOfDay}
            value={formatShare(share)}
            progress={share.percent / 100}
          />
        ))}
      </TitledCard>
      <InsightCard
        hasData={hasInsightData(statistics, range, completedSessions)}
        title={
          peakSpans.length === 1
            ? t('stats.timeOfDay.pattern', { span: peakSpans[0] })
            : t('stats.timeOfDay.tiedPattern', {
                span: peakSpans.slice(0, -1).join(', '),
                otherSpan: peakSpans.at(-1),
              })
        }
        message={t('common.sessionsOfTotal', {
          part: peak.sessionCount * peakSpans.length,
          count: completedSessions.length,
        })}
      />
    </>
  );
}
