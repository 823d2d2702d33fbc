import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AreasFigure } from './AreasFigure';
import { useFormatters } from '../../context/LocaleContext';
import { AREA_COUNT } from '../../domain/areas';
import { spacing } from '../../styles/layout';
import { Flame } from '../artwork/Flame';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';

/** The duration and areas of a timer run, and the `streak` unless it is undefined. */
export function SessionFigures({ durationSec, unfinishedAreaIds, streak }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatSpokenDuration } = useFormatters();
  return (
    <Card style={styles.card}>
      <Figure
        value={formatDuration(durationSec)}
        caption={t('sessionComplete.brushed')}
        label={formatSpokenDuration(durationSec)}
      />
      <AreasFigure areasDone={AREA_COUNT - unfinishedAreaIds.length} />
      {streak !== undefined && (
        <Figure
          leading={<Flame size={24} isActive={streak > 0} />}
          value={formatNumber(streak)}
          caption={t('common.streakUnit', { count: streak })}
          label={t('common.streakCount', { count: streak })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
});
