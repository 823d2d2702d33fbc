import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { listWeekStartIndexes } from '../../domain/activity';
import { DAYS_PER_WEEK, listRecentDayIndexes } from '../../domain/days';

// In units of the cell pitch. A square with a round-joined stroke is a rounded square.
const SQUARE_SIZE = 0.4;
const STROKE_WIDTH = 0.42;

/** A column per week and a cell per day up to today, `cellPitch` points apart, shaded by sessions. */
export function HeatmapGrid({ statistics, weekCount, cellPitch }) {
  const { colors } = useTheme();
  const { days, todayIndex } = statistics;
  const [firstDayIndex] = listWeekStartIndexes(statistics, weekCount);

  // One path per shade, because a native view per day would be slow to mount.
  const paths = colors.heatmap.map(() => '');
  listRecentDayIndexes(todayIndex, todayIndex - firstDayIndex + 1).forEach((dayIndex, offset) => {
    const level = Math.min(days.get(dayIndex)?.completedCount ?? 0, paths.length - 1);
    const origin = `${Math.floor(offset / DAYS_PER_WEEK)} ${offset % DAYS_PER_WEEK}`;
    paths[level] += `M${origin}m0.3 0.3h${SQUARE_SIZE}v${SQUARE_SIZE}h-${SQUARE_SIZE}Z`;
  });

  return (
    <Svg
      aria-hidden
      width={weekCount * cellPitch}
      height={DAYS_PER_WEEK * cellPitch}
      viewBox={`0 0 ${weekCount} ${DAYS_PER_WEEK}`}
    >
      {colors.heatmap.map((color, level) => (
        <Path
          key={color}
          d={paths[level]}
          fill={color}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
