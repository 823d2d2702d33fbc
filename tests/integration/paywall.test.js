import { act, screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../src/domain/products';
import { setClock } from '../utils/clock';
import { advanceSeconds, doubleTapButton, pressButton, pressControl } from '../utils/interactions';
import { relaunchApp } from '../utils/renderApp';
import { openSettingsPage } from '../utils/settings';
import { readStoredCollection } from '../utils/store';

const SUBSCRIBED_BANNER = 'Everything is unlocked. Thank you!';
const PENDING_MESSAGE = /waiting for approval/;
const PENDING_BILLING = { purchaseStatus: 'pending' };

function openPaywall(scenario) {
  return openSettingsPage(/^Glint Pro/, scenario);
}

function queryPaywallHeading() {
  return screen.queryByRole('heading', { name: 'Glint Pro' });
}

async function approvePurchase(billing) {
  await act(async () => billing.approvePurchase());
  await advanceSeconds(0);
}

describe('offers', () => {
  test('show each displayPrice of the App Store and the computed saving', async () => {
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

  test('disable Subscribe while they load', async () => {
    await openPaywall({ fakeBilling: { delaysMs: { getProducts: 5000 } } });

    expect(screen.getByText(/^Getting prices/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test.each([
    ['rejects', { isOffline: true }],
    ['resolves to an empty list', { products: [] }],
    ['times out', { delaysMs: { getProducts: 60_000 } }],
  ])('are unavailable when getProducts %s', async (_description, fakeBilling) => {
    await openPaywall({ fakeBilling });

    await advanceSeconds(15);

    expect(screen.getByText(/^Prices couldn’t be loaded/)).toBeOnTheScreen();
  });

  test('load on Try again after getProducts has rejected', async () => {
    const { billing } = await openPaywall({ fakeBilling: { failingMethods: ['getProducts'] } });
    billing.state.failingMethods = [];

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Subscribe for $14.99 a year' })).toBeEnabled();
  });
});

describe('a purchase', () => {
  test('closes the Paywall and unlocks the calling screen', async () => {
    await openPaywall();

    await pressButton(/^Subscribe/);

    expect(queryPaywallHeading()).toBeNull();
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

  test('is requested once on a double tap', async () => {
    const { billing } = await openPaywall();

    await doubleTapButton(/^Subscribe/);

    expect(billing.state.calls.filter((methodName) => methodName === 'purchase')).toHaveLength(1);
  });

  test('disables Subscribe and Restore purchases while it is in progress', async () => {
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
    ['is pending', PENDING_BILLING, PENDING_MESSAGE],
    ['fails', { failingMethods: ['purchase'] }, /didn’t go through/],
  ])(
    'that %s keeps the Paywall open and the free tier',
    async (_description, fakeBilling, expectedText) => {
      const services = await openPaywall({ fakeBilling });

      await pressButton(/^Subscribe/);

      expect(queryPaywallHeading()).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
      expect(readStoredCollection(services, 'entitlement').pro).toBe(false);
    },
  );
});

describe('a pending purchase', () => {
  let services;

  beforeEach(async () => {
    services = await openPaywall({ fakeBilling: PENDING_BILLING });
    await pressButton(/^Subscribe/);
  });

  test('closes the Paywall when it is approved', async () => {
    await approvePurchase(services.billing);

    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });

  test('is shown when the Paywall is reopened', async () => {
    await pressButton('Close');

    await pressButton(/^Glint Pro/);

    expect(screen.getByText(PENDING_MESSAGE)).toBeOnTheScreen();
  });

  async function reopenPaywallAfterRelaunch(wallClockTime) {
    setClock(wallClockTime);
    await relaunchApp(services);
    await pressButton('Settings');
    await pressButton(/^Glint Pro/);
  }

  test('is shown after a relaunch 23 hours later', async () => {
    await reopenPaywallAfterRelaunch('2027-01-23T19:00');

    expect(screen.getByText(PENDING_MESSAGE)).toBeOnTheScreen();
  });

  test('is not shown 25 hours later, when Ask to Buy has expired', async () => {
    await reopenPaywallAfterRelaunch('2027-01-23T21:00');

    expect(screen.queryByText(PENDING_MESSAGE)).toBeNull();
  });
});

describe('navigation', () => {
  test('Terms opens the URL of Apple’s standard license agreement', async () => {
    const { device } = await openPaywall();

    await pressControl('link', 'Terms');

    expect(device.state.openedUrls).toEqual([
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    ]);
  });

  test('an approved purchase does not close the privacy page', async () => {
    const { billing } = await openPaywall();
    await pressButton('Privacy');

    await approvePurchase(billing);

    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});
