import { useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useLanguage } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getTextStyle, TEXT_VARIANTS } from '../../styles/typography';

/** `variant` is a key of TEXT_VARIANTS, and `color` is the name of a theme colour. */
export function Text({ variant = 'body', color = 'text', isBold, isCentered, style, ...props }) {
  const { colors } = useTheme();
  const language = useLanguage();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(TEXT_VARIANTS[variant].maxScale, maxFontScale)}
      style={[
        getTextStyle({ variant, isBold, language }),
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
