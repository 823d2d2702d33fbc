import {
  adjustBrushingReminders,
  DEFAULT_PLAN,
  getFaceDurationSec,
  getRecommendedTargetSec,
  toggleBrushingTime,
} from '../../../src/domain/plan';
import { buildReminders } from '../../utils/care';

test.each([
  [false, 120],
  [true, 150],
])('with braces %s, the recommendation is %i s', (braces, expectedSec) => {
  expect(getRecommendedTargetSec({ braces })).toBe(expectedSec);
});

test.each([
  ['outer', 48],
  ['inner', 48],
  ['chewing', 54],
])('even pacing of 150 s gives the %s faces %i s', (face, expectedSec) => {
  expect(getFaceDurationSec({ ...DEFAULT_PLAN, targetSec: 150 }, face)).toBe(expectedSec);
});

describe('toggleBrushingTime', () => {
  test('adds a time in chronological order', () => {
    expect(toggleBrushingTime(['evening'], 'morning')).toEqual(['morning', 'evening']);
  });

  test('removes a planned time', () => {
    expect(toggleBrushingTime(['morning', 'evening'], 'morning')).toEqual(['evening']);
  });
});

describe('adjustBrushingReminders', () => {
  test('disables the reminder of a removed time', () => {
    const reminders = buildReminders(['morning', 'evening']);

    const result = adjustBrushingReminders(reminders, ['morning', 'evening'], ['evening']);

    expect(result).toEqual(buildReminders(['evening']));
  });

  test('enables the reminder of an added time', () => {
    const reminders = buildReminders(['evening']);

    const result = adjustBrushingReminders(reminders, ['evening'], ['morning', 'evening']);

    expect(result).toEqual(buildReminders(['morning', 'evening']));
  });

  test('enables nothing while every brushing reminder is off', () => {
    const reminders = buildReminders(['dentist']);

    const result = adjustBrushingReminders(reminders, ['evening'], ['morning', 'evening']);

    expect(result).toEqual(reminders);
  });

  test('keeps the disabled reminder of an unchanged time', () => {
    const reminders = buildReminders(['evening']);

    const result = adjustBrushingReminders(
      reminders,
      ['morning', 'evening'],
      ['morning', 'afternoon', 'evening'],
    );

    expect(result.morning.enabled).toBe(false);
  });
});
