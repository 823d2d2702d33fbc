import {
  findStreakGap,
  findStreakRuns,
  getRestoredStreak,
  getStreakWithDay,
} from '../../../src/domain/streaks';

const todayIndex = 10;

function findRuns(dayIndexes) {
  return findStreakRuns(dayIndexes, todayIndex);
}

describe('findStreakRuns with todayIndex 10', () => {
  test('returns the dayCount, firstDayIndex and lastDayIndex of current and longest', () => {
    expect(findRuns([1, 2, 3, 8, 9])).toMatchObject({
      current: { dayCount: 2, firstDayIndex: 8, lastDayIndex: 9 },
      longest: { dayCount: 3, firstDayIndex: 1, lastDayIndex: 3 },
    });
  });

  test('returns the later of two equally long runs as longest', () => {
    expect(findRuns([1, 2, 5, 6]).longest.firstDayIndex).toBe(5);
  });

  test('keeps the run that ended yesterday as current when another starts tomorrow', () => {
    expect(findRuns([7, 8, 9, 11]).current.dayCount).toBe(3);
  });

  test('excludes a run that starts after today from current and longest', () => {
    expect(findRuns([11, 12, 13])).toMatchObject({
      current: { dayCount: 0 },
      longest: { dayCount: 0 },
    });
  });

  test('counts every day of a run that continues past today', () => {
    expect(findRuns([9, 10, 11]).current.dayCount).toBe(3);
  });
});

describe('findStreakGap with todayIndex 10', () => {
  function findGap(dayIndexes) {
    return findStreakGap({ streakRuns: findRuns(dayIndexes), todayIndex });
  }

  test.each([
    { dayIndexes: [6, 7, 8], missedDayIndexes: [9] },
    { dayIndexes: [5, 6, 7], missedDayIndexes: [8, 9] },
    { dayIndexes: [5, 6, 7, 10], missedDayIndexes: [8, 9] },
    { dayIndexes: [5, 6, 7, 9], missedDayIndexes: [8] },
    { dayIndexes: [6, 7, 8, 50], missedDayIndexes: [9] },
  ])(
    'returns missedDayIndexes $missedDayIndexes for the active days $dayIndexes',
    ({ dayIndexes, missedDayIndexes }) => {
      expect(findGap(dayIndexes)).toMatchObject({ endedRun: { dayCount: 3 }, missedDayIndexes });
    },
  );

  test.each([
    ['no day is active', []],
    ['no day is missed', [7, 8, 9]],
    ['the ended run has 2 days', [7, 8]],
    ['3 days are missed', [4, 5, 6]],
    ['the missed day is 4 days before today', [3, 4, 5, 7, 8, 9, 10]],
  ])('returns null when %s', (_, dayIndexes) => {
    expect(findGap(dayIndexes)).toBeNull();
  });
});

describe('getRestoredStreak with todayIndex 10', () => {
  test.each([
    { previousDays: [6, 7, 8], nextDays: [6, 7, 8, 9], expectedStreak: 4 },
    { previousDays: [7, 8, 10], nextDays: [7, 8, 9, 10], expectedStreak: 4 },
    { previousDays: [7, 8, 9], nextDays: [7, 8, 9, 10], expectedStreak: null },
    { previousDays: [5, 6, 7], nextDays: [5, 6, 7, 8], expectedStreak: null },
    { previousDays: [5, 6, 7], nextDays: [5, 6, 7, 9], expectedStreak: null },
    { previousDays: [8], nextDays: [8, 9], expectedStreak: null },
  ])(
    'returns $expectedStreak when the active days change from $previousDays to $nextDays',
    ({ previousDays, nextDays, expectedStreak }) => {
      expect(getRestoredStreak(findRuns(previousDays), findRuns(nextDays))).toBe(expectedStreak);
    },
  );
});

describe('getStreakWithDay with todayIndex 10 and the active days 7, 8 and 10', () => {
  test.each([
    [4, 9],
    [1, 10],
    [1, 6],
  ])('returns %i for dayIndex %i', (expectedStreak, dayIndex) => {
    const statistics = { activeDayIndexes: [7, 8, 10], todayIndex };

    expect(getStreakWithDay(statistics, dayIndex)).toBe(expectedStreak);
  });
});
