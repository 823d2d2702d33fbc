import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { useWindowSize } from '../../hooks/useWindowSize';

/** Plays one burst over its parent when it mounts. It never receives a tap. */
export function Confetti() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowSize();
  const [hasEnded, setHasEnded] = useState(false);
  if (isMotionReduced || hasEnded) return null;

  return (
    <View style={styles.overlay}>
      <ConfettiCannon
        count={70}
        origin={{ x: width / 2, y: -20 }}
        colors={colors.confetti}
        fadeOut
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, zIndex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
