import { requireNativeModule } from 'expo';

import { createBilling } from '../../../src/services/billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const EXPIRED_SUBSCRIPTION = {
  productId: 'app.glint.brushing.pro.yearly',
  expiresAt: '2026-12-30T12:00:00Z',
};

let storeBilling;

beforeEach(() => {
  storeBilling = {
    getProducts: jest.fn(),
    syncTransactions: jest.fn().mockResolvedValue('synced'),
    getCurrentEntitlements: jest.fn().mockResolvedValue([EXPIRED_SUBSCRIPTION]),
    addListener: jest.fn(),
  };
  requireNativeModule.mockReturnValue(storeBilling);
});

test('getProducts requests the yearly and the monthly product id', () => {
  createBilling().getProducts();

  expect(storeBilling.getProducts).toHaveBeenCalledWith([
    'app.glint.brushing.pro.yearly',
    'app.glint.brushing.pro.monthly',
  ]);
});

test('restore adds the current subscription to the status synced', async () => {
  expect(await createBilling().restore()).toEqual({
    status: 'synced',
    subscription: EXPIRED_SUBSCRIPTION,
  });
});

test('restore adds no subscription to the status cancelled', async () => {
  storeBilling.syncTransactions.mockResolvedValue('cancelled');

  expect(await createBilling().restore()).toEqual({ status: 'cancelled' });
});

test('currentEntitlement resolves to a listed subscription whose expiresAt is past', async () => {
  expect(await createBilling().currentEntitlement()).toEqual(EXPIRED_SUBSCRIPTION);
});

test('currentEntitlement resolves to null when StoreKit lists nothing', async () => {
  storeBilling.getCurrentEntitlements.mockResolvedValue([]);

  expect(await createBilling().currentEntitlement()).toBeNull();
});

test('currentEntitlement does not call syncTransactions, which prompts for sign-in', async () => {
  await createBilling().currentEntitlement();

  expect(storeBilling.syncTransactions).not.toHaveBeenCalled();
});

test('addTransactionListener returns a function that removes the event subscription', () => {
  const eventSubscription = { remove: jest.fn() };
  storeBilling.addListener.mockReturnValue(eventSubscription);
  const removeListener = createBilling().addTransactionListener(jest.fn());

  removeListener();

  expect(eventSubscription.remove).toHaveBeenCalledTimes(1);
});
