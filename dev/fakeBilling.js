import { createEmitter } from './createEmitter';
import { simulateCall } from './simulateCall';
import { DAY_MS } from '../src/domain/days';
import { getBillingPeriod, PRODUCT_IDS } from '../src/domain/products';

const PERIOD_DAY_COUNTS = { monthly: 30, yearly: 365 };

export function createFakeBilling(initialState) {
  const state = {
    products: [
      { id: PRODUCT_IDS.monthly, price: 1.99, displayPrice: '$1.99' },
      { id: PRODUCT_IDS.yearly, price: 14.99, displayPrice: '$14.99' },
    ],
    // `{ productId, expiresAt }`. It lapses at `expiresAt`, unless `isInGracePeriod` is set.
    subscription: null,
    isInGracePeriod: false,
    // Makes every method reject except currentEntitlement, which reads a cache.
    isOffline: false,
    // 'purchased', 'pending' or 'cancelled'.
    purchaseStatus: 'purchased',
    // 'synced' or 'cancelled'.
    restoreStatus: 'synced',
    calls: [],
    delaysMs: {},
    failingMethods: [],
    ...initialState,
  };
  const transactionEmitter = createEmitter();

  async function callAppStore(methodName) {
    await simulateCall(state, methodName);
    if (state.isOffline)
      throw new Error(`${methodName} requires the App Store, but isOffline is true`);
  }

  function getActiveSubscription() {
    const isExpired = Date.now() > Date.parse(state.subscription?.expiresAt);
    return isExpired && !state.isInGracePeriod ? null : state.subscription;
  }

  function startSubscription(productId) {
    const periodMs = PERIOD_DAY_COUNTS[getBillingPeriod(productId)] * DAY_MS;
    state.subscription = { productId, expiresAt: new Date(Date.now() + periodMs).toISOString() };
  }

  return {
    async getProducts() {
      await callAppStore('getProducts');
      return state.products;
    },
    async purchase(productId) {
      await callAppStore('purchase');
      if (state.purchaseStatus !== 'purchased') return { status: state.purchaseStatus };
      startSubscription(productId);
      return { status: 'purchased', subscription: state.subscription };
    },
    async restore() {
      await callAppStore('restore');
      if (state.restoreStatus !== 'synced') return { status: state.restoreStatus };
      return { status: 'synced', subscription: getActiveSubscription() };
    },
    async currentEntitlement() {
      // Read before the delay, so that a slow check can return an outdated result.
      const subscription = getActiveSubscription();
      await simulateCall({ ...state, failingMethods: [] }, 'currentEntitlement');
      return subscription;
    },
    addTransactionListener: transactionEmitter.addListener,

    // Test controls
    state,
    approvePurchase(productId = PRODUCT_IDS.yearly) {
      startSubscription(productId);
      transactionEmitter.emitEvent();
    },
    refundPurchase() {
      state.subscription = null;
      transactionEmitter.emitEvent();
    },
  };
}
