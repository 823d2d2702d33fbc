import { createFakeServices } from '../../../dev/createFakeServices';
import { loadAppStore, readStoredCollection } from '../../utils/store';

const manualEntry = { startDate: new Date('2027-01-21T08:00'), durationSec: 120, flossed: false };

describe('writes', () => {
  test('a write that rejects is retried within 6 s', async () => {
    const services = createFakeServices();
    const { actions } = await loadAppStore(services);
    services.storage.faults.shouldFailWrite = jest.fn(() => false).mockReturnValueOnce(true);

    actions.saveManualSession(manualEntry);
    await jest.advanceTimersByTimeAsync(6000);

    expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
  });

  test('a write that takes 1 s does not overwrite a later change', async () => {
    const services = createFakeServices();
    const { actions } = await loadAppStore(services);
    const { setItem } = services.storage;
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await setItem(key, value);
    });

    actions.updatePlan({ targetSec: 130 });
    await jest.advanceTimersByTimeAsync(10);
    actions.updatePlan({ targetSec: 140 });
    await jest.advanceTimersByTimeAsync(1000);

    expect(readStoredCollection(services, 'plan').targetSec).toBe(140);
  });

  test('only the changed collection is written', async () => {
    const services = createFakeServices();
    const { actions } = await loadAppStore(services);

    actions.updatePlan({ targetSec: 130 });
    await actions.saveCollections();

    expect([...services.storage.items.keys()]).toEqual(['glint.v1.plan']);
  });
});
