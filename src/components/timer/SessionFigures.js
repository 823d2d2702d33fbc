import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { AREA_COUNT } from '../../domain/areas';
import { selectStatistics } from '../../store/selectors';
import { Flame } from '../artwork/Flame';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';

export function SessionFigures({ session: { durationSec, areasDone } }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatSpokenDuration } = useFormatters();
  const { currentStreak } = useAppStore(selectStatistics);
  return (
    <Card style={styles.card}>
      <Figure
        value={formatDuration(durationSec)}
        caption={t('sessionComplete.brushed')}
        label={formatSpokenDuration(durationSec)}
      />
      <Figure
        value={t('common.fraction', { part: areasDone, total: AREA_COUNT })}
        caption={t('sessionComplete.areas')}
        label={t('common.areasDone', { done: areasDone, total: AREA_COUNT })}
      />
      <Figure
        leading={<Flame size={24} isActive={currentStreak > 0} />}
        value={formatNumber(currentStreak)}
        caption={t('common.streakUnit', { count: currentStreak })}
        label={t('common.streakCount', { count: currentStreak })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
});
