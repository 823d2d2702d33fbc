import { getDayIndex, getSessionDayIndex, parseIsoDate } from './days';
import { clearOwnSampleId } from './healthQueue';
import { listNewMilestones, mergeMilestones } from './milestones';
import { subtractById } from './records';
import { mergeSessions } from './sessionMerge';
import { listSessionRuns } from './statistics';

const MAX_BRUSH_BACKUP_AGE_DAYS = 30;

// `scheduledIds` are valid only on the device that scheduled them.
function clearScheduledIds(reminders) {
  return Object.fromEntries(
    Object.entries(reminders).map(([kind, reminder]) => [kind, { ...reminder, scheduledIds: [] }]),
  );
}

/** Returns the parts of `collections` that can move to another install. */
export function buildBackup(collections, now) {
  const { healthSyncEnabled, lastHealthImportAt, onboarded, ...preferences } =
    collections.preferences;
  return {
    exportedAt: now.toISOString(),
    plan: collections.plan,
    preferences,
    reminders: clearScheduledIds(collections.reminders),
    pinnedStats: collections.pinnedStats,
    careRecords: collections.careRecords,
    dentistAppointment: collections.dentistAppointment,
    achievements: collections.achievements,
    milestones: collections.milestones,
    flossDates: collections.flossDates,
    healthDeletedStarts: collections.healthDeletedStarts,
    sessions: collections.sessions,
  };
}

// A second onboarding can store the same `kind` and `date` under a new `id`.
function isSameCareEvent(first, second) {
  return first.kind === second.kind && first.date === second.date;
}

// Onboarding assumes a brush started that day. Only a recent backup knows the brush in use better.
function removeAssumedRecords(localRecords, { careRecords: restoredRecords, exportedAt }) {
  const latestDayIndex = getDayIndex(new Date(exportedAt)) + MAX_BRUSH_BACKUP_AGE_DAYS;
  const replacedRecords = subtractById(localRecords, restoredRecords).filter(
    (local) =>
      local.isAssumed &&
      parseIsoDate(local.date) <= latestDayIndex &&
      restoredRecords.some(({ kind }) => kind === local.kind),
  );
  return subtractById(localRecords, replacedRecords);
}

function mergeCareRecords(localRecords, restoredRecords) {
  const localOnly = subtractById(localRecords, restoredRecords);
  const restoredOnly = subtractById(restoredRecords, localRecords);

  const mergedRecords = localRecords.map((local) => {
    const duplicate =
      localOnly.includes(local) &&
      restoredOnly.find((restored) => isSameCareEvent(local, restored));
    return duplicate ? { ...local, note: local.note ?? duplicate.note } : local;
  });
  const addedRecords = restoredOnly.filter(
    (restored) => !localOnly.some((local) => isSameCareEvent(local, restored)),
  );
  return [...mergedRecords, ...addedRecords];
}

function mergeAchievements(localAchievements, restoredAchievements) {
  const achievementsById = new Map(localAchievements.map((local) => [local.id, local]));
  for (const restored of restoredAchievements) {
    const local = achievementsById.get(restored.id);
    const isLocalEarlier = local && Date.parse(local.unlockedAt) < Date.parse(restored.unlockedAt);
    achievementsById.set(restored.id, { ...(isLocalEarlier ? local : restored), seen: true });
  }
  return [...achievementsById.values()];
}

function restoreMilestones(collections, backup, { mergedSessions, now }) {
  const runs = listSessionRuns(mergedSessions, now);
  const previousRuns = [collections, backup].flatMap(({ sessions }) =>
    listSessionRuns(sessions, now),
  );
  const milestones = mergeMilestones(collections.milestones, backup.milestones, runs);
  return [...milestones, ...listNewMilestones(milestones, { previousRuns, runs })];
}

function getUnion(firstValues, secondValues) {
  return [...new Set([...firstValues, ...secondValues])];
}

/** Returns the changes that restore `backup`: records are merged, and settings are replaced. */
export function getRestoreChanges(collections, backup, now) {
  // This phone's Apple Health may lack the samples that `backup` refers to. While sync is off,
  // enableHealthSync clears their ids later.
  const restoredSessions = collections.preferences.healthSyncEnabled
    ? backup.sessions.map(clearOwnSampleId)
    : backup.sessions;
  const mergedSessions = mergeSessions(collections.sessions, restoredSessions);
  return {
    sessions: mergedSessions,
    flossDates: getUnion(collections.flossDates, backup.flossDates),
    careRecords: mergeCareRecords(
      removeAssumedRecords(collections.careRecords, backup),
      backup.careRecords,
    ),
    dentistAppointment: {
      date: collections.dentistAppointment.date ?? backup.dentistAppointment.date,
    },
    achievements: mergeAchievements(collections.achievements, backup.achievements),
    milestones: restoreMilestones(collections, backup, { mergedSessions, now }),
    healthDeletedStarts: getUnion(collections.healthDeletedStarts, backup.healthDeletedStarts),
    plan: backup.plan,
    reminders: clearScheduledIds(backup.reminders),
    pinnedStats: backup.pinnedStats,
    preferences: {
      ...collections.preferences,
      ...backup.preferences,
      language: backup.preferences.language ?? collections.preferences.language,
      onboarded: true,
    },
  };
}

/** Describes the sessions of `backup`. The day indexes are undefined when it has none. */
export function summarizeBackupSessions(backup, localSessions) {
  const dayIndexes = backup.sessions
    .map(getSessionDayIndex)
    .sort((first, second) => first - second);
  const addedCount = mergeSessions(localSessions, backup.sessions).length - localSessions.length;
  return {
    firstDayIndex: dayIndexes.at(0),
    lastDayIndex: dayIndexes.at(-1),
    addedCount,
    existingCount: backup.sessions.length - addedCount,
  };
}
