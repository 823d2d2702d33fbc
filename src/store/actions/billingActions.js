import { SECOND_MS } from '../../domain/days';
import { createEntitlement } from '../../domain/entitlement';
import { buildOffers } from '../../domain/products';
import { applyTimeout } from '../../utils/applyTimeout';
import { serializeTask } from '../../utils/serializeTask';

// Purchase and restore have no timeout, because they wait for input in a system sheet.
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export function createBillingActions({ store, services }) {
  function saveSubscription(subscription) {
    store.setState({ entitlement: createEntitlement(subscription, new Date()) });
  }

  async function fetchEntitlement(cachedEntitlement) {
    try {
      const request = services.billing.currentEntitlement();
      return createEntitlement(await applyTimeout(request, REQUEST_TIMEOUT_MS), new Date());
    } catch {
      return { ...cachedEntitlement, lastCheckFailed: true };
    }
  }

  return {
    checkEntitlement: serializeTask(async () => {
      const cachedEntitlement = store.getState().entitlement;
      const entitlement = await fetchEntitlement(cachedEntitlement);
      // A purchase or restore that finished during the check is newer than its result.
      if (store.getState().entitlement === cachedEntitlement) store.setState({ entitlement });
    }),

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
