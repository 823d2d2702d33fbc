import { buildReminders, listPendingTriggers } from '../utils/care';
import { setClock } from '../utils/clock';
import { advanceSeconds, pressButton, returnToForeground } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { completeSession, startBrushing } from '../utils/timer';

const NEW_YORK = 'America/New_York';
const scenario = {
  reminders: buildReminders(['morning']),
  fakeNotifier: { permission: 'granted' },
};

/** Changes only the native `timeZone`. `Date` keeps the previous zone, as it does in Hermes. */
async function changeNativeZone(services) {
  services.device.state.timeZone = NEW_YORK;
  await returnToForeground(services);
}

async function reloadInNewZone(services) {
  global.setTimeZone(NEW_YORK);
  await relaunchApp(services);
}

test('a changed zone reloads the app while the tabs are focused', async () => {
  const services = await renderApp();

  await changeNativeZone(services);
  await advanceSeconds(3);

  expect(services.device.state.reloadCount).toBe(1);
});

test('an unchanged zone does not reload the app', async () => {
  const services = await renderApp();

  await returnToForeground(services);
  await advanceSeconds(3);

  expect(services.device.state.reloadCount).toBe(0);
});

test('a changed zone does not reload the app while the Timer is open', async () => {
  const services = await renderApp();

  await changeNativeZone(services);
  await startBrushing(5);

  expect(services.device.state.reloadCount).toBe(0);
});

test('a changed zone does not reload the app while a session is unsaved', async () => {
  const services = await renderApp();
  services.storage.faults.shouldFailWrite = () => true;
  await completeSession(services);
  await pressButton('Done');

  await changeNativeZone(services);
  await advanceSeconds(10);

  expect(services.device.state.reloadCount).toBe(0);
});

test('a session saved before the reload gets the UTC offset of the new zone', async () => {
  const services = await renderApp();
  await changeNativeZone(services);
  await completeSession(services);

  await reloadInNewZone(services);

  expect(readStoredCollection(services, 'sessions')).toMatchObject([{ utcOffsetMin: -300 }]);
});

test('no notification is rescheduled before the reload', async () => {
  const services = await renderApp({ ...scenario, reminders: buildReminders(['evening']) });
  const expectedNotifications = [...services.notifier.state.pendingNotifications];

  await changeNativeZone(services);
  await completeSession(services);

  expect(services.notifier.state.pendingNotifications).toEqual(expectedNotifications);
});

test('the reload rebuilds the 07:30 trigger with the offset of the new zone', async () => {
  const services = await renderApp(scenario);
  await changeNativeZone(services);

  await reloadInNewZone(services);

  expect(listPendingTriggers(services)).toEqual(['daily 07:30']);
});

test('a session at 23:30 in the stale zone and 17:30 in the new zone unlocks no achievement', async () => {
  setClock('2027-01-22T23:30');
  const services = await renderApp();
  await changeNativeZone(services);
  await completeSession(services);

  await reloadInNewZone(services);

  expect(readStoredCollection(services, 'achievements') ?? []).toEqual([]);
});

test('the reload stores the milestone that a corrected session reaches', async () => {
  setClock('2027-01-23T02:00');
  const services = await renderApp({ sessions: buildDailySessions('2027-01-21', 6) });
  await changeNativeZone(services);
  await completeSession(services);

  await reloadInNewZone(services);

  expect(readStoredCollection(services, 'milestones').at(-1)).toEqual({
    dayCount: 7,
    date: '2027-01-22',
    seen: false,
  });
});
