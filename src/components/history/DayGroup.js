import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { SessionRow } from './SessionRow';
import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { sortSessionsByStart } from '../../domain/sessions';
import { selectStatistics, selectTodayIndex } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** The sessions of one day, latest first. An empty day offers to add one. */
export const DayGroup = memo(function DayGroup({ dayIndex }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const todayIndex = useAppStore(selectTodayIndex);
  const sessions = useAppStore(
    useShallow((state) => selectStatistics(state).days.get(dayIndex)?.sessions ?? []),
  );

  return (
    <View style={styles.group}>
      <ListGroup title={formatRelativeDay(dayIndex, todayIndex)}>
        {sortSessionsByStart(sessions)
          .reverse()
          .map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        {sessions.length === 0 && (
          <ListRow
            icon="add"
            title={t('history.addToDay')}
            subtitle={t('history.emptyDay')}
            onPress={() => navigation.navigate('AddSession', { dayIndex })}
          />
        )}
      </ListGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
