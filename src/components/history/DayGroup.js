import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionRow } from './SessionRow';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { sortSessionsByStart } from '../../domain/sessions';
import { getDaySummary } from '../../domain/statistics';
import { useQuickLogging } from '../../hooks/useQuickLogging';
import { selectStatistics } from '../../store/selectors';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { DayDot } from '../common/DayDot';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function FlossCheck({ dayIndex, dayTitle, isFlossDay }) {
  const { t } = useTranslation();
  const { setFlossDay } = useQuickLogging();
  return (
    <Touchable
      role="checkbox"
      label={`${t('common.floss')}, ${dayTitle}`}
      aria-checked={isFlossDay}
      onPress={() => setFlossDay(dayIndex, !isFlossDay)}
      style={styles.flossCheck}
    >
      <Text variant="secondary" color={isFlossDay ? 'flossText' : 'secondaryText'} isBold>
        {t(isFlossDay ? 'history.flossed' : 'common.floss')}
      </Text>
      <DayDot kind="floss" status={isFlossDay ? 'done' : 'open'} size={28} />
    </Touchable>
  );
}

/** The floss check and the sessions of one day, latest first. A day without sessions offers to add one. */
export function DayGroup({ dayIndex }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const statistics = useAppStore(selectStatistics);
  const { sessions, isFlossDay } = getDaySummary(statistics, dayIndex);
  const dayTitle = formatRelativeDay(dayIndex, statistics.todayIndex);
  const canToggleFloss = isFlossDay || dayIndex <= statistics.todayIndex;

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="secondary" color="secondaryText" isBold style={styles.title}>
          {dayTitle}
        </Text>
        {canToggleFloss && (
          <FlossCheck dayIndex={dayIndex} dayTitle={dayTitle} isFlossDay={isFlossDay} />
        )}
      </View>
      <ListGroup>
        {sortSessionsByStart(sessions)
          .reverse()
          .map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        {sessions.length === 0 && (
          <ListRow
            icon="add"
            title={t('history.addToDay')}
            subtitle={t(isFlossDay ? 'history.flossOnlyDay' : 'history.emptyDay')}
            onPress={() => navigation.navigate('SessionForm', { dayIndex })}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  flossCheck: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
