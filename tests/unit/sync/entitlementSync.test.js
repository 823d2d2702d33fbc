import { MINUTE_MS } from '../../../src/domain/days';
import { createEntitlement } from '../../../src/domain/entitlement';
import { PRODUCT_IDS } from '../../../src/domain/products';
import { selectIsPro } from '../../../src/store/selectors';
import { flushSyncs, setClock } from '../../utils/clock';
import { launchRuntime } from '../../utils/launchRuntime';
import { createTestServices } from '../../utils/renderApp';

// 13:00 in the test time zone.
const SUBSCRIPTION = { productId: PRODUCT_IDS.monthly, expiresAt: '2027-02-01T12:00:00Z' };
const FAILING_CHECK = { failingMethods: ['currentEntitlement'] };

function createSubscriberServices(fakeBilling) {
  return createTestServices({
    entitlement: createEntitlement(SUBSCRIPTION, new Date('2027-01-20T08:00')),
    fakeBilling: { subscription: SUBSCRIPTION, ...fakeBilling },
  });
}

function launchSubscriber(wallClockTime, fakeBilling) {
  setClock(wallClockTime);
  return launchRuntime(createSubscriberServices(fakeBilling));
}

describe('after a failed check', () => {
  test.each([
    ['before the expiry', '2027-01-25T13:00', true],
    ['exactly 7 days past the expiry', '2027-02-08T13:00', true],
    ['7 days and 1 ms past the expiry', '2027-02-08T13:00:00.001', false],
  ])('%s (%s), Pro is %s', async (_description, wallClockTime, expectedIsPro) => {
    const { store } = await launchSubscriber(wallClockTime, FAILING_CHECK);

    expect(selectIsPro(store.getState())).toBe(expectedIsPro);
  });

  test('a successful check in the foreground restores Pro', async () => {
    const { services, store } = await launchSubscriber('2027-02-20T13:00', FAILING_CHECK);
    services.billing.state.failingMethods = [];
    services.billing.state.subscription = { ...SUBSCRIPTION, expiresAt: '2027-03-01T12:00:00Z' };

    services.device.emitForeground();
    await flushSyncs();

    expect(selectIsPro(store.getState())).toBe(true);
  });
});

test('a check that times out counts as failed', async () => {
  const delaysMs = { currentEntitlement: 10 * MINUTE_MS };
  const { store } = await launchSubscriber('2027-02-20T13:00', { delaysMs });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(selectIsPro(store.getState())).toBe(false);
});

describe('a successful check', () => {
  test('without a subscription ends Pro at once', async () => {
    const { store } = await launchSubscriber('2027-02-01T13:01');

    expect(selectIsPro(store.getState())).toBe(false);
  });

  test('in the billing grace period keeps Pro beyond 7 days', async () => {
    const { store } = await launchSubscriber('2027-02-15T13:00', { isInGracePeriod: true });

    expect(selectIsPro(store.getState())).toBe(true);
  });

  test('runs when the subscription expires while the app is open', async () => {
    const { store } = await launchSubscriber('2027-02-01T12:59');

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(selectIsPro(store.getState())).toBe(false);
  });

  test('does not undo a purchase that finished after it started', async () => {
    const fakeBilling = { delaysMs: { currentEntitlement: 1000 } };
    const { actions, store } = await launchRuntime(createTestServices({ fakeBilling }));
    await actions.purchaseProduct(PRODUCT_IDS.yearly);

    await jest.advanceTimersByTimeAsync(1000);

    expect(selectIsPro(store.getState())).toBe(true);
  });
});
