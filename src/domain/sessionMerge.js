import { DUPLICATE_TOLERANCE_MS } from './healthImport';
import { subtractById } from './records';

const isImported = (session) => session.source === 'health';

function getBucketIndex(session) {
  return Math.floor(Date.parse(session.startedAt) / DUPLICATE_TOLERANCE_MS);
}

// Each install gives a Health sample a new session id, so only an import can duplicate a session.
function isDuplicate(first, second) {
  const distanceMs = Math.abs(Date.parse(first.startedAt) - Date.parse(second.startedAt));
  return (isImported(first) || isImported(second)) && distanceMs <= DUPLICATE_TOLERANCE_MS;
}

/** Returns a Map from a local session to its restored duplicate. No session is paired twice. */
function pairDuplicates(localSessions, restoredSessions) {
  const buckets = new Map();
  const getBucket = (bucketIndex) => buckets.get(bucketIndex) ?? [];
  for (const local of localSessions) {
    const bucketIndex = getBucketIndex(local);
    buckets.set(bucketIndex, [...getBucket(bucketIndex), local]);
  }

  const duplicates = new Map();
  for (const restored of restoredSessions) {
    const bucketIndex = getBucketIndex(restored);
    const local = [bucketIndex, bucketIndex - 1, bucketIndex + 1]
      .flatMap(getBucket)
      .find((candidate) => !duplicates.has(candidate) && isDuplicate(candidate, restored));
    if (local) duplicates.set(local, restored);
  }
  return duplicates;
}

function getEditTimeMs(session) {
  // Health has no floss flag, so an import must not override the flag of an older copy.
  const isUneditedImport = isImported(session) && session.updatedAt === session.createdAt;
  return isUneditedImport ? -Infinity : Date.parse(session.updatedAt);
}

function mergeCopies(local, restored) {
  const latest = getEditTimeMs(restored) > getEditTimeMs(local) ? restored : local;
  if (local.id === restored.id) {
    return { ...latest, healthSampleId: local.healthSampleId ?? restored.healthSampleId };
  }
  const original = isImported(local) && !isImported(restored) ? restored : local;
  return { ...original, flossed: latest.flossed, updatedAt: latest.updatedAt };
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
