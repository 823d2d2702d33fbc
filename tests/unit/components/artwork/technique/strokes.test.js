import { getStrokeOffset } from '../../../../../src/components/artwork/technique/strokes';

/** Returns the offsets of the first `durationMs`, sampled every 10 ms. */
function listOffsets(strokeName, brushType, durationMs) {
  return Array.from({ length: durationMs / 10 }, (_, index) =>
    getStrokeOffset(strokeName, brushType, index * 10),
  );
}

function getRange(values) {
  return Math.max(...values) - Math.min(...values);
}

function getExtent(offsets) {
  return {
    width: getRange(offsets.map(({ x }) => x)),
    height: getRange(offsets.map(({ y }) => y)),
  };
}

describe('with brushType manual', () => {
  test('circles moves at a constant distance from its origin', () => {
    const offsets = listOffsets('circles', 'manual', 1000);

    expect(getRange(offsets.map(({ x, y }) => Math.hypot(x, y)))).toBeCloseTo(0);
    expect(getExtent(offsets).width).toBeGreaterThan(2);
  });

  test('upright moves over twice as far vertically as horizontally', () => {
    const { width, height } = getExtent(listOffsets('upright', 'manual', 1000));

    expect(height).toBeGreaterThan(2 * width);
  });

  test('backAndForth moves only horizontally', () => {
    const { width, height } = getExtent(listOffsets('backAndForth', 'manual', 1000));

    expect(width).toBeGreaterThan(10);
    expect(height).toBe(0);
  });
});

describe('with brushType electric', () => {
  test.each(['circles', 'upright', 'backAndForth'])(
    '%s moves less than 1 unit in the first 700 ms',
    (strokeName) => {
      const { width, height } = getExtent(listOffsets(strokeName, 'electric', 700));

      expect(Math.max(width, height)).toBeLessThan(1);
    },
  );

  test('backAndForth moves over 20 units to the next tooth within 1500 ms', () => {
    expect(getExtent(listOffsets('backAndForth', 'electric', 1500)).width).toBeGreaterThan(20);
  });
});
