import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, useAppStore, useServices } from '../../context/RuntimeContext';
import { isItemLocked } from '../../domain/entitlement';
import { selectIsPro, selectSoundId } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { ChoiceRow } from '../common/ChoiceRow';
import { IconButton } from '../common/IconButton';
import { LockedRow } from '../pro/LockedRow';

/** A preview button beside the choice of one sound. A locked sound leads to the Paywall. */
export function SoundRow({ soundId }) {
  const { t } = useTranslation();
  const { timerAudio } = useServices();
  const { updatePreferences } = useActions();
  const isLocked = isItemLocked('sound', soundId, useAppStore(selectIsPro));
  const isSelected = useAppStore(selectSoundId) === soundId;
  const name = t(`sounds.${soundId}.name`);
  const description = t(`sounds.${soundId}.description`);

  const [cueName, setCueName] = useState('area');

  function playPreview() {
    timerAudio.playCue(soundId, cueName);
    setCueName(cueName === 'area' ? 'quadrant' : 'area');
  }

  function chooseSound() {
    updatePreferences({ soundId });
    playPreview();
  }

  return (
    <View style={styles.row}>
      {/* VoiceOver cannot reach a button that is nested in another control. */}
      <IconButton
        icon="volume-medium"
        variant="tinted"
        color="accentText"
        label={t('sounds.preview', { name })}
        isRepeatable
        onPress={playPreview}
      />
      <View style={styles.choice}>
        {isLocked ? (
          <LockedRow featureId="sounds" title={name} subtitle={description} />
        ) : (
          <ChoiceRow
            title={name}
            subtitle={description}
            isSelected={isSelected}
            onPress={chooseSound}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  choice: { flex: 1 },
});
