import {
  adjustBrushingReminders,
  createGuestPlan,
  DEFAULT_PLAN,
  getFaceDurationSec,
  getRecommendedTargetSec,
  getSuggestedTargetSec,
  toggleBrushingTime,
} from '../../../src/domain/plan';
import { buildReminders } from '../../utils/care';

test.each([
  [false, 120],
  [true, 150],
])('getRecommendedTargetSec with braces %s returns %i', (braces, expectedSec) => {
  expect(getRecommendedTargetSec({ braces })).toBe(expectedSec);
});

test.each([
  [true, 140, 150],
  [true, 150, null],
  [true, 180, null],
  [false, 150, 120],
  [false, 120, null],
  [false, 180, null],
])(
  'getSuggestedTargetSec with braces %s and targetSec %i returns %s',
  (braces, targetSec, expectedSec) => {
    expect(getSuggestedTargetSec({ braces, targetSec })).toBe(expectedSec);
  },
);

test('createGuestPlan returns an even 120 s plan with the given ageBand', () => {
  expect(createGuestPlan('child')).toMatchObject({
    ageBand: 'child',
    targetSec: 120,
    pacing: 'even',
  });
});

test.each([
  ['outer', 48],
  ['inner', 48],
  ['chewing', 54],
])('even pacing of 150 s gives the %s faces %i s', (face, expectedSec) => {
  expect(getFaceDurationSec({ ...DEFAULT_PLAN, targetSec: 150 }, face)).toBe(expectedSec);
});

describe('toggleBrushingTime', () => {
  test('inserts an absent timeOfDay in chronological order', () => {
    expect(toggleBrushingTime(['evening'], 'morning')).toEqual(['morning', 'evening']);
  });

  test('removes a timeOfDay that is present', () => {
    expect(toggleBrushingTime(['morning', 'evening'], 'morning')).toEqual(['evening']);
  });
});

describe('adjustBrushingReminders', () => {
  test('disables the reminder of a removed time', () => {
    const reminders = buildReminders(['morning', 'evening']);

    const result = adjustBrushingReminders(reminders, ['morning', 'evening'], ['evening']);

    expect(result).toEqual(buildReminders(['evening']));
  });

  test('enables the reminder of an added time with its stored time', () => {
    const reminders = buildReminders(['morning'], { enabled: false, time: '06:45' });

    const result = adjustBrushingReminders(reminders, ['evening'], ['morning', 'evening']);

    expect(result.morning).toMatchObject({ enabled: true, time: '06:45' });
  });

  test('enables the reminder of an added time when all brushing reminders are disabled', () => {
    const reminders = buildReminders(['dentist']);

    const result = adjustBrushingReminders(reminders, ['evening'], ['morning', 'evening']);

    expect(result).toEqual(buildReminders(['morning', 'dentist']));
  });

  test('leaves the reminder of an unchanged time disabled', () => {
    const reminders = buildReminders(['evening']);

    const result = adjustBrushingReminders(
      reminders,
      ['morning', 'evening'],
      ['morning', 'afternoon', 'evening'],
    );

    expect(result.morning.enabled).toBe(false);
  });
});
