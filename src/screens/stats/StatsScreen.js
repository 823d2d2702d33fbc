import { useScrollToTop } from '@react-navigation/native';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstSessionPrompt } from '../../components/common/FirstSessionPrompt';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ActivityCard } from '../../components/stats/ActivityCard';
import { ConsistencyCard } from '../../components/stats/ConsistencyCard';
import { LockedStatCard } from '../../components/stats/LockedStatCard';
import { RecentWeeksCard } from '../../components/stats/RecentWeeksCard';
import { StreakCards } from '../../components/stats/StreakCards';
import { YearCard } from '../../components/stats/YearCard';
import { useAppStore } from '../../context/RuntimeContext';
import { isItemLocked } from '../../domain/entitlement';
import { selectIsPro, selectStatistics } from '../../store/selectors';
import { spacing } from '../../styles/layout';

const ROWS = [
  { statIds: ['currentStreak', 'longestStreak'], Content: StreakCards },
  { statIds: ['activity'], Content: ActivityCard },
  { statIds: ['heatmap'], Content: YearCard },
  { statIds: ['consistency'], Content: ConsistencyCard },
  { statIds: ['timeOfDay'], Content: RecentWeeksCard },
  { statIds: ['flossing'], Content: RecentWeeksCard },
  { statIds: ['averageDuration'], Content: RecentWeeksCard },
];

function StatRow({ statId, Content, statistics }) {
  const isPro = useAppStore(selectIsPro);
  if (isItemLocked('stat', statId, isPro)) return <LockedStatCard statId={statId} />;
  // pageIndex and selectedIndex are relative to todayIndex, so the key resets them.
  return <Content key={statistics.todayIndex} statId={statId} statistics={statistics} />;
}

/** The route's optional parameter `statId` scrolls to that statistic, and shows its latest page. */
export function StatsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const statistics = useAppStore(selectStatistics);
  const targetStatId = route.params?.statId;
  const hasRecords = statistics.dayIndexes.length > 0;
  const [resetCount, setResetCount] = useState(0);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  function scrollToAnchor({ nativeEvent: { layout } }) {
    scrollRef.current.scrollTo({ y: layout.y - spacing.sm, animated: false });
    navigation.setParams({ statId: undefined });
    setResetCount(resetCount + 1);
  }

  function renderRow({ statIds, Content }) {
    const [statId] = statIds;
    return (
      <Fragment key={statId}>
        {statIds.includes(targetStatId) && (
          <View testID={`anchor-${statId}`} onLayout={scrollToAnchor} style={styles.anchor} />
        )}
        <StatRow key={resetCount} statId={statId} Content={Content} statistics={statistics} />
      </Fragment>
    );
  }

  return (
    <Screen
      kind="tab"
      title={t('tabs.Stats')}
      scrollRef={scrollRef}
      headerAccessory={
        hasRecords && (
          <IconButton
            icon="share-outline"
            label={t('summary.openCurrent')}
            onPress={() =>
              navigation.navigate('MonthSummary', {
                monthStartIndex: statistics.monthToDate.firstDayIndex,
              })
            }
          />
        )
      }
    >
      {hasRecords ? ROWS.map(renderRow) : <FirstSessionPrompt message={t('stats.empty')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The anchor reports a row's position when it mounts. The margin cancels its share of the gap.
  anchor: { marginBottom: -spacing.md },
});
