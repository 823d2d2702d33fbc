import { createFakeServices } from '../../../dev/createFakeServices';
import { DEFAULT_PLAN } from '../../../src/domain/plan';
import { getStorageKey } from '../../../src/store/collectionStorage';
import { buildSession } from '../../utils/sessions';
import { loadAppStore, readStored } from '../../utils/store';

const SESSIONS_KEY = getStorageKey('sessions');
const storedSession = buildSession('2027-01-20T08:00');
const manualEntry = { startDate: new Date('2027-01-21T08:00'), durationSec: 120, flossed: false };

function listBackupValues({ storage }) {
  return [...storage.items]
    .filter(([key]) => key.startsWith('glint.backup.'))
    .map(([, value]) => value);
}

describe('corrupt values', () => {
  test.each(['[{"id":', '', '42', '{"a":1}'])(
    'the value %j starts empty and is kept under a backup key',
    async (text) => {
      const services = createFakeServices();
      services.storage.items.set(SESSIONS_KEY, text);

      const { store } = await loadAppStore(services);

      expect(store.getState().sessions).toEqual([]);
      expect(listBackupValues(services)).toEqual([text]);
    },
  );

  test('one invalid record leaves the other records', async () => {
    const services = createFakeServices({ sessions: [{ id: 'invalid' }, storedSession] });

    const { store } = await loadAppStore(services);

    expect(store.getState().sessions).toEqual([storedSession]);
  });

  test('one invalid field takes its default and leaves the other fields', async () => {
    const services = createFakeServices({ plan: { targetSec: 9000, braces: true } });

    const { store } = await loadAppStore(services);

    expect(store.getState().plan).toEqual({ ...DEFAULT_PLAN, braces: true });
  });

  test('a later corruption leaves the earlier backup', async () => {
    const services = createFakeServices();
    services.storage.items.set(SESSIONS_KEY, 'first');
    await loadAppStore(services);
    jest.advanceTimersByTime(1);
    services.storage.items.set(SESSIONS_KEY, 'second');

    await loadAppStore(services);

    expect(listBackupValues(services)).toEqual(['first', 'second']);
  });

  test('a corrupt value is not overwritten while its backup cannot be written', async () => {
    const services = createFakeServices();
    services.storage.items.set(SESSIONS_KEY, 'corrupt');
    services.storage.faults.shouldFailWrite = (key) => key.startsWith('glint.backup.');
    const { actions } = await loadAppStore(services);

    actions.saveManualSession(manualEntry);
    await actions.flushStorage();

    expect(services.storage.items.get(SESSIONS_KEY)).toBe('corrupt');
  });
});

describe('after a failed read', () => {
  async function saveWhileUnreadable() {
    const services = createFakeServices({ sessions: [storedSession], plan: { braces: true } });
    services.storage.faults.shouldFailRead = () => true;
    const appStore = await loadAppStore(services);
    appStore.actions.saveManualSession(manualEntry);
    appStore.actions.updatePlan({ targetSec: 180 });
    await appStore.actions.flushStorage();
    return { ...appStore, services };
  }

  async function recoverStorage(services) {
    services.storage.faults.shouldFailRead = () => false;
    await jest.advanceTimersByTimeAsync(5000);
  }

  test('a save leaves the stored value', async () => {
    const { services } = await saveWhileUnreadable();

    expect(readStored(services, 'sessions')).toEqual([storedSession]);
  });

  test('a successful retry stores the old and the new records', async () => {
    const { services } = await saveWhileUnreadable();

    await recoverStorage(services);

    expect(readStored(services, 'sessions').map((session) => session.source)).toEqual([
      'app',
      'manual',
    ]);
  });

  test('a successful retry stores the old and the changed fields', async () => {
    const { services } = await saveWhileUnreadable();

    await recoverStorage(services);

    expect(readStored(services, 'plan')).toMatchObject({ braces: true, targetSec: 180 });
  });

  test('erasing also erases the unread value', async () => {
    const { services, persistence } = await saveWhileUnreadable();

    await persistence.eraseCollections(['sessions']);

    expect(readStored(services, 'sessions')).toEqual([]);
  });
});

describe('writes', () => {
  test('a failed write is retried', async () => {
    const services = createFakeServices();
    const { actions } = await loadAppStore(services);
    services.storage.faults.shouldFailWrite = jest.fn(() => false).mockReturnValueOnce(true);

    actions.saveManualSession(manualEntry);
    await jest.advanceTimersByTimeAsync(5000);

    expect(readStored(services, 'sessions')).toHaveLength(1);
  });

  test('a slow write cannot overwrite a later one', async () => {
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

    expect(readStored(services, 'plan').targetSec).toBe(140);
  });

  test('only the changed collection is written', async () => {
    const services = createFakeServices();
    const { actions } = await loadAppStore(services);

    actions.updatePlan({ targetSec: 130 });
    await actions.flushStorage();

    expect([...services.storage.items.keys()]).toEqual(['glint.v1.plan']);
  });
});
