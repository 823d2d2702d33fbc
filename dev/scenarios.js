// A scenario holds stored collections by name, and the initial state of stand-ins under the keys
// fakeBilling, fakeDevice, fakeHealth and fakeNotifier.
import { createProState } from './createProState';
import { generateHistory } from './generateHistory';
import { evaluateAchievements } from '../src/domain/achievements';
import { DAY_MS, formatIsoDate, getDayIndex } from '../src/domain/days';
import { listNewMilestones } from '../src/domain/milestones';
import { DEFAULT_REMINDERS } from '../src/domain/reminders';
import { computeStatistics, listSessionRuns } from '../src/domain/statistics';
import { COLLECTION_NAMES, getDefaultValue } from '../src/store/collections';
import { getStorageKey } from '../src/store/collectionStorage';

export const STAND_IN_STATE_KEY = 'preview.standIns';

const UNLOCK_CHECKPOINT_COUNT = 40;

// Evaluates growing prefixes of the history, so that badges get plausible unlock dates.
function replayAchievements(sessions) {
  let achievements = [];
  for (let checkpoint = 1; checkpoint <= UNLOCK_CHECKPOINT_COUNT; checkpoint += 1) {
    const prefix = sessions.slice(
      0,
      Math.ceil((sessions.length * checkpoint) / UNLOCK_CHECKPOINT_COUNT),
    );
    const now = new Date(prefix.at(-1).startedAt);
    const statistics = computeStatistics(prefix, { now, firstWeekday: 1 });
    achievements = evaluateAchievements(achievements, statistics, now);
  }
  return achievements.map((achievement) => ({ ...achievement, seen: true }));
}

/** Describes an onboarded person with `sessions`, their badges, care dates and reminders. */
export function createUserScenario(sessions, now) {
  const formatDaysAgo = (dayCount) => formatIsoDate(getDayIndex(now) - dayCount);
  const enableReminder = (kind) => [kind, { ...DEFAULT_REMINDERS[kind], enabled: true }];
  return {
    preferences: { onboarded: true },
    sessions,
    achievements: sessions.length > 0 ? replayAchievements(sessions) : [],
    milestones: listNewMilestones([], { previousRuns: [], runs: listSessionRuns(sessions, now) }),
    reminders: Object.fromEntries(
      ['morning', 'evening', 'brush_replace', 'dentist'].map(enableReminder),
    ),
    careRecords: [
      { id: 'care-1', kind: 'brush_replaced', date: formatDaysAgo(121), note: null },
      { id: 'care-2', kind: 'dentist_visit', date: formatDaysAgo(80), note: null },
      { id: 'care-3', kind: 'brush_replaced', date: formatDaysAgo(33), note: null },
    ],
    fakeNotifier: { permission: 'granted' },
  };
}

function createTypicalUser(now, missedDaysAgo = [12, 34, 41, 42, 60, 77, 90]) {
  return createUserScenario(generateHistory({ now, dayCount: 96, missedDaysAgo }), now);
}

const SCENARIO_FACTORIES = {
  'fresh-install': () => ({}),
  'first-day': (now) => createUserScenario([], now),
  'two-day-streak': (now) =>
    createUserScenario(generateHistory({ now, dayCount: 3, missedDaysAgo: [0] }), now),
  'streak-at-risk': (now) => createTypicalUser(now, [0, 30, 41, 42, 60, 77, 90]),
  'missed-days': (now) => createTypicalUser(now, [0, 1, 2, 93]),
  'long-gap': (now) =>
    createUserScenario(generateHistory({ now: new Date(now - 130 * DAY_MS), dayCount: 20 }), now),
  free: (now) => createTypicalUser(now),
  pro: (now) => ({ ...createTypicalUser(now), ...createProState(now) }),
  'ten-years': (now) => ({
    ...createUserScenario(generateHistory({ now, dayCount: 3650, isEverySlotUsed: true }), now),
    ...createProState(now),
  }),
};

export function createScenario(scenarioName, now) {
  if (!Object.hasOwn(SCENARIO_FACTORIES, scenarioName)) {
    const scenarioNames = Object.keys(SCENARIO_FACTORIES).join(', ');
    throw new Error(`scenario must be one of ${scenarioNames}, received ${scenarioName}`);
  }
  return SCENARIO_FACTORIES[scenarioName](now);
}

/** Returns the `[key, json]` pairs of a scenario. Omitted fields of an object take their defaults. */
export function getStorageEntries(scenario) {
  return COLLECTION_NAMES.filter((name) => name in scenario).map((name) => {
    const value = Array.isArray(scenario[name])
      ? scenario[name]
      : { ...getDefaultValue(name), ...scenario[name] };
    return [getStorageKey(name), JSON.stringify(value)];
  });
}
