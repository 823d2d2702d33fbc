import { DAY_MS } from './days';
import { ICON_IDS, SOUND_IDS } from './preferences';

const OFFLINE_GRACE_MS = 7 * DAY_MS;

// An Ask to Buy request expires after a day, and StoreKit reports neither that nor a refusal.
const PENDING_PURCHASE_MS = DAY_MS;

const FREE_IDS = {
  stat: ['currentStreak', 'longestStreak', 'activity', 'heatmap'],
  sound: ['chime', 'marimba'],
  icon: ['honey'],
};

/** Returns whether the item `id` of `kind` ('stat', 'sound' or 'icon') is unavailable without Pro. */
export function isItemLocked(kind, id, isPro) {
  return !isPro && !FREE_IDS[kind].includes(id);
}

/** Builds the entitlement for a successful check that reported `subscription`, or null, at `now`. */
export function createEntitlement(subscription, now) {
  return {
    pro: subscription !== null,
    productId: subscription?.productId ?? null,
    expiresAt: subscription?.expiresAt ?? null,
    lastCheckedAt: now.toISOString(),
    lastCheckFailed: false,
  };
}

export function isPastExpiry(entitlement, nowMs) {
  return entitlement.expiresAt !== null && nowMs > Date.parse(entitlement.expiresAt);
}

/**
 * Returns whether StoreKit's `subscription`, or null, may come from an outdated cache: the cached
 * `entitlement` has expired, and `subscription` does not extend it.
 */
export function needsStoreConfirmation(entitlement, subscription, nowMs) {
  const hasLaterExpiry = Date.parse(subscription?.expiresAt) > Date.parse(entitlement.expiresAt);
  return isPastExpiry(entitlement, nowMs) && !hasLaterExpiry;
}

export function isPurchasePending({ purchasePendingAt }, nowMs) {
  return purchasePendingAt !== null && nowMs < Date.parse(purchasePendingAt) + PENDING_PURCHASE_MS;
}

/**
 * Returns whether the cached `entitlement` grants Pro at `nowMs`. `expiresAt` applies only after a
 * failed check, because the App Store keeps a subscription active in its billing grace period.
 */
export function hasProAccess(entitlement, nowMs) {
  if (!entitlement.pro) return false;
  if (!entitlement.lastCheckFailed) return true;
  return !isPastExpiry(entitlement, nowMs - OFFLINE_GRACE_MS);
}

export const PRO_SOUND_IDS = SOUND_IDS.filter((id) => isItemLocked('sound', id, false));
export const PRO_ICON_IDS = ICON_IDS.filter((id) => isItemLocked('icon', id, false));
