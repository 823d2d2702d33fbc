import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIconImage, getIconShape } from './AppIconImage';
import { useAppStore } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { selectIconId } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const ICON_SIZE = 84;

/** The icon in effect between two blank icons, as on the Home Screen. */
export function AppIconPreview() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const iconId = useAppStore(selectIconId);
  const blankIcon = (
    <View style={styles.app}>
      <View style={[getIconShape(ICON_SIZE), { backgroundColor: colors.accentTint }]} />
      <View style={[styles.blankName, { backgroundColor: colors.accentTint }]} />
    </View>
  );

  return (
    <Card
      accessible
      role="img"
      aria-label={t('appIcon.preview', { name: t(`appIcon.names.${iconId}`) })}
      style={styles.card}
    >
      {blankIcon}
      <View style={styles.app}>
        <AppIconImage iconId={iconId} size={ICON_SIZE} />
        <Text variant="secondary" isBold>
          {t('common.appName')}
        </Text>
      </View>
      {blankIcon}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'space-around', paddingTop: spacing.xxl },
  app: { alignItems: 'center', gap: 6 },
  blankName: { width: 44, height: spacing.sm, borderRadius: spacing.xs, marginTop: 6 },
});
