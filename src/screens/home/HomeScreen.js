import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { CareNotice } from '../../components/care/CareNotice';
import { Screen } from '../../components/common/Screen';
import { HomeHeader } from '../../components/home/HomeHeader';
import { StartButtons } from '../../components/home/StartButtons';
import { StreakGapCard } from '../../components/home/StreakGapCard';
import { StreakHero } from '../../components/home/StreakHero';
import { TodayCard } from '../../components/home/TodayCard';
import { WeekGrid } from '../../components/home/WeekGrid';
import { PinnedStats } from '../../components/stats/tiles/PinnedStats';
import { SummaryBanner } from '../../components/summary/SummaryBanner';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { getDayProgress } from '../../domain/dayProgress';
import { DAYS_PER_WEEK, listRecentDayIndexes } from '../../domain/days';
import { getLatestOccurrence } from '../../domain/reminderTriggers';
import { useQuickLogging } from '../../hooks/useQuickLogging';
import { selectIsTimeZoneStale, selectStatistics } from '../../store/selectors';

/** Logs a press of a reminder's "Already done", once Home is focused and the time zone is current. */
function useDonePress() {
  const donePress = useAppStore((state) => state.installation.donePress);
  const isTimeZoneStale = useAppStore(selectIsTimeZoneStale);
  const { updateInstallation } = useActions();
  const logOccurrence = useEffectEvent(useQuickLogging().logOccurrence);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!donePress || !isFocused || isTimeZoneStale) return;
    updateInstallation({ donePress: null });
    logOccurrence(getLatestOccurrence(donePress.id, new Date(donePress.pressedAt)));
  }, [donePress, isFocused, isTimeZoneStale, updateInstallation]);
}

export function HomeScreen() {
  useDonePress();
  const statistics = useAppStore(selectStatistics);
  const plan = useAppStore((state) => state.plan);
  const recentDays = listRecentDayIndexes(statistics.todayIndex, DAYS_PER_WEEK).map((dayIndex) =>
    getDayProgress(statistics, dayIndex, plan.brushingTimes),
  );
  const today = recentDays.at(-1);

  return (
    <Screen kind="tab" header={<HomeHeader />} footer={<StartButtons targetSec={plan.targetSec} />}>
      <StreakHero statistics={statistics} today={today} />
      <StreakGapCard statistics={statistics} />
      <TodayCard statistics={statistics} today={today} />
      <SummaryBanner isHiddenOnceOpened />
      <CareNotice />
      <PinnedStats statistics={statistics} />
      <WeekGrid statistics={statistics} days={recentDays} />
      <View style={styles.toastClearance} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lets the last row of WeekGrid scroll clear of the toast that a tap on it shows.
  toastClearance: { height: 80 },
});
