import { StyleSheet } from 'react-native';

import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languageNames';
import { getTextStyle } from '../../styles/typography';
import { Text } from '../common/Text';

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
