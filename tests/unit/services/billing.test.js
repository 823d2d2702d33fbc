import { requireNativeModule } from 'expo';

import { createBilling } from '../../../src/services/billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const SUBSCRIPTION = {
  productId: 'app.glint.brushing.pro.yearly',
  expiresAt: '2026-12-30T12:00:00Z',
};

let storeBilling;

beforeEach(() => {
  storeBilling = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'pending' }),
    syncTransactions: jest.fn().mockResolvedValue('synced'),
    getCurrentEntitlements: jest.fn().mockResolvedValue([SUBSCRIPTION]),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  requireNativeModule.mockReturnValue(storeBilling);
});

test('uses the StoreBilling module', () => {
  createBilling();

  expect(requireNativeModule).toHaveBeenCalledWith('StoreBilling');
});

test('getProducts requests both subscriptions', () => {
  createBilling().getProducts();

  expect(storeBilling.getProducts).toHaveBeenCalledWith([
    'app.glint.brushing.pro.yearly',
    'app.glint.brushing.pro.monthly',
  ]);
});

test('purchase passes the product id and resolves to the result', async () => {
  const result = await createBilling().purchase(SUBSCRIPTION.productId);

  expect(storeBilling.purchaseProduct).toHaveBeenCalledWith(SUBSCRIPTION.productId);
  expect(result).toEqual({ status: 'pending' });
});

test('restore resolves to the subscription after a sync', async () => {
  expect(await createBilling().restore()).toEqual({ status: 'synced', subscription: SUBSCRIPTION });
});

test('restore reports a cancelled sign-in', async () => {
  storeBilling.syncTransactions.mockResolvedValue('cancelled');

  expect(await createBilling().restore()).toEqual({ status: 'cancelled' });
});

test('currentEntitlement keeps a subscription whose expiry is past', async () => {
  expect(await createBilling().currentEntitlement()).toEqual(SUBSCRIPTION);
});

test('currentEntitlement resolves to null without a subscription', async () => {
  storeBilling.getCurrentEntitlements.mockResolvedValue([]);

  expect(await createBilling().currentEntitlement()).toBeNull();
});

test('currentEntitlement does not prompt for sign-in', async () => {
  await createBilling().currentEntitlement();

  expect(storeBilling.syncTransactions).not.toHaveBeenCalled();
});

test('addTransactionListener subscribes to transaction updates', () => {
  const listener = jest.fn();

  createBilling().addTransactionListener(listener);

  expect(storeBilling.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
});

test('addTransactionListener returns a function that removes the listener', () => {
  const removeListener = createBilling().addTransactionListener(jest.fn());

  removeListener();

  expect(storeBilling.addListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
