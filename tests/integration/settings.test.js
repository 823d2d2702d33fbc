import { screen } from '@testing-library/react-native';

import { createScenario } from '../../dev/scenarios';
import packageJson from '../../package.json';
import { darkColors } from '../../src/styles/colors';
import { buildReminders, listPendingTriggers } from '../utils/care';
import { setClock } from '../utils/clock';
import { pressButton, pressControl, toggleSwitch } from '../utils/interactions';
import { chooseSegment, openSettings, openSettingsPage } from '../utils/settings';
import { readStoredCollection } from '../utils/store';

function listNotificationTitles(services) {
  return services.notifier.state.pendingNotifications.map(({ title }) => title);
}

describe('theme', () => {
  test('selecting Dark applies darkColors', async () => {
    await openSettings();

    await chooseSegment('Theme', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkColors.text,
    });
  });

  test('selecting Dark sets the theme of native controls', async () => {
    const services = await openSettings();

    await chooseSegment('Theme', 'Dark');

    expect(services.device.state.theme).toBe('dark');
  });
});

describe('brushing times', () => {
  test('adding a time adds its dot to Home', async () => {
    await openSettingsPage('Brushing times, 2 a day');

    await pressControl('checkbox', /^Afternoon/);
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Afternoon, Tap if done' })).toBeOnTheScreen();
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

  test('removing and adding the only time that has a reminder schedules it again', async () => {
    const services = await openSettingsPage(/^Brushing times/, {
      reminders: buildReminders(['evening']),
      fakeNotifier: { permission: 'granted' },
    });
    await pressControl('checkbox', 'Evening, Reminder at 9:30 PM');

    await pressControl('checkbox', 'Evening, No reminder');

    expect(listPendingTriggers(services)).toEqual(['daily 21:30']);
  });

  test('adding a time requests an undetermined notification permission', async () => {
    const services = await openSettingsPage(/^Brushing times/);

    await pressControl('checkbox', /^Afternoon/);

    expect(services.notifier.state.promptCount).toBe(1);
  });

  test('a 02:30 reminder shows as 2:30 AM on the day that daylight saving time begins', async () => {
    setClock('2027-03-28T12:00');

    await openSettingsPage(/^Brushing times/, {
      reminders: buildReminders(['evening'], { time: '02:30' }),
    });

    expect(screen.getByText('Reminder at 2:30 AM')).toBeOnTheScreen();
  });

  test('removing the only time is rejected with a message', async () => {
    await openSettingsPage(/^Brushing times/, { plan: { brushingTimes: ['evening'] } });

    await pressControl('checkbox', /^Evening/);

    expect(screen.getByText('Your plan needs at least one brushing time.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Evening/ })).toBeChecked();
  });
});

describe('About you', () => {
  test('selecting Teen stores ageBand', async () => {
    const services = await openSettingsPage(/^About you/);

    await pressControl('radio', /^Teen/);

    expect(readStoredCollection(services, 'plan').ageBand).toBe('teen');
  });

  test('answering Yes stores sensitiveGums', async () => {
    const services = await openSettingsPage(/^About you/);

    await chooseSegment('Are your gums sensitive?', 'Yes');

    expect(readStoredCollection(services, 'plan').sensitiveGums).toBe(true);
  });

  test('selecting Electric stores brushType', async () => {
    const services = await openSettingsPage(/^About you/);

    await chooseSegment('Which brush do you use?', 'Electric');

    expect(readStoredCollection(services, 'plan').brushType).toBe('electric');
  });

  test('answering Yes stores braces and leaves targetSec unchanged', async () => {
    const services = await openSettingsPage(/^About you/);

    await chooseSegment('Do you wear braces?', 'Yes');

    expect(readStoredCollection(services, 'plan')).toMatchObject({ braces: true, targetSec: 120 });
  });

  test('accepting the offer for braces sets targetSec to 150', async () => {
    const services = await openSettingsPage(/^About you/, { plan: { braces: true } });

    await pressButton('Set the timer to 2:30');

    expect(readStoredCollection(services, 'plan').targetSec).toBe(150);
  });

  test('no duration is offered with braces and targetSec 180', async () => {
    await openSettingsPage(/^About you/, { plan: { braces: true, targetSec: 180 } });

    expect(screen.queryByRole('button', { name: /^Set the timer/ })).not.toBeOnTheScreen();
  });

  test('accepting the offer after braces becomes false sets targetSec to 120', async () => {
    const services = await openSettingsPage(/^About you/, {
      plan: { braces: true, targetSec: 150 },
    });
    await chooseSegment('Do you wear braces?', 'No');

    await pressButton('Set the timer to 2:00');

    expect(readStoredCollection(services, 'plan').targetSec).toBe(120);
  });

  test('no duration is offered for targetSec 150 when braces was already false', async () => {
    await openSettingsPage(/^About you/, { plan: { targetSec: 150 } });

    await chooseSegment('Do you wear braces?', 'No');

    expect(screen.queryByRole('button', { name: /^Set the timer/ })).not.toBeOnTheScreen();
  });
});

test('enabling Daily floss goal stores flossGoal daily', async () => {
  const services = await openSettings({ plan: { flossGoal: 'none' } });

  await toggleSwitch('Daily floss goal');

  expect(readStoredCollection(services, 'plan').flossGoal).toBe('daily');
});

describe('About', () => {
  test('the Version row shows the version in package.json', async () => {
    await openSettings();

    expect(screen.getByText(packageJson.version)).toBeOnTheScreen();
  });

  test('the Privacy row opens the Privacy screen', async () => {
    await openSettingsPage('Privacy');

    expect(screen.getByText('No account, no ads and no tracking.')).toBeOnTheScreen();
  });
});
