import { useTranslation } from 'react-i18next';

import { DraftCareDayRow } from './DraftCareDayRow';
import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { useAppStore } from '../../context/RuntimeContext';
import { selectCalendarDayIndex } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';

/** Adds, edits or removes the draft's optional dentist visit. */
export function DentistVisitGroup({ title }) {
  const { t } = useTranslation();
  const { draft, setCareDayIndex } = useOnboardingDraft();
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const hasVisit = draft.careDayIndexes.dentist_visit !== null;

  return (
    <ListGroup title={title}>
      <SwitchRow
        icon="medkit"
        title={t('onboarding.care.addVisit')}
        subtitle={t('onboarding.care.visitOptional')}
        isOn={hasVisit}
        onChange={(isOn) => setCareDayIndex('dentist_visit', isOn ? todayIndex : null)}
      />
      {hasVisit && <DraftCareDayRow kind="dentist_visit" isInitiallyExpanded />}
    </ListGroup>
  );
}
