import { act, screen } from '@testing-library/react-native';

import { advanceSeconds, pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { completeSession, startBrushing } from '../utils/timer';
import { TIMER_URL } from '../utils/widgets';

async function openLink(services, url) {
  await act(async () => services.device.emitUrl(url));
  await advanceSeconds(0);
}

describe('the link glint://timer', () => {
  test('opens the Timer when it is the launch URL', async () => {
    await renderApp({ fakeDevice: { launchUrl: TIMER_URL } });

    expect(screen.getByRole('button', { name: 'Tap to start now' })).toBeOnTheScreen();
  });

  test.each([
    ['Settings', () => pressButton('Settings')],
    ['Session Complete', completeSession],
  ])('opens the Timer from %s', async (_, openScreen) => {
    const services = await renderApp();
    await openScreen(services);

    await openLink(services, TIMER_URL);

    expect(screen.getByRole('button', { name: 'Tap to start now' })).toBeOnTheScreen();
  });

  test('opens the welcome screen before onboarding', async () => {
    await renderApp({ preferences: { onboarded: false }, fakeDevice: { launchUrl: TIMER_URL } });

    expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
  });

  test('does not restart a running timer', async () => {
    const services = await renderApp();
    await startBrushing(25);

    await openLink(services, TIMER_URL);
    await advanceSeconds(10);

    expect(screen.getByText('Area 4 of 12')).toBeOnTheScreen();
  });
});

test('an unknown link leaves the app on Home', async () => {
  const services = await renderApp();

  await openLink(services, 'glint://unknown');

  expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
});
