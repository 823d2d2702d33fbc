import { DAY_MS } from './days';

const OFFLINE_GRACE_MS = 7 * DAY_MS;

const FREE_IDS = {
  stat: ['currentStreak', 'longestStreak', 'activity', 'heatmap'],
  sound: ['chime', 'marimba'],
  icon: ['honey'],
};

/** Returns whether the item `id` of `kind` ('stat', 'sound' or 'icon') is unavailable without Pro. */
export function isItemLocked(kind, id, isPro) {
  return !isPro && !FREE_IDS[kind].includes(id);
}

/** Returns whether the cached `entitlement` grants Pro at `nowMs`. */
export function hasProAccess(entitlement, nowMs) {
  if (!entitlement.pro) return false;
  if (entitlement.expiresAt === null) return true;
  return nowMs <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS;
}
