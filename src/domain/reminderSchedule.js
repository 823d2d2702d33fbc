import { CARE_KINDS, CARE_REMINDER_KINDS, getCareSummary } from './care';
import {
  createLocalDate,
  DAYS_PER_WEEK,
  formatIsoDate,
  formatIsoTime,
  getDayIndex,
  getMinuteOfDay,
  parseIsoTime,
} from './days';
import { canInterruptTimer, isFulfilledBySession } from './reminderSkipping';
import { TIMES_OF_DAY } from './timesOfDay';

/**
 * @typedef {object} ScheduledReminder
 * @property {string} id Encodes the wall-clock trigger, so it is the same in every time zone.
 * @property {string} kind The key of its setting in `reminders`.
 * @property {string} messageId `kind`, or 'dentist_follow_up'.
 * @property {'Timer' | 'Care'} routeName The screen that a tap opens.
 * @property {number} dayIndex The calendar day of the first delivery.
 * @property {number} minuteOfDay
 * @property {number} timestampMs The first delivery, in the device's current zone.
 * @property {boolean} repeatsDaily
 */

export const CARE_REMINDER_MINUTE_OF_DAY = 10 * 60;

// Three brushing reminders of 20 and three care reminders stay within the 64 that iOS keeps.
const ONE_SHOT_COUNT = 20;

const CARE_MESSAGES = {
  brush_replace: [{ messageId: 'brush_replace', delayDays: 0 }],
  dentist: [
    { messageId: 'dentist', delayDays: 0 },
    { messageId: 'dentist_follow_up', delayDays: DAYS_PER_WEEK },
  ],
};

function createOneShot({ kind, messageId = kind, routeName, dayIndex, minuteOfDay }) {
  return {
    id: `${messageId}.${formatIsoDate(dayIndex)}.${formatIsoTime(minuteOfDay)}`,
    kind,
    messageId,
    routeName,
    dayIndex,
    minuteOfDay,
    timestampMs: createLocalDate(dayIndex, minuteOfDay).getTime(),
    repeatsDaily: false,
  };
}

/** Lists the next occurrence of a brushing reminder and the ONE_SHOT_COUNT that follow it. */
function listOccurrences(kind, time, now) {
  const minuteOfDay = parseIsoTime(time);
  const todayIndex = getDayIndex(now);
  const firstDayIndex =
    createLocalDate(todayIndex, minuteOfDay) > now ? todayIndex : todayIndex + 1;
  return Array.from({ length: ONE_SHOT_COUNT + 1 }, (_, dayOffset) =>
    createOneShot({ kind, routeName: 'Timer', dayIndex: firstDayIndex + dayOffset, minuteOfDay }),
  );
}

// Yesterday's evening can fulfill a reminder after midnight. Travel west leaves later dates.
function listRecentCompletedSessions({ days, dayIndexes, todayIndex }) {
  return dayIndexes
    .filter((dayIndex) => dayIndex >= todayIndex - 1)
    .flatMap((dayIndex) => days.get(dayIndex).sessions)
    .filter((session) => session.completed);
}

function buildBrushingReminders(kind, { reminders, statistics, isTimerRunning, now }) {
  const { enabled, time } = reminders[kind];
  if (!enabled) return [];

  const sessions = listRecentCompletedSessions(statistics);
  const isSkipped = (occurrence) =>
    (isTimerRunning && canInterruptTimer(occurrence, now)) ||
    sessions.some((session) => isFulfilledBySession(occurrence, session));
  const occurrences = listOccurrences(kind, time, now);

  // iOS discards the start date of a repeating trigger, so only one-shots can skip a day.
  if (occurrences.some(isSkipped)) {
    return occurrences.filter((occurrence) => !isSkipped(occurrence)).slice(0, ONE_SHOT_COUNT);
  }

  // A daily trigger repeats the clock time of its timestamp, which a daylight saving gap shifts.
  const firstOccurrence = occurrences.find(
    ({ timestampMs, minuteOfDay }) => getMinuteOfDay(new Date(timestampMs)) === minuteOfDay,
  );
  return [{ ...firstOccurrence, id: `${kind}.daily.${time}`, repeatsDaily: true }];
}

function buildCareReminders(careKind, { reminders, careRecords, now }) {
  const kind = CARE_REMINDER_KINDS[careKind];
  const todayIndex = getDayIndex(now);
  const { status, dueDayIndex } = getCareSummary(careKind, { careRecords, reminders, todayIndex });
  if (!reminders[kind].enabled || status === 'noDate') return [];

  return CARE_MESSAGES[kind]
    .map(({ messageId, delayDays }) =>
      createOneShot({
        kind,
        messageId,
        routeName: 'Care',
        dayIndex: dueDayIndex + delayDays,
        minuteOfDay: CARE_REMINDER_MINUTE_OF_DAY,
      }),
    )
    .filter(({ timestampMs }) => timestampMs > now.getTime());
}

/**
 * Lists the notifications that must be pending at `now`, each kind in order of delivery.
 *
 * @param {{ reminders, careRecords, statistics, isTimerRunning: boolean, now: Date }} inputs
 * @returns {ScheduledReminder[]}
 */
export function buildReminderSchedule(inputs) {
  return [
    ...TIMES_OF_DAY.flatMap((kind) => buildBrushingReminders(kind, inputs)),
    ...CARE_KINDS.flatMap((careKind) => buildCareReminders(careKind, inputs)),
  ];
}
