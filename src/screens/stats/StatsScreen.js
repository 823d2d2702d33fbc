import { useScrollToTop } from '@react-navigation/native';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstSessionPrompt } from '../../components/common/FirstSessionPrompt';
import { Screen } from '../../components/common/Screen';
import { ActivityCard } from '../../components/stats/ActivityCard';
import { AverageDurationCard } from '../../components/stats/AverageDurationCard';
import { ConsistencyCard } from '../../components/stats/ConsistencyCard';
import { FlossingCard } from '../../components/stats/FlossingCard';
import { HeatmapCard } from '../../components/stats/HeatmapCard';
import { LockedStatCard } from '../../components/stats/LockedStatCard';
import { StreakCards } from '../../components/stats/StreakCards';
import { TimeOfDayCard } from '../../components/stats/TimeOfDayCard';
import { useAppStore } from '../../context/RuntimeContext';
import { isItemLocked } from '../../domain/entitlement';
import { selectIsPro, selectStatistics } from '../../store/selectors';
import { spacing } from '../../styles/layout';

const ROWS = [
  { statIds: ['currentStreak', 'longestStreak'], Content: StreakCards },
  { statIds: ['activity'], Content: ActivityCard },
  { statIds: ['heatmap'], Content: HeatmapCard },
  { statIds: ['consistency'], Content: ConsistencyCard },
  { statIds: ['timeOfDay'], Content: TimeOfDayCard },
  { statIds: ['flossing'], Content: FlossingCard },
  { statIds: ['averageDuration'], Content: AverageDurationCard },
];

function StatRow({ statId, Content, statistics }) {
  const isPro = useAppStore(selectIsPro);
  if (isItemLocked('stat', statId, isPro)) return <LockedStatCard statId={statId} />;
  // A card's page and selection are relative to today, so a new day resets them.
  return <Content key={statistics.todayIndex} statistics={statistics} />;
}

/** The route's optional parameter `statId` scrolls to that statistic. */
export function StatsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const statistics = useAppStore(selectStatistics);
  const targetStatId = route.params?.statId;
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  function scrollToAnchor({ nativeEvent: { layout } }) {
    scrollRef.current.scrollTo({ y: layout.y - spacing.sm, animated: false });
    navigation.setParams({ statId: undefined });
  }

  function renderRow({ statIds, Content }) {
    const [statId] = statIds;
    return (
      <Fragment key={statId}>
        {statIds.includes(targetStatId) && (
          <View testID={`anchor-${statId}`} onLayout={scrollToAnchor} style={styles.anchor} />
        )}
        <StatRow statId={statId} Content={Content} statistics={statistics} />
      </Fragment>
    );
  }

  return (
    <Screen kind="tab" title={t('tabs.Stats')} scrollRef={scrollRef}>
      {statistics.dayIndexes.length > 0 ? (
        ROWS.map(renderRow)
      ) : (
        <FirstSessionPrompt message={t('stats.empty')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The anchor reports a row's position when it mounts. The margin cancels its share of the gap.
  anchor: { marginBottom: -spacing.md },
});
