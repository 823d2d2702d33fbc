import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/common/ListGroup';
import { CareDateRow } from '../../components/onboarding/CareDateRow';
import { DentistVisitGroup } from '../../components/onboarding/DentistVisitGroup';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';

export function CareStepScreen() {
  const { t } = useTranslation();
  return (
    <OnboardingStep title={t('onboarding.care.title')} message={t('onboarding.care.message')}>
      <ListGroup title={t('onboarding.care.brushQuestion')}>
        <CareDateRow kind="brush_replaced" />
      </ListGroup>
      <DentistVisitGroup title={t('onboarding.care.dentistQuestion')} />
    </OnboardingStep>
  );
}
