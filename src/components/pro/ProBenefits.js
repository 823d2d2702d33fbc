import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/RuntimeContext';
import { PRO_ICON_IDS, PRO_SOUND_IDS } from '../../domain/entitlement';
import { AppIconImage } from '../appIcon/AppIconImage';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

function SoundsRow() {
  const { t } = useTranslation();
  const { timerAudio } = useServices();
  const [playCount, setPlayCount] = useState(0);
  const getSoundId = (index) => PRO_SOUND_IDS[index % PRO_SOUND_IDS.length];

  function playNextSound() {
    timerAudio.playCue(getSoundId(playCount), 'quadrant');
    setPlayCount(playCount + 1);
  }

  return (
    <ListRow
      icon="musical-notes"
      title={t('pro.benefits.sounds')}
      subtitle={playCount > 0 && t(`sounds.${getSoundId(playCount - 1)}.name`)}
      label={`${t('pro.benefits.sounds')}, ${t('pro.listen')}`}
      accessory={<Pill icon="play" label={t('pro.listen')} />}
      hasChevron={false}
      isRepeatable
      onPress={playNextSound}
    />
  );
}

export function ProBenefits() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="stats-chart"
        title={t('pro.benefits.statistics.title')}
        subtitle={t('pro.benefits.statistics.subtitle')}
      />
      <ListRow
        icon="heart"
        title={t('pro.benefits.health.title')}
        subtitle={t('pro.benefits.health.subtitle')}
      />
      <SoundsRow />
      <ListRow
        icon="apps"
        title={t('pro.benefits.icons')}
        accessory={
          <View style={styles.icons}>
            {PRO_ICON_IDS.map((iconId) => (
              <AppIconImage key={iconId} iconId={iconId} size={28} />
            ))}
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', gap: 3 },
});
