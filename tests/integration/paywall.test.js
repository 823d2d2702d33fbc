import { act, screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { PRODUCT_IDS } from '../../src/domain/products';
import { advanceSeconds, doubleTapButton, pressButton, pressControl } from '../utils/interactions';
import { openSettings } from '../utils/settings';
import { readStoredCollection } from '../utils/store';

const PAYWALL_TITLE = 'See more with Glint Pro';
const SUBSCRIBED_BANNER = 'Everything is unlocked. Thank you!';
const SUBSCRIPTION = { productId: PRODUCT_IDS.monthly, expiresAt: '2027-02-10T12:00:00Z' };

async function openPaywall(scenario) {
  const services = await openSettings(scenario);
  await pressButton(/^Glint Pro/);
  return services;
}

describe('offers', () => {
  test('show the prices of the store and the saving computed from them', async () => {
    const products = [
      { id: PRODUCT_IDS.monthly, price: 3, displayPrice: '3,00 €' },
      { id: PRODUCT_IDS.yearly, price: 18, displayPrice: '18,00 €' },
    ];

    await openPaywall({ fakeBilling: { products } });

    expect(
      screen.getByRole('radio', { name: 'Yearly, 18,00 €, per year, Save 50%' }),
    ).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, 3,00 €, per month' })).not.toBeChecked();
  });

  test('cannot be bought while they load', async () => {
    await openPaywall({ fakeBilling: { delaysMs: { getProducts: 5000 } } });

    expect(screen.getByText(/^Getting prices/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test.each([
    ['fails', { failingMethods: ['getProducts'] }],
    ['returns no product', { products: [] }],
    ['times out', { delaysMs: { getProducts: 60_000 } }],
  ])('are unavailable when the request %s', async (_description, fakeBilling) => {
    await openPaywall({ fakeBilling });

    await advanceSeconds(15);

    expect(screen.getByText(/^Prices couldn’t be loaded/)).toBeOnTheScreen();
  });

  test('load on a retry', async () => {
    const { billing } = await openPaywall({ fakeBilling: { failingMethods: ['getProducts'] } });
    billing.state.failingMethods = [];

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Subscribe for $14.99 a year' })).toBeEnabled();
  });
});

describe('a purchase', () => {
  test('returns to the calling screen, unlocked', async () => {
    await openPaywall();

    await pressButton(/^Subscribe/);

    expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });

  test('stores the entitlement of the selected product', async () => {
    const services = await openPaywall();
    await pressControl('radio', /^Monthly/);

    await pressButton('Subscribe for $1.99 a month');

    expect(readStoredCollection(services, 'entitlement')).toMatchObject({
      pro: true,
      productId: PRODUCT_IDS.monthly,
      expiresAt: expect.stringMatching(/^2027-02-21T19:00/),
    });
  });

  test('is made once, and closes one screen, on a double tap', async () => {
    const { billing } = await openPaywall();

    await doubleTapButton(/^Subscribe/);

    expect(billing.state.calls.filter((methodName) => methodName === 'purchase')).toHaveLength(1);
    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });

  test('disables the other requests while it runs', async () => {
    await openPaywall({ fakeBilling: { delaysMs: { purchase: 5000 } } });

    await pressButton(/^Subscribe/);

    expect(screen.getByRole('button', { name: 'Waiting for the App Store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  test('that finishes after the Paywall closed unlocks Pro without navigating', async () => {
    await openPaywall({ fakeBilling: { delaysMs: { purchase: 2000 } } });
    await pressButton(/^Subscribe/);
    await pressButton('Close');

    await advanceSeconds(2);

    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });

  test.each([
    ['is cancelled', { purchaseStatus: 'cancelled' }, /^Purchase canceled/],
    ['needs approval', { purchaseStatus: 'pending' }, /waiting for approval/],
    ['fails', { failingMethods: ['purchase'] }, /didn’t go through/],
  ])(
    'that %s keeps the Paywall open and the free tier',
    async (_description, fakeBilling, expectedText) => {
      const services = await openPaywall({ fakeBilling });

      await pressButton(/^Subscribe/);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
      expect(readStoredCollection(services, 'entitlement').pro).toBe(false);
    },
  );

  test('that is approved later closes the Paywall', async () => {
    const { billing } = await openPaywall({ fakeBilling: { purchaseStatus: 'pending' } });
    await pressButton(/^Subscribe/);

    await act(async () => billing.approvePurchase());

    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });
});

describe.each([
  ['the Paywall', openPaywall],
  ['Settings', openSettings],
])('a restore from %s', (_screenName, openScreen) => {
  test('unlocks the subscription of the account', async () => {
    const { billing } = await openScreen();
    billing.state.subscription = SUBSCRIPTION;

    await pressButton('Restore purchases');

    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });

  test.each([
    ['finds nothing', {}, /^Nothing to restore/],
    ['is cancelled', { restoreStatus: 'cancelled' }, /^Restore canceled/],
    ['fails', { failingMethods: ['restore'] }, /couldn’t be restored/],
  ])('shows a message when it %s', async (_description, fakeBilling, expectedText) => {
    await openScreen({ fakeBilling });

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is made once on a double tap', async () => {
    const { billing } = await openScreen();

    await doubleTapButton('Restore purchases');

    expect(billing.state.calls.filter((methodName) => methodName === 'restore')).toHaveLength(1);
  });
});

describe('a subscriber', () => {
  test('sees the plan instead of the offers', async () => {
    await openPaywall({ fakeBilling: { subscription: SUBSCRIPTION } });

    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(screen.getByText('Paid through Feb 10, 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).not.toBeOnTheScreen();
  });

  test('in the billing grace period is asked to check the payment method', async () => {
    const subscription = { ...SUBSCRIPTION, expiresAt: '2027-01-10T12:00:00Z' };

    await openPaywall({ fakeBilling: { subscription, isInGracePeriod: true } });

    expect(screen.getByText(/^Your renewal isn’t confirmed yet/)).toBeOnTheScreen();
  });

  test('manages the subscription in the App Store', async () => {
    const { device } = await openSettings(createProState(new Date()));

    await pressButton('Manage subscription');

    expect(device.state.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });
});

describe('navigation', () => {
  test('Terms opens the standard license agreement', async () => {
    const { device } = await openPaywall();

    await pressControl('link', 'Terms');

    expect(device.state.openedUrls).toEqual([
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    ]);
  });

  test('Privacy opens the privacy page', async () => {
    await openPaywall();

    await pressButton('Privacy');

    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });

  test('an approval does not close the privacy page', async () => {
    const { billing } = await openPaywall();
    await pressButton('Privacy');

    await act(async () => billing.approvePurchase());

    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });

  test('a double tap on the banner opens one Paywall', async () => {
    await openSettings();
    await doubleTapButton(/^Glint Pro/);

    await pressButton('Close');

    expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
  });
});
