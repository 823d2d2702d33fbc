import {
  addReachedMilestones,
  getStreakGoal,
  mergeMilestones,
} from '../../../src/domain/milestones';
import { buildMilestone } from '../../utils/achievements';
import { buildDailySessions, buildStatistics } from '../../utils/sessions';

/** Builds `streakRuns` from an object that maps the last date of each run to its day count. */
function buildRuns(dayCountsByLastDate) {
  const sessions = Object.entries(dayCountsByLastDate).flatMap(([lastIsoDate, dayCount]) =>
    buildDailySessions(lastIsoDate, dayCount),
  );
  return buildStatistics(sessions).streakRuns;
}

describe('addReachedMilestones', () => {
  test.each([3, 7, 14, 30, 60, 100, 365])(
    'adds an unseen milestone when the current run reaches %i days',
    (dayCount) => {
      const previousRuns = buildRuns({ '2027-01-21': dayCount - 1 });
      const runs = buildRuns({ '2027-01-22': dayCount });

      expect(addReachedMilestones([], previousRuns, runs)).toEqual([
        buildMilestone(dayCount, '2027-01-22', { seen: false }),
      ]);
    },
  );

  test('adds none when the current run grows from 3 to 4 days', () => {
    const previousRuns = buildRuns({ '2027-01-21': 3 });
    const runs = buildRuns({ '2027-01-22': 4 });

    expect(addReachedMilestones([], previousRuns, runs)).toEqual([]);
  });

  test('leaves only the highest unseen when one change reaches several', () => {
    const previousRuns = buildRuns({ '2027-01-22': 2 });
    const runs = buildRuns({ '2027-01-22': 15 });

    expect(addReachedMilestones([], previousRuns, runs)).toEqual([
      buildMilestone(3, '2027-01-10'),
      buildMilestone(7, '2027-01-14'),
      buildMilestone(14, '2027-01-21', { seen: false }),
    ]);
  });

  test('adds the milestone of an ended run as seen', () => {
    const previousRuns = buildRuns({ '2027-01-09': 2 });
    const runs = buildRuns({ '2027-01-10': 3 });

    expect(addReachedMilestones([], previousRuns, runs)).toEqual([buildMilestone(3, '2027-01-10')]);
  });

  test('adds a second milestone of the same dayCount for a different run', () => {
    const milestones = [buildMilestone(3, '2027-01-10')];
    const previousRuns = buildRuns({ '2027-01-10': 3, '2027-01-21': 2 });
    const runs = buildRuns({ '2027-01-10': 3, '2027-01-22': 3 });

    expect(addReachedMilestones(milestones, previousRuns, runs)).toEqual([
      ...milestones,
      buildMilestone(3, '2027-01-22', { seen: false }),
    ]);
  });

  test('adds none when a stored milestone of that dayCount is dated inside the run', () => {
    const milestones = [buildMilestone(3, '2027-01-22')];
    const previousRuns = buildRuns({ '2027-01-21': 2 });
    const runs = buildRuns({ '2027-01-22': 3 });

    expect(addReachedMilestones(milestones, previousRuns, runs)).toEqual(milestones);
  });

  test('adds none when yesterday extends an ended 45-day run', () => {
    const previousRuns = buildRuns({ '2027-01-20': 45 });
    const runs = buildRuns({ '2027-01-21': 46 });

    expect(addReachedMilestones([], previousRuns, runs)).toEqual([]);
  });

  test('adds only the 30-day milestone when one day joins runs of 20 and 9 days', () => {
    const previousRuns = buildRuns({ '2027-01-12': 20, '2027-01-22': 9 });
    const runs = buildRuns({ '2027-01-22': 30 });

    expect(addReachedMilestones([], previousRuns, runs)).toEqual([
      buildMilestone(30, '2027-01-22', { seen: false }),
    ]);
  });

  test('adds none for the run that a deletion splits off', () => {
    const milestones = [buildMilestone(3, '2027-01-12'), buildMilestone(7, '2027-01-16')];
    const previousRuns = buildRuns({ '2027-01-22': 13 });
    const runs = buildRuns({ '2027-01-17': 8, '2027-01-22': 4 });

    expect(addReachedMilestones(milestones, previousRuns, runs)).toEqual(milestones);
  });

  test('keeps a milestone whose run is deleted', () => {
    const milestones = [buildMilestone(3, '2027-01-22')];
    const previousRuns = buildRuns({ '2027-01-22': 3 });

    expect(addReachedMilestones(milestones, previousRuns, buildRuns({}))).toEqual(milestones);
  });
});

describe('mergeMilestones', () => {
  const earlier = buildMilestone(3, '2027-01-10');
  const later = buildMilestone(3, '2027-01-20');

  test.each([
    ['local', [earlier], [later]],
    ['restored', [later], [earlier]],
  ])(
    'keeps the earlier, %s one of two with the same dayCount and run',
    (_source, localMilestones, restoredMilestones) => {
      const runs = buildRuns({ '2027-01-20': 13 }).all;

      expect(mergeMilestones(localMilestones, restoredMilestones, runs)).toEqual([earlier]);
    },
  );

  test('keeps both of two with the same dayCount in different runs', () => {
    const runs = buildRuns({ '2027-01-10': 3, '2027-01-20': 3 }).all;

    expect(mergeMilestones([earlier], [later], runs)).toEqual([earlier, later]);
  });

  test('deduplicates by date when no run contains the milestones', () => {
    expect(mergeMilestones([earlier], [earlier, later], [])).toEqual([earlier, later]);
  });

  test('marks a restored milestone as seen', () => {
    expect(mergeMilestones([], [{ ...earlier, seen: false }], [])).toEqual([earlier]);
  });
});

test.each([
  [0, { goal: 3, progress: 0, yearCount: 0 }],
  [7, { goal: 14, progress: 0.5, yearCount: 0 }],
  [364, { goal: 365, progress: 364 / 365, yearCount: 0 }],
  [365, { goal: 730, progress: 1, yearCount: 1 }],
  [438, { goal: 730, progress: 0.2, yearCount: 1 }],
  [3650, { goal: 4015, progress: 1, yearCount: 10 }],
])('getStreakGoal of streak %i is %j', (streak, expectedGoal) => {
  expect(getStreakGoal(streak)).toEqual(expectedGoal);
});
