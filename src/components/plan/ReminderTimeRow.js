import { useAppStore } from '../../context/RuntimeContext';
import { findDateWithTime, formatIsoTime, getMinuteOfDay, parseIsoTime } from '../../domain/days';
import { selectCalendarDayIndex } from '../../store/selectors';
import { DateTimeRow } from '../common/DateTimeRow';

/** A DateTimeRow for the `HH:mm` `time` of a reminder. `onChange` receives the changed field. */
export function ReminderTimeRow({ time, onChange, ...rowProps }) {
  const todayIndex = useAppStore(selectCalendarDayIndex);
  return (
    <DateTimeRow
      mode="time"
      value={findDateWithTime(todayIndex, parseIsoTime(time))}
      onChange={(date) => onChange({ time: formatIsoTime(getMinuteOfDay(date)) })}
      {...rowProps}
    />
  );
}
