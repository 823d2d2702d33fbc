import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { shapes } from '../../styles/layout';

const HEIGHT = 34;

/** A small, unlabelled bar chart. Each of `bars` is `{ value, color }`. */
export function MiniBars({ bars, barWidth }) {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map(({ value, color }, barIndex) => (
        <View
          key={barIndex}
          style={[
            shapes.capsule,
            {
              width: barWidth,
              height: Math.max((value / maxValue) * HEIGHT, barWidth),
              backgroundColor: colors[value > 0 ? color : 'track'],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2.5 },
});
