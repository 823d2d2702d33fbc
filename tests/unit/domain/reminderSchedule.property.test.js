import * as fc from 'fast-check';
import moment from 'moment';

import { formatIsoTime, MINUTE_MS } from '../../../src/domain/days';
import { buildReminderSchedule } from '../../../src/domain/reminderSchedule';
import { TIMES_OF_DAY } from '../../../src/domain/timesOfDay';
import { buildBrushRecord, buildVisitRecord, formatTriggers } from '../../utils/care';
import { setClock } from '../../utils/clock';
import { buildSession, buildStatistics } from '../../utils/sessions';

const OPTIONS = { seed: 20270122, numRuns: 500 };
const MINUTES_PER_DAY = 24 * 60;

const timeArbitrary = fc.nat(MINUTES_PER_DAY - 1).map(formatIsoTime);
const brushingArbitrary = fc.record({ enabled: fc.boolean(), time: timeArbitrary });
const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata'),
  // The eves and days of daylight saving changes, and the ends of a month and a year.
  date: fc.constantFrom('2027-03-13', '2027-03-27', '2027-03-28', '2027-10-31', '2027-12-31'),
  time: timeArbitrary,
  dayStartHour: fc.constantFrom(0, 4),
  isTimerRunning: fc.boolean(),
  sessionAgesMin: fc.array(fc.nat(2 * MINUTES_PER_DAY)),
  careAgeDays: fc.nat(200),
  reminders: fc.record({
    morning: brushingArbitrary,
    afternoon: brushingArbitrary,
    evening: brushingArbitrary,
    brush_replace: fc.record({
      enabled: fc.boolean(),
      intervalDays: fc.integer({ min: 30, max: 180 }),
    }),
    dentist: fc.record({ enabled: fc.boolean(), intervalMonths: fc.integer({ min: 1, max: 24 }) }),
  }),
});

function buildSchedule({
  timeZone,
  date,
  time,
  dayStartHour,
  sessionAgesMin,
  careAgeDays,
  ...inputs
}) {
  setClock(`${date}T${time}`, timeZone);
  const sessions = sessionAgesMin.map((ageMin) => buildSession(Date.now() - ageMin * MINUTE_MS));
  const careDate = moment().subtract(careAgeDays, 'days').format('YYYY-MM-DD');
  return buildReminderSchedule({
    ...inputs,
    careRecords: [buildBrushRecord(careDate), buildVisitRecord(careDate)],
    statistics: buildStatistics(sessions, { dayStartHour }),
    now: new Date(),
  });
}

function assertProperty(checkSchedule) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => checkSchedule(buildSchedule(scenario), scenario)),
    OPTIONS,
  );
}

test('every trigger is in the future', () => {
  assertProperty((schedule) => {
    expect(schedule.filter(({ timestampMs }) => timestampMs <= Date.now())).toEqual([]);
  });
});

test('at most 64 notifications are scheduled', () => {
  assertProperty((schedule) => {
    expect(schedule.length).toBeLessThanOrEqual(64);
  });
});

test('the ids are unique', () => {
  assertProperty((schedule) => {
    expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
  });
});

test('a brushing reminder is scheduled exactly when it is enabled', () => {
  assertProperty((schedule, { reminders }) => {
    const isScheduled = (kind) => schedule.some((reminder) => reminder.kind === kind);

    expect(TIMES_OF_DAY.filter(isScheduled)).toEqual(
      TIMES_OF_DAY.filter((kind) => reminders[kind].enabled),
    );
  });
});

test('a daily trigger has the time of its setting', () => {
  assertProperty((schedule, { reminders }) => {
    const dailyReminders = schedule.filter(({ repeatsDaily }) => repeatsDaily);

    expect(formatTriggers(dailyReminders)).toEqual(
      dailyReminders.map(({ kind }) => `daily ${reminders[kind].time}`),
    );
  });
});

test('dayStartHour does not change the schedule', () => {
  assertProperty((schedule, scenario) => {
    expect(buildSchedule({ ...scenario, dayStartHour: 4 - scenario.dayStartHour })).toEqual(
      schedule,
    );
  });
});
