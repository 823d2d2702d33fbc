import { useTranslation } from 'react-i18next';

import { CountTile, StatTile } from './StatTile';
import { useFormatters } from '../../../context/LocaleContext';
import { getConsistency } from '../../../domain/consistency';
import { summarizeDurations } from '../../../domain/durations';
import { getFlossRate } from '../../../domain/flossRate';
import { getPeriodPage, listSessionsInRange } from '../../../domain/periods';
import { getTimeOfDayPattern } from '../../../domain/timeOfDayPattern';
import { StatTeaser } from '../../artwork/StatTeaser';
import { MiniBars } from '../../charts/MiniBars';
import { Icon } from '../../common/Icon';
import { ProgressRing } from '../../common/ProgressRing';

const NO_VALUE = '–';

function TileRing({ icon, ...ringProps }) {
  return (
    <ProgressRing {...ringProps} size={36} strokeWidth={5}>
      <Icon name={icon} size={14} color="accentText" />
    </ProgressRing>
  );
}

function getRecentWeeks(statistics) {
  return getPeriodPage(statistics, { granularity: 'weekly' });
}

export function LockedTile({ statId }) {
  const { t } = useTranslation();
  return (
    <StatTile statId={statId} value={t('common.pro')} caption={t('stats.locked')}>
      <StatTeaser statId={statId} width={52} />
    </StatTile>
  );
}

export function ConsistencyTile({ statId, statistics }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { percent, attainablePercent } = getConsistency(
    statistics,
    statistics.currentWeek,
    'weekly',
  );
  return (
    <StatTile statId={statId} value={formatPercent(percent)} caption={t('stats.thisWeek')}>
      <TileRing
        progress={percent / 100}
        hollowProgress={attainablePercent / 100}
        icon="calendar-clear"
      />
    </StatTile>
  );
}

export function TimeOfDayTile({ statId, statistics }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { shares, completedSessions } = getTimeOfDayPattern(
    listSessionsInRange(statistics, getRecentWeeks(statistics).range),
  );
  if (completedSessions.length === 0)
    return <StatTile statId={statId} value={NO_VALUE} caption={t('stats.noSessions')} />;

  const [largestShare] = [...shares].sort((first, second) => second.percent - first.percent);
  return (
    <StatTile
      statId={statId}
      value={formatPercent(largestShare.percent)}
      caption={t(`timesOfDay.${largestShare.timeOfDay}`)}
    >
      <MiniBars
        barWidth={12}
        bars={shares.map((share) => ({ value: share.percent, color: share.timeOfDay }))}
      />
    </StatTile>
  );
}

export function FlossingTile({ statId, statistics }) {
  const percents = getRecentWeeks(statistics)
    .periods.filter((week) => week.status === 'whole')
    .map((week) => getFlossRate(statistics, week).percent);
  return (
    <CountTile
      statId={statId}
      count={statistics.currentFlossStreak}
      unitKey="stats.flossing.currentStreak"
    >
      <MiniBars barWidth={4.5} bars={percents.map((value) => ({ value, color: 'floss' }))} />
    </CountTile>
  );
}

export function AverageDurationTile({ statId, statistics }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const durations = summarizeDurations(
    listSessionsInRange(statistics, getRecentWeeks(statistics).range),
  );
  if (!durations)
    return <StatTile statId={statId} value={NO_VALUE} caption={t('stats.noSessions')} />;

  const { averageSec, targetSec } = durations;
  return (
    <StatTile
      statId={statId}
      value={formatDuration(averageSec)}
      caption={t('stats.averageDuration.target', { duration: formatDuration(targetSec) })}
    >
      <TileRing progress={averageSec / targetSec} icon="timer" />
    </StatTile>
  );
}
