import { defineScreenshot } from './defineScreenshot';
import { PRODUCT_IDS } from '../../src/domain/products';

const LONG_DELAY_MS = 60_000;

async function openPaywall({ openScenario, tapButton }, fakeBilling) {
  await openScenario('free', { fakeBilling });
  await tapButton('settings.title');
  await tapButton('pro.name');
}

async function startPurchase(fixtures, fakeBilling) {
  await openPaywall(fixtures, fakeBilling);
  await fixtures.tapButton('pro.periods.yearly.subscribe', { price: '$14.99' });
}

function openSubscription(fixtures, expiresAt) {
  const subscription = { productId: PRODUCT_IDS.yearly, expiresAt };
  return openPaywall(fixtures, { subscription, isInGracePeriod: true });
}

defineScreenshot('paywall', (fixtures) => openPaywall(fixtures));
defineScreenshot('paywall-loading', (fixtures) =>
  openPaywall(fixtures, { delaysMs: { getProducts: LONG_DELAY_MS } }),
);
defineScreenshot('paywall-unavailable', (fixtures) => openPaywall(fixtures, { products: [] }));
defineScreenshot('paywall-purchasing', (fixtures) =>
  startPurchase(fixtures, { delaysMs: { purchase: LONG_DELAY_MS } }),
);
defineScreenshot('paywall-pending', (fixtures) =>
  startPurchase(fixtures, { purchaseStatus: 'pending' }),
);
defineScreenshot('paywall-cancelled', (fixtures) =>
  startPurchase(fixtures, { purchaseStatus: 'cancelled' }),
);
defineScreenshot('paywall-failed', (fixtures) =>
  startPurchase(fixtures, { failingMethods: ['purchase'] }),
);
defineScreenshot('paywall-subscribed', (fixtures) =>
  openSubscription(fixtures, '2027-08-10T12:00:00Z'),
);
defineScreenshot('paywall-renewal-due', (fixtures) =>
  openSubscription(fixtures, '2027-01-10T12:00:00Z'),
);

defineScreenshot('paywall-nothing-to-restore', async (fixtures) => {
  await openPaywall(fixtures);
  await fixtures.tapButton('pro.restore.title');
});

defineScreenshot('paywall-purchased', (fixtures) => startPurchase(fixtures));

for (const statId of ['timeOfDay', 'flossing', 'averageDuration']) {
  defineScreenshot(`paywall-${statId}`, async ({ openScenario, tapTab, tapButton }) => {
    await openScenario('free');
    await tapTab('Stats');
    await tapButton(`stats.${statId}.teaser`);
  });
}

['icons', 'sounds', 'health'].forEach((featureId, featureIndex) => {
  defineScreenshot(`paywall-${featureId}`, async (fixtures) => {
    await openPaywall(fixtures);
    for (let tapCount = 0; tapCount <= featureIndex; tapCount += 1)
      await fixtures.tapButton('pro.previousExample');
  });
});
