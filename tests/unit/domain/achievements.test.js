import {
  evaluateAchievements,
  findNearestBadge,
  listBadgeStates,
} from '../../../src/domain/achievements';
import { buildAchievement } from '../../utils/achievements';
import { setClock } from '../../utils/clock';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';

const buildRun = (dayCount) => buildDailySessions('2026-12-20', dayCount);
const buildOneDay = (sessionCount) => Array(sessionCount).fill(buildSession('2027-01-20T08:00'));
const buildAlternateDays = (dayCount) =>
  buildDailySessions('2027-01-20', dayCount * 2, { flossed: true }).filter(
    (_, index) => index % 2 === 0,
  );

function listUnlockedIds(sessions) {
  return evaluateAchievements([], buildStatistics(sessions), new Date()).map(({ id }) => id);
}

function listStates(sessions) {
  const statistics = buildStatistics(sessions);
  return listBadgeStates(evaluateAchievements([], statistics, new Date()), statistics);
}

describe.each([
  ['sessions10', 10, buildOneDay],
  ['sessions50', 50, buildOneDay],
  ['sessions100', 100, buildOneDay],
  ['sessions500', 500, buildOneDay],
  ['activeDays7', 7, buildAlternateDays],
  ['activeDays30', 30, buildAlternateDays],
  ['activeDays100', 100, buildAlternateDays],
  ['streak7', 7, buildRun],
  ['streak30', 30, buildRun],
  ['streak100', 100, buildRun],
  ['floss7', 7, buildAlternateDays],
  ['floss30', 30, buildAlternateDays],
])('%s', (badgeId, threshold, buildSessions) => {
  test(`is locked at ${threshold - 1}`, () => {
    expect(listUnlockedIds(buildSessions(threshold - 1))).not.toContain(badgeId);
  });

  test(`unlocks at ${threshold}`, () => {
    expect(listUnlockedIds(buildSessions(threshold))).toContain(badgeId);
  });
});

test.each([
  ['00:30', ['nightOwl']],
  ['03:59', ['nightOwl']],
  ['04:00', ['earlyBird']],
  ['06:59', ['earlyBird']],
  ['07:00', []],
  ['22:59', []],
  ['23:00', ['nightOwl']],
])('a session at %s unlocks %j', (time, expectedIds) => {
  expect(listUnlockedIds([buildSession(`2027-01-20T${time}`)])).toEqual(expectedIds);
});

test('an incomplete session unlocks nothing', () => {
  expect(listUnlockedIds([buildIncompleteSession('2027-01-20T06:00')])).toEqual([]);
});

test.each([
  ['2027-01-30', 30, false],
  ['2027-01-31', 31, true],
  ['2027-02-28', 28, true],
  ['2028-02-28', 28, false],
  ['2028-02-29', 29, true],
  ['2027-02-27', 57, false],
])('on %s, a run of %i days is a Perfect Month: %s', (lastIsoDate, dayCount, expected) => {
  setClock(`${lastIsoDate}T20:00`);

  expect(listUnlockedIds(buildDailySessions(lastIsoDate, dayCount)).includes('perfectMonth')).toBe(
    expected,
  );
});

test('an unlock is never revoked', () => {
  const achievements = [buildAchievement('streak30')];

  expect(evaluateAchievements(achievements, buildStatistics([]), new Date())).toBe(achievements);
});

describe('progress', () => {
  test.each([
    [
      'streak30',
      'the current streak, not the longest',
      [...buildRun(20), ...buildDailySessions('2027-01-22', 3)],
      { count: 3, goal: 30 },
    ],
    [
      'perfectMonth',
      'this month while today is still open',
      buildDailySessions('2027-01-21', 21),
      { count: 21, goal: 31, isMonthMissed: false },
    ],
    [
      'perfectMonth',
      'nothing after a missed day',
      buildDailySessions('2027-01-22', 21),
      { count: 0, isMonthMissed: true },
    ],
  ])('of %s counts %s', (badgeId, _description, sessions, expectedProgress) => {
    expect(listStates(sessions).find(({ id }) => id === badgeId)).toMatchObject(expectedProgress);
  });

  test('selects the nearest locked badge', () => {
    expect(findNearestBadge(listStates(buildOneDay(45))).id).toBe('sessions50');
  });
});
