import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

export function Separator({ isVertical }) {
  const { colors } = useTheme();
  return (
    <View
      style={[isVertical ? styles.vertical : styles.horizontal, { backgroundColor: colors.track }]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 1 },
  vertical: { width: 1, alignSelf: 'stretch' },
});
