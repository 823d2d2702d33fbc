import { useTranslation } from 'react-i18next';

import { AreaDurationsDiagram } from './AreaDurationsDiagram';
import { FacePacingRow } from './FacePacingRow';
import { StartQuadrantPicker } from './StartQuadrantPicker';
import { FACES } from '../../domain/areas';
import { PACING_MODES } from '../../domain/plan';
import { ListGroup } from '../common/ListGroup';
import { SegmentedControl } from '../common/SegmentedControl';

/** Edits `pacing`, `areaWeights` and `startQuadrantId`. `onChange` receives the changed field. */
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
        <StartQuadrantPicker plan={plan} onChange={onChange}>
          <AreaDurationsDiagram plan={plan} />
        </StartQuadrantPicker>
        {FACES.map((face) => (
          <FacePacingRow key={face} face={face} plan={plan} onChange={onChange} />
        ))}
      </ListGroup>
    </>
  );
}
