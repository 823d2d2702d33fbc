import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Confetti } from '../../components/common/Confetti';
import { Screen } from '../../components/common/Screen';
import { ClosingTip } from '../../components/timer/ClosingTip';
import { ResultHero } from '../../components/timer/ResultHero';
import { SessionFigures } from '../../components/timer/SessionFigures';

export function GuestCompleteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { durationSec, unfinishedAreaIds, guestAgeBand } = route.params;
  return (
    <Screen
      kind="full"
      backdrop={guestAgeBand === 'child' && <Confetti />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ResultHero
        unfinishedAreaIds={unfinishedAreaIds}
        mood="cheer"
        title={t(`guest.headlines.${guestAgeBand}`)}
        message={t('guest.notSaved')}
      />
      <SessionFigures durationSec={durationSec} unfinishedAreaIds={unfinishedAreaIds} />
      <ClosingTip unfinishedAreaIds={unfinishedAreaIds} />
    </Screen>
  );
}
