import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { useActions, useAppStore, useStoreApi } from '../../context/RuntimeContext';
import { containsDay, createLocalDate, getDayIndex, getMonthStartIndex } from '../../domain/days';
import {
  createManualStart,
  getPlannedStart,
  hasOtherSessionAt,
  listStartPresets,
  moveStartTime,
  parseDuration,
  splitDuration,
} from '../../domain/manualEntry';
import { createStartFields, getSessionStart, isCompletedDuration } from '../../domain/sessions';
import { getStreakWithDay } from '../../domain/streaks';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectNow, selectStatistics, selectTodayIndex } from '../../store/selectors';

function createInitialFields({ session, dayIndex, state }) {
  if (session) {
    return {
      ...getSessionStart(session),
      ...splitDuration(session.durationSec),
      flossed: session.flossed,
    };
  }
  const { plan, reminders, preferences } = state;
  const context = { reminders, dayStartHour: preferences.dayStartHour, now: selectNow(state) };
  const { startDate, dayStartHour } =
    dayIndex < selectTodayIndex(state)
      ? getPlannedStart({ dayIndex, timeOfDay: plan.brushingTimes[0] }, context)
      : { startDate: context.now, dayStartHour: context.dayStartHour };
  return {
    ...createManualStart(startDate, dayStartHour),
    ...splitDuration(plan.targetSec),
    flossed: false,
  };
}

/** Edits the manual session `sessionId` or, without one, a new session on `dayIndex` or today. */
export function useSessionForm({ sessionId, dayIndex }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveManualSession, showToast, updateSession } = useActions();
  const now = useAppStore(selectNow);
  // A snapshot, so that the save does not change the form while its sheet closes.
  const [state] = useState(useStoreApi().getState);
  const [statistics] = useState(() => selectStatistics(state));
  const session = sessionId && state.sessions.findLast(({ id }) => id === sessionId);

  const [initialFields] = useState(() =>
    createInitialFields({ session, dayIndex: dayIndex ?? statistics.todayIndex, state }),
  );
  const [fields, setFields] = useState(initialFields);
  const updateFields = (changes) => setFields({ ...fields, ...changes });
  // The start that a change of time moves. It is null after the user picks a date, which is final.
  const [baseStart, setBaseStart] = useState(initialFields);
  const closeScreen = useDiscardGuard(!shallow(fields, initialFields));

  const { targetSec } = session ?? state.plan;
  const durationSec = parseDuration(fields);
  const isCompleted = durationSec !== null && isCompletedDuration(durationSec, targetSec);
  const startDate = createLocalDate(fields.dayIndex, fields.minuteOfDay);
  const countedDayIndex = getDayIndex(startDate, fields.dayStartHour);
  // An unchanged start keeps the UTC offset of the zone in which it was recorded.
  const hasNewStart =
    !session ||
    fields.dayIndex !== initialFields.dayIndex ||
    fields.minuteOfDay !== initialFields.minuteOfDay;
  const isInFuture = hasNewStart && startDate > now;
  const streak =
    !session && isCompleted && !isInFuture ? getStreakWithDay(statistics, countedDayIndex) : 0;

  function storeSession() {
    const { flossed, dayStartHour } = fields;
    if (!session) return saveManualSession({ startDate, dayStartHour, durationSec, flossed });
    const startFields = hasNewStart ? { ...createStartFields(startDate), dayStartHour } : {};
    return updateSession(sessionId, {
      ...startFields,
      durationSec,
      completed: isCompleted,
      flossed,
    });
  }

  function returnToTabs() {
    const [tabsRoute] = navigation.getState().routes;
    const monthStartIndex = containsDay(statistics.monthToDate, countedDayIndex)
      ? null
      : getMonthStartIndex(countedDayIndex);
    const historyParams = {
      screen: 'History',
      params: { monthStartIndex, selectedDayIndex: countedDayIndex },
    };
    navigation.popTo(
      'Tabs',
      getFocusedRouteNameFromRoute(tabsRoute) === 'History' ? historyParams : undefined,
    );
  }

  function saveSession() {
    const { restoredStreak } = storeSession();
    closeScreen(returnToTabs);
    showToast({
      message: t(session ? 'history.form.updated' : 'history.form.saved'),
      restoredStreak,
    });
  }

  return {
    fields,
    presets: session ? [] : listStartPresets(statistics, { reminders: state.reminders, now }),
    targetSec,
    durationSec,
    countedDayIndex,
    isCompleted,
    isInFuture,
    isDuplicate: hasOtherSessionAt(statistics, fields, sessionId),
    increasedStreak: streak > statistics.currentStreak ? streak : null,
    updateFields,
    setStart(start) {
      setBaseStart(start);
      updateFields(start);
    },
    setDayIndex(nextDayIndex) {
      setBaseStart(null);
      updateFields({ dayIndex: nextDayIndex });
    },
    setMinuteOfDay(minuteOfDay) {
      updateFields(baseStart ? moveStartTime(baseStart, minuteOfDay, now) : { minuteOfDay });
    },
    saveSession,
  };
}
