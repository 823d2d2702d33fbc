import { achievements } from './achievements';
import { careRecords } from './careRecords';
import { entitlement } from './entitlement';
import { healthAccess, healthDeletedStarts, healthQueue } from './health';
import { pinnedStats } from './pinnedStats';
import { plan } from './plan';
import { preferences } from './preferences';
import { reminders } from './reminders';
import { sessions } from './sessions';
import { widgetSnapshot } from './widgetSnapshot';

/**
 * The stored collections, in write order. Writes are atomic per key only, so a Health change is
 * queued before its session is saved or deleted, and `onboarded` follows the answers it stands for.
 */
export const COLLECTIONS = {
  healthQueue,
  healthDeletedStarts,
  healthAccess,
  sessions,
  achievements,
  careRecords,
  plan,
  reminders,
  pinnedStats,
  entitlement,
  preferences,
  widgetSnapshot,
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export function getDefaultValues(collectionNames) {
  return Object.fromEntries(collectionNames.map((name) => [name, COLLECTIONS[name].defaultValue]));
}
