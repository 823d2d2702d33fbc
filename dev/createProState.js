import { DAY_MS } from '../src/domain/days';
import { createEntitlement } from '../src/domain/entitlement';
import { PRODUCT_IDS } from '../src/domain/products';

/** Returns the scenario keys of an active yearly subscription. */
export function createProState(now) {
  const expiresAt = new Date(now.getTime() + 200 * DAY_MS).toISOString();
  const subscription = { productId: PRODUCT_IDS.yearly, expiresAt };
  return {
    entitlement: { ...createEntitlement(subscription, now), wasPro: true },
    fakeBilling: { subscription },
  };
}
