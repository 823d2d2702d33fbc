import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { getIconShape } from '../appIcon/AppIconImage';
import { Text } from '../common/Text';

/** A part of the iPhone Home Screen, behind previews of the app icon and the widgets. */
export function Wallpaper({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.wallpaper}
      start={[0, 0]}
      end={[0.7, 1]}
      style={[styles.wallpaper, style]}
      {...props}
    />
  );
}

export function BlankIcon({ size }) {
  const { colors } = useTheme();
  return <View style={[getIconShape(size), { backgroundColor: colors.wallpaperIcon }]} />;
}

export function AppName() {
  const { t } = useTranslation();
  return (
    <Text
      aria-hidden
      variant="caption"
      color="onFill"
      isCentered
      allowFontScaling={false}
      style={styles.name}
    >
      {t('common.appName')}
    </Text>
  );
}

const styles = StyleSheet.create({
  wallpaper: { ...shapes.card, borderRadius: 34 },
  name: { marginTop: spacing.xs },
});
