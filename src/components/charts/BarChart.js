import { VictoryBar } from 'victory-native/lib/components/victory-bar';

import { Chart } from './Chart';
import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILIES } from '../../styles/typography';

const BAR_WIDTH_RATIO = 0.66;
const MAX_CORNER_RADIUS = 8;

// Keeps an empty or very low bar visible.
const MIN_HEIGHT_RATIO = 0.04;

/** Each of `bars` is `{ value, color, valueLabel, axisLabel }`, where `color` names a theme colour. */
export function BarChart({ bars, height, yTicks = [] }) {
  const { colors } = useTheme();
  const maxValue = Math.max(2, ...[...bars, ...yTicks].map(({ value }) => value));
  const data = bars.map((bar, barIndex) => ({
    x: barIndex,
    y: Math.max(bar.value, maxValue * MIN_HEIGHT_RATIO),
    fill: colors[bar.value > 0 ? bar.color : 'track'],
    label: bar.valueLabel,
  }));

  function renderBars(seriesProps) {
    const barWidth = (seriesProps.width / bars.length) * BAR_WIDTH_RATIO;
    const getRadius = ({ datum }) =>
      Math.min(MAX_CORNER_RADIUS, barWidth / 2, ((datum.y / maxValue) * height) / 3);
    return (
      <VictoryBar
        {...seriesProps}
        data={data}
        barWidth={barWidth}
        cornerRadius={{ top: getRadius, bottom: getRadius }}
        style={{
          data: { fill: ({ datum }) => datum.fill },
          labels: { fill: colors.text, fontFamily: FONT_FAMILIES[800], fontSize: 12, padding: 5 },
        }}
      />
    );
  }

  return (
    <Chart
      height={height}
      maxValue={maxValue}
      xLabels={bars.map((bar) => bar.axisLabel)}
      yTicks={yTicks}
      renderSeries={renderBars}
    />
  );
}
