import { requireNativeModule } from 'expo';

import { findProSubscription, PRODUCT_IDS } from '../domain/products';

/**
 * @typedef {{ id: string, price: number, displayPrice: string }} Product
 * @typedef {{ productId: string, expiresAt?: string }} Subscription `expiresAt` is an ISO timestamp.
 */

/**
 * Sells Pro through the App Store. `currentEntitlement` reads StoreKit's offline cache, and the
 * other asynchronous methods reject when StoreKit fails.
 */
export function createBilling() {
  const storeBilling = requireNativeModule('StoreBilling');

  async function readSubscription() {
    return findProSubscription(await storeBilling.getCurrentEntitlements());
  }

  return {
    /** Resolves to the Products that the storefront sells, in any order. */
    getProducts: () => storeBilling.getProducts(Object.values(PRODUCT_IDS)),

    /** Resolves to `{ status }`: 'pending', 'cancelled', or 'purchased' with its `subscription`. */
    purchase: (productId) => storeBilling.purchaseProduct(productId),

    /**
     * Prompts for App Store sign-in. Resolves to `{ status }`: 'cancelled', or 'synced' with a
     * `subscription` that is null when the account has none.
     */
    async restore() {
      const status = await storeBilling.syncTransactions();
      return status === 'synced' ? { status, subscription: await readSubscription() } : { status };
    },

    /** Resolves to the Subscription or null. In a billing grace period, `expiresAt` is past. */
    currentEntitlement: readSubscription,

    /** Calls `listener` on an approval, renewal or refund. Returns a function that removes it. */
    addTransactionListener(listener) {
      const eventSubscription = storeBilling.addListener('onTransactionUpdate', listener);
      return () => eventSubscription.remove();
    },
  };
}
