import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroText } from '../../components/common/IntroText';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { AgeBandChoice } from '../../components/plan/AgeBandChoice';
import { MouthQuestions } from '../../components/plan/MouthQuestions';
import { BracesDurationOffer } from '../../components/settings/BracesDurationOffer';
import { useActions, useAppStore } from '../../context/RuntimeContext';

export function ProfileScreen() {
  const { t } = useTranslation();
  const plan = useAppStore((state) => state.plan);
  const { updatePlan } = useActions();
  const [hasBracesChanged, setHasBracesChanged] = useState(false);

  function handleChange(changes) {
    updatePlan(changes);
    if (changes.braces === !plan.braces) setHasBracesChanged(true);
  }

  return (
    <Screen kind="stack" title={t('settings.profile.title')}>
      <IntroText>{t('settings.profile.message')}</IntroText>
      <MouthQuestions plan={plan} onChange={handleChange} />
      <BracesDurationOffer hasBracesChanged={hasBracesChanged} />
      <SectionTitle>{t('settings.profile.age')}</SectionTitle>
      <AgeBandChoice plan={plan} onChange={updatePlan} />
    </Screen>
  );
}
