import * as fc from 'fast-check';

import { formatIsoDate } from '../../../src/domain/days';
import { addReachedMilestones } from '../../../src/domain/milestones';
import { findStreakRuns } from '../../../src/domain/streaks';

const TODAY_INDEX = 120;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 100 };

const activeDaysArbitrary = fc
  .uniqueArray(fc.nat(TODAY_INDEX), { maxLength: 12 })
  .map((missedDayIndexes) =>
    [...Array(TODAY_INDEX + 1).keys()].filter((dayIndex) => !missedDayIndexes.includes(dayIndex)),
  );

/** Returns the milestones that result from adding each of `dayIndexes` on its own day. */
function replayDays(dayIndexes) {
  return dayIndexes.reduce(
    (milestones, dayIndex, index) =>
      addReachedMilestones(
        milestones,
        findStreakRuns(dayIndexes.slice(0, index), dayIndex),
        findStreakRuns(dayIndexes.slice(0, index + 1), dayIndex),
      ),
    [],
  );
}

function listReferenceMilestones(dayIndexes) {
  const milestones = [];
  let streak = 0;
  for (let dayIndex = 0; dayIndex <= TODAY_INDEX; dayIndex += 1) {
    streak = dayIndexes.includes(dayIndex) ? streak + 1 : 0;
    if ([3, 7, 14, 30, 60, 100].includes(streak)) {
      milestones.push({ dayCount: streak, date: formatIsoDate(dayIndex) });
    }
  }
  return milestones;
}

test('the milestones of a history that grows day by day equal the reference', () => {
  fc.assert(
    fc.property(activeDaysArbitrary, (dayIndexes) => {
      expect(replayDays(dayIndexes)).toMatchObject(listReferenceMilestones(dayIndexes));
    }),
    PROPERTY_OPTIONS,
  );
});

test('deleting any day and adding it again leaves the milestones unchanged', () => {
  fc.assert(
    fc.property(activeDaysArbitrary, fc.nat(TODAY_INDEX), (dayIndexes, deletedDayIndex) => {
      const milestones = replayDays(dayIndexes);
      const runs = findStreakRuns(dayIndexes, TODAY_INDEX);
      const splitRuns = findStreakRuns(
        dayIndexes.filter((dayIndex) => dayIndex !== deletedDayIndex),
        TODAY_INDEX,
      );

      const milestonesAfterDeletion = addReachedMilestones(milestones, runs, splitRuns);

      expect(addReachedMilestones(milestonesAfterDeletion, splitRuns, runs)).toEqual(milestones);
    }),
    PROPERTY_OPTIONS,
  );
});
