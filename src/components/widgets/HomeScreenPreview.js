import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { WidgetPreview } from './WidgetPreview';
import { useAppStore } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { selectIconId } from '../../store/selectors';
import { NARROW_WIDTH, shapes, spacing } from '../../styles/layout';
import { AppIconImage, getIconShape } from '../appIcon/AppIconImage';
import { FadeIn } from '../common/FadeIn';
import { Text } from '../common/Text';

const ICON_SIZE = 58;

function AppName() {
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

function BlankIcon() {
  const { colors } = useTheme();
  return <View style={[getIconShape(ICON_SIZE), { backgroundColor: colors.wallpaperIcon }]} />;
}

function IconRow({ iconCount, children }) {
  return (
    <View style={styles.iconRow}>
      {children}
      {Array.from({ length: iconCount }, (_, iconIndex) => (
        <BlankIcon key={iconIndex} />
      ))}
    </View>
  );
}

/** The widget of `size` among app icons, on a wallpaper. */
export function HomeScreenPreview({ size, entry }) {
  const { colors } = useTheme();
  const iconId = useAppStore(selectIconId);
  const isNarrow = useSafeAreaFrame().width < NARROW_WIDTH;
  const sideIconCount = isNarrow ? 1 : 2;

  return (
    <LinearGradient
      colors={colors.wallpaper}
      start={[0, 0]}
      end={[0.7, 1]}
      style={[styles.wallpaper, isNarrow && styles.narrowWallpaper]}
    >
      <FadeIn key={size} style={styles.topRow}>
        <View style={size !== 'small' && styles.expanded}>
          <WidgetPreview size={size} entry={entry} />
          <AppName />
        </View>
        {size === 'small' && (
          <View style={[styles.expanded, styles.sideIcons]}>
            <IconRow iconCount={sideIconCount - 1}>
              <View>
                <AppIconImage iconId={iconId} size={ICON_SIZE} />
                <AppName />
              </View>
            </IconRow>
            <IconRow iconCount={sideIconCount} />
          </View>
        )}
      </FadeIn>
      {size !== 'large' && <IconRow iconCount={4} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { ...shapes.card, borderRadius: 34, gap: spacing.md, padding: 14 },
  narrowWallpaper: { paddingHorizontal: 6 },
  topRow: { flexDirection: 'row', gap: spacing.lg },
  expanded: { flex: 1 },
  sideIcons: { gap: spacing.xl },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 6 },
  name: { marginTop: spacing.xs },
});
