import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getDayStatus } from '../../domain/consistency';
import { getFlossStatus } from '../../domain/dayProgress';
import { DAYS_PER_WEEK, getWeekStartIndex, listDayIndexes } from '../../domain/days';
import { getDaySummary } from '../../domain/statistics';

const MAX_WEEK_COUNT = 6;

// In units of the cell pitch. A square with a round-joined stroke is a rounded square.
const SQUARE_PATH = 'm0.3 0.3h0.4v0.4h-0.4Z';
const DOT_PATH = 'm0.5 0.5h0.01';

/** Returns an index in the shades of `kind`, or null for a day that cannot be missed. */
function getShadeIndex(statistics, dayIndex, kind) {
  if (kind === 'floss') return { done: 1, missed: 0 }[getFlossStatus(statistics, dayIndex)] ?? null;
  const shadeIndex = Math.min(getDaySummary(statistics, dayIndex).completedCount, 3);
  return ['active', 'missed'].includes(getDayStatus(statistics, dayIndex)) ? shadeIndex : null;
}

/** The month `range` as a small calendar that fills its parent's width. `kind` is 'sessions' or 'floss'. */
export function MonthGrid({ statistics, range, kind }) {
  const { colors } = useTheme();
  const shades = kind === 'floss' ? [colors.heatmap[0], colors.floss] : colors.heatmap;
  const originIndex = getWeekStartIndex(range.firstDayIndex, statistics.firstWeekday);

  // One path per shade, because a native view per day would be slow to mount.
  const paths = shades.map(() => '');
  let blankPath = '';
  for (const dayIndex of listDayIndexes(range)) {
    const offset = dayIndex - originIndex;
    const origin = `M${offset % DAYS_PER_WEEK} ${Math.floor(offset / DAYS_PER_WEEK)}`;
    const shadeIndex = getShadeIndex(statistics, dayIndex, kind);
    if (shadeIndex === null) blankPath += origin + DOT_PATH;
    else paths[shadeIndex] += origin + SQUARE_PATH;
  }

  return (
    <View aria-hidden style={styles.grid}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DAYS_PER_WEEK} ${MAX_WEEK_COUNT}`}>
        <Path d={blankPath} stroke={colors.track} strokeWidth={0.28} strokeLinecap="round" />
        {shades.map((color, shadeIndex) => (
          <Path
            key={color}
            d={paths[shadeIndex]}
            fill={color}
            stroke={color}
            strokeWidth={0.42}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', aspectRatio: DAYS_PER_WEEK / MAX_WEEK_COUNT },
});
