import { darkColors, lightColors, TONES } from '../../../src/styles/colors';

const SURFACES = ['card', 'background', 'backgroundTop'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accentText', 'successText', 'flossText'].flatMap((foreground) =>
    SURFACES.map((background) => [foreground, background]),
  ),
  ...['accent', 'success', 'floss', 'danger'].map((tone) => [
    TONES[tone].foreground,
    TONES[tone].background,
  ]),
  ['dangerText', 'card'],
  ['onAccent', 'accent'],
  ['toastText', 'toast'],
  ['toastAction', 'toast'],
];

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(colors.intensity)('onAccent on %s has a contrast of at least 4.5', (background) => {
    expect(getContrastRatio(colors.onAccent, background)).toBeGreaterThanOrEqual(4.5);
  });
});
