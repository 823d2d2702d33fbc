import { VictoryBar } from 'victory-native/lib/components/victory-bar';

import { Chart } from './Chart';
import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILIES } from '../../styles/typography';

const BAR_WIDTH_RATIO = 0.68;
const MAX_CORNER_RADIUS = 8;

// Keeps a zero or very low bar visible.
const MIN_HEIGHT_RATIO = 0.04;

/**
 * Each of `columns` is a column of Chart with a `value` (null for no bar), the name of a theme `color`,
 * an optional `valueLabel`, and an `outlineValue` up to which an unfinished bar is dashed.
 */
export function BarChart({ columns, height, yTicks = [], selection }) {
  const { colors } = useTheme();
  const getTopValue = ({ value, outlineValue = 0 }) => Math.max(value, outlineValue);
  const maxValue = Math.max(2, ...[...columns, ...yTicks].map(getTopValue));
  const bars = columns.map((column, x) => ({ ...column, x })).filter(({ value }) => value !== null);
  const getY = (value) => Math.max(value, maxValue * MIN_HEIGHT_RATIO);

  function renderBars(seriesProps) {
    if (bars.length === 0) return null;
    const columnWidth = seriesProps.width / columns.length;
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    const getRadius = ({ datum }) =>
      Math.min(MAX_CORNER_RADIUS, barWidth / 2, ((datum.y / maxValue) * height) / 3);
    const barProps = {
      ...seriesProps,
      barWidth,
      cornerRadius: { top: getRadius, bottom: getRadius },
    };
    return (
      <>
        <VictoryBar
          {...barProps}
          // Narrower, so that the filled bar covers the dashes beside it.
          barWidth={barWidth - 2}
          data={bars.map((bar) => ({ ...bar, y: getY(getTopValue(bar)), label: bar.valueLabel }))}
          style={{
            data: {
              fill: 'none',
              stroke: ({ datum }) =>
                datum.outlineValue > datum.value ? colors[datum.color] : 'none',
              strokeWidth: 1.5,
              strokeDasharray: '4 3',
            },
            labels: {
              fill: colors.text,
              fontFamily: FONT_FAMILIES[800],
              fontSize: Math.min(12, columnWidth / 3),
              padding: 5,
            },
          }}
        />
        <VictoryBar
          {...barProps}
          data={bars.map((bar) => ({ ...bar, y: getY(bar.value) }))}
          style={{ data: { fill: ({ datum }) => colors[datum.value > 0 ? datum.color : 'track'] } }}
        />
      </>
    );
  }

  return (
    <Chart
      height={height}
      maxValue={maxValue}
      columns={columns}
      yTicks={yTicks}
      selection={selection}
      renderSeries={renderBars}
    />
  );
}
