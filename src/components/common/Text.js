import { useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useLanguage } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getTextStyle, TEXT_VARIANTS } from '../../styles/typography';

/** `variant` is a key of TEXT_VARIANTS, `size` overrides its font size, and `color` names a theme colour. */
export function Text({
  variant = 'body',
  color = 'text',
  size,
  isBold,
  isCentered,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const language = useLanguage();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(TEXT_VARIANTS[variant].maxScale, maxFontScale)}
      style={[
        getTextStyle({ variant, size, isBold, language }),
        { color: colors[color] },
        isCentered && styles.centered,
        style,
        props.adjustsFontSizeToFit && styles.shrinkable,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // iOS does not shrink a fixed line height, so no font size would fit and the minimum would apply.
  shrinkable: { lineHeight: undefined },
});
