import { MINUTE_MS } from '../../../src/domain/days';
import { getSessionHeadline } from '../../../src/domain/sessionHeadline';
import { TIMES_OF_DAY } from '../../../src/domain/timesOfDay';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';

const yesterdaySession = buildSession('2027-01-21T08:00');
const morningSession = buildSession('2027-01-22T08:00');
const afternoonSession = buildSession('2027-01-22T13:00');
const eveningSession = buildSession('2027-01-22T21:00');

/** Returns the headline of `session` two minutes after its start. */
function getHeadlineAfterSave(session, earlierSessions, brushingTimes = ['morning', 'evening']) {
  const now = new Date(Date.parse(session.startedAt) + 2 * MINUTE_MS);
  const statistics = buildStatistics([...earlierSessions, session], { now });
  return getSessionHeadline(session, { statistics, brushingTimes, now });
}

test('id is incomplete for a session that is not completed', () => {
  const session = buildIncompleteSession('2027-01-22T21:00');

  expect(getHeadlineAfterSave(session, [morningSession]).id).toBe('incomplete');
});

describe('the first completed session of a day', () => {
  test('has id first when no earlier day is active', () => {
    expect(getHeadlineAfterSave(morningSession, []).id).toBe('first');
  });

  test('has id first when the only other session is dated in the future', () => {
    expect(getHeadlineAfterSave(morningSession, [buildSession('2027-03-01T08:00')]).id).toBe(
      'first',
    );
  });

  test('has id extra when its day is not in the current run', () => {
    const session = buildSession('2027-01-22T01:00', { dayStartHour: 0 });
    const now = new Date('2027-01-22T01:02');
    const statistics = buildStatistics([buildSession('2027-01-10T08:00'), session], {
      now,
      dayStartHour: 4,
    });

    expect(getSessionHeadline(session, { statistics, brushingTimes: ['morning'], now }).id).toBe(
      'extra',
    );
  });

  test('has id returned when the previous day is inactive', () => {
    expect(getHeadlineAfterSave(morningSession, buildDailySessions('2027-01-20', 2)).id).toBe(
      'returned',
    );
  });

  test('has id streakDay when it extends the only run', () => {
    expect(getHeadlineAfterSave(morningSession, [yesterdaySession]).id).toBe('streakDay');
  });

  test.each([
    [4, 'streakDay'],
    [5, 'record'],
    [6, 'streakDay'],
  ])('on streak day %i after a run of 4 days has id %s', (streak, expectedId) => {
    const earlierSessions = [
      ...buildDailySessions('2027-01-10', 4),
      ...buildDailySessions('2027-01-21', streak - 1),
    ];

    expect(getHeadlineAfterSave(morningSession, earlierSessions).id).toBe(expectedId);
  });

  test('has id dayDone when it fills the only planned time', () => {
    expect(getHeadlineAfterSave(morningSession, [yesterdaySession], ['morning']).id).toBe(
      'dayDone',
    );
  });

  test('has id streakDay in the evening when the morning session is incomplete', () => {
    const earlierSessions = [yesterdaySession, buildIncompleteSession('2027-01-22T08:00')];

    expect(getHeadlineAfterSave(eveningSession, earlierSessions).id).toBe('streakDay');
  });
});

describe('a later completed session of a day', () => {
  test('has id bothDone when it fills the last of 2 planned times', () => {
    expect(getHeadlineAfterSave(eveningSession, [morningSession]).id).toBe('bothDone');
  });

  test('has id bothDone when it starts at 23:59 and is saved on the next day', () => {
    expect(getHeadlineAfterSave(buildSession('2027-01-22T23:59'), [morningSession]).id).toBe(
      'bothDone',
    );
  });

  test('has id allThreeDone when it fills the last of 3 planned times', () => {
    const earlierSessions = [morningSession, afternoonSession];

    expect(getHeadlineAfterSave(eveningSession, earlierSessions, TIMES_OF_DAY).id).toBe(
      'allThreeDone',
    );
  });

  test('has its timeOfDay as id when another planned time is empty', () => {
    expect(getHeadlineAfterSave(eveningSession, [morningSession], TIMES_OF_DAY).id).toBe('evening');
  });

  test('has id extra at an unplanned time', () => {
    expect(getHeadlineAfterSave(afternoonSession, [morningSession]).id).toBe('extra');
  });

  test('has id extra when its planned time is already filled', () => {
    const session = buildSession('2027-01-22T22:00');

    expect(getHeadlineAfterSave(session, [morningSession, eveningSession]).id).toBe('extra');
  });
});

test.each([
  ['00:30', ['morning', 'evening'], 'morning'],
  ['08:00', ['morning', 'evening'], 'evening'],
  ['08:00', TIMES_OF_DAY, 'afternoon'],
  ['21:00', ['morning', 'evening'], undefined],
])('at %s with brushingTimes %j, nextTimeOfDay is %s', (time, brushingTimes, expected) => {
  const session = buildSession(`2027-01-22T${time}`);

  expect(getHeadlineAfterSave(session, [], brushingTimes).nextTimeOfDay).toBe(expected);
});
