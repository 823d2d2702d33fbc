import { createBrowserFiles } from '../../../dev/browserFiles';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createRealServices } from '../../utils/realServices';
import { createTestServices } from '../../utils/renderApp';

// The methods that only tests and the preview call.
const TEST_CONTROL_NAMES = {
  billing: ['approvePurchase', 'refundPurchase'],
  device: ['emitForeground', 'emitUrl'],
  notifier: ['emitPress'],
  storage: ['restartProcess'],
  timerAudio: ['emitInterruption'],
  widgets: ['getVisibleEntry'],
};

// `createId` and `storage` are library exports, with no adapter.
const ADAPTER_NAMES = Object.keys(createFakeServices()).filter(
  (serviceName) => !['createId', 'storage'].includes(serviceName),
);

function listMethodNames(service) {
  return Object.keys(service)
    .filter((key) => typeof service[key] === 'function')
    .sort();
}

function listStandInMethodNames(serviceName) {
  return listMethodNames(createFakeServices()[serviceName]).filter(
    (methodName) => !TEST_CONTROL_NAMES[serviceName]?.includes(methodName),
  );
}

test('the stand-ins have the same service names as createServices', async () => {
  const { services } = await createRealServices();

  expect(Object.keys(createTestServices()).sort()).toEqual(Object.keys(services).sort());
});

test.each(ADAPTER_NAMES)('the %s stand-in has the same methods as its adapter', async (name) => {
  const { services } = await createRealServices();

  expect(listStandInMethodNames(name)).toEqual(listMethodNames(services[name]));
});

test('createBrowserFiles has the same methods as the files adapter', async () => {
  const { services } = await createRealServices();

  expect(listMethodNames(createBrowserFiles())).toEqual(listMethodNames(services.files));
});

test('AsyncStorage has every method of the storage stand-in', async () => {
  const { services } = await createRealServices();

  expect(listMethodNames(services.storage)).toEqual(
    expect.arrayContaining(listStandInMethodNames('storage')),
  );
});
