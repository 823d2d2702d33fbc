import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useWindowSize } from '../../hooks/useWindowSize';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';

/** The title row of a Screen: with Back on a 'stack' screen, and Close on a 'sheet'. */
export function ScreenHeader({ kind, title, accessory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useWindowSize();
  return (
    <View style={styles.header}>
      {kind === 'stack' && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <View style={styles.title}>
        {title && (
          <Text
            role="heading"
            variant="title"
            size={isNarrow ? 22 : undefined}
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        )}
      </View>
      {accessory}
      {kind === 'sheet' && (
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
