import { useTranslation } from 'react-i18next';

import { ReminderCard } from './ReminderCard';
import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { parseIsoTime } from '../../domain/days';
import { ReminderTimeRow } from '../plan/ReminderTimeRow';

export function DailyReminderCard({ kind, footnote }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { updateReminder } = useActions();
  const { enabled, time } = useAppStore((state) => state.reminders[kind]);
  const minuteOfDay = parseIsoTime(time);

  return (
    <ReminderCard
      kind={kind}
      title={t(kind === 'floss' ? 'common.floss' : `timesOfDay.${kind}`)}
      footnote={footnote}
    >
      {enabled && (
        <ReminderTimeRow
          title={t('reminders.time')}
          label={t(`reminders.timeLabel.${kind}`, { time: formatTime(minuteOfDay) })}
          time={time}
          onChange={(changes) => updateReminder(kind, changes)}
        />
      )}
    </ReminderCard>
  );
}
