import { defineScreenshot } from './defineScreenshot';
import { PRODUCT_IDS } from '../../src/domain/products';

const LONG_DELAY_MS = 60_000;

async function openPaywall({ openScenario, tapButton }, fakeBilling) {
  await openScenario('free', { fakeBilling });
  await tapButton('home.openSettings');
  await tapButton('pro.name');
}

async function startPurchase(app, fakeBilling) {
  await openPaywall(app, fakeBilling);
  await app.tapButton('pro.periods.yearly.subscribe', { price: '$14.99' });
}

function openSubscription(app, expiresAt) {
  const subscription = { productId: PRODUCT_IDS.yearly, expiresAt };
  return openPaywall(app, { subscription, isInGracePeriod: true });
}

defineScreenshot('paywall', (app) => openPaywall(app));
defineScreenshot('paywall-loading', (app) =>
  openPaywall(app, { delaysMs: { getProducts: LONG_DELAY_MS } }),
);
defineScreenshot('paywall-unavailable', (app) => openPaywall(app, { products: [] }));
defineScreenshot('paywall-purchasing', (app) =>
  startPurchase(app, { delaysMs: { purchase: LONG_DELAY_MS } }),
);
defineScreenshot('paywall-pending', (app) => startPurchase(app, { purchaseStatus: 'pending' }));
defineScreenshot('paywall-cancelled', (app) => startPurchase(app, { purchaseStatus: 'cancelled' }));
defineScreenshot('paywall-failed', (app) => startPurchase(app, { failingMethods: ['purchase'] }));
defineScreenshot('paywall-subscribed', (app) => openSubscription(app, '2027-08-10T12:00:00Z'));
defineScreenshot('paywall-renewal-due', (app) => openSubscription(app, '2027-01-10T12:00:00Z'));

defineScreenshot('paywall-nothing-to-restore', async (app) => {
  await openPaywall(app);
  await app.tapButton('pro.restore.title');
});

defineScreenshot('paywall-purchased', (app) => startPurchase(app));
