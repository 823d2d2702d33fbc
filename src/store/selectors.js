import memoizeOne from 'memoize-one';
import { shallow } from 'zustand/shallow';

import { createLocalDate, getDayIndex } from '../domain/days';
import { hasProAccess, isItemLocked } from '../domain/entitlement';
import { DEFAULT_PREFERENCES, findSupportedLanguage } from '../domain/preferences';
import { computeStatistics } from '../domain/statistics';

function isSameHistory(sessions, otherSessions) {
  const omitSampleId = (session) => ({ ...session, healthSampleId: null });
  const isSameSession = (session, index) =>
    session === otherSessions[index] ||
    shallow(omitSampleId(session), omitSampleId(otherSessions[index]));
  return sessions.length === otherSessions.length && sessions.every(isSameSession);
}

// Returns the previous array after a Health write, which changes only `healthSampleId`.
const getStableSessions = memoizeOne(
  (sessions) => sessions,
  ([sessions], [previousSessions]) => isSameHistory(sessions, previousSessions),
);

const computeStatisticsMemoized = memoizeOne(
  (sessions, flossDates, todayIndex, firstWeekday, dayStartHour) =>
    computeStatistics(sessions, {
      now: createLocalDate(todayIndex),
      firstWeekday,
      dayStartHour,
      flossDates,
    }),
);

// isSameHistory is linear, so it runs once per new array instead of once per selector call.
const getStableSessionsMemoized = memoizeOne(getStableSessions);

/** Selects the day that a session started now belongs to. */
export function selectTodayIndex(state) {
  return getDayIndex(new Date(state.nowMs), state.preferences.dayStartHour);
}

/** Selects the calendar date, which ignores `dayStartHour`. */
export function selectCalendarDayIndex(state) {
  return getDayIndex(new Date(state.nowMs));
}

/** Selects the statistics, which are computed once per change of sessions, day or calendar. */
export function selectStatistics(state) {
  return computeStatisticsMemoized(
    getStableSessionsMemoized(state.sessions),
    state.flossDates,
    selectTodayIndex(state),
    state.deviceSettings.firstWeekday,
    state.preferences.dayStartHour,
  );
}

export function selectLanguage(state) {
  return state.preferences.language ?? findSupportedLanguage(state.deviceSettings.languageCodes);
}

export function selectIsPro(state) {
  return hasProAccess(state.entitlement, state.nowMs);
}

/** Selects the sound in effect. The stored choice is kept, so it returns with Pro. */
export function selectSoundId(state) {
  const { soundId } = state.preferences;
  return isItemLocked('sound', soundId, selectIsPro(state)) ? DEFAULT_PREFERENCES.soundId : soundId;
}

/** Selects the app icon in effect. The stored choice is kept, so it returns with Pro. */
export function selectIconId(state) {
  const { iconId } = state.preferences;
  return isItemLocked('icon', iconId, selectIsPro(state)) ? DEFAULT_PREFERENCES.iconId : iconId;
}

const createDateMemoized = memoizeOne((timeMs) => new Date(timeMs));

/** Selects `nowMs` as a Date. */
export function selectNow(state) {
  return createDateMemoized(state.nowMs);
}

/** Selects whether `Date` still uses the zone of the launch, which Hermes caches until a reload. */
export function selectIsTimeZoneStale(state) {
  return state.deviceSettings.timeZone !== state.launchTimeZone;
}

/** Selects the set of screens to show: 'unreadable', 'damaged', 'onboarding' or 'main'. */
export function selectAppPhase({ unreadableNames, damageReports, preferences }) {
  if (unreadableNames.length > 0) return 'unreadable';
  if (damageReports.length > 0) return 'damaged';
  return preferences.onboarded ? 'main' : 'onboarding';
}

/** Selects whether sync is in effect. The stored choice is kept, so sync returns with Pro. */
export function selectIsHealthSyncActive(state) {
  return state.preferences.healthSyncEnabled && selectIsPro(state);
}

export function selectHasSaveFailed(state) {
  return state.failedSyncNames.includes('storage');
}
