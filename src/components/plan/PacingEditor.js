import { useTranslation } from 'react-i18next';

import { AreaDurationsDiagram } from './AreaDurationsDiagram';
import { FacePacingRow } from './FacePacingRow';
import { FACES } from '../../domain/areas';
import { PACING_MODES } from '../../domain/plan';
import { ListGroup } from '../common/ListGroup';
import { SegmentedControl } from '../common/SegmentedControl';

/** Edits `plan.pacing` and `plan.areaWeights`. `onChange` receives the changed field. */
export function PacingEditor({ plan, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('plan.pacing.title')}
        options={PACING_MODES.map((value) => ({ value, label: t(`plan.pacing.${value}`) }))}
        value={plan.pacing}
        onChange={(pacing) => onChange({ pacing })}
      />
      <ListGroup footnote={t(`plan.pacing.hints.${plan.pacing}`)}>
        <AreaDurationsDiagram plan={plan} />
        {FACES.map((face) => (
          <FacePacingRow key={face} face={face} plan={plan} onChange={onChange} />
        ))}
      </ListGroup>
    </>
  );
}
