import { parseIsoDate, parseIsoTime } from '../../../src/domain/days';
import {
  getPlannedStart,
  hasOtherSessionAt,
  listStartPresets,
  parseDuration,
  splitDuration,
} from '../../../src/domain/manualEntry';
import { DEFAULT_REMINDERS } from '../../../src/domain/reminders';
import { setClock } from '../../utils/clock';
import { buildIncompleteSession, buildSession, buildStatistics } from '../../utils/sessions';

function buildManualStart(isoDate, isoTime) {
  return { dayIndex: parseIsoDate(isoDate), minuteOfDay: parseIsoTime(isoTime), dayStartHour: 0 };
}

describe('getPlannedStart for 21 January', () => {
  function getStart({ timeOfDay, reminderTime, dayStartHour = 0 }) {
    return getPlannedStart(
      { dayIndex: parseIsoDate('2027-01-21'), timeOfDay },
      { reminders: { [timeOfDay]: { time: reminderTime } }, dayStartHour, now: new Date() },
    );
  }

  test.each([
    ['13:00', '07:30'],
    ['06:50', '06:50'],
  ])('at %s that day, with the morning reminder at 07:30, starts at %s', (time, expectedTime) => {
    setClock(`2027-01-21T${time}`);

    const { startDate } = getStart({ timeOfDay: 'morning', reminderTime: '07:30' });

    expect(startDate).toEqual(new Date(`2027-01-21T${expectedTime}`));
  });

  test.each([
    ['morning', '11:59', '11:59'],
    ['morning', '12:00', '07:30'],
    ['morning', '03:59', '07:30'],
    ['afternoon', '18:00', '13:00'],
    ['evening', '17:59', '21:30'],
    ['evening', '18:00', '18:00'],
  ])('with the %s reminder at %s starts at %s', (timeOfDay, reminderTime, expectedTime) => {
    const { startDate } = getStart({ timeOfDay, reminderTime });

    expect(startDate).toEqual(new Date(`2027-01-21T${expectedTime}`));
  });

  test.each([
    ['08:00', '00:30'],
    ['00:10', '00:10'],
  ])(
    'at %s on 22 January, with the evening reminder at 00:30, starts at %s with dayStartHour 4',
    (time, expectedTime) => {
      setClock(`2027-01-22T${time}`);

      expect(getStart({ timeOfDay: 'evening', reminderTime: '00:30' })).toEqual({
        startDate: new Date(`2027-01-22T${expectedTime}`),
        dayStartHour: 4,
      });
    },
  );

  test.each([0, 4])('keeps dayStartHour %i for a start before midnight', (dayStartHour) => {
    const start = getStart({ timeOfDay: 'evening', reminderTime: '21:30', dayStartHour });

    expect(start.dayStartHour).toBe(dayStartHour);
  });
});

describe('listStartPresets with reminders at 07:30 and 21:30', () => {
  function listPresets(sessions) {
    return listStartPresets(buildStatistics(sessions), {
      reminders: DEFAULT_REMINDERS,
      now: new Date(),
    });
  }

  function listPresetIds(sessions) {
    return listPresets(sessions).map(({ id }) => id);
  }

  test("returns now, today's 07:30 and yesterday's 21:30 when there is no session", () => {
    expect(listPresets([])).toEqual([
      { id: 'justNow', start: buildManualStart('2027-01-22', '20:00') },
      { id: 'thisMorning', start: buildManualStart('2027-01-22', '07:30') },
      { id: 'lastNight', start: buildManualStart('2027-01-21', '21:30') },
    ]);
  });

  test('omits thisMorning at 07:00', () => {
    setClock('2027-01-22T07:00');

    expect(listPresetIds([])).toEqual(['justNow', 'lastNight']);
  });

  test('omits thisMorning when today has a completed morning session', () => {
    expect(listPresetIds([buildSession('2027-01-22T09:00')])).toEqual(['justNow', 'lastNight']);
  });

  test('omits lastNight when yesterday has a completed evening session', () => {
    expect(listPresetIds([buildSession('2027-01-21T23:00')])).toEqual(['justNow', 'thisMorning']);
  });

  test("includes thisMorning when today's morning session is incomplete", () => {
    expect(listPresetIds([buildIncompleteSession('2027-01-22T09:00')])).toContain('thisMorning');
  });
});

test.each([
  ['0', '10', 10],
  ['10', '00', 600],
  ['2', '', 120],
  ['', '90', 90],
  [' 1', '5 ', 65],
  ['0', '09', null],
  ['10', '01', null],
  ['', '', null],
  ['.5', '00', null],
  ['2', '-1', null],
  ['1e1', '00', null],
])(
  'parseDuration of minutesText %j and secondsText %j is %s',
  (minutesText, secondsText, expectedSec) => {
    expect(parseDuration({ minutesText, secondsText })).toBe(expectedSec);
  },
);

test.each([
  [10, '0', '10'],
  [125, '2', '05'],
  [600, '10', '00'],
])(
  'splitDuration of %i s is minutesText %j and secondsText %j',
  (durationSec, minutesText, secondsText) => {
    expect(splitDuration(durationSec)).toEqual({ minutesText, secondsText });
  },
);

describe('hasOtherSessionAt 20 January 00:30', () => {
  const start = buildManualStart('2027-01-20', '00:30');

  test.each([
    [true, '2027-01-20T00:30:59', 0],
    [true, '2027-01-20T00:30:00', 4],
    [false, '2027-01-20T00:31:00', 0],
    [false, '2027-01-19T00:30:00', 0],
  ])(
    'returns %s for a session at %s with dayStartHour %i',
    (expectedResult, time, dayStartHour) => {
      const statistics = buildStatistics([buildSession(time, { dayStartHour })]);

      expect(hasOtherSessionAt(statistics, start)).toBe(expectedResult);
    },
  );

  test('returns false when the only match has ownSessionId', () => {
    const session = buildSession('2027-01-20T00:30');

    expect(hasOtherSessionAt(buildStatistics([session]), start, session.id)).toBe(false);
  });
});
