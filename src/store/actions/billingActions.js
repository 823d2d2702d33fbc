import { updateInstallation } from './settingsActions';
import { SECOND_MS } from '../../domain/days';
import { createEntitlement, needsStoreConfirmation } from '../../domain/entitlement';
import { buildOffers } from '../../domain/products';
import { applyTimeout } from '../../utils/applyTimeout';

// Purchase and restore have no timeout, because they wait for input in a system sheet.
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export function createBillingActions({ store, services }) {
  function saveSubscription(subscription) {
    store.setState(({ entitlement }) => ({
      entitlement: {
        ...createEntitlement(subscription, new Date()),
        wasPro: entitlement.wasPro || entitlement.pro,
      },
    }));
    if (subscription) updateInstallation(store, { purchasePendingAt: null });
  }

  // currentEntitlement reads a cache and never fails. Only getProducts needs the App Store.
  async function fetchSubscription(cachedEntitlement) {
    const subscription = await services.billing.currentEntitlement();
    if (needsStoreConfirmation(cachedEntitlement, subscription, Date.now())) {
      const products = await services.billing.getProducts();
      if (products.length === 0) throw new Error('getProducts resolved to an empty list');
    }
    return subscription;
  }

  return {
    /** Stores the current subscription. On a failure, it sets `lastCheckFailed` and rejects. */
    async checkEntitlement() {
      const cachedEntitlement = store.getState().entitlement;
      // A purchase or restore that finishes during the check is newer than its result.
      const isCurrent = () => store.getState().entitlement === cachedEntitlement;
      try {
        const subscription = await applyTimeout(
          fetchSubscription(cachedEntitlement),
          REQUEST_TIMEOUT_MS,
        );
        if (isCurrent()) saveSubscription(subscription);
      } catch (error) {
        if (isCurrent())
          store.setState({ entitlement: { ...cachedEntitlement, lastCheckFailed: true } });
        throw error;
      }
    },

    /** Resolves to the result of `buildOffers`, which is empty when the App Store is unavailable. */
    async loadOffers() {
      try {
        return buildOffers(await applyTimeout(services.billing.getProducts(), REQUEST_TIMEOUT_MS));
      } catch {
        return [];
      }
    },

    /** Resolves to 'purchased', 'pending', 'cancelled' or 'failed'. */
    async purchaseProduct(productId) {
      try {
        const { status, subscription } = await services.billing.purchase(productId);
        if (status === 'purchased') saveSubscription(subscription);
        if (status === 'pending')
          updateInstallation(store, { purchasePendingAt: new Date().toISOString() });
        return status;
      } catch {
        return 'failed';
      }
    },

    /** Resolves to 'restored', 'notFound', 'cancelled' or 'failed'. */
    async restorePurchases() {
      try {
        const { status, subscription } = await services.billing.restore();
        if (status === 'cancelled') return status;
        saveSubscription(subscription);
        return subscription ? 'restored' : 'notFound';
      } catch {
        return 'failed';
      }
    },
  };
}
