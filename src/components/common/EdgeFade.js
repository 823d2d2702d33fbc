import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/layout';

const ZERO_ALPHA = '00';

const EDGES = {
  top: { start: [0, 0], end: [0, 1], frame: { top: 0, left: 0, right: 0, height: spacing.sm } },
  bottom: {
    start: [0, 1],
    end: [0, 0],
    frame: { bottom: 0, left: 0, right: 0, height: spacing.lg },
  },
};

/** Fades scrolling content into the theme colour `color` at one `edge` of its parent. */
export function EdgeFade({ edge, color }) {
  const { colors } = useTheme();
  const { start, end, frame } = EDGES[edge];
  return (
    <LinearGradient
      colors={[colors[color], colors[color] + ZERO_ALPHA]}
      start={start}
      end={end}
      style={[styles.fade, frame]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', pointerEvents: 'none' },
});
