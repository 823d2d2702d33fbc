import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from './RuntimeContext';
import { darkColors, lightColors } from '../styles/colors';

const THEMES_BY_SCHEME = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(THEMES_BY_SCHEME.light);

/** Provides the preferred theme, or the fixed `colorScheme` ('light' or 'dark') when given. */
export function ThemeProvider({ colorScheme, children }) {
  const preference = useAppStore((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferredScheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={THEMES_BY_SCHEME[colorScheme ?? preferredScheme]}>{children}</ThemeContext>
  );
}

/** Returns `{ colorScheme, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
