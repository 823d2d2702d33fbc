import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { LATE_DAY_START_HOUR } from '../../domain/timesOfDay';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

export function PlanSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHour } = useFormatters();
  const plan = useAppStore((state) => state.plan);
  const dayStartHour = useAppStore((state) => state.preferences.dayStartHour);
  const { updatePlan, updatePreferences } = useActions();

  return (
    <ListGroup title={t('settings.sections.plan')}>
      <ListRow
        icon="sunny"
        title={t('settings.brushingTimes.title')}
        value={t('settings.brushingTimes.count', { count: plan.brushingTimes.length })}
        onPress={() => navigation.navigate('BrushingTimes')}
      />
      <ListRow
        icon="person"
        title={t('settings.profile.title')}
        subtitle={t('settings.profile.subtitle')}
        onPress={() => navigation.navigate('Profile')}
      />
      <SwitchRow
        icon="floss"
        tone="floss"
        title={t('settings.dailyFlossGoal')}
        isOn={plan.flossGoal === 'daily'}
        onChange={(isOn) => updatePlan({ flossGoal: isOn ? 'daily' : 'none' })}
      />
      <SwitchRow
        icon="cloudy-night"
        title={t('settings.lateNight.title')}
        subtitle={t('settings.lateNight.hint', { time: formatHour(LATE_DAY_START_HOUR) })}
        isOn={dayStartHour === LATE_DAY_START_HOUR}
        onChange={(isOn) => updatePreferences({ dayStartHour: isOn ? LATE_DAY_START_HOUR : 0 })}
      />
    </ListGroup>
  );
}
