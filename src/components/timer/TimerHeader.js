import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { AREA_COUNT } from '../../domain/areas';
import { Text } from '../common/Text';

export function TimerHeader({ progress: { activeAreaIndex, remainingSec } }) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  return (
    <View style={styles.header}>
      <Text variant="heading">
        {t('timer.areaPosition', { position: activeAreaIndex + 1, total: AREA_COUNT })}
      </Text>
      <Text
        variant="heading"
        aria-label={t('timer.timeLeft', { duration: formatSpokenDuration(remainingSec) })}
      >
        {t('timer.timeLeft', { duration: formatDuration(remainingSec) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
