import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { pressButton, pressControl, toggleSwitch } from '../utils/interactions';
import { chooseSegment, openSettings, openSettingsPage } from '../utils/settings';
import { readStoredCollection } from '../utils/store';
import { startBrushing } from '../utils/timer';

describe('duration', () => {
  test('each press changes it by 10 s', async () => {
    const services = await openSettingsPage('Duration, 2 minutes');

    await pressButton('Increase: Duration');
    await pressButton('Increase: Duration');

    expect(screen.getByLabelText('2 minutes 20 seconds per session')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'plan').targetSec).toBe(140);
  });

  test.each([
    [60, 'Decrease: Duration'],
    [300, 'Increase: Duration'],
  ])('at %i s, "%s" is disabled', async (targetSec, buttonName) => {
    await openSettingsPage(/^Duration/, { plan: { targetSec } });

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test('a button restores the recommendation', async () => {
    const services = await openSettingsPage(/^Duration/, {
      plan: { targetSec: 240, braces: true },
    });

    await pressButton('Use the recommended 2:30');

    expect(readStoredCollection(services, 'plan').targetSec).toBe(150);
  });

  test('the page states when a session counts', async () => {
    await openSettingsPage(/^Duration/);

    expect(screen.getByText(/once you have brushed for 1:36/)).toBeOnTheScreen();
  });
});

describe('pacing', () => {
  test('the mouth shows the remainder of even pacing on the last area', async () => {
    await openSettingsPage('Pacing, Even', { plan: { targetSec: 150 } });

    expect(screen.getAllByText('12')).toHaveLength(11);
    expect(screen.getByLabelText(/Lower right, chewing surface, 18 seconds$/)).toBeOnTheScreen();
  });

  test('even pacing offers no weights', async () => {
    await openSettingsPage('Pacing, Even');

    expect(screen.queryByRole('radio', { name: 'More' })).not.toBeOnTheScreen();
  });

  test('weights move seconds between the faces', async () => {
    await openSettingsPage('Pacing, Custom', { plan: { pacing: 'custom', targetSec: 180 } });

    await chooseSegment('Outer side', 'More');
    await chooseSegment('Chewing surface', 'Less');

    expect(screen.getAllByText(/seconds in all$/).map((total) => total.props.children)).toEqual([
      '80 seconds in all',
      '60 seconds in all',
      '40 seconds in all',
    ]);
  });

  test('the timer follows a custom pacing', async () => {
    await openSettingsPage('Pacing, Even');
    await chooseSegment('Pacing', 'Custom');
    await chooseSegment('Outer side', 'More');
    await pressButton('Back');
    await pressButton('Back');

    await startBrushing(11);

    expect(screen.getByText('Area 1 of 12')).toBeOnTheScreen();
  });
});

describe('sound', () => {
  test('choosing a sound plays it', async () => {
    const services = await openSettingsPage('Sound, Chime');

    await pressControl('radio', /^Marimba/);

    expect(services.timerAudio.state.cues).toEqual([{ soundId: 'marimba', cueName: 'area' }]);
  });

  test('choosing a sound stores it', async () => {
    const services = await openSettingsPage('Sound, Chime');

    await pressControl('radio', /^Marimba/);

    expect(readStoredCollection(services, 'preferences').soundId).toBe('marimba');
  });

  test('two sounds can be chosen without Pro', async () => {
    await openSettingsPage(/^Sound/);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('six sounds can be chosen with Pro', async () => {
    await openSettingsPage(/^Sound/, createProState(new Date()));

    expect(screen.getAllByRole('radio')).toHaveLength(6);
  });

  test('a locked sound can be previewed without being chosen', async () => {
    const services = await openSettingsPage(/^Sound/);

    await pressButton('Preview Harp');

    expect(services.timerAudio.state.cues).toEqual([{ soundId: 'harp', cueName: 'area' }]);
    expect(screen.getByRole('radio', { name: /^Chime/ })).toBeChecked();
  });

  test('a locked sound opens the Paywall', async () => {
    await openSettingsPage(/^Sound/);

    await pressButton('Harp, unlock with Glint Pro');

    expect(screen.getByText('See more with Glint Pro')).toBeOnTheScreen();
  });

  test('a stored Pro sound shows as the free sound without Pro', async () => {
    await openSettings({ preferences: { soundId: 'harp' } });

    expect(screen.getByRole('button', { name: 'Sound, Chime' })).toBeOnTheScreen();
  });
});

test.each([
  [/^Off/, 'off', []],
  [/^Light/, 'light', ['light']],
  [/^Strong/, 'strong', ['strong']],
])('choosing the haptics %s stores %s and plays %j', async (name, strength, expectedPulses) => {
  const services = await openSettingsPage(/^Haptics/);

  await pressControl('radio', name);

  expect(readStoredCollection(services, 'preferences').haptics).toBe(strength);
  expect(services.haptics.pulses).toEqual(expectedPulses);
});

test('switching on spoken guidance makes the timer speak', async () => {
  const services = await openSettings();
  await toggleSwitch('Spoken guidance');
  await pressButton('Back');

  await startBrushing();

  expect(services.speech.utterances).toEqual([{ text: 'Upper right, outer side', language: 'en' }]);
});
