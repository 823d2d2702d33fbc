import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { getAreaTipId } from '../../../src/domain/tips';

const OUTER_AREA_INDEXES = [0, 3, 6, 9];

test.each([
  [{}, ['angle', 'gumline', 'angle', 'gumline']],
  [{ braces: true }, ['bracesWire', 'bracesBrackets', 'angle', 'gumline']],
  [{ sensitiveGums: true }, ['lightPressure', 'angle', 'gumline', 'lightPressure']],
  [{ ageBand: 'child' }, ['childCircles', 'childHelp', 'childCircles', 'childHelp']],
])('the plan %j selects the outer tips %j', (answers, expectedTipIds) => {
  const plan = { ...DEFAULT_PLAN, ...answers };

  expect(OUTER_AREA_INDEXES.map((areaIndex) => getAreaTipId(areaIndex, plan))).toEqual(
    expectedTipIds,
  );
});

test('each face of a quadrant has its own tip', () => {
  const tipIds = [0, 1, 2].map((areaIndex) => getAreaTipId(areaIndex, DEFAULT_PLAN));

  expect(tipIds).toEqual(['angle', 'upright', 'backAndForth']);
});
