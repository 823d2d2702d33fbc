import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { selectSoundId } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { PacingRow } from '../plan/PacingRow';

export function TimerSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const { targetSec, pacing } = useAppStore((state) => state.plan);
  const { haptics, spokenGuidance } = useAppStore((state) => state.preferences);
  const soundId = useAppStore(selectSoundId);
  const { updatePreferences } = useActions();

  return (
    <ListGroup title={t('settings.sections.timer')}>
      <ListRow
        icon="timer"
        title={t('plan.duration.title')}
        value={formatDuration(targetSec)}
        label={`${t('plan.duration.title')}, ${formatSpokenDuration(targetSec)}`}
        onPress={() => navigation.navigate('Duration')}
      />
      <PacingRow pacing={pacing} onPress={() => navigation.navigate('Pacing')} />
      <ListRow
        icon="musical-notes"
        title={t('sounds.title')}
        value={t(`sounds.${soundId}.name`)}
        onPress={() => navigation.navigate('Sound')}
      />
      <ListRow
        icon="pulse"
        title={t('haptics.title')}
        value={t(`haptics.${haptics}.name`)}
        onPress={() => navigation.navigate('Haptics')}
      />
      <SwitchRow
        icon="chatbubble-ellipses"
        title={t('timer.spokenGuidance')}
        subtitle={t('settings.spokenGuidanceHint')}
        isOn={spokenGuidance}
        onChange={(isOn) => updatePreferences({ spokenGuidance: isOn })}
      />
    </ListGroup>
  );
}
