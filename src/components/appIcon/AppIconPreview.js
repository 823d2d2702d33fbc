import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIconImage } from './AppIconImage';
import { useAppStore } from '../../context/RuntimeContext';
import { selectIconId } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { AppName, BlankIcon, Wallpaper } from '../artwork/Wallpaper';

const ICON_SIZE = 76;

/** The icon in effect between two blank icons, as on the Home Screen. */
export function AppIconPreview() {
  const { t } = useTranslation();
  const iconId = useAppStore(selectIconId);

  return (
    <Wallpaper
      accessible
      role="img"
      aria-label={t('appIcon.preview', { name: t(`appIcon.names.${iconId}`) })}
      style={styles.wallpaper}
    >
      <BlankIcon size={ICON_SIZE} />
      <View>
        <AppIconImage iconId={iconId} size={ICON_SIZE} />
        <AppName />
      </View>
      <BlankIcon size={ICON_SIZE} />
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xxl + spacing.sm,
    paddingBottom: spacing.xl,
  },
});
