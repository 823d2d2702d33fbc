import { StyleSheet } from 'react-native';

import { getTextStyle } from '../../styles/typography';
import { Text } from '../common/Text';

/** Each language's name for itself, which is never translated. */
export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  zh: '简体中文',
  hi: 'हिन्दी',
};

/** The native name of `language`, in a font that has its glyphs whatever the app's language. */
export function LanguageName({ language }) {
  const textStyle = getTextStyle({ variant: 'body', isBold: true, language });
  const needsSystemFont = !textStyle.fontFamily;
  return (
    <Text isBold style={needsSystemFont && [textStyle, styles.systemFont]}>
      {NATIVE_LANGUAGE_NAMES[language]}
    </Text>
  );
}

const styles = StyleSheet.create({
  systemFont: { fontFamily: 'System' },
});
