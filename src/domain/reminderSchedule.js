import { CARE_KINDS, CARE_REMINDER_KINDS } from './care';
import { DAYS_PER_WEEK, parseIsoTime } from './days';
import { isOccurrenceDone } from './reminderCompletion';
import { DAILY_REMINDER_KINDS } from './reminders';
import {
  createRepeatingTrigger,
  createSingleTrigger,
  getLatestOccurrence,
  getNextDeliveryDayIndex,
} from './reminderTriggers';

export const CARE_REMINDER_MINUTE_OF_DAY = 10 * 60;

// iOS keeps 64 notifications. Four daily reminders of 6 + 9, and three care reminders, make 63.
const SKIPPED_WEEKDAY_TRIGGER_COUNT = 9;

const OVERDUE_INTERVAL_DAYS = 30;

/** The reminders from the due date on, by kind of reminder. Each `messageId` starts with that kind. */
const DUE_MESSAGES = {
  brush_replace: [{ messageId: 'brush_replace', delayDays: 0 }],
  dentist: [
    { messageId: 'dentist', delayDays: 0 },
    { messageId: 'dentist_follow_up', delayDays: DAYS_PER_WEEK },
  ],
};

function buildDailyTriggers(kind, { reminders, statistics, now }) {
  const minuteOfDay = parseIsoTime(reminders[kind].time);
  const next = { kind, minuteOfDay, dayIndex: getNextDeliveryDayIndex(minuteOfDay, now) };
  if (!isOccurrenceDone(next, statistics)) return [createRepeatingTrigger(next, 1)];

  // iOS discards the start date of a repeating trigger, so the skipped weekday needs single ones.
  const addDays = (dayCount) => ({ ...next, dayIndex: next.dayIndex + dayCount });
  return [
    ...Array.from({ length: DAYS_PER_WEEK - 1 }, (_, index) =>
      createRepeatingTrigger(addDays(index + 1), DAYS_PER_WEEK),
    ),
    ...Array.from({ length: SKIPPED_WEEKDAY_TRIGGER_COUNT }, (_, index) =>
      createSingleTrigger(addDays((index + 1) * DAYS_PER_WEEK)),
    ),
  ];
}

function listCareMessages(kind, { dueDayIndex, appointmentDayIndex }, earliestDayIndex) {
  const isAhead = ({ dayIndex }) => dayIndex >= earliestDayIndex;
  if (appointmentDayIndex !== undefined) {
    return [{ messageId: 'dentist_appointment', dayIndex: appointmentDayIndex - 1 }].filter(
      isAhead,
    );
  }
  if (dueDayIndex === undefined) return [];

  const dueMessages = DUE_MESSAGES[kind]
    .map(({ messageId, delayDays }) => ({ messageId, dayIndex: dueDayIndex + delayDays }))
    .filter(isAhead);
  if (dueMessages.length > 0) return dueMessages;

  const intervalCount = Math.ceil((earliestDayIndex - dueDayIndex) / OVERDUE_INTERVAL_DAYS);
  return [
    { messageId: `${kind}_overdue`, dayIndex: dueDayIndex + intervalCount * OVERDUE_INTERVAL_DAYS },
  ];
}

function buildCareTriggers(careSummary, now) {
  const kind = CARE_REMINDER_KINDS[careSummary.kind];
  const minuteOfDay = CARE_REMINDER_MINUTE_OF_DAY;
  const messages = listCareMessages(kind, careSummary, getNextDeliveryDayIndex(minuteOfDay, now));
  return messages.map((message) => createSingleTrigger({ ...message, kind, minuteOfDay }));
}

/**
 * Lists the notifications that must be pending at `now`, each kind in order of delivery.
 *
 * @param {{ reminders, statistics, careSummaries, now: Date }} inputs
 * @returns {import('./reminderTriggers').ScheduledReminder[]}
 */
export function buildReminderSchedule(inputs) {
  return [
    ...DAILY_REMINDER_KINDS.flatMap((kind) => buildDailyTriggers(kind, inputs)),
    ...Object.values(inputs.careSummaries).flatMap((summary) =>
      buildCareTriggers(summary, inputs.now),
    ),
  ].filter(({ kind }) => inputs.reminders[kind].enabled);
}

/** Returns whether the delivered notification `id` must leave Notification Center. */
export function isDeliveryObsolete(id, { statistics, careSummaries, schedule, now }) {
  const occurrence = getLatestOccurrence(id, now);
  if (DAILY_REMINDER_KINDS.includes(occurrence.kind)) {
    // Once its daily trigger is cancelled, getLatestOccurrence would return a later day for it.
    const isCancelled = occurrence.repeatsDaily && !schedule.some((reminder) => reminder.id === id);
    return isCancelled || isOccurrenceDone(occurrence, statistics);
  }
  const careKind = CARE_KINDS.find((kind) => id.startsWith(CARE_REMINDER_KINDS[kind]));
  const { status, appointmentDayIndex } = careSummaries[careKind];
  if (occurrence.kind === 'dentist_appointment')
    return appointmentDayIndex !== occurrence.dayIndex + 1;
  return status !== 'dueToday' && status !== 'overdue';
}
