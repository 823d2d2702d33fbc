import * as fc from 'fast-check';

import { TIMES_OF_DAY } from '../../../src/domain/timesOfDay';
import { setClock } from '../../utils/clock';
import {
  buildDailySessions,
  buildIncompleteSession,
  buildSession,
  buildStatistics,
} from '../../utils/sessions';
import { buildSnapshot } from '../../utils/widgets';

function buildTodayEntry(sessions, options) {
  return buildSnapshot(sessions, options).entries.find((entry) => entry.start.day === 22);
}

function listEntryDays(sessions) {
  return buildSnapshot(sessions).entries.map((entry) => entry.start.day);
}

function listDoneKinds(entry) {
  return entry.goals.filter((goal) => goal.isDone).map((goal) => goal.kind);
}

test("the snapshot has the streak, today's count and floss, and the counts of the last 7 days", () => {
  const sessions = [
    ...buildDailySessions('2027-01-22', 3),
    buildSession('2027-01-22T19:00', { flossed: true }),
  ];

  expect(buildSnapshot(sessions)).toMatchObject({
    currentStreak: 3,
    todayCount: 2,
    todayFlossed: true,
    last7: [0, 0, 0, 0, 1, 1, 2],
    updatedAt: '2027-01-22T19:00:00.000Z',
  });
});

test('todayFlossed is true when today is in flossDates and has no session', () => {
  expect(buildSnapshot([], { flossDates: ['2027-01-22'] })).toMatchObject({
    todayFlossed: true,
    todayCount: 0,
    currentStreak: 0,
  });
});

describe('on 20 January, with sessions from 11 to 20 January and one dated 1 March,', () => {
  const sessions = [...buildDailySessions('2027-01-20', 10), buildSession('2027-03-01T08:00')];
  beforeEach(() => setClock('2027-01-20T12:00'));

  test('currentStreak is 10', () => {
    expect(buildSnapshot(sessions).currentStreak).toBe(10);
  });

  test('the entries have streak 10 through 21 January, and 0 on 22 January', () => {
    const entries = buildSnapshot(sessions).entries.slice(0, 4);

    expect(entries.map(({ start, streak }) => [start.day, streak.dayCount])).toEqual([
      [19, 10],
      [20, 10],
      [21, 10],
      [22, 0],
    ]);
  });
});

describe('an entry', () => {
  test('has one goal per element of brushingTimes, and one for floss', () => {
    const entry = buildTodayEntry([buildSession('2027-01-22T13:00')], {
      brushingTimes: TIMES_OF_DAY,
    });

    expect(entry.goals.map((goal) => goal.spokenLabel)).toEqual([
      'Morning: not done',
      'Afternoon: done',
      'Evening: not done',
      'Floss: not done',
    ]);
  });

  test('counts a 00:30 session with dayStartHour 0 in extraLabel, and in no goal', () => {
    const entry = buildTodayEntry([buildSession('2027-01-22T00:30')]);

    expect(listDoneKinds(entry)).toEqual([]);
    expect(entry).toMatchObject({ statusLabel: 'Brushed today', extraLabel: '+1 extra' });
  });

  test('marks only the floss goal as done for a flossed incomplete session', () => {
    const entry = buildTodayEntry([buildIncompleteSession('2027-01-22T08:00', { flossed: true })]);

    expect(listDoneKinds(entry)).toEqual(['floss']);
    expect(entry).toMatchObject({ isActiveDay: false, statusLabel: 'Brush now' });
  });

  test('counts a 00:30 session toward the previous evening with dayStartHour 4', () => {
    setClock('2027-01-23T01:00');

    const entry = buildTodayEntry([buildSession('2027-01-23T00:30', { dayStartHour: 4 })], {
      dayStartHour: 4,
    });

    expect(listDoneKinds(entry)).toEqual(['evening']);
  });
});

describe('the chart', () => {
  test('has the day of its entry as the last bar, with isToday true', () => {
    const { entries } = buildSnapshot([buildSession('2027-01-22T08:00')]);

    const { bars } = entries.find((entry) => entry.start.day === 23).chart;

    expect(bars.slice(-2)).toMatchObject([
      { weekdayLabel: 'Fr', countLabel: '1', isToday: false },
      { weekdayLabel: 'Sa', countLabel: '0', isToday: true },
    ]);
  });

  test.each([
    ['the length of brushingTimes', ['08:00'], [0.5, 0.5]],
    [
      'the highest count when that exceeds the plan',
      ['07:00', '10:00', '13:00', '19:00'],
      [0.25, 1],
    ],
  ])('has heightFraction relative to %s', (_, todayTimes, expectedFractions) => {
    const todaySessions = todayTimes.map((time) => buildSession(`2027-01-22T${time}`));

    const { bars } = buildTodayEntry([buildSession('2027-01-21T08:00'), ...todaySessions]).chart;

    expect(bars.slice(-2).map((bar) => bar.heightFraction)).toEqual(expectedFractions);
  });
});

describe('the entries', () => {
  test('run from yesterday to the first day with an empty chart', () => {
    const { entries } = buildSnapshot([buildSession('2027-01-17T08:00')]);

    expect(entries.map((entry) => [entry.start.day, entry.chart.bars.length])).toEqual([
      [21, 7],
      [22, 7],
      [23, 7],
      [24, 0],
    ]);
  });

  test.each([
    ['no sessions', []],
    ['no session in the last 7 days', [buildSession('2026-10-01T08:00')]],
  ])('end today with %s', (_, sessions) => {
    expect(listEntryDays(sessions)).toEqual([21, 22]);
  });

  test('are consecutive days across daylight saving and the end of a month', () => {
    setClock('2027-03-27T23:30');

    expect(listEntryDays([buildSession('2027-03-27T08:00')])).toEqual([
      26, 27, 28, 29, 30, 31, 1, 2, 3,
    ]);
  });

  test('are limited to 11 when a session is dated 10 years ahead', () => {
    expect(listEntryDays([buildSession('2037-01-22T08:00')])).toHaveLength(11);
  });

  test('each have the currentStreak that computeStatistics returns at their start', () => {
    const startTimes = fc
      .tuple(fc.integer({ min: 10, max: 24 }), fc.constantFrom('00:30', '08:00', '23:30'))
      .map(([day, time]) => `2027-01-${day}T${time}`);

    fc.assert(
      fc.property(fc.uniqueArray(startTimes), fc.constantFrom(0, 4), (times, dayStartHour) => {
        const sessions = times.map((time) => buildSession(time, { dayStartHour }));

        for (const { start, streak } of buildSnapshot(sessions, { dayStartHour }).entries) {
          const now = new Date(start.year, start.month - 1, start.day, start.hour);
          expect(streak.dayCount).toBe(
            buildStatistics(sessions, { now, dayStartHour }).currentStreak,
          );
        }
      }),
      { seed: 1 },
    );
  });
});
