import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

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
import { useQuickLogging } from '../../hooks/useQuickLogging';
import { selectStatistics } from '../../store/selectors';

/** Logs the reminder whose "Already done" button was pressed, once Home is focused. */
function useDoneOccurrence() {
  const doneOccurrence = useAppStore((state) => state.doneOccurrence);
  const { setDoneOccurrence } = useActions();
  const logOccurrence = useEffectEvent(useQuickLogging().logOccurrence);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!doneOccurrence || !isFocused) return;
    setDoneOccurrence(null);
    logOccurrence(doneOccurrence);
  }, [doneOccurrence, isFocused, setDoneOccurrence]);
}

export function HomeScreen() {
  useDoneOccurrence();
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
    </Screen>
  );
}
