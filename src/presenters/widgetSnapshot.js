// targets/widget/Snapshot.swift decodes these objects, and only draws them.
import { getDayProgress } from '../domain/dayProgress';
import { DAYS_PER_WEEK, formatIsoDate, listRecentDayIndexes } from '../domain/days';
import { clampValue } from '../domain/numbers';
import { getDaySummary } from '../domain/statistics';
import { findCurrentRun } from '../domain/streaks';
import { memoizeByArguments } from '../utils/memoizeByArguments';

// dayIndex can exceed todayIndex by at most 2 after utcOffsetMin decreases.
const MAX_FUTURE_ENTRY_COUNT = DAYS_PER_WEEK + 2;

function listChartDays(statistics, lastDayIndex) {
  return listRecentDayIndexes(lastDayIndex, DAYS_PER_WEEK).map((dayIndex) => ({
    dayIndex,
    count: getDaySummary(statistics, dayIndex).completedCount,
  }));
}

/** The start has no UTC offset, so the widget resolves it in the zone that the phone is in then. */
function buildWallClockStart(dayIndex, dayStartHour) {
  const [year, month, day] = formatIsoDate(dayIndex).split('-').map(Number);
  return { year, month, day, hour: dayStartHour };
}

function buildGoals({ dots, isFlossDay }, t) {
  const brushingGoals = dots.map(({ timeOfDay, isDone }) => ({
    kind: timeOfDay,
    isDone,
    title: t(`timesOfDay.${timeOfDay}`),
  }));
  const flossGoal = { kind: 'floss', isDone: isFlossDay, title: t('common.floss') };
  return [...brushingGoals, flossGoal].map((goal) => ({
    ...goal,
    spokenLabel: t(goal.isDone ? 'widgets.goalDone' : 'widgets.goalPending', { title: goal.title }),
  }));
}

/** An empty chart has no bars, so the last entry shows no weekday that could become outdated. */
function buildChart(lastDayIndex, { statistics, brushingTimes, t, formatters }) {
  const days = listChartDays(statistics, lastDayIndex);
  const highestCount = Math.max(...days.map((day) => day.count));
  const buildBar = ({ dayIndex, count }) => ({
    heightFraction: count / Math.max(highestCount, brushingTimes.length),
    isToday: dayIndex === lastDayIndex,
    countLabel: formatters.formatNumber(count),
    weekdayLabel: formatters.formatDay(dayIndex, 'narrowWeekday'),
    spokenLabel: t('widgets.barSummary', {
      weekday: formatters.formatDay(dayIndex, 'weekday'),
      count,
    }),
  });
  return {
    title: t('home.grid.title'),
    emptyMessage: t('widgets.emptyChart'),
    bars: highestCount > 0 ? days.map(buildBar) : [],
  };
}

/** Builds what the widgets show on `dayIndex`. `context` is `{ statistics, brushingTimes, t, formatters }`. */
export function buildWidgetEntry(dayIndex, context) {
  const { statistics, brushingTimes, t, formatters } = context;
  const streakDayCount = findCurrentRun(statistics.streakRuns.includingFuture, dayIndex).dayCount;
  const progress = getDayProgress(statistics, dayIndex, brushingTimes);
  const { completedCount, dots } = progress;
  const extraCount = completedCount - dots.filter((dot) => dot.isDone).length;
  return {
    start: buildWallClockStart(dayIndex, statistics.dayStartHour),
    streak: {
      dayCount: streakDayCount,
      countLabel: formatters.formatNumber(streakDayCount),
      unitLabel: t('common.streakUnit', { count: streakDayCount }),
      spokenLabel: t('common.streakCount', { count: streakDayCount }),
    },
    isActiveDay: completedCount > 0,
    statusLabel: t(completedCount > 0 ? 'widgets.brushedToday' : 'widgets.brushNow'),
    extraLabel: extraCount > 0 ? t('widgets.extraCount', { count: extraCount }) : null,
    goals: buildGoals(progress, t),
    chart: buildChart(dayIndex, context),
  };
}

/** Lists the days from yesterday, which westward travel can return to, until the chart is empty. */
function listEntryDayIndexes({ todayIndex, dayIndexes }) {
  const emptyDayIndex = dayIndexes.length > 0 ? dayIndexes.at(-1) + DAYS_PER_WEEK : todayIndex;
  const lastDayIndex = clampValue(emptyDayIndex, todayIndex, todayIndex + MAX_FUTURE_ENTRY_COUNT);
  const firstDayIndex = todayIndex - 1;
  return listRecentDayIndexes(lastDayIndex, lastDayIndex - firstDayIndex + 1);
}

function buildEntries({ t, formatters, ...inputs }) {
  // Consecutive entries repeat most labels, and formatting them is most of the cost.
  const context = {
    ...inputs,
    t: memoizeByArguments(t),
    formatters: { ...formatters, formatDay: memoizeByArguments(formatters.formatDay) },
  };
  return listEntryDayIndexes(inputs.statistics).map((dayIndex) =>
    buildWidgetEntry(dayIndex, context),
  );
}

/**
 * Builds today's figures, and one of `entries` for each day on which the widgets change if the app
 * is not opened again. `context` is that of {@link buildWidgetEntry}, and `now` is a Date.
 */
export function buildWidgetSnapshot(context, now) {
  const { statistics, brushingTimes } = context;
  const today = getDayProgress(statistics, statistics.todayIndex, brushingTimes);
  return {
    currentStreak: statistics.currentStreak,
    todayCount: today.completedCount,
    todayFlossed: today.isFlossDay,
    last7: listChartDays(statistics, statistics.todayIndex).map((day) => day.count),
    updatedAt: now.toISOString(),
    entries: buildEntries(context),
  };
}
