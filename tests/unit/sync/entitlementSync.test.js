// These tests use the real billing adapter. Only the native StoreBilling module is mocked.
import { requireNativeModule } from 'expo';

import { createFakeServices } from '../../../dev/createFakeServices';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/days';
import { createEntitlement } from '../../../src/domain/entitlement';
import { PRODUCT_IDS } from '../../../src/domain/products';
import { createBilling } from '../../../src/services/billing';
import { selectIsPro } from '../../../src/store/selectors';
import { flushSyncs, setClock } from '../../utils/clock';
import { returnToForeground } from '../../utils/interactions';
import { launchRuntime } from '../../utils/launchRuntime';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

// `expiresAt` is 13:00 in the test time zone.
const SUBSCRIPTION = { productId: PRODUCT_IDS.monthly, expiresAt: '2027-02-01T12:00:00Z' };
const RENEWED_SUBSCRIPTION = { ...SUBSCRIPTION, expiresAt: '2027-04-01T12:00:00Z' };
const SUBSCRIBER_SCENARIO = {
  entitlement: createEntitlement(SUBSCRIPTION, new Date('2027-01-20T08:00')),
};
const BEFORE_EXPIRY = '2027-01-25T13:00';
const ONE_HOUR_PAST_EXPIRY = '2027-02-01T14:00';
const THIRTY_DAYS_PAST_EXPIRY = '2027-03-03T13:00';

let storeBilling;

beforeEach(() => {
  storeBilling = {
    getProducts: jest.fn().mockResolvedValue([{ id: PRODUCT_IDS.monthly }]),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  requireNativeModule.mockReturnValue(storeBilling);
});

function launchAtTime(wallClockTime, scenario = SUBSCRIBER_SCENARIO) {
  setClock(wallClockTime);
  return launchRuntime({ ...createFakeServices(scenario), billing: createBilling() });
}

function hasPro({ store }) {
  return selectIsPro(store.getState());
}

describe('offline', () => {
  beforeEach(() => {
    storeBilling.getProducts.mockRejectedValue(new Error('StoreKitError.networkError'));
  });

  test.each([
    ['1 hour', true, ONE_HOUR_PAST_EXPIRY],
    ['exactly 7 days', true, '2027-02-08T13:00'],
    ['7 days and 1 ms', false, '2027-02-08T13:00:00.001'],
  ])('when StoreKit lists nothing %s past expiresAt, Pro is %s', async (_delay, isPro, time) => {
    const runtime = await launchAtTime(time);

    expect(hasPro(runtime)).toBe(isPro);
  });

  test('when StoreKit lists the expired subscription 30 days past expiresAt, Pro is false', async () => {
    storeBilling.getCurrentEntitlements.mockResolvedValue([SUBSCRIPTION]);

    const runtime = await launchAtTime(THIRTY_DAYS_PAST_EXPIRY);

    expect(hasPro(runtime)).toBe(false);
  });

  test('when StoreKit lists a later expiresAt than the cached one, Pro is true', async () => {
    storeBilling.getCurrentEntitlements.mockResolvedValue([RENEWED_SUBSCRIPTION]);

    const runtime = await launchAtTime(THIRTY_DAYS_PAST_EXPIRY);

    expect(hasPro(runtime)).toBe(true);
  });

  test('without a cached entitlement, a subscription that expired 30 days ago gives no Pro', async () => {
    storeBilling.getCurrentEntitlements.mockResolvedValue([SUBSCRIPTION]);

    const runtime = await launchAtTime(THIRTY_DAYS_PAST_EXPIRY, {});

    expect(hasPro(runtime)).toBe(false);
  });

  test('Pro ends when the 7 days elapse in the foreground', async () => {
    const runtime = await launchAtTime('2027-02-08T12:59');

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(hasPro(runtime)).toBe(false);
  });
});

describe('online', () => {
  test('when StoreKit lists nothing 1 hour past expiresAt, Pro is false', async () => {
    const runtime = await launchAtTime(ONE_HOUR_PAST_EXPIRY);

    expect(hasPro(runtime)).toBe(false);
  });

  test('when StoreKit lists the subscription 14 days into its billing grace period, Pro is true', async () => {
    storeBilling.getCurrentEntitlements.mockResolvedValue([SUBSCRIPTION]);

    const runtime = await launchAtTime('2027-02-15T13:00');

    expect(hasPro(runtime)).toBe(true);
  });
});

describe('after StoreKit stops listing the subscription, Pro ends', () => {
  beforeEach(() => {
    storeBilling.getCurrentEntitlements.mockResolvedValueOnce([SUBSCRIPTION]);
  });

  test('when expiresAt passes in the foreground', async () => {
    const runtime = await launchAtTime('2027-02-01T12:59');

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(hasPro(runtime)).toBe(false);
  });

  test('on a return to the foreground', async () => {
    const runtime = await launchAtTime(BEFORE_EXPIRY);

    await returnToForeground(runtime.services);

    expect(hasPro(runtime)).toBe(false);
  });

  test('on a transaction update', async () => {
    const runtime = await launchAtTime(BEFORE_EXPIRY);
    const [, handleTransactionUpdate] = storeBilling.addListener.mock.lastCall;

    handleTransactionUpdate();
    await flushSyncs();

    expect(hasPro(runtime)).toBe(false);
  });
});

describe('a check past expiresAt', () => {
  test('fails when getProducts resolves to an empty list, so Pro lasts for the 7 days', async () => {
    storeBilling.getProducts.mockResolvedValue([]);

    const runtime = await launchAtTime(ONE_HOUR_PAST_EXPIRY);

    expect(hasPro(runtime)).toBe(true);
  });

  test.each(['getCurrentEntitlements', 'getProducts'])(
    'sets lastCheckFailed when %s does not settle in 15 s',
    async (methodName) => {
      storeBilling[methodName].mockReturnValue(new Promise(() => {}));
      const { store } = await launchAtTime(ONE_HOUR_PAST_EXPIRY);

      await jest.advanceTimersByTimeAsync(15 * SECOND_MS);

      expect(store.getState().entitlement.lastCheckFailed).toBe(true);
    },
  );

  test('that failed is retried after 30 s, and then restores Pro', async () => {
    storeBilling.getCurrentEntitlements.mockResolvedValue([SUBSCRIPTION]);
    storeBilling.getProducts.mockRejectedValueOnce(new Error('StoreKitError.networkError'));
    const runtime = await launchAtTime('2027-02-15T13:00');

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

    expect(hasPro(runtime)).toBe(true);
  });
});

test('a check that started before a purchase does not overwrite it', async () => {
  storeBilling.getCurrentEntitlements.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, SECOND_MS, [])),
  );
  storeBilling.purchaseProduct.mockResolvedValue({
    status: 'purchased',
    subscription: SUBSCRIPTION,
  });
  const runtime = await launchAtTime(BEFORE_EXPIRY, {});
  await runtime.actions.purchaseProduct(PRODUCT_IDS.monthly);

  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(hasPro(runtime)).toBe(true);
});
