// Draws the app icons, their previews, the splash image and the widget's mascot in Chromium.
// Run it with `npm run generate:icons`.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const playwrightConfig = require('../playwright.config');
const {
  FACE_STROKE_WIDTH,
  MASCOT_FACES,
  SPARKLE_PATH,
  TOOTH_PATH,
} = require('../src/components/artwork/paths');

const ROOT_DIRECTORY = path.join(__dirname, '..');

// Except for the icon, each is three times the largest size in points at which it is shown.
const SIZES_PX = { icon: 1024, preview: 252, splash: 480, widgetMascot: 216 };

const ICONS = {
  honey: { gradient: ['#FFC961', '#F58F3C'], mood: 'smile' },
  mint: { gradient: ['#7FE6C8', '#15A0B0'], mood: 'cheer' },
  midnight: { gradient: ['#6557CF', '#221B5E'], mood: 'sleep' },
  berry: { gradient: ['#FFA9A0', '#EA4B6B'], mood: 'cheer' },
  charcoal: { gradient: ['#4A423C', '#171311'], mood: 'smile' },
};

function drawFacePath({ d, fill = 'none', stroke = 'none' }) {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}"/>`;
}

function defineGradient(id, [startColor, endColor]) {
  return `
    <linearGradient id="${id}" x2="0.35" y2="1">
      <stop stop-color="${startColor}"/>
      <stop offset="1" stop-color="${endColor}"/>
    </linearGradient>`;
}

function drawSparkle({ x, y, scale, color }) {
  return `
    <path transform="translate(${x} ${y}) scale(${scale})" fill="${color}" d="${SPARKLE_PATH}"/>`;
}

function drawTooth(mood, outlineColor) {
  return `
    ${defineGradient('tooth', ['#FFFFFF', '#FFF3E4'])}
    <path d="${TOOTH_PATH}" fill="url(#tooth)" stroke="${outlineColor}" stroke-width="1.6"/>
    <g stroke-width="${FACE_STROKE_WIDTH}" stroke-linecap="round">
      ${Object.values(MASCOT_FACES[mood]).flat().map(drawFacePath).join('')}
    </g>`;
}

function drawIcon({ gradient, mood }) {
  return `
    ${defineGradient('background', gradient)}
    <rect width="100" height="100" fill="url(#background)"/>
    <g transform="translate(15 17) scale(0.7)">${drawTooth(mood, 'none')}</g>
    ${drawSparkle({ x: 80, y: 21, scale: 1, color: '#FFFFFF' })}`;
}

function drawMascot(mood) {
  return `
    <ellipse cx="50" cy="95" rx="30" ry="3.5" fill="#A24B00" opacity="0.12"/>
    ${drawTooth(mood, '#EBC9A0')}
    ${drawSparkle({ x: 88, y: 12, scale: 1.1, color: '#F7A822' })}
    ${drawSparkle({ x: 5, y: 62, scale: 0.5, color: '#F7BA53' })}`;
}

async function generateImages() {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  const page = await browser.newPage();

  async function writeImage(filePath, shapes, sizePx) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${shapes}</svg>`,
    );
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, filePath), omitBackground: true });
  }

  for (const [iconId, icon] of Object.entries(ICONS)) {
    await writeImage(`assets/icons/${iconId}.png`, drawIcon(icon), SIZES_PX.icon);
    await writeImage(`assets/icons/previews/${iconId}.png`, drawIcon(icon), SIZES_PX.preview);
  }
  await writeImage('assets/splash.png', drawMascot('smile'), SIZES_PX.splash);
  await writeImage('targets/widget/mascot@3x.png', drawMascot('sleep'), SIZES_PX.widgetMascot);
  await browser.close();
}

generateImages();
