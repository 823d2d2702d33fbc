import { REMINDER_ICONS } from '../reminders/reminderIcons';

export const CARE_ICONS = {
  brush_replaced: REMINDER_ICONS.brush_replace,
  dentist_visit: REMINDER_ICONS.dentist,
};

/** The key of TONES for each status of a care summary. */
export const CARE_STATUS_TONES = {
  noDate: 'neutral',
  onTrack: 'success',
  soon: 'accent',
  dueToday: 'accent',
  overdue: 'danger',
  booked: 'success',
  unconfirmed: 'accent',
};
