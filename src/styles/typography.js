/** PostScript names of the bundled Nunito files, by weight. */
export const FONT_FAMILIES = {
  600: 'Nunito-SemiBold',
  800: 'Nunito-ExtraBold',
  900: 'Nunito-Black',
};

/** `maxScale` limits Dynamic Type. A variant with `isNumeric` shows digits only. */
export const TEXT_VARIANTS = {
  countdown: { fontSize: 84, lineHeight: 100, weight: 900, maxScale: 1, isNumeric: true },
  display: { fontSize: 52, lineHeight: 62, weight: 900, maxScale: 1.1, isNumeric: true },
  title: { fontSize: 28, lineHeight: 36, weight: 900, maxScale: 1.3 },
  figure: { fontSize: 24, lineHeight: 30, weight: 900, maxScale: 1.3, isNumeric: true },
  heading: { fontSize: 18, lineHeight: 24, weight: 800, maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 22, weight: 600, maxScale: 1.8 },
  secondary: { fontSize: 14, lineHeight: 20, weight: 600, maxScale: 1.8 },
  caption: { fontSize: 12, lineHeight: 16, weight: 600, maxScale: 1.6 },
};

// Nunito has no glyphs for these languages, and their scripts need taller lines.
const SYSTEM_FONT_LINE_HEIGHT_RATIOS = { zh: 1.35, hi: 1.55 };

export function getTextStyle({ variant, isBold, language }) {
  const { fontSize, lineHeight, weight, isNumeric } = TEXT_VARIANTS[variant];
  const fontWeight = isBold ? Math.max(weight, 800) : weight;
  const lineHeightRatio = SYSTEM_FONT_LINE_HEIGHT_RATIOS[language];
  if (isNumeric || lineHeightRatio === undefined) {
    return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[fontWeight] };
  }
  return {
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * lineHeightRatio)),
    // The system fonts look heavier than Nunito at the same weight.
    fontWeight: fontWeight === 600 ? '400' : '700',
  };
}
