import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WidgetPreview } from './WidgetPreview';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { Text } from '../common/Text';

/** One widget, with the name and description that it has in the iOS widget gallery. */
export function WidgetCard({ size, entry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSmall = size === 'small';
  return (
    <LinearGradient
      colors={colors.gridGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, isSmall && styles.smallCard]}
    >
      <View style={[styles.caption, isSmall && styles.smallCaption]}>
        <Text role="heading" variant="heading">
          {t(`widgets.sizes.${size}.title`)}
        </Text>
        <Text variant="secondary">{t(`widgets.sizes.${size}.description`)}</Text>
      </View>
      <WidgetPreview size={size} entry={entry} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { ...shapes.card, borderRadius: 30, gap: spacing.sm, padding: 10 },
  smallCard: { flexDirection: 'row' },
  caption: { paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  smallCaption: { flex: 1 },
});
