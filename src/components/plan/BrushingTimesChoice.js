import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { parseIsoTime } from '../../domain/days';
import { toggleBrushingTime } from '../../domain/plan';
import { TIMES_OF_DAY } from '../../domain/timesOfDay';
import { ChoiceCard } from '../common/ChoiceCard';
import { TIME_OF_DAY_ICONS } from '../common/Icon';

/**
 * Edits `brushingTimes`. A time of day shows its time in `reminders` if `hasReminder(timeOfDay)`.
 * `onChange` receives the new list, which can be empty.
 */
export function BrushingTimesChoice({ brushingTimes, reminders, hasReminder, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  function formatReminder(timeOfDay) {
    if (!hasReminder(timeOfDay)) return t('plan.noReminder');
    return t('plan.reminderAt', { time: formatTime(parseIsoTime(reminders[timeOfDay].time)) });
  }

  return TIMES_OF_DAY.map((timeOfDay) => (
    <ChoiceCard
      key={timeOfDay}
      role="checkbox"
      icon={TIME_OF_DAY_ICONS[timeOfDay]}
      title={t(`timesOfDay.${timeOfDay}`)}
      subtitle={formatReminder(timeOfDay)}
      isSelected={brushingTimes.includes(timeOfDay)}
      onPress={() => onChange(toggleBrushingTime(brushingTimes, timeOfDay))}
    />
  ));
}
