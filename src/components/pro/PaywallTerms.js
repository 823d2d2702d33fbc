import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/RuntimeContext';
import { useWindowSize } from '../../hooks/useWindowSize';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

function TextLink({ label, ...props }) {
  const { isNarrow } = useWindowSize();
  return (
    <Touchable label={label} style={styles.link} {...props}>
      <Text variant={isNarrow ? 'caption' : 'secondary'} color="accentText" isBold>
        {label}
      </Text>
    </Touchable>
  );
}

/** The renewal terms and the links that App Review requires beside a subscription offer. */
export function PaywallTerms({ isRestoreDisabled, onRestore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();

  return (
    <View>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('pro.renewalTerms')}
      </Text>
      <View style={styles.links}>
        <TextLink
          label={t('pro.restore.title')}
          isDisabled={isRestoreDisabled}
          onPress={onRestore}
        />
        <TextLink
          role="link"
          label={t('pro.terms')}
          onPress={() => device.openUrl(STANDARD_EULA_URL)}
        />
        <TextLink label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.sm,
  },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
