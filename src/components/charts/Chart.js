import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

// The top holds the value labels, and the bottom the lower half of a line's stroke and marker.
const PADDING = { top: 20, bottom: 7, left: 0, right: 0 };
const Y_AXIS_WIDTH = 36;
const X_LABEL_WIDTH = 76;

/** A control over each column. Without a `selection`, VoiceOver reads the columns as one image. */
function ColumnTargets({ columns, selection }) {
  if (!selection) {
    const summary = columns
      .map((column) => column.summary)
      .filter(Boolean)
      .join('. ');
    return (
      summary !== '' && <View accessible role="img" aria-label={summary} style={styles.targets} />
    );
  }
  const { selectedIndex, selectIndex } = selection;
  return (
    <View style={styles.targets}>
      {columns.map(({ summary }, columnIndex) =>
        summary ? (
          <Touchable
            key={columnIndex}
            label={summary}
            aria-selected={columnIndex === selectedIndex}
            isRepeatable
            onPress={() => selectIndex(columnIndex === selectedIndex ? null : columnIndex)}
            style={styles.target}
          />
        ) : (
          <View key={columnIndex} style={styles.target} />
        ),
      )}
    </View>
  );
}

/**
 * The axes and controls of a chart. Each of `columns` has an optional `axisLabel`, and a `summary`
 * unless it is blank. `yTicks` are `{ value, label }`. `selection` is `{ selectedIndex, selectIndex }`.
 * `renderSeries(props)` returns Victory elements, whose x values are column indexes.
 */
export function Chart({ height, maxValue, columns, yTicks = [], selection, renderSeries }) {
  const xLabels = columns.map((column) => column.axisLabel);
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const growth = useAnimatedProgress(1);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));
  const domain = { x: [-0.5, xLabels.length - 0.5], y: [0, maxValue] };
  const plotHeight = height - PADDING.top - PADDING.bottom;

  return (
    <MaxFontScaleContext value={1}>
      <View style={yTicks.length > 0 && styles.withYAxis}>
        <View aria-hidden testID="chart-plot" onLayout={handleLayout} style={{ height }}>
          {yTicks.map(({ value, label }) => (
            <View
              key={value}
              style={[
                styles.gridLine,
                {
                  bottom: PADDING.bottom + (plotHeight * value) / maxValue,
                  backgroundColor: colors.track,
                },
              ]}
            >
              <Text variant="caption" color="secondaryText" style={styles.yLabel}>
                {label}
              </Text>
            </View>
          ))}
          <Animated.View style={[styles.series, growthStyle]}>
            {width > 0 && (
              <Svg width={width} height={height}>
                {renderSeries({ standalone: false, width, height, domain, padding: PADDING })}
              </Svg>
            )}
          </Animated.View>
        </View>
        <View aria-hidden style={styles.xAxis}>
          {xLabels.map(
            (label, columnIndex) =>
              label && (
                <Text
                  key={columnIndex}
                  variant="caption"
                  color="secondaryText"
                  isCentered
                  style={[
                    styles.xLabel,
                    { left: `${((columnIndex + 0.5) / xLabels.length) * 100}%` },
                  ]}
                >
                  {label}
                </Text>
              ),
          )}
        </View>
        <ColumnTargets columns={columns} selection={selection} />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  withYAxis: { marginLeft: Y_AXIS_WIDTH },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  yLabel: {
    position: 'absolute',
    top: -8,
    left: -Y_AXIS_WIDTH - spacing.md,
    width: Y_AXIS_WIDTH + 6,
    lineHeight: 16,
    textAlign: 'right',
  },
  series: { position: 'absolute', inset: 0, transformOrigin: 'bottom' },
  targets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  target: { flex: 1 },
  xAxis: { height: 18 },
  xLabel: { position: 'absolute', width: X_LABEL_WIDTH, marginLeft: -X_LABEL_WIDTH / 2 },
});
