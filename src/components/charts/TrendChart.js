import { G } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { Chart } from './Chart';
import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';

/**
 * A line through percentages. Each of `columns` is a column of Chart with a `value`, or null for no
 * point. One that `isUnfinished` is a dashed marker that the line does not reach.
 */
export function TrendChart({ columns, color, height, selection }) {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const points = columns
    .map(({ value, isUnfinished }, x) => ({ x, y: value, isUnfinished }))
    .filter(({ y }) => y !== null);
  const linePoints = points.filter((point) => !point.isUnfinished);

  function renderLine(seriesProps) {
    return (
      <>
        {linePoints.length > 1 && (
          <VictoryArea
            {...seriesProps}
            data={linePoints}
            interpolation="monotoneX"
            // The default group clips the stroke at the lowest and highest value.
            groupComponent={<G />}
            style={{
              data: {
                stroke: colors[color],
                strokeWidth: 3,
                fill: colors[color],
                fillOpacity: 0.14,
              },
            }}
          />
        )}
        {points.length > 0 && (
          <VictoryScatter
            {...seriesProps}
            data={points}
            size={({ datum }) =>
              datum.isUnfinished || datum.x === selection?.selectedIndex ? 6 : 2.5
            }
            style={{
              data: {
                stroke: colors[color],
                strokeWidth: 2,
                fill: ({ datum }) => colors[datum.isUnfinished ? 'card' : color],
                strokeDasharray: ({ datum }) => (datum.isUnfinished ? '4 2.3' : undefined),
              },
            }}
          />
        )}
      </>
    );
  }

  const yTicks = [0, 50, 100].map((value) => ({ value, label: formatPercent(value) }));
  return (
    <Chart
      height={height}
      maxValue={100}
      columns={columns}
      yTicks={yTicks}
      selection={selection}
      renderSeries={renderLine}
    />
  );
}
