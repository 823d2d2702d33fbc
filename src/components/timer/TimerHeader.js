import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { AREA_COUNT } from '../../domain/areas';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function TimerHeader({
  progress: { activeAreaIndex, remainingSec },
  isGuest,
  isSpoken,
  onStop,
  onToggleSpeech,
}) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <Card label={t('timer.stop')} isRepeatable onPress={onStop} style={styles.stopButton}>
          <Icon name="stop" size={14} />
          <Text variant="secondary" isBold>
            {t('timer.stop')}
          </Text>
        </Card>
      </View>
      <View style={styles.status}>
        <Text
          variant="heading"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-label={t('timer.timeLeft', { duration: formatSpokenDuration(remainingSec) })}
        >
          {t('timer.timeLeft', { duration: formatDuration(remainingSec) })}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {t(isGuest ? 'guest.areaPosition' : 'timer.areaPosition', {
            position: activeAreaIndex + 1,
            total: AREA_COUNT,
          })}
        </Text>
      </View>
      <View style={[styles.side, styles.endSide]}>
        <IconButton
          role="switch"
          aria-checked={isSpoken}
          label={t('timer.spokenGuidance')}
          icon={isSpoken ? 'chatbubble-ellipses' : 'chatbubble-ellipses-outline'}
          color={isSpoken ? 'accent' : 'secondaryText'}
          isRepeatable
          onPress={onToggleSpeech}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: 88, flexDirection: 'row' },
  endSide: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  status: { flexShrink: 1 },
  stopButton: {
    ...shapes.capsule,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
  },
});
