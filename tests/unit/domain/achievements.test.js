import {
  evaluateAchievements,
  findNearestAchievement,
  listAchievementStates,
  listUnseenAchievements,
} from '../../../src/domain/achievements';
import { formatIsoDate } from '../../../src/domain/days';
import { buildAchievement, buildMilestone } from '../../utils/achievements';
import { setClock } from '../../utils/clock';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';

const buildEndedRun = (dayCount) => buildDailySessions('2026-12-20', dayCount);
const buildOneDay = (sessionCount) => Array(sessionCount).fill(buildSession('2027-01-20T08:00'));
const buildAlternateDays = (dayCount) =>
  buildDailySessions('2027-01-20', dayCount * 2, { flossed: true }).filter(
    (_, index) => index % 2 === 0,
  );

function listStates({ sessions = [], achievements = [], milestones = [] }) {
  return listAchievementStates({ achievements, milestones }, buildStatistics(sessions));
}

describe('evaluateAchievements', () => {
  function listUnlockedIds(sessions) {
    return evaluateAchievements([], buildStatistics(sessions), new Date()).map(({ id }) => id);
  }

  describe.each([
    ['sessions10', 10, buildOneDay],
    ['sessions50', 50, buildOneDay],
    ['sessions100', 100, buildOneDay],
    ['sessions500', 500, buildOneDay],
    ['activeDays7', 7, buildAlternateDays],
    ['activeDays30', 30, buildAlternateDays],
    ['activeDays100', 100, buildAlternateDays],
    ['streak7', 7, buildEndedRun],
    ['streak30', 30, buildEndedRun],
    ['streak100', 100, buildEndedRun],
    ['floss7', 7, buildAlternateDays],
    ['floss30', 30, buildAlternateDays],
  ])('%s', (badgeId, threshold, buildSessions) => {
    test(`is locked at a count of ${threshold - 1}`, () => {
      expect(listUnlockedIds(buildSessions(threshold - 1))).not.toContain(badgeId);
    });

    test(`unlocks at a count of ${threshold}`, () => {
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

  test('an incomplete session at 06:00 does not unlock earlyBird', () => {
    expect(listUnlockedIds([buildIncompleteSession('2027-01-20T06:00')])).toEqual([]);
  });

  test.each([
    [30, '2027-01-30', false],
    [31, '2027-01-31', true],
    [28, '2027-02-28', true],
    [28, '2028-02-28', false],
    [29, '2028-02-29', true],
    [57, '2027-02-27', false],
  ])('a run of %i days until %s unlocks perfectMonth: %s', (dayCount, lastIsoDate, expected) => {
    setClock(`${lastIsoDate}T20:00`);

    const unlockedIds = listUnlockedIds(buildDailySessions(lastIsoDate, dayCount));

    expect(unlockedIds.includes('perfectMonth')).toBe(expected);
  });

  test('adds a new achievement as unseen, with now as its unlockedAt', () => {
    const statistics = buildStatistics(buildOneDay(10));

    expect(evaluateAchievements([], statistics, new Date())).toEqual([
      {
        id: 'sessions10',
        category: 'milestone',
        threshold: 10,
        unlockedAt: '2027-01-22T19:00:00.000Z',
        seen: false,
      },
    ]);
  });

  test('keeps an achievement whose sessions are deleted', () => {
    const achievements = [buildAchievement('streak30')];

    expect(evaluateAchievements(achievements, buildStatistics([]), new Date())).toEqual(
      achievements,
    );
  });
});

describe('listAchievementStates', () => {
  function getState(achievementId, collections) {
    return listStates(collections).find(({ id }) => id === achievementId);
  }

  test.each(['streak30', 'milestone30'])(
    'the count of %s is the current streak, not the longest',
    (achievementId) => {
      const sessions = [...buildEndedRun(20), ...buildDailySessions('2027-01-22', 3)];

      expect(getState(achievementId, { sessions })).toMatchObject({ count: 3, goal: 30 });
    },
  );

  test('the count of perfectMonth is 21 when 1 to 21 January are active and today is not', () => {
    const sessions = buildDailySessions('2027-01-21', 21);

    expect(getState('perfectMonth', { sessions })).toMatchObject({
      count: 21,
      goal: 31,
      isMonthMissed: false,
    });
  });

  test('the count of perfectMonth is 0 when 1 January is not active', () => {
    const sessions = buildDailySessions('2027-01-22', 21);

    expect(getState('perfectMonth', { sessions })).toMatchObject({ count: 0, isMonthMissed: true });
  });

  test('unlockDayIndexes has each date of a milestone, in ascending order', () => {
    const milestones = [buildMilestone(3, '2027-01-20'), buildMilestone(3, '2026-12-05')];

    const { unlockDayIndexes } = getState('milestone3', { milestones });

    expect(unlockDayIndexes.map(formatIsoDate)).toEqual(['2026-12-05', '2027-01-20']);
  });
});

describe('findNearestAchievement', () => {
  test('returns the locked state with the highest count / goal', () => {
    const states = listStates({
      sessions: buildOneDay(45),
      achievements: [buildAchievement('sessions10')],
    });

    expect(findNearestAchievement(states).id).toBe('sessions50');
  });

  test('returns undefined when every state is unlocked', () => {
    const states = listStates({}).map((state) => ({ ...state, isUnlocked: true }));

    expect(findNearestAchievement(states)).toBeUndefined();
  });
});

describe('listUnseenAchievements with an unseen 7-day milestone', () => {
  const sessions = buildDailySessions('2027-01-22', 7);
  const milestones = [buildMilestone(7, '2027-01-22', { seen: false })];

  function listUnseenIds(collections) {
    return listUnseenAchievements(listStates({ milestones, ...collections })).map(({ id }) => id);
  }

  test('lists an unseen streak7 instead of the milestone', () => {
    const achievements = [buildAchievement('streak7', { seen: false })];

    expect(listUnseenIds({ sessions, achievements })).toEqual(['streak7']);
  });

  test('lists the milestone when streak7 is seen', () => {
    const achievements = [buildAchievement('streak7')];

    expect(listUnseenIds({ sessions, achievements })).toEqual(['milestone7']);
  });

  test('lists the milestone and an unseen floss7, although their thresholds are equal', () => {
    const achievements = [buildAchievement('floss7', { seen: false })];

    expect(listUnseenIds({ sessions, achievements })).toEqual(['milestone7', 'floss7']);
  });

  test('omits the milestone while its run has only 6 days', () => {
    expect(listUnseenIds({ sessions: sessions.slice(1) })).toEqual([]);
  });
});
