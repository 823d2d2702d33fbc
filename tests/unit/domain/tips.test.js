import { AREAS } from '../../../src/domain/areas';
import { AGE_BANDS, BRUSH_TYPES, DEFAULT_PLAN } from '../../../src/domain/plan';
import { getAreaTipId, getLeadInTipId } from '../../../src/domain/tips';
import english from '../../../src/i18n/locales/en.json';

const OUTER_AREA_INDEXES = [0, 3, 6, 9];

/** Returns the tip ids of every area, for every combination of answers with `brushType`. */
function listTipIds(brushType) {
  const plans = AGE_BANDS.flatMap((ageBand) =>
    [false, true].flatMap((braces) =>
      [false, true].map((sensitiveGums) => ({ brushType, ageBand, braces, sensitiveGums })),
    ),
  );
  return plans.flatMap((plan) => AREAS.map((_, areaIndex) => getAreaTipId(areaIndex, plan)));
}

describe('getAreaTipId', () => {
  test.each([
    [{}, ['angle', 'gumline', 'angle', 'gumline']],
    [{ braces: true }, ['bracesWire', 'bracesBrackets', 'angle', 'gumline']],
    [{ sensitiveGums: true }, ['lightPressure', 'angle', 'gumline', 'lightPressure']],
    [{ ageBand: 'child' }, ['childCircles', 'childHelp', 'childCircles', 'childHelp']],
  ])('with the plan fields %j, returns %j for the outer faces', (planFields, expectedTipIds) => {
    const plan = { ...DEFAULT_PLAN, ...planFields };

    expect(OUTER_AREA_INDEXES.map((areaIndex) => getAreaTipId(areaIndex, plan))).toEqual(
      expectedTipIds,
    );
  });

  test.each([
    ['manual', ['angle', 'upright', 'backAndForth']],
    ['electric', ['electricGlide', 'electricInner', 'electricChewing']],
  ])('with brushType %s, returns %j for the first quadrant', (brushType, expectedTipIds) => {
    const plan = { ...DEFAULT_PLAN, brushType };

    expect([0, 1, 2].map((areaIndex) => getAreaTipId(areaIndex, plan))).toEqual(expectedTipIds);
  });

  test.each(BRUSH_TYPES)('with brushType %s, returns only ids that have a text', (brushType) => {
    expect(listTipIds(brushType).filter((tipId) => !english.tips[tipId])).toEqual([]);
  });

  test('with brushType electric, returns no tip that describes a manual stroke', () => {
    const texts = listTipIds('electric').flatMap((tipId) => Object.values(english.tips[tipId]));

    expect(texts.filter((text) => /back and forth|circle|stroke/i.test(text))).toEqual([]);
  });
});

test.each([
  ['child', 'childToothpaste'],
  ['adult', 'mirror'],
])('getLeadInTipId with ageBand %s returns %s', (ageBand, expectedTipId) => {
  expect(getLeadInTipId({ ...DEFAULT_PLAN, ageBand })).toBe(expectedTipId);
});
