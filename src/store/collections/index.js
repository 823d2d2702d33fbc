import { achievements } from './achievements';
import { careRecords } from './careRecords';
import { entitlement } from './entitlement';
import { HEALTH_COLLECTIONS } from './health';
import { pinnedStats } from './pinnedStats';
import { plan } from './plan';
import { preferences } from './preferences';
import { reminders } from './reminders';
import { sessions } from './sessions';
import { WIDGET_COLLECTIONS } from './widget';

/**
 * The stored collections, in write order. Writes are atomic per key only, so `preferences` follows
 * the plan: `onboarded` is never stored before the answers that it stands for.
 */
export const COLLECTIONS = {
  sessions,
  ...HEALTH_COLLECTIONS,
  achievements,
  careRecords,
  plan,
  reminders,
  pinnedStats,
  entitlement,
  preferences,
  ...WIDGET_COLLECTIONS,
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export function getDefaultValues(collectionNames) {
  return Object.fromEntries(collectionNames.map((name) => [name, COLLECTIONS[name].defaultValue]));
}
