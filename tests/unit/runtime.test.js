import { createFakeServices } from '../../dev/createFakeServices';
import { flushSyncs } from '../utils/clock';
import { launchRuntime } from '../utils/launchRuntime';
import { buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

test('startRuntime stores an achievement that the stored sessions earn but storage lacks', async () => {
  const services = createFakeServices({ sessions: [buildSession('2027-01-20T06:00')] });

  await launchRuntime(services);

  expect(readStoredCollection(services, 'achievements')).toMatchObject([{ id: 'earlyBird' }]);
});

test('a missing translation key is reported to crashReporter', async () => {
  const services = createFakeServices();
  services.crashReporter.reportError = jest.fn();
  const { i18n } = await launchRuntime(services);

  i18n.t('stats.unknownKey');

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    new Error('No translation for key stats.unknownKey'),
  );
});

test('after stopRuntime, a state change is not written to storage', async () => {
  const services = createFakeServices({ sessions: [] });
  const { store, stopRuntime } = await launchRuntime(services);

  stopRuntime();
  store.setState({ sessions: [buildSession('2027-01-20T08:00')] });
  await flushSyncs();

  expect(readStoredCollection(services, 'sessions')).toEqual([]);
});
