import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/layout';

const ZERO_ALPHA = '00';

/** Fades scrolling content into the background at the 'top' or 'bottom' `edge` of its parent. */
export function EdgeFade({ edge }) {
  const { background, backgroundNumberp } = useTheme().colors;
  return edge === 'top' ? (
    <LinearGradient
      colors={[backgroundNumberp, backgroundNumberp + ZERO_ALPHA]}
      style={[styles.fade, styles.top]}
    />
  ) : (
    <LinearGradient
      colors={[background + ZERO_ALPHA, background]}
      style={[styles.fade, styles.bottom]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: spacing.sm },
  bottom: { bottom: 0, height: spacing.lg },
});
