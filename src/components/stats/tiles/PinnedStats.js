import { StyleSheet, View } from 'react-native';

import { ActivityTile, CurrentStreakTile, HeatmapTile, LongestStreakTile } from './FreeTiles';
import {
  AverageDurationTile,
  ConsistencyTile,
  FlossingTile,
  LockedTile,
  TimeOfDayTile,
} from './ProTiles';
import { useAppStore } from '../../../context/RuntimeContext';
import { isItemLocked } from '../../../domain/entitlement';
import { listPinnedStatIds } from '../../../domain/pinnedStats';
import { selectIsPro } from '../../../store/selectors';
import { spacing } from '../../../styles/layout';

const TILES = {
  currentStreak: CurrentStreakTile,
  longestStreak: LongestStreakTile,
  activity: ActivityTile,
  heatmap: HeatmapTile,
  consistency: ConsistencyTile,
  timeOfDay: TimeOfDayTile,
  flossing: FlossingTile,
  averageDuration: AverageDurationTile,
};

/** The pinned statistics on Home, two to a row. */
export function PinnedStats({ statistics }) {
  const isPro = useAppStore(selectIsPro);
  const statIds = listPinnedStatIds(useAppStore((state) => state.pinnedStats));
  if (statIds.length === 0) return null;

  return (
    <View style={styles.grid}>
      {statIds.map((statId) => {
        const Tile = isItemLocked('stat', statId, isPro) ? LockedTile : TILES[statId];
        return <Tile key={statId} statId={statId} statistics={statistics} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
