import { act, screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../src/domain/products';
import { advanceSeconds, doubleTapButton, pressButton } from '../utils/interactions';
import { openSettings, openSettingsPage } from '../utils/settings';

const SUBSCRIPTION = { productId: PRODUCT_IDS.monthly, expiresAt: '2027-02-10T12:00:00Z' };

function openPaywall(scenario) {
  return openSettingsPage(/^Glint Pro/, scenario);
}

describe.each([
  ['the Paywall', openPaywall],
  ['Settings', openSettings],
])('Restore purchases on %s', (_screenName, openScreen) => {
  test('unlocks Pro when the account has a subscription', async () => {
    const { billing } = await openScreen();
    billing.state.subscription = SUBSCRIPTION;

    await pressButton('Restore purchases');

    expect(screen.getByText('Everything is unlocked. Thank you!')).toBeOnTheScreen();
  });

  test.each([
    ['the account has no subscription', {}, /^Nothing to restore/],
    ['the sign-in is cancelled', { restoreStatus: 'cancelled' }, /^Restore canceled/],
    ['the device is offline', { isOffline: true }, /couldn’t be restored/],
  ])('shows a message when %s', async (_condition, fakeBilling, expectedText) => {
    await openScreen({ fakeBilling });

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('calls restore once on a double tap', async () => {
    const { billing } = await openScreen();

    await doubleTapButton('Restore purchases');

    expect(billing.state.calls.filter((methodName) => methodName === 'restore')).toHaveLength(1);
  });
});

describe('the Paywall of a subscriber', () => {
  test('shows the plan and its expiry instead of the offers', async () => {
    await openPaywall({ fakeBilling: { subscription: SUBSCRIPTION } });

    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(screen.getByText('Paid through Feb 10, 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('shows the unconfirmed renewal in the billing grace period', async () => {
    const subscription = { ...SUBSCRIPTION, expiresAt: '2027-01-10T12:00:00Z' };

    await openPaywall({ fakeBilling: { subscription, isInGracePeriod: true } });

    expect(screen.getByText(/^Your renewal isn’t confirmed yet/)).toBeOnTheScreen();
  });
});

describe('the Manage subscription row in Settings', () => {
  test('opens the App Store’s subscriptions URL', async () => {
    const { device } = await openSettings({ fakeBilling: { subscription: SUBSCRIPTION } });

    await pressButton('Manage subscription');

    expect(device.state.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });

  test('is absent for a user who never subscribed', async () => {
    await openSettings();

    expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
  });

  test('remains after Pro has ended', async () => {
    const { billing } = await openSettings({ fakeBilling: { subscription: SUBSCRIPTION } });

    await act(async () => billing.refundPurchase());
    await advanceSeconds(0);

    expect(screen.getByText('Deeper stats, Health and more')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });
});
