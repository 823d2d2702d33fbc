import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { SECOND_MS } from '../../src/domain/days';
import { advanceSeconds, pressButton, toggleSwitch } from '../utils/interactions';
import { finishOnboarding, pressStepButton } from '../utils/onboarding';
import { createRealServices } from '../utils/realServices';
import { startBrushing } from '../utils/timer';

async function launchRealApp(services) {
  await renderAsync(<App services={services} />);
  await advanceSeconds(0);
}

async function completeOnboarding() {
  await pressStepButton('Make my plan');
  await finishOnboarding();
}

async function completeTimerSession() {
  await startBrushing();
  jest.setSystemTime(Date.now() + 120 * SECOND_MS);
  await advanceSeconds(1);
  await pressButton('Done');
}

async function purchasePro() {
  await pressButton('Settings');
  await pressButton('Apple Health, unlock with Glint Pro');
  await pressButton('Subscribe for $9.99 a year');
}

async function enableHealthSync() {
  await pressButton('Apple Health, Off');
  await toggleSwitch('Sync sessions');
}

test('onboarding, a session, a purchase and Health sync reach the native libraries and survive a relaunch', async () => {
  const { services, nativeState } = await createRealServices();
  await launchRealApp(services);

  await completeOnboarding();
  await completeTimerSession();
  await purchasePro();
  await enableHealthSync();
  await screen.unmountAsync();
  await launchRealApp(services);

  const { appGroupValues, healthSamples, notificationRequests, subscriptions } = nativeState;
  expect([...notificationRequests.values()].map(({ trigger }) => trigger.timestamp)).toContain(
    Date.parse('2027-01-23T07:30'),
  );
  expect(JSON.parse(appGroupValues.get('widgetSnapshot')).currentStreak).toBe(1);
  expect(subscriptions).toMatchObject([{ productId: 'app.glint.brushing.pro.yearly' }]);
  expect(healthSamples.map(({ startDate, endDate }) => endDate - startDate)).toEqual([
    120 * SECOND_MS,
  ]);
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
});
