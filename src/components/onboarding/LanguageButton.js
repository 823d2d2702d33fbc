import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../context/LocaleContext';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languageNames';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function LanguageButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const languageName = NATIVE_LANGUAGE_NAMES[useLanguage()];
  return (
    <Card
      label={`${t('language.title')}, ${languageName}`}
      onPress={() => navigation.navigate('Language')}
      style={styles.button}
    >
      <Icon name="globe-outline" size={16} />
      <Text variant="secondary" isBold>
        {languageName}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shapes.capsule,
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
