import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../common/SwitchRow';

/** Edits `plan.flossGoal`. `onChange` receives the changed field. */
export function FlossGoalRow({ plan, onChange }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="floss"
      tone="floss"
      title={t('plan.dailyFlossGoal')}
      isOn={plan.flossGoal === 'daily'}
      onChange={(isOn) => onChange({ flossGoal: isOn ? 'daily' : 'none' })}
    />
  );
}
