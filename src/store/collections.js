import { DAYS_PER_WEEK } from '../domain/days';
import { DEFAULT_PINNED_STATS } from '../domain/pinnedStats';
import { DEFAULT_PLAN } from '../domain/plan';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { DEFAULT_REMINDERS } from '../domain/reminders';

/**
 * The default value of each stored collection, in write order. A write is atomic for one key only,
 * so what cannot be derived again precedes `sessions`, and `preferences` follows all user data.
 */
const DEFAULT_VALUES = {
  damageReports: [],
  installation: {
    dismissedGapDate: null,
    donePress: null,
    openedSummaryDate: null,
    purchasePendingAt: null,
    timeZoneChangedAt: null,
  },
  healthQueue: [],
  healthDeletedStarts: [],
  healthAccess: { isDenied: false },
  milestones: [],
  sessions: [],
  flossDates: [],
  achievements: [],
  careRecords: [],
  dentistAppointment: { date: null },
  plan: DEFAULT_PLAN,
  reminders: DEFAULT_REMINDERS,
  pinnedStats: DEFAULT_PINNED_STATS,
  entitlement: {
    pro: false,
    productId: null,
    expiresAt: null,
    lastCheckedAt: null,
    lastCheckFailed: false,
    wasPro: false,
  },
  preferences: DEFAULT_PREFERENCES,
  widgetSnapshot: {
    currentStreak: 0,
    todayCount: 0,
    todayFlossed: false,
    last7: new Array(DAYS_PER_WEEK).fill(0),
    updatedAt: null,
  },
};

const CACHE_NAMES = [
  'damageReports',
  'installation',
  'healthAccess',
  'entitlement',
  'widgetSnapshot',
];

export const COLLECTION_NAMES = Object.keys(DEFAULT_VALUES);

/** Returns false for a derived or cached collection, whose loss is not shown to the user. */
export function holdsUserData(collectionName) {
  return !CACHE_NAMES.includes(collectionName);
}

export function getDefaultValue(collectionName) {
  return DEFAULT_VALUES[collectionName];
}

export function getDefaultValues(collectionNames) {
  return Object.fromEntries(collectionNames.map((name) => [name, DEFAULT_VALUES[name]]));
}
