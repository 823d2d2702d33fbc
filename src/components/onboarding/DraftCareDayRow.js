import { useTranslation } from 'react-i18next';

import { useOnboardingDraft } from '../../context/OnboardingDraftContext';
import { CareDayRow } from '../care/CareDayRow';

/** Edits the day on which the draft's care of `kind` was last done. */
export function DraftCareDayRow({ kind, ...rowProps }) {
  const { t } = useTranslation();
  const { draft, setCareDayIndex } = useOnboardingDraft();
  return (
    <CareDayRow
      title={t(`onboarding.care.lastDate.${kind}`)}
      dayIndex={draft.careDayIndexes[kind]}
      onChange={(dayIndex) => setCareDayIndex(kind, dayIndex)}
      {...rowProps}
    />
  );
}
