import { useTranslation } from 'react-i18next';

import { FlexibleScene } from '../../components/artwork/scenes/FlexibleScene';
import { ChoiceCard } from '../../components/common/ChoiceCard';
import { IntroText } from '../../components/common/IntroText';
import { Screen } from '../../components/common/Screen';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { HAPTIC_STRENGTHS } from '../../domain/preferences';
import { useHaptics } from '../../hooks/useHaptics';

const STRENGTH_ICONS = { off: 'remove', light: 'pulse', strong: 'flash' };
const STRENGTH_SCENES = {
  off: { accessoryIds: [], mood: 'sleep' },
  light: { accessoryIds: ['lightHaptics'], mood: 'smile' },
  strong: { accessoryIds: ['strongHaptics'], mood: 'cheer' },
};

export function HapticsScreen() {
  const { t } = useTranslation();
  const preferredStrength = useAppStore((state) => state.preferences.haptics);
  const { updatePreferences } = useActions();
  const playPulse = useHaptics();

  function chooseStrength(strength) {
    updatePreferences({ haptics: strength });
    playPulse({ strength });
  }

  return (
    <Screen kind="stack" title={t('haptics.title')}>
      <IntroText>{t('haptics.message')}</IntroText>
      <FlexibleScene {...STRENGTH_SCENES[preferredStrength]} />
      {HAPTIC_STRENGTHS.map((strength) => (
        <ChoiceCard
          key={strength}
          icon={STRENGTH_ICONS[strength]}
          title={t(`haptics.${strength}.name`)}
          subtitle={t(`haptics.${strength}.description`)}
          isSelected={strength === preferredStrength}
          onPress={() => chooseStrength(strength)}
        />
      ))}
    </Screen>
  );
}
