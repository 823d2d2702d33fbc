import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/common/ChoiceRow';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { LanguageName } from '../../components/settings/LanguageName';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { findSupportedLanguage, LANGUAGES } from '../../domain/preferences';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languageNames';

export function LanguageScreen() {
  const { t } = useTranslation();
  const preferredLanguage = useAppStore((state) => state.preferences.language);
  const deviceLanguage = useAppStore((state) =>
    findSupportedLanguage(state.deviceSettings.languageCodes),
  );
  const { updatePreferences } = useActions();

  return (
    <Screen kind="stack" title={t('language.title')}>
      <ListGroup>
        <ChoiceRow
          icon="phone-portrait-outline"
          title={t('language.device')}
          subtitle={t(`language.names.${deviceLanguage}`)}
          isSelected={preferredLanguage === null}
          onPress={() => updatePreferences({ language: null })}
        />
      </ListGroup>
      <ListGroup footnote={t('language.footnote')}>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={<LanguageName language={language} />}
            subtitle={t(`language.names.${language}`)}
            label={NATIVE_LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            isSelected={language === preferredLanguage}
            onPress={() => updatePreferences({ language })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
