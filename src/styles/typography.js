/** PostScript names of the bundled Nunito files, by weight. */
export const FONT_FAMILIES = {
  600: 'Nunito-SemiBold',
  800: 'Nunito-ExtraBold',
  900: 'Nunito-Black',
};

/** `maxScale` limits Dynamic Type. A variant with `usesBrandFont` is Nunito in every language. */
export const TEXT_VARIANTS = {
  countdown: { fontSize: 84, weight: 900, maxScale: 1, usesBrandFont: true },
  display: { fontSize: 52, weight: 900, maxScale: 1.1, usesBrandFont: true },
  title: { fontSize: 28, weight: 900, maxScale: 1.3 },
  figure: { fontSize: 24, weight: 900, maxScale: 1.3, usesBrandFont: true },
  heading: { fontSize: 18, weight: 800, maxScale: 1.6 },
  body: { fontSize: 16, weight: 600, maxScale: 1.8 },
  secondary: { fontSize: 14, weight: 600, maxScale: 1.8 },
  caption: { fontSize: 12, weight: 600, maxScale: 1.6 },
};

// Nunito's own line box. In a shorter line, iOS moves the text up and clips its accents.
const LINE_HEIGHT_RATIO = 1.364;
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

// Digits have neither accents nor descenders, so a margin takes back the space for them.
const DIGIT_MARGIN_RATIO = -0.08;

// Nunito has no Chinese or Devanagari glyphs.
const SYSTEM_FONT_LANGUAGES = ['zh', 'hi'];

export function getTextStyle({ variant, size, isBold, language }) {
  const { weight, usesBrandFont } = TEXT_VARIANTS[variant];
  const fontSize = size ?? TEXT_VARIANTS[variant].fontSize;
  const fontWeight = isBold ? Math.max(weight, 800) : weight;
  const fontFamily = FONT_FAMILIES[fontWeight];
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIO);

  if (usesBrandFont)
    return {
      fontSize,
      fontFamily,
      lineHeight,
      marginVertical: Math.round(fontSize * DIGIT_MARGIN_RATIO),
    };
  if (!SYSTEM_FONT_LANGUAGES.includes(language)) return { fontSize, fontFamily, lineHeight };
  return {
    fontSize,
    lineHeight: language === 'hi' ? Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO) : lineHeight,
    // The system fonts look heavier than Nunito at the same weight.
    fontWeight: fontWeight === 600 ? '400' : '700',
  };
}
