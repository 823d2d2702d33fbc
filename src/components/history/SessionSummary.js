import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { getSessionCalendarDayIndex, getSessionMinuteOfDay } from '../../domain/days';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';

export function SessionSummary({ session }) {
  const { t } = useTranslation();
  const { formatDayTitle, formatDuration, formatSpokenDuration, formatTime } = useFormatters();
  const { completed, durationSec, targetSec } = session;
  const tone = completed ? 'success' : 'accent';

  return (
    <Card style={styles.card}>
      <ProgressRing progress={durationSec / targetSec} size={148} strokeWidth={12} color={tone}>
        <Text variant="figure" aria-label={formatSpokenDuration(durationSec)} size={36}>
          {formatDuration(durationSec)}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {t('history.detail.target', { duration: formatDuration(targetSec) })}
        </Text>
      </ProgressRing>
      <View accessible>
        <Text variant="title" isCentered>
          {formatTime(getSessionMinuteOfDay(session))}
        </Text>
        <Text color="secondaryText" isCentered>
          {formatDayTitle(getSessionCalendarDayIndex(session), 'fullDate')}
        </Text>
      </View>
      <Pill
        tone={tone}
        icon={completed ? 'checkmark-circle' : 'hourglass'}
        label={t(completed ? 'history.completed' : 'history.incomplete')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
});
