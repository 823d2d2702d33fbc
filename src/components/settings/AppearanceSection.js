import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { THEMES } from '../../domain/preferences';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languageNames';
import { spacing } from '../../styles/layout';
import { AppIconRow } from '../appIcon/AppIconRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';

export function AppearanceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const theme = useAppStore((state) => state.preferences.theme);
  const { updatePreferences } = useActions();

  return (
    <ListGroup title={t('settings.sections.appearance')}>
      <View style={styles.theme}>
        <SegmentedControl
          label={t('settings.theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={(value) => updatePreferences({ theme: value })}
        />
      </View>
      <AppIconRow />
      <ListRow
        icon="globe-outline"
        title={t('language.title')}
        value={NATIVE_LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon="grid"
        title={t('widgets.title')}
        onPress={() => navigation.navigate('Widgets')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  theme: { paddingVertical: spacing.md },
});
