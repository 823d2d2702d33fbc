import { StyleSheet, View } from 'react-native';

import { WidgetPreview } from './WidgetPreview';
import { useAppStore } from '../../context/RuntimeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectIconId } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { AppIconImage } from '../appIcon/AppIconImage';
import { AppName, BlankIcon, Wallpaper } from '../artwork/Wallpaper';
import { FadeIn } from '../common/FadeIn';

const ICON_SIZE = 58;
const WALLPAPER_WIDTH = 361;

function IconRow({ iconCount, children }) {
  return (
    <View style={styles.iconRow}>
      {children}
      {Array.from({ length: iconCount }, (_, iconIndex) => (
        <BlankIcon key={iconIndex} size={ICON_SIZE} />
      ))}
    </View>
  );
}

/** The widget of `size` among app icons on a wallpaper, scaled to the width of the screen. */
export function HomeScreenPreview({ size, entry }) {
  const iconId = useAppStore(selectIconId);
  const scale = (useWindowSize().width - 2 * spacing.lg) / WALLPAPER_WIDTH;
  const [{ height }, handleLayout] = useLayoutSize();

  return (
    <Wallpaper
      onLayout={handleLayout}
      // A transform does not affect layout, so marginBottom applies the change of height.
      style={[styles.wallpaper, { transform: [{ scale }], marginBottom: height * (scale - 1) }]}
    >
      <FadeIn key={size} style={styles.topRow}>
        <View style={size !== 'small' && styles.expanded}>
          <WidgetPreview size={size} entry={entry} />
          <AppName />
        </View>
        {size === 'small' && (
          <View style={[styles.expanded, styles.sideIcons]}>
            <IconRow iconCount={1}>
              <View>
                <AppIconImage iconId={iconId} size={ICON_SIZE} />
                <AppName />
              </View>
            </IconRow>
            <IconRow iconCount={2} />
          </View>
        )}
      </FadeIn>
      {size !== 'large' && <IconRow iconCount={4} />}
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  wallpaper: { width: WALLPAPER_WIDTH, gap: spacing.md, padding: 14, transformOrigin: 'top left' },
  topRow: { flexDirection: 'row', gap: spacing.lg },
  expanded: { flex: 1 },
  sideIcons: { gap: spacing.xl },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 6 },
});
