import { useTranslation } from 'react-i18next';

import { CountTile } from './StatTile';
import { listActivityBars, summarizePastYear } from '../../domain/activity';
import { Flame } from '../artwork/Flame';
import { HeatmapGrid } from '../charts/HeatmapGrid';
import { MiniBars } from '../charts/MiniBars';
import { IconDisc } from '../common/IconDisc';

export function CurrentStreakTile({ statId, statistics: { currentStreak } }) {
  return (
    <CountTile statId={statId} count={currentStreak} unitKey="stats.daysUnit">
      <Flame size={36} isActive={currentStreak > 0} />
    </CountTile>
  );
}

export function LongestStreakTile({ statId, statistics }) {
  return (
    <CountTile statId={statId} count={statistics.longestStreak} unitKey="stats.daysUnit">
      <IconDisc icon="trophy" size={36} />
    </CountTile>
  );
}

export function ActivityTile({ statId, statistics }) {
  const { t } = useTranslation();
  const days = listActivityBars(statistics, 'daily');
  return (
    <CountTile
      statId={statId}
      title={t('stats.thisWeek')}
      count={statistics.currentWeek.sessionCount}
      unitKey="stats.sessionsUnit"
    >
      <MiniBars
        barWidth={6}
        bars={days.map((day) => ({ value: day.sessionCount, color: 'accent' }))}
      />
    </CountTile>
  );
}

export function HeatmapTile({ statId, statistics }) {
  return (
    <CountTile
      statId={statId}
      count={summarizePastYear(statistics).activeDayCount}
      unitKey="stats.activeDaysUnit"
    >
      <HeatmapGrid statistics={statistics} weekCount={9} cellPitch={6.5} />
    </CountTile>
  );
}
