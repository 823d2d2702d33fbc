import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../context/RuntimeContext';
import { selectIsPro } from '../../store/selectors';
import { shapes, spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { AccentGradient } from '../common/AccentGradient';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function ProBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppStore(selectIsPro);
  const title = t('pro.name');
  const subtitle = t(isPro ? 'pro.banner.subscribed' : 'pro.banner.free');

  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={() => navigation.navigate('Paywall')}>
      <AccentGradient style={styles.banner}>
        <Mascot mood="cheer" size={52} />
        <View style={styles.titles}>
          <Text variant="heading" color="onAccent">
            {title}
          </Text>
          <Text variant="caption" color="onAccent">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="onAccent" />
      </AccentGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shapes.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
