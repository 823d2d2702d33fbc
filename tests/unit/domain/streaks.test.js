import { findStreakRuns, getCrossedMilestone } from '../../../src/domain/streaks';

test.each([
  [2, 3, 3],
  [3, 3, null],
  [3, 4, null],
  [2, 15, 14],
  [8, 3, null],
  [364, 365, 365],
])(
  'a streak change from %i to %i crosses milestone %s',
  (previousStreak, currentStreak, expectedMilestone) => {
    expect(getCrossedMilestone(previousStreak, currentStreak)).toBe(expectedMilestone);
  },
);

test('current and longest have their firstDayIndex and lastDayIndex', () => {
  expect(findStreakRuns([1, 2, 3, 8, 9], 10)).toMatchObject({
    current: { dayCount: 2, firstDayIndex: 8, lastDayIndex: 9 },
    longest: { dayCount: 3, firstDayIndex: 1, lastDayIndex: 3 },
  });
});
