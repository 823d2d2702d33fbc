import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { FirstSessionPrompt } from '../../components/common/FirstSessionPrompt';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { DayGroup } from '../../components/history/DayGroup';
import { MonthCalendar } from '../../components/history/MonthCalendar';
import { useAppStore } from '../../context/RuntimeContext';
import { getMonthStartIndex } from '../../domain/days';
import { selectStatistics } from '../../store/selectors';
import { spacing } from '../../styles/layout';

// A null monthStartIndex shows the month of selectedDayIndex, or else of todayIndex.
const INITIAL_VIEW = { monthStartIndex: null, selectedDayIndex: null };

/** Returns the selected day alone, or else every day with a record up to the shown month, latest first. */
function listVisibleDays({ dayIndexes }, { monthStartIndex, selectedDayIndex }) {
  if (selectedDayIndex !== null) return [selectedDayIndex];
  const endIndex = monthStartIndex === null ? Infinity : getMonthStartIndex(monthStartIndex, 1);
  return dayIndexes.filter((dayIndex) => dayIndex < endIndex).reverse();
}

function renderDay({ item: dayIndex }) {
  return <DayGroup dayIndex={dayIndex} />;
}

/** The route's optional parameters are the fields of INITIAL_VIEW. */
export function HistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const statistics = useAppStore(selectStatistics);
  const view = { ...INITIAL_VIEW, ...route.params };
  const setView = navigation.setParams;
  const dayIndexes = listVisibleDays(statistics, view);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const hasRecords = statistics.dayIndexes.length > 0;
  const hasSelection = view.selectedDayIndex !== null;
  const canJumpToToday = hasRecords && (hasSelection || view.monthStartIndex !== null);

  // On a short screen, the selected day is out of view below the calendar.
  function scrollToSelectedDay(_contentWidth, contentHeight) {
    if (hasSelection) listRef.current.scrollToOffset({ offset: contentHeight });
  }

  function jumpToToday() {
    setView(INITIAL_VIEW);
    listRef.current.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      kind="tab"
      title={t('tabs.History')}
      isScrollable={!hasRecords}
      headerAccessory={
        <>
          {canJumpToToday && (
            <IconButton
              icon="today-outline"
              label={t('history.jumpToToday')}
              onPress={jumpToToday}
            />
          )}
          <IconButton
            icon="add"
            label={t('common.addPastSession')}
            onPress={() => navigation.navigate('SessionForm', { dayIndex: view.selectedDayIndex })}
          />
        </>
      }
    >
      {hasRecords ? (
        <FlatList
          ref={listRef}
          data={dayIndexes}
          keyExtractor={String}
          renderItem={renderDay}
          initialNumToRender={3}
          maxToRenderPerBatch={3}
          windowSize={3}
          onContentSizeChange={scrollToSelectedDay}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <MonthCalendar statistics={statistics} view={view} onViewChange={setView} />
          }
          ListEmptyComponent={<Notice icon="calendar" message={t('history.beforeFirstSession')} />}
          ListFooterComponent={
            hasSelection ? (
              <Button
                variant="plain"
                label={t('history.showAllDays')}
                onPress={() => setView({ ...view, selectedDayIndex: null })}
              />
            ) : null
          }
        />
      ) : (
        <FirstSessionPrompt message={t('history.empty')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
