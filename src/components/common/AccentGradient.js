import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../../context/ThemeContext';

/** A view filled with the accent gradient. Text on it uses the colour `onAccent`. */
export function AccentGradient(props) {
  const { colors } = useTheme();
  return <LinearGradient colors={colors.accentGradient} start={[0, 0]} end={[1, 1]} {...props} />;
}
