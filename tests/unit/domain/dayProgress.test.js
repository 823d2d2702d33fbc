import { getDayProgress } from '../../../src/domain/dayProgress';
import { parseIsoDate } from '../../../src/domain/days';
import { buildIncompleteSession, buildSession, buildStatistics } from '../../utils/sessions';

function getProgress(isoDate, sessions, options) {
  const progress = getDayProgress(buildStatistics(sessions, options), parseIsoDate(isoDate), [
    'morning',
    'evening',
  ]);
  const filledTimes = progress.dots.filter((dot) => dot.session).map((dot) => dot.timeOfDay);
  return { ...progress, filledTimes };
}

test.each([
  ['03:59', [], 1],
  ['04:00', ['morning'], 0],
  ['11:59', ['morning'], 0],
  ['12:00', [], 1],
  ['17:59', [], 1],
  ['18:00', ['evening'], 0],
])('a session at %s fills %j and adds %i extra', (time, filledTimes, extraCount) => {
  expect(getProgress('2027-01-22', [buildSession(`2027-01-22T${time}`)])).toMatchObject({
    filledTimes,
    extraCount,
  });
});

test('with dayStartHour 4, a session at 00:30 fills the previous evening', () => {
  const progress = getProgress('2027-01-21', [buildSession('2027-01-22T00:30')], {
    dayStartHour: 4,
  });

  expect(progress.filledTimes).toEqual(['evening']);
});

test('a second session in one time of day is extra', () => {
  const sessions = [buildSession('2027-01-22T07:00'), buildSession('2027-01-22T09:00')];

  expect(getProgress('2027-01-22', sessions).extraCount).toBe(1);
});

test('an incomplete session shows its floss flag without filling a dot', () => {
  const sessions = [buildIncompleteSession('2027-01-22T07:00', { flossed: true })];

  expect(getProgress('2027-01-22', sessions)).toMatchObject({ filledTimes: [], flossed: true });
});
