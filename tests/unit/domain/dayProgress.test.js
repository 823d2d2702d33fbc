import {
  canFillNightBefore,
  getBrushingStatus,
  getDayProgress,
  getFlossStatus,
  isStreakAtRisk,
} from '../../../src/domain/dayProgress';
import { parseIsoDate } from '../../../src/domain/days';
import { setClock } from '../../utils/clock';
import { buildIncompleteSession, buildSession, buildStatistics } from '../../utils/sessions';

describe('getDayProgress with brushingTimes morning and evening', () => {
  function getProgress(isoDate, sessions) {
    return getDayProgress(buildStatistics(sessions), parseIsoDate(isoDate), ['morning', 'evening']);
  }

  function listFilledTimes({ dots }) {
    return dots.filter((dot) => dot.isDone).map((dot) => dot.timeOfDay);
  }

  test.each([
    ['03:59', []],
    ['04:00', ['morning']],
    ['11:59', ['morning']],
    ['12:00', []],
    ['17:59', []],
    ['18:00', ['evening']],
  ])('a session at %s fills the dots %j', (time, expectedTimes) => {
    const progress = getProgress('2027-01-22', [buildSession(`2027-01-22T${time}`)]);

    expect(listFilledTimes(progress)).toEqual(expectedTimes);
  });

  test('a 00:30 session with dayStartHour 4 fills the evening of the previous day', () => {
    const sessions = [buildSession('2027-01-22T00:30', { dayStartHour: 4 })];

    expect(listFilledTimes(getProgress('2027-01-21', sessions))).toEqual(['evening']);
  });

  test('unplannedSessions are the completed sessions that fill no dot', () => {
    const [night, morning, afternoon] = ['03:59', '08:00', '13:00'].map((time) =>
      buildSession(`2027-01-22T${time}`),
    );

    const { unplannedSessions } = getProgress('2027-01-22', [night, morning, afternoon]);

    expect(unplannedSessions).toEqual([night, afternoon]);
  });

  test('a dot lists every session of its time of day in ascending order of start', () => {
    const earlier = buildSession('2027-01-22T07:00');
    const later = buildSession('2027-01-22T09:00');

    const [morningDot] = getProgress('2027-01-22', [later, earlier]).dots;

    expect(morningDot.sessions).toEqual([earlier, later]);
  });

  test.each([
    [['07:00', '09:00'], false],
    [['07:00', '19:00'], true],
  ])('sessions at %j give isPlanDone %s', (times, expectedIsPlanDone) => {
    const sessions = times.map((time) => buildSession(`2027-01-22T${time}`));

    expect(getProgress('2027-01-22', sessions).isPlanDone).toBe(expectedIsPlanDone);
  });

  test('a flossed incomplete session sets isFlossDay and fills no dot', () => {
    const sessions = [buildIncompleteSession('2027-01-22T07:00', { flossed: true })];

    const progress = getProgress('2027-01-22', sessions);

    expect(progress.isFlossDay).toBe(true);
    expect(listFilledTimes(progress)).toEqual([]);
  });
});

describe('getBrushingStatus', () => {
  const sessions = [buildSession('2027-01-20T21:00')];

  function getStatus(statistics, isoDate, timeOfDay) {
    return getBrushingStatus(
      statistics,
      { dayIndex: parseIsoDate(isoDate), timeOfDay },
      new Date(),
    );
  }

  test.each([
    ['morning', 'later', '2027-01-22T03:59'],
    ['morning', 'open', '2027-01-22T04:00'],
    ['morning', 'open', '2027-01-22T11:59'],
    ['morning', 'missed', '2027-01-22T12:00'],
    ['evening', 'later', '2027-01-22T17:59'],
    ['evening', 'open', '2027-01-22T18:00'],
    ['evening', 'open', '2027-01-23T03:59'],
    ['evening', 'missed', '2027-01-23T04:00'],
  ])('the empty %s of 22 January is %s at %s', (timeOfDay, expectedStatus, now) => {
    setClock(now);

    expect(getStatus(buildStatistics(sessions), '2027-01-22', timeOfDay)).toBe(expectedStatus);
  });

  test.each([
    ['evening', '2027-01-19', 'blank'],
    ['morning', '2027-01-20', 'blank'],
    ['evening', '2027-01-20', 'done'],
    ['morning', '2027-01-21', 'missed'],
  ])(
    'with the first session on 20 January at 21:00, the %s of %s is %s',
    (timeOfDay, isoDate, expectedStatus) => {
      expect(getStatus(buildStatistics(sessions), isoDate, timeOfDay)).toBe(expectedStatus);
    },
  );

  test('a past morning is blank when the history has flossDates and no session', () => {
    const statistics = buildStatistics([], { flossDates: ['2027-01-18'] });

    expect(getStatus(statistics, '2027-01-21', 'morning')).toBe('blank');
  });
});

describe('getFlossStatus on 22 January, with one flossed session on 20 January,', () => {
  test.each([
    ['blank', '2027-01-19'],
    ['done', '2027-01-20'],
    ['missed', '2027-01-21'],
    ['open', '2027-01-22'],
  ])('returns %s for %s', (expectedStatus, isoDate) => {
    const statistics = buildStatistics([buildSession('2027-01-20T08:00', { flossed: true })]);

    expect(getFlossStatus(statistics, parseIsoDate(isoDate))).toBe(expectedStatus);
  });
});

describe('isStreakAtRisk with the last session on 21 January', () => {
  test.each([
    [false, '2027-01-21T20:00', 0],
    [false, '2027-01-22T00:30', 0],
    [false, '2027-01-22T17:59', 0],
    [true, '2027-01-22T18:00', 0],
    [true, '2027-01-23T00:30', 4],
    [false, '2027-01-23T20:00', 0],
  ])('returns %s at %s with dayStartHour %i', (expectedResult, now, dayStartHour) => {
    setClock(now);
    const statistics = buildStatistics([buildSession('2027-01-21T08:00')], { dayStartHour });

    expect(isStreakAtRisk(statistics, new Date().getHours())).toBe(expectedResult);
  });
});

describe('canFillNightBefore', () => {
  function checkSession(session, otherSessions = []) {
    return canFillNightBefore(buildStatistics([...otherSessions, session]), session);
  }

  test.each([
    [true, '00:00'],
    [true, '03:59'],
    [false, '04:00'],
    [false, '23:59'],
  ])('returns %s for a session at %s', (expectedResult, time) => {
    expect(checkSession(buildSession(`2027-01-21T${time}`))).toBe(expectedResult);
  });

  test.each([
    [false, 'an evening session', buildSession('2027-01-21T21:00')],
    [true, 'only a morning session', buildSession('2027-01-21T08:00')],
    [true, 'only an incomplete evening session', buildIncompleteSession('2027-01-21T21:00')],
  ])('returns %s when the previous day has %s', (expectedResult, _, previousSession) => {
    expect(checkSession(buildSession('2027-01-22T00:30'), [previousSession])).toBe(expectedResult);
  });

  test('returns true when the session itself fills the previous evening', () => {
    expect(checkSession(buildSession('2027-01-22T00:30', { dayStartHour: 4 }))).toBe(true);
  });

  test('returns false for an incomplete session', () => {
    expect(checkSession(buildIncompleteSession('2027-01-22T00:30'))).toBe(false);
  });
});

test('getFlossStatus is blank between a floss date and the first session', () => {
  const statistics = buildStatistics([buildSession('2027-01-22T08:00')], {
    flossDates: ['2027-01-17'],
  });

  expect(getFlossStatus(statistics, parseIsoDate('2027-01-19'))).toBe('blank');
});
