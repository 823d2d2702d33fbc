import { useTranslation } from 'react-i18next';

import { AchievementShareButton } from '../../components/achievements/AchievementShareButton';
import { Celebration } from '../../components/achievements/Celebration';
import { useCelebration } from '../../components/achievements/useCelebration';
import { Button } from '../../components/common/Button';
import { Confetti } from '../../components/common/Confetti';
import { Screen } from '../../components/common/Screen';
import { useActions } from '../../context/RuntimeContext';

/** Celebrates everything that a change outside the Timer has unlocked. */
export function CelebrationScreen({ navigation }) {
  const { t } = useTranslation();
  const { markAchievementsSeen } = useActions();
  const celebration = useCelebration();

  function closeCelebration() {
    navigation.goBack();
    markAchievementsSeen();
  }

  return (
    <Screen
      kind="full"
      backdrop={<Confetti />}
      footer={
        <>
          {celebration.selected && <AchievementShareButton achievement={celebration.selected} />}
          <Button variant="secondary" label={t('common.continue')} onPress={closeCelebration} />
        </>
      }
    >
      {celebration.selected && <Celebration celebration={celebration} />}
    </Screen>
  );
}
