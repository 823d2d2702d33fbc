import moment from 'moment';

import { DAY_MS } from './days';

/** Returns the day on which the care of `kind`, last done on `lastDayIndex`, is next due. */
export function getCareDueDayIndex(kind, lastDayIndex, reminders) {
  if (kind === 'brush_replaced') return lastDayIndex + reminders.brush_replace.intervalDays;
  const dueDate = moment.utc(lastDayIndex * DAY_MS).add(reminders.dentist.intervalMonths, 'months');
  return dueDate.valueOf() / DAY_MS;
}
