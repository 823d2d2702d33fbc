import { TIMES_OF_DAY } from './timesOfDay';

export const BRUSH_INTERVAL_DAYS_RANGE = { minimum: 30, maximum: 180, step: 5 };
export const DENTIST_INTERVAL_MONTHS_RANGE = { minimum: 1, maximum: 24, step: 1 };

/** The reminder settings, keyed by kind. */
export const DEFAULT_REMINDERS = {
  morning: { enabled: false, scheduledIds: [], time: '07:30' },
  afternoon: { enabled: false, scheduledIds: [], time: '13:00' },
  evening: { enabled: false, scheduledIds: [], time: '21:30' },
  floss: { enabled: false, scheduledIds: [], time: '21:45' },
  brush_replace: { enabled: false, scheduledIds: [], intervalDays: 90 },
  dentist: { enabled: false, scheduledIds: [], intervalMonths: 6 },
};

export const REMINDER_KINDS = Object.keys(DEFAULT_REMINDERS);

export const DAILY_REMINDER_KINDS = [...TIMES_OF_DAY, 'floss'];

export function countEnabledReminders(reminders) {
  return REMINDER_KINDS.filter((kind) => reminders[kind].enabled).length;
}
