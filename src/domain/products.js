import { MONTHS_PER_YEAR } from './days';

/** The App Store product of each billing period, in display order. */
export const PRODUCT_IDS = {
  yearly: 'app.glint.brushing.pro.yearly',
  monthly: 'app.glint.brushing.pro.monthly',
};

/** Returns 'yearly' or 'monthly', or undefined when `productId` is not a Pro product. */
export function getBillingPeriod(productId) {
  return Object.keys(PRODUCT_IDS).find((period) => PRODUCT_IDS[period] === productId);
}

/** Returns the Pro subscription that expires last, or null. Family Sharing can add a second one. */
export function findProSubscription(subscriptions) {
  const proSubscriptions = subscriptions
    .filter((subscription) => getBillingPeriod(subscription.productId))
    .sort((first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt));
  return proSubscriptions[0] ?? null;
}

function computeYearlySavingPercent(yearlyProduct, monthlyProduct) {
  if (!monthlyProduct) return 0;
  // In whole hundredths, so that floating-point error cannot turn an exact 50% into 49%.
  const monthlyTotal = Math.round(monthlyProduct.price * 100) * MONTHS_PER_YEAR;
  const saving = monthlyTotal - Math.round(yearlyProduct.price * 100);
  return saving > 0 ? Math.floor((saving * 100) / monthlyTotal) : 0;
}

/**
 * Returns the store's `products` in display order, each with its `period` and `savingPercent`.
 * The saving compares with paying monthly, and is rounded down so that it is never overstated.
 */
export function buildOffers(products) {
  const findProduct = (period) => products.find((product) => product.id === PRODUCT_IDS[period]);
  return Object.keys(PRODUCT_IDS)
    .filter(findProduct)
    .map((period) => {
      const product = findProduct(period);
      const savingPercent =
        period === 'yearly' ? computeYearlySavingPercent(product, findProduct('monthly')) : 0;
      return { ...product, period, savingPercent };
    });
}
