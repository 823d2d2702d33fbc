import { useTranslation } from 'react-i18next';

import { ReminderCard } from './ReminderCard';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { createLocalDate, formatIsoTime, getMinuteOfDay, parseIsoTime } from '../../domain/days';
import { selectCalendarDayIndex } from '../../store/selectors';
import { DateTimeRow } from '../common/DateTimeRow';

export function BrushingReminderCard({ kind, footnote }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { updateReminder } = useActions();
  const { enabled, time } = useAppStore((state) => state.reminders[kind]);
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const minuteOfDay = parseIsoTime(time);

  return (
    <ReminderCard kind={kind} title={t(`timesOfDay.${kind}`)} footnote={footnote}>
      {enabled && (
        <DateTimeRow
          mode="time"
          title={t('reminders.time')}
          label={t(`reminders.timeLabel.${kind}`, { time: formatTime(minuteOfDay) })}
          value={createLocalDate(todayIndex, minuteOfDay)}
          onChange={(date) => updateReminder(kind, { time: formatIsoTime(getMinuteOfDay(date)) })}
        />
      )}
    </ReminderCard>
  );
}
