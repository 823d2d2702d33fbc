import { useAppStore } from '../../context/RuntimeContext';
import { MAX_RECORD_AGE_DAYS } from '../../domain/care';
import { createLocalDate, getDayIndex } from '../../domain/days';
import { selectCalendarDayIndex } from '../../store/selectors';
import { DateTimeRow } from '../common/DateTimeRow';

/** A DateTimeRow for the `dayIndex`, today at the latest, on which care was done. */
export function CareDayRow({ dayIndex, onChange, ...rowProps }) {
  const todayIndex = useAppStore(selectCalendarDayIndex);
  return (
    <DateTimeRow
      mode="date"
      icon="calendar"
      value={createLocalDate(dayIndex)}
      minimumDate={createLocalDate(todayIndex - MAX_RECORD_AGE_DAYS)}
      maximumDate={createLocalDate(todayIndex)}
      onChange={(date) => onChange(getDayIndex(date))}
      {...rowProps}
    />
  );
}
