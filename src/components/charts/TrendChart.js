import { G } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { Chart } from './Chart';
import { useTheme } from '../../context/ThemeContext';

/** A line through `values` with a marker on the last. Other props go to Chart. */
export function TrendChart({ values, color, ...chartProps }) {
  const { colors } = useTheme();
  const data = values.map((value, columnIndex) => ({ x: columnIndex, y: value }));
  const lineStyle = { stroke: colors[color], strokeWidth: 3, strokeLinecap: 'round' };

  function renderLine(seriesProps) {
    return (
      <>
        <VictoryArea
          {...seriesProps}
          data={data}
          interpolation="monotoneX"
          // The default group clips the stroke at the lowest and highest value.
          groupComponent={<G />}
          style={{ data: { ...lineStyle, fill: colors[color], fillOpacity: 0.14 } }}
        />
        <VictoryScatter
          {...seriesProps}
          data={data.slice(-1)}
          size={5}
          style={{ data: { ...lineStyle, fill: colors.card } }}
        />
      </>
    );
  }

  return <Chart {...chartProps} renderSeries={renderLine} />;
}
