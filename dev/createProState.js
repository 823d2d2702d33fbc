import { DAY_MS } from '../src/domain/days';

/** Returns the scenario keys of an active yearly subscription. */
export function createProState(now) {
  const expiresAt = new Date(now.getTime() + 200 * DAY_MS).toISOString();
  const subscription = { productId: 'app.glint.brushing.pro.yearly', expiresAt };
  return {
    entitlement: { pro: true, ...subscription, lastCheckedAt: now.toISOString() },
    fakeBilling: { subscription },
  };
}
