import { useTranslation } from 'react-i18next';

import { CountTile, StatTile } from './StatTile';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getAverageDurationSec, listActivityBars } from '../../domain/activity';
import { getTimeOfDayPattern } from '../../domain/timesOfDay';
import { StatTeaser } from '../artwork/StatTeaser';
import { MiniBars } from '../charts/MiniBars';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';

const NO_VALUE = '–';

function TileRing({ progress, icon }) {
  return (
    <ProgressRing progress={progress} size={36} strokeWidth={5}>
      <Icon name={icon} size={17} color="accentText" />
    </ProgressRing>
  );
}

export function LockedTile({ statId }) {
  const { t } = useTranslation();
  return (
    <StatTile statId={statId} value={t('common.pro')} caption={t('stats.locked')}>
      <StatTeaser statId={statId} width={52} />
    </StatTile>
  );
}

export function ConsistencyTile({ statId, statistics: { weeklyConsistencyPercent } }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <StatTile
      statId={statId}
      value={formatPercent(weeklyConsistencyPercent)}
      caption={t('stats.thisWeek')}
    >
      <TileRing progress={weeklyConsistencyPercent / 100} icon="calendar-clear" />
    </StatTile>
  );
}

export function TimeOfDayTile({ statId, statistics }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const shares = getTimeOfDayPattern(statistics.hourCounts)?.shares;
  if (!shares) return <StatTile statId={statId} value={NO_VALUE} caption={t('stats.noSessions')} />;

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
  const weeks = listActivityBars(statistics, 'weekly');
  return (
    <CountTile
      statId={statId}
      count={statistics.currentFlossStreak}
      unitKey="stats.flossing.currentStreak"
    >
      <MiniBars
        barWidth={4.5}
        bars={weeks.map((week) => ({ value: week.flossDayCount, color: 'floss' }))}
      />
    </CountTile>
  );
}

export function AverageDurationTile({ statId, statistics }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const targetSec = useAppStore((state) => state.plan.targetSec);
  const averageSec = getAverageDurationSec(listActivityBars(statistics, 'weekly'));
  return (
    <StatTile
      statId={statId}
      value={averageSec > 0 ? formatDuration(averageSec) : NO_VALUE}
      caption={t('stats.averageDuration.target', { duration: formatDuration(targetSec) })}
    >
      <TileRing progress={averageSec / targetSec} icon="timer" />
    </StatTile>
  );
}
