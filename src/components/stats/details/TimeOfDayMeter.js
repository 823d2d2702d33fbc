import { useTranslation } from 'react-i18next';

import { TIME_OF_DAY_ICONS } from '../../common/Icon';
import { MeterRow } from '../../common/MeterRow';

/** A MeterRow with the icon, name and colour of `timeOfDay`. */
export function TimeOfDayMeter({ timeOfDay, ...meterProps }) {
  const { t } = useTranslation();
  return (
    <MeterRow
      icon={TIME_OF_DAY_ICONS[timeOfDay]}
      tone={timeOfDay === 'evening' ? 'evening' : 'accent'}
      color={timeOfDay}
      title={t(`timesOfDay.${timeOfDay}`)}
      {...meterProps}
    />
  );
}
