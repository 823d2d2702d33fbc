import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { getBrushingStatus, getFlossStatus } from '../../domain/dayProgress';
import { useQuickLogging } from '../../hooks/useQuickLogging';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectNow } from '../../store/selectors';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';
import { AccentGradient } from '../common/AccentGradient';
import { Card } from '../common/Card';
import { DayDot } from '../common/DayDot';
import { Icon, TIME_OF_DAY_ICONS } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DOT_SIZE = 28;

function Cell({ title, dayIndex, kind, status, count, ...touchableProps }) {
  const { t } = useTranslation();
  const { formatDayTitle } = useFormatters();
  const label = [
    formatDayTitle(dayIndex, 'weekday'),
    title,
    t(`home.grid.statuses.${status}`),
  ].join(', ');
  return (
    <Touchable label={label} disabled={status === 'later'} style={styles.cell} {...touchableProps}>
      <DayDot kind={kind} status={status} count={count} size={DOT_SIZE} hasIcon={false} />
    </Touchable>
  );
}

function DayColumn({
  statistics,
  day: { dayIndex, dots, unplannedSessions, isFlossDay },
  hasExtraRow,
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const now = useAppStore(selectNow);
  const { logBrushing, setFlossDay } = useQuickLogging();
  const isToday = dayIndex === statistics.todayIndex;

  function openFirstSession([session]) {
    navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  return (
    <View style={styles.column}>
      <View aria-hidden style={styles.weekday}>
        {isToday && <AccentGradient style={styles.todayFill} />}
        <Text variant="caption" color={isToday ? 'onAccent' : 'secondaryText'} isBold isCentered>
          {formatDay(dayIndex, 'narrowWeekday')}
        </Text>
      </View>
      {dots.map(({ timeOfDay, sessions, isDone }) => (
        <Cell
          key={timeOfDay}
          title={t(`timesOfDay.${timeOfDay}`)}
          dayIndex={dayIndex}
          kind={timeOfDay}
          status={getBrushingStatus(statistics, { dayIndex, timeOfDay }, now)}
          count={sessions.length}
          onPress={() =>
            isDone ? openFirstSession(sessions) : logBrushing({ dayIndex, timeOfDay })
          }
        />
      ))}
      {hasExtraRow && (
        <View style={styles.row}>
          {unplannedSessions.length > 0 && (
            <Cell
              title={t('home.grid.extra')}
              dayIndex={dayIndex}
              status="done"
              count={unplannedSessions.length}
              onPress={() => openFirstSession(unplannedSessions)}
            />
          )}
        </View>
      )}
      <Cell
        role="checkbox"
        aria-checked={isFlossDay}
        title={t('common.floss')}
        dayIndex={dayIndex}
        kind="floss"
        status={getFlossStatus(statistics, dayIndex)}
        onPress={() => setFlossDay(dayIndex, !isFlossDay)}
      />
    </View>
  );
}

function RowTitle({ icon, color, title }) {
  const { isNarrow } = useWindowSize();
  return (
    <View aria-hidden style={[styles.row, styles.rowTitle]}>
      <Icon name={icon} size={isNarrow ? 20 : 14} color={color} />
      {!isNarrow && (
        <Text variant="secondary" isBold size={13}>
          {title}
        </Text>
      )}
    </View>
  );
}

/** The last seven `days`, results of getDayProgress. A tap logs an empty cell or opens a filled one. */
export function WeekGrid({ statistics, days }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowSize();
  const hasExtraRow = days.some((day) => day.unplannedSessions.length > 0);

  return (
    <MaxFontScaleContext value={1.15}>
      <Card style={styles.card}>
        <View style={styles.titles}>
          <View style={styles.weekday}>
            {!isNarrow && (
              <Text role="heading" variant="caption" color="secondaryText" isBold>
                {t('home.grid.title')}
              </Text>
            )}
          </View>
          {days[0].dots.map(({ timeOfDay }) => (
            <RowTitle
              key={timeOfDay}
              icon={TIME_OF_DAY_ICONS[timeOfDay]}
              color={timeOfDay}
              title={t(`timesOfDay.${timeOfDay}`)}
            />
          ))}
          {hasExtraRow && (
            <RowTitle icon="add-circle" color="success" title={t('home.grid.extra')} />
          )}
          <RowTitle icon="floss" color="floss" title={t('common.floss')} />
        </View>
        <View style={[styles.panel, { backgroundColor: colors.panel }]}>
          {days.map((day) => (
            <DayColumn
              key={day.dayIndex}
              statistics={statistics}
              day={day}
              hasExtraRow={hasExtraRow}
            />
          ))}
        </View>
      </Card>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 3, paddingVertical: 3 },
  titles: { paddingLeft: 10, paddingRight: spacing.sm, paddingTop: spacing.sm },
  panel: {
    ...shapes.button,
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: 3,
    paddingTop: spacing.sm,
  },
  column: { flex: 1 },
  weekday: { height: 20, justifyContent: 'center' },
  todayFill: { ...shapes.capsule, position: 'absolute', top: 0, bottom: 0, left: 2, right: 2 },
  row: { height: MIN_TOUCH_SIZE },
  rowTitle: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
