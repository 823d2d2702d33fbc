import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFlossCheck } from './useFlossCheck';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getSessionMinuteOfDay } from '../../domain/days';
import { getDotStatuses } from '../../domain/todayStatus';
import { selectHour } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { DayDot } from '../common/DayDot';
import { Pill } from '../common/Pill';
import { Separator } from '../common/Separator';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function GoalContent({ kind, isDone, title, caption }) {
  return (
    <>
      <DayDot kind={kind} isDone={isDone} />
      <Text variant="secondary" isBold numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered style={styles.caption}>
        {caption}
      </Text>
    </>
  );
}

function BrushingGoal({ dot: { timeOfDay, session }, status }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const title = t(`timesOfDay.${timeOfDay}`);
  const caption = t(`home.dots.${status}`, {
    time: session && formatTime(getSessionMinuteOfDay(session)),
  });
  return (
    <View accessible aria-label={`${title}, ${caption}`} style={styles.goal}>
      <GoalContent kind={timeOfDay} isDone={status === 'done'} title={title} caption={caption} />
    </View>
  );
}

export function TodayCard({ today, hasFlossGoal }) {
  const { t } = useTranslation();
  const hour = useAppStore(selectHour);
  const dayStartHour = useAppStore((state) => state.preferences.dayStartHour);
  const handleFlossPress = useFlossCheck(today);
  const statuses = getDotStatuses(today.dots, hour, dayStartHour);

  return (
    <Card style={styles.card}>
      <View style={styles.goals}>
        {today.dots.map((dot, dotIndex) => (
          <BrushingGoal key={dot.timeOfDay} dot={dot} status={statuses[dotIndex]} />
        ))}
        <Separator isVertical />
        <Touchable
          role="checkbox"
          label={t('common.floss')}
          aria-checked={today.flossed}
          onPress={handleFlossPress}
          style={styles.goal}
        >
          <GoalContent
            kind="floss"
            isDone={today.flossed}
            title={t('common.floss')}
            caption={t(today.flossed ? 'home.floss.done' : 'home.floss.pending')}
          />
        </Touchable>
      </View>
      {today.extraCount > 0 && (
        <Pill
          tone="success"
          icon="checkmark-circle"
          label={t('home.extraSessions', { count: today.extraCount })}
        />
      )}
      {hasFlossGoal && !today.flossed && <Pill tone="floss" label={t('home.floss.prompt')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10, paddingHorizontal: spacing.sm, paddingVertical: 14 },
  goals: { alignSelf: 'stretch', flexDirection: 'row' },
  goal: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  title: { marginTop: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
});
