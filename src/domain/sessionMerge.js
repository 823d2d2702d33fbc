import { subtractById } from './records';
import { createDuplicateFinder } from './sessionMatching';

const isImported = (session) => session.source === 'health';

/**
 * Returns a Map from a local session to its restored duplicate. No session is paired twice, and a
 * completed one is never paired with an incomplete one, which would replace it.
 */
function pairDuplicates(localSessions, restoredSessions) {
  const listDuplicates = createDuplicateFinder(localSessions);
  const duplicates = new Map();
  for (const restored of restoredSessions) {
    const local = listDuplicates(restored).find(
      (candidate) => !duplicates.has(candidate) && candidate.completed === restored.completed,
    );
    if (local) duplicates.set(local, restored);
  }
  return duplicates;
}

function getEditTimeMs(session) {
  // An unedited import has `flossed` false by default, which must not override an older copy.
  const isUneditedImport = isImported(session) && session.updatedAt === session.createdAt;
  return isUneditedImport ? -Infinity : Date.parse(session.updatedAt);
}

function mergeCopies(local, restored) {
  const latest = getEditTimeMs(restored) > getEditTimeMs(local) ? restored : local;
  if (local.id === restored.id) {
    return { ...latest, healthSampleId: local.healthSampleId ?? restored.healthSampleId };
  }
  const original = isImported(local) && !isImported(restored) ? restored : local;
  const { flossed, dayStartHour, updatedAt } = latest;
  return { ...original, flossed, dayStartHour, updatedAt };
}

/** Returns the union of both lists. Two copies of one session become one, with the later edit. */
export function mergeSessions(localSessions, restoredSessions) {
  const restoredById = new Map(restoredSessions.map((session) => [session.id, session]));
  const localOnly = subtractById(localSessions, restoredSessions);
  const restoredOnly = subtractById([...restoredById.values()], localSessions);
  const duplicates = pairDuplicates(localOnly, restoredOnly);

  const mergedSessions = localSessions.map((local) => {
    const restored = restoredById.get(local.id) ?? duplicates.get(local);
    return restored ? mergeCopies(local, restored) : local;
  });
  const pairedSessions = new Set(duplicates.values());
  return [...mergedSessions, ...restoredOnly.filter((session) => !pairedSessions.has(session))];
}
