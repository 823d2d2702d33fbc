import * as fc from 'fast-check';
import moment from 'moment';

import { createLocalDate, formatIsoTime, MINUTE_MS } from '../../../src/domain/days';
import { DAILY_REMINDER_KINDS } from '../../../src/domain/reminders';
import { getLatestOccurrence } from '../../../src/domain/reminderTriggers';
import { buildBrushRecord, buildVisitRecord, formatTriggers } from '../../utils/care';
import { setClock } from '../../utils/clock';
import { buildSchedule } from '../../utils/reminders';
import { buildSession } from '../../utils/sessions';

const OPTIONS = { seed: 20270122, numRuns: 300 };
const MINUTES_PER_DAY = 24 * 60;

const timeArbitrary = fc.nat(MINUTES_PER_DAY - 1).map(formatIsoTime);
const dailyReminderArbitrary = fc.record({ enabled: fc.boolean(), time: timeArbitrary });
const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata'),
  // Days of and before daylight saving transitions, and the last days of a month and a year.
  date: fc.constantFrom('2027-03-13', '2027-03-27', '2027-03-28', '2027-10-31', '2027-12-31'),
  time: timeArbitrary,
  dayStartHour: fc.constantFrom(0, 4),
  sessionAgesMin: fc.array(fc.nat(2 * MINUTES_PER_DAY)),
  isFlossDay: fc.boolean(),
  careAgeDays: fc.nat(1000),
  appointmentOffsetDays: fc.option(fc.integer({ min: -5, max: 30 }), { freq: 2 }),
  reminders: fc.record({
    morning: dailyReminderArbitrary,
    afternoon: dailyReminderArbitrary,
    evening: dailyReminderArbitrary,
    floss: dailyReminderArbitrary,
    brush_replace: fc.record({
      enabled: fc.boolean(),
      intervalDays: fc.integer({ min: 30, max: 180 }),
    }),
    dentist: fc.record({ enabled: fc.boolean(), intervalMonths: fc.integer({ min: 1, max: 24 }) }),
  }),
});

function formatOffsetDate(offsetDays) {
  return offsetDays === null ? null : moment().add(offsetDays, 'days').format('YYYY-MM-DD');
}

function buildScenarioSchedule(scenario) {
  const { date, dayStartHour } = scenario;
  setClock(`${date}T${scenario.time}`, scenario.timeZone);
  const careDate = formatOffsetDate(-scenario.careAgeDays);
  return buildSchedule(scenario.reminders, {
    sessions: scenario.sessionAgesMin.map((ageMin) =>
      buildSession(Date.now() - ageMin * MINUTE_MS, { dayStartHour }),
    ),
    flossDates: scenario.isFlossDay ? [date] : [],
    dayStartHour,
    careRecords: [buildBrushRecord(careDate), buildVisitRecord(careDate)],
    dentistAppointment: { date: formatOffsetDate(scenario.appointmentOffsetDays) },
  });
}

function assertProperty(checkSchedule) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) =>
      checkSchedule(buildScenarioSchedule(scenario), scenario),
    ),
    OPTIONS,
  );
}

test('every timestampMs is in the future', () => {
  assertProperty((schedule) => {
    expect(schedule.filter(({ timestampMs }) => timestampMs <= Date.now())).toEqual([]);
  });
});

test('every id is unique', () => {
  assertProperty((schedule) => {
    expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
  });
});

test('a brushing or floss reminder is scheduled exactly when it is enabled', () => {
  assertProperty((schedule, { reminders }) => {
    const isScheduled = (kind) => schedule.some((reminder) => reminder.kind === kind);

    expect(DAILY_REMINDER_KINDS.filter(isScheduled)).toEqual(
      DAILY_REMINDER_KINDS.filter((kind) => reminders[kind].enabled),
    );
  });
});

test('a daily or weekly trigger has the time of its setting', () => {
  assertProperty((schedule, { reminders }) => {
    const repeatingReminders = schedule.filter(
      ({ repeatsDaily, repeatsWeekly }) => repeatsDaily || repeatsWeekly,
    );

    expect(formatTriggers(repeatingReminders)).toEqual(
      repeatingReminders.map(({ kind }) => expect.stringContaining(reminders[kind].time)),
    );
  });
});

test('dayStartHour changes no brushing or care trigger', () => {
  const omitFloss = (schedule) => schedule.filter(({ kind }) => kind !== 'floss');

  assertProperty((schedule, scenario) => {
    const otherScenario = { ...scenario, dayStartHour: scenario.dayStartHour === 0 ? 4 : 0 };

    expect(omitFloss(buildScenarioSchedule(otherScenario))).toEqual(omitFloss(schedule));
  });
});

test.each([0, 22 * 60])(
  'getLatestOccurrence returns the dayIndex of a delivery %i minutes after it',
  (delayMin) => {
    assertProperty((schedule) => {
      const dayIndexes = schedule.map(({ id, dayIndex, minuteOfDay }) => {
        const pressMs = createLocalDate(dayIndex, minuteOfDay).getTime() + delayMin * MINUTE_MS;
        return getLatestOccurrence(id, new Date(pressMs)).dayIndex;
      });

      expect(dayIndexes).toEqual(schedule.map(({ dayIndex }) => dayIndex));
    });
  },
);
