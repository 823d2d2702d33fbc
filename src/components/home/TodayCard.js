import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getBrushingStatus } from '../../domain/dayProgress';
import { getSessionMinuteOfDay } from '../../domain/days';
import { getPlannedMinuteOfDay } from '../../domain/manualEntry';
import { useQuickLogging } from '../../hooks/useQuickLogging';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectNow } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { DayDot } from '../common/DayDot';
import { Separator } from '../common/Separator';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function GoalContent({ title, caption, ...dotProps }) {
  const { isNarrow } = useWindowSize();
  return (
    <>
      <DayDot {...dotProps} />
      <Text
        variant={isNarrow ? 'caption' : 'secondary'}
        isBold
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered size={isNarrow ? 11 : 12}>
        {caption}
      </Text>
    </>
  );
}

function BrushingGoal({ statistics, dot: { timeOfDay, sessions } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { logBrushing } = useQuickLogging();
  const reminders = useAppStore((state) => state.reminders);
  const goal = { dayIndex: statistics.todayIndex, timeOfDay };
  const brushingStatus = getBrushingStatus(statistics, goal, useAppStore(selectNow));
  // Today's earlier times are shown as open, because a tap can still log them.
  const status = ['missed', 'blank'].includes(brushingStatus) ? 'open' : brushingStatus;

  const [session] = sessions;
  const minuteOfDay = session
    ? getSessionMinuteOfDay(session)
    : getPlannedMinuteOfDay(timeOfDay, reminders);
  const title = t(`timesOfDay.${timeOfDay}`);
  const caption = t(`home.dots.${status}`, { time: formatTime(minuteOfDay) });

  function handlePress() {
    if (session) navigation.navigate('SessionDetail', { sessionId: session.id });
    else logBrushing(goal);
  }

  return (
    <Touchable
      label={`${title}, ${caption}`}
      accessibilityHint={session && t('home.dots.openHint')}
      disabled={status === 'later'}
      onPress={handlePress}
      style={styles.goal}
    >
      <GoalContent
        kind={timeOfDay}
        status={status}
        count={sessions.length}
        title={title}
        caption={caption}
      />
    </Touchable>
  );
}

function FlossGoal({ today: { dayIndex, isFlossDay } }) {
  const { t } = useTranslation();
  const { setFlossDay } = useQuickLogging();
  const emptyStatus = useAppStore((state) => (state.plan.flossGoal === 'daily' ? 'open' : 'later'));
  return (
    <Touchable
      role="checkbox"
      label={t('common.floss')}
      aria-checked={isFlossDay}
      onPress={() => setFlossDay(dayIndex, !isFlossDay)}
      style={styles.goal}
    >
      <GoalContent
        kind="floss"
        status={isFlossDay ? 'done' : emptyStatus}
        title={t('common.floss')}
        caption={t(isFlossDay ? 'home.dots.flossDone' : 'home.dots.open')}
      />
    </Touchable>
  );
}

/** One dot per planned time of `today`, a result of getDayProgress, and the floss check. */
export function TodayCard({ statistics, today }) {
  return (
    <MaxFontScaleContext value={1.25}>
      <Card style={styles.card}>
        {today.dots.map((dot) => (
          <BrushingGoal key={dot.timeOfDay} statistics={statistics} dot={dot} />
        ))}
        <Separator isVertical />
        <FlossGoal today={today} />
      </Card>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 2, paddingVertical: spacing.md },
  goal: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  title: { marginTop: spacing.xs },
});
