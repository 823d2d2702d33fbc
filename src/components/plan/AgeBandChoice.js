import { useTranslation } from 'react-i18next';

import { AGE_BANDS } from '../../domain/plan';
import { ChoiceCard } from '../common/ChoiceCard';

const AGE_BAND_ICONS = { child: 'balloon', teen: 'headset', adult: 'person' };

/** Edits `plan.ageBand`. `onChange` receives the changed field. */
export function AgeBandChoice({ plan, onChange }) {
  const { t } = useTranslation();
  return AGE_BANDS.map((ageBand) => (
    <ChoiceCard
      key={ageBand}
      icon={AGE_BAND_ICONS[ageBand]}
      title={t(`plan.ageBands.${ageBand}.name`)}
      subtitle={t(`plan.ageBands.${ageBand}.description`)}
      isSelected={ageBand === plan.ageBand}
      onPress={() => onChange({ ageBand })}
    />
  ));
}
