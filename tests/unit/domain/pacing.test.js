import * as fc from 'fast-check';

import { AREAS } from '../../../src/domain/areas';
import { sumValues } from '../../../src/domain/numbers';
import { getAreaDurations, setFaceWeight } from '../../../src/domain/pacing';
import { DEFAULT_PLAN } from '../../../src/domain/plan';

const weightArbitrary = fc.constantFrom(2, 3, 4);
const planArbitrary = fc.record({
  targetSec: fc.integer({ min: 60, max: 300 }),
  pacing: fc.constantFrom('even', 'custom'),
  areaWeights: fc
    .record({ outer: weightArbitrary, inner: weightArbitrary, chewing: weightArbitrary })
    .map((faceWeights) => AREAS.map((area) => faceWeights[area.face])),
});

test('even pacing of 120 s gives every area 10 s', () => {
  expect(getAreaDurations(DEFAULT_PLAN)).toEqual(Array(12).fill(10));
});

test('even pacing of 150 s gives eleven areas 12 s and the last 18 s', () => {
  expect(getAreaDurations({ ...DEFAULT_PLAN, targetSec: 150 })).toEqual([
    ...Array(11).fill(12),
    18,
  ]);
});

test('custom pacing divides targetSec in proportion to areaWeights', () => {
  const areaWeights = setFaceWeight(DEFAULT_PLAN.areaWeights, 'inner', 4);

  const durations = getAreaDurations({ targetSec: 120, pacing: 'custom', areaWeights });

  expect(durations).toEqual([9, 12, 9, 9, 12, 9, 9, 12, 9, 9, 12, 9]);
});

test('the durations of any plan sum to targetSec', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      expect(sumValues(getAreaDurations(plan))).toBe(plan.targetSec);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('each custom duration is the floor or the ceiling of its exact proportion', () => {
  fc.assert(
    fc.property(planArbitrary, fc.nat(11), ({ targetSec, areaWeights }, areaIndex) => {
      const exactSec = (targetSec * areaWeights[areaIndex]) / sumValues(areaWeights);

      const durations = getAreaDurations({ targetSec, areaWeights, pacing: 'custom' });

      expect([Math.floor(exactSec), Math.ceil(exactSec)]).toContain(durations[areaIndex]);
    }),
    { seed: 2, numRuns: 1000 },
  );
});
