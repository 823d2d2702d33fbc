import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

export function Background({ style, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.background]}
      // The colour is constant behind the header, where EdgeFade repeats it.
      locations={[0.13, 0.48]}
      style={[styles.background, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden' },
});
