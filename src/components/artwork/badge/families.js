// Outlines are in a 120 by 120 box around the point (60, 58).

/** Returns an outline whose radius oscillates by `amplitude`, `waveCount` times. */
function buildWavyOutline(waveCount, amplitude, pointsPerWave) {
  const pointCount = waveCount * pointsPerWave;
  const points = Array.from({ length: pointCount }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / pointCount;
    const radius = 46 + amplitude * Math.cos(angle * waveCount);
    return `${(60 + radius * Math.sin(angle)).toFixed(1)} ${(58 - radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const OCTAGON = 'M60 9L94.6 23.4L109 58L94.6 92.6L60 107L25.4 92.6L11 58L25.4 23.4Z';

export const FAMILY_ARTWORK = {
  streak: {
    outline: 'M60 10Q80 20 102 20V58Q102 90 60 108 18 90 18 58V20Q40 20 60 10Z',
    palette: { light: '#FFA071', base: '#EA4B3F', dark: '#A82820', detail: '#FFC56B' },
  },
  sessions: {
    outline: buildWavyOutline(12, 3, 12),
    palette: { light: '#FFD879', base: '#F2922B', dark: '#A85606' },
  },
  activeDays: {
    outline: 'M60 8L103.3 33V83L60 108L16.7 83V33Z',
    palette: { light: '#8FD0FF', base: '#3A82E0', dark: '#1F55A5' },
  },
  floss: {
    outline: 'M60 11A47 47 0 0 1 60 105A47 47 0 0 1 60 11Z',
    palette: { light: '#7FE6DA', base: '#15A0B0', dark: '#0B6A7A' },
  },
  earlyBird: {
    outline: OCTAGON,
    palette: { light: '#FFD98A', base: '#F7786B', dark: '#B8452F', detail: '#FFF6C9' },
  },
  nightOwl: {
    outline: OCTAGON,
    palette: { light: '#9A8CF5', base: '#40359B', dark: '#2A2270', detail: '#FFD879' },
  },
  perfectMonth: {
    outline: OCTAGON,
    palette: { light: '#93E8A8', base: '#27A05C', dark: '#16693B', detail: '#F7A822' },
  },
  streakMilestone: {
    outline: buildWavyOutline(10, 4, 2),
    palette: { light: '#FF9EC0', base: '#E2457F', dark: '#9E2456', detail: '#FFC56B' },
  },
};

export const LOCKED_PALETTES = {
  light: {
    light: '#EBE5DF',
    base: '#CFC6BD',
    dark: '#A89C91',
    detail: '#E3DCD5',
    glyph: '#FFFFFF',
  },
  dark: { light: '#6B635C', base: '#524B45', dark: '#3A3531', detail: '#7D746C', glyph: '#B5AAA0' },
};

export const GOLD_PALETTE = { light: '#FFF0A8', base: '#F5B125', dark: '#B9770B' };
