import { screen } from '@testing-library/react-native';

import { createScenario } from '../../dev/scenarios';
import { darkColors } from '../../src/styles/colors';
import { buildAchievement } from '../utils/achievements';
import { pressButton, pressControl, toggleSwitch } from '../utils/interactions';
import { buildSession } from '../utils/sessions';
import { chooseSegment, openSettings, openSettingsPage } from '../utils/settings';
import { readStoredCollection } from '../utils/store';

function listNotificationTitles(services) {
  return services.notifier.state.pendingNotifications.map(({ title }) => title);
}

describe('theme', () => {
  test('Dark recolours the screen', async () => {
    await openSettings();

    await chooseSegment('Theme', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
  });

  test('native controls follow the choice', async () => {
    const services = await openSettings();

    await chooseSegment('Theme', 'Dark');

    expect(services.device.state.theme).toBe('dark');
  });
});

describe('brushing times', () => {
  test('an added time gets a dot on Home', async () => {
    await openSettingsPage('Brushing times, 2 a day');

    await pressControl('checkbox', /^Afternoon/);
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('Afternoon, Not logged')).toBeOnTheScreen();
  });

  test('adding a time schedules its reminder', async () => {
    const services = await openSettingsPage(
      /^Brushing times/,
      createScenario('first-day', new Date()),
    );

    await pressControl('checkbox', 'Afternoon, No reminder');

    expect(screen.getByText('Reminder at 1:00 PM')).toBeOnTheScreen();
    expect(listNotificationTitles(services)).toContain('Time to freshen up');
  });

  test('removing a time cancels its reminder', async () => {
    const services = await openSettingsPage(
      /^Brushing times/,
      createScenario('first-day', new Date()),
    );
    expect(listNotificationTitles(services)).toContain('Good morning!');

    await pressControl('checkbox', 'Morning, Reminder at 7:30 AM');

    expect(listNotificationTitles(services)).not.toContain('Good morning!');
  });

  test('the only time cannot be removed', async () => {
    await openSettingsPage(/^Brushing times/, { plan: { brushingTimes: ['evening'] } });

    await pressControl('checkbox', /^Evening/);

    expect(screen.getByText('Your plan needs at least one brushing time.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Evening/ })).toBeChecked();
  });
});

describe('answers', () => {
  test('the age band is stored', async () => {
    const services = await openSettingsPage(/^About you/);

    await pressControl('radio', /^Teen/);

    expect(readStoredCollection(services, 'plan').ageBand).toBe('teen');
  });

  test('sensitive gums are stored', async () => {
    const services = await openSettingsPage(/^About you/);

    await chooseSegment('Are your gums sensitive?', 'Yes');

    expect(readStoredCollection(services, 'plan').sensitiveGums).toBe(true);
  });

  test('braces are stored without changing the duration', async () => {
    const services = await openSettingsPage(/^About you/);

    await chooseSegment('Do you wear braces?', 'Yes');

    expect(readStoredCollection(services, 'plan')).toMatchObject({ braces: true, targetSec: 120 });
  });

  test('accepting the offer for braces sets the longer duration', async () => {
    const services = await openSettingsPage(/^About you/, { plan: { braces: true } });

    await pressButton('Set the timer to 2:30');

    expect(readStoredCollection(services, 'plan').targetSec).toBe(150);
  });

  test('with braces and a longer duration already, nothing is offered', async () => {
    await openSettingsPage(/^About you/, { plan: { braces: true, targetSec: 180 } });

    expect(screen.queryByRole('button', { name: /^Set the timer/ })).not.toBeOnTheScreen();
  });

  test('the floss goal is stored', async () => {
    const services = await openSettings({ plan: { flossGoal: 'none' } });

    await toggleSwitch('Daily floss goal');

    expect(readStoredCollection(services, 'plan').flossGoal).toBe('daily');
  });
});

describe('about', () => {
  test('the version comes from the device', async () => {
    const services = await openSettings();

    expect(screen.getByText(services.device.getAppVersion())).toBeOnTheScreen();
  });

  test('Privacy opens the privacy page', async () => {
    await openSettingsPage('Privacy');

    expect(screen.getByText('No account, no ads and no tracking.')).toBeOnTheScreen();
  });
});

test('enabling late-night brushing does not move a stored 00:30 session', async () => {
  await openSettings({
    sessions: [buildSession('2027-01-21T22:00'), buildSession('2027-01-22T00:30')],
    achievements: [buildAchievement('nightOwl')],
  });

  await toggleSwitch('Late-night brushing');
  await pressButton('Back');

  expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();
});
