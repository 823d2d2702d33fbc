import { AccessibilityInfo } from 'react-native';

import { REMINDER_ICONS } from './reminderIcons';
import { BRUSH_INTERVAL_DAYS_RANGE, DENTIST_INTERVAL_MONTHS_RANGE } from '../../domain/reminders';
import { useBrushTranslation } from '../../hooks/useBrushTranslation';
import { ListRow } from '../common/ListRow';
import { Stepper } from '../common/Stepper';

const INTERVALS = {
  brush_replace: { field: 'intervalDays', range: BRUSH_INTERVAL_DAYS_RANGE },
  dentist: { field: 'intervalMonths', range: DENTIST_INTERVAL_MONTHS_RANGE },
};

/**
 * A ListRow that steps the interval of a care `reminder`. `onChange` receives the changed field.
 * `isCompact` omits the reminder's icon and name.
 */
export function IntervalRow({ kind, reminder, isCompact, onChange }) {
  const { t } = useBrushTranslation();
  const { field, range } = INTERVALS[kind];
  const formatInterval = (count) => t(`reminders.${kind}.interval`, { count });
  const intervalText = formatInterval(reminder[field]);
  const rowProps = isCompact
    ? { title: intervalText }
    : { icon: REMINDER_ICONS[kind], title: t(`reminders.${kind}.title`), subtitle: intervalText };

  function handleChange(interval) {
    onChange({ [field]: interval });
    AccessibilityInfo.announceForAccessibility(formatInterval(interval));
  }

  return (
    <ListRow
      {...rowProps}
      accessory={
        <Stepper
          label={t(`reminders.${kind}.intervalLabel`)}
          value={reminder[field]}
          range={range}
          onChange={handleChange}
        />
      }
    />
  );
}
