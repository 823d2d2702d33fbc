import { StyleSheet, useColorScheme, View } from 'react-native';

const SYSTEM_COLORS = {
  light: {
    surface: '#F6F6F6',
    text: '#000000',
    separator: '#C6C6C8',
    action: '#0066DD',
    destructive: '#D70015',
  },
  dark: {
    surface: '#2C2C2E',
    text: '#FFFFFF',
    separator: '#48484A',
    action: '#409CFF',
    destructive: '#FF6961',
  },
};

/** Returns the iOS system colours for the theme that the app has set on `device`. */
export function useSystemColors(device) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return SYSTEM_COLORS[device.state.theme === 'system' ? systemScheme : device.state.theme];
}

/** A dimmed backdrop with a centred panel, in the manner of a system dialog. */
export function SystemOverlay({ role, colors, children }) {
  return (
    <View role={role} aria-modal style={styles.backdrop}>
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  panel: { width: 290, borderRadius: 16, overflow: 'hidden' },
});
