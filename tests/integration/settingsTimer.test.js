import { screen } from '@testing-library/react-native';

import { createProState } from '../../dev/createProState';
import { pressButton, pressControl, toggleSwitch } from '../utils/interactions';
import { chooseSegment, openSettings, openSettingsPage } from '../utils/settings';
import { readStoredCollection } from '../utils/store';
import { startBrushing } from '../utils/timer';

describe('duration', () => {
  test('two presses on Increase change targetSec from 120 to 140', async () => {
    const services = await openSettingsPage('Duration, 2 minutes');

    await pressButton('Increase: Duration');
    await pressButton('Increase: Duration');

    expect(screen.getByLabelText('2 minutes 20 seconds per session')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'plan').targetSec).toBe(140);
  });

  test.each([
    [60, 'Decrease: Duration'],
    [300, 'Increase: Duration'],
  ])('with targetSec %i, "%s" is disabled', async (targetSec, buttonName) => {
    await openSettingsPage(/^Duration/, { plan: { targetSec } });

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test('"Use the recommended" sets targetSec to 150 with braces', async () => {
    const services = await openSettingsPage(/^Duration/, {
      plan: { targetSec: 240, braces: true },
    });

    await pressButton('Use the recommended 2:30');

    expect(readStoredCollection(services, 'plan').targetSec).toBe(150);
  });

  test('shows the completion threshold 1:36 for targetSec 120', async () => {
    await openSettingsPage(/^Duration/);

    expect(screen.getByText(/once you have brushed for 1:36/)).toBeOnTheScreen();
  });
});

describe('pacing', () => {
  test('the diagram of an even 150 s plan shows 12 s on eleven areas and 18 s on the last', async () => {
    await openSettingsPage('Pacing, Even', { plan: { targetSec: 150 } });

    expect(screen.getAllByText('12')).toHaveLength(11);
    expect(screen.getByLabelText(/Lower right, chewing surface, 18 seconds$/)).toBeOnTheScreen();
  });

  test('the weight controls are hidden with even pacing', async () => {
    await openSettingsPage('Pacing, Even');

    expect(screen.queryByRole('radio', { name: 'More' })).not.toBeOnTheScreen();
  });

  test('the weights More, Normal and Less divide 180 s into 80, 60 and 40 s', async () => {
    await openSettingsPage('Pacing, Custom', { plan: { pacing: 'custom', targetSec: 180 } });

    await chooseSegment('Outer side', 'More');
    await chooseSegment('Chewing surface', 'Less');

    expect(screen.getAllByText(/seconds in all$/).map((total) => total.props.children)).toEqual([
      '80 seconds in all',
      '60 seconds in all',
      '40 seconds in all',
    ]);
  });

  test('with the outer weight More, the Timer is still in area 1 after 11 s', async () => {
    await openSettingsPage('Pacing, Even');
    await chooseSegment('Pacing', 'Custom');
    await chooseSegment('Outer side', 'More');
    await pressButton('Back');
    await pressButton('Back');

    await startBrushing(11);

    expect(screen.getByText('Area 1 of 12')).toBeOnTheScreen();
  });
});

describe('start quadrant', () => {
  test('pressing a quadrant stores startQuadrantId', async () => {
    const services = await openSettingsPage('Pacing, Even');

    await pressControl('radio', 'Start here: Lower left');

    expect(readStoredCollection(services, 'plan').startQuadrantId).toBe('lowerLeft');
    expect(screen.getByRole('radio', { name: 'Start here: Lower left' })).toBeChecked();
  });

  test('the control of upperLeft covers the top left of the diagram', async () => {
    await openSettingsPage('Pacing, Even');

    expect(screen.getByRole('radio', { name: 'Start here: Upper left' })).toHaveStyle({
      top: 0,
      left: 0,
    });
  });

  test('with startQuadrantId lowerLeft, the diagram shows the remainder on upperLeft.chewing', async () => {
    await openSettingsPage('Pacing, Even', {
      plan: { targetSec: 150, startQuadrantId: 'lowerLeft' },
    });

    expect(screen.getByLabelText(/Upper left, chewing surface, 18 seconds$/)).toBeOnTheScreen();
  });
});

describe('sound', () => {
  test('selecting a sound plays its area cue', async () => {
    const services = await openSettingsPage('Sound, Chime');

    await pressControl('radio', /^Marimba/);

    expect(services.timerAudio.state.cues).toEqual([{ soundId: 'marimba', cueName: 'area' }]);
  });

  test('selecting a sound stores soundId', async () => {
    const services = await openSettingsPage('Sound, Chime');

    await pressControl('radio', /^Marimba/);

    expect(readStoredCollection(services, 'preferences').soundId).toBe('marimba');
  });

  test('2 sounds are selectable without Pro', async () => {
    await openSettingsPage(/^Sound/);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('6 sounds are selectable with Pro', async () => {
    await openSettingsPage(/^Sound/, createProState(new Date()));

    expect(screen.getAllByRole('radio')).toHaveLength(6);
  });

  test('Preview plays a locked sound without selecting it', async () => {
    const services = await openSettingsPage(/^Sound/);

    await pressButton('Preview Harp');

    expect(services.timerAudio.state.cues).toEqual([{ soundId: 'harp', cueName: 'area' }]);
    expect(screen.getByRole('radio', { name: /^Chime/ })).toBeChecked();
  });

  test('pressing a locked sound opens the Paywall', async () => {
    await openSettingsPage(/^Sound/);

    await pressButton('Harp, unlock with Glint Pro');

    expect(screen.getByRole('heading', { name: 'Glint Pro' })).toBeOnTheScreen();
  });

  test('the Sound row falls back to Chime when soundId is harp without Pro', async () => {
    await openSettings({ preferences: { soundId: 'harp' } });

    expect(screen.getByRole('button', { name: 'Sound, Chime' })).toBeOnTheScreen();
  });
});

test.each([
  [/^Off/, 'off', []],
  [/^Light/, 'light', ['light']],
  [/^Strong/, 'strong', ['strong']],
])(
  'selecting the option %s stores haptics %s and plays the pulses %j',
  async (name, strength, expectedPulses) => {
    const services = await openSettingsPage(/^Haptics/);

    await pressControl('radio', name);

    expect(readStoredCollection(services, 'preferences').haptics).toBe(strength);
    expect(services.haptics.pulses).toEqual(expectedPulses);
  },
);

test('after Spoken guidance is enabled in Settings, the Timer speaks the first area', async () => {
  const services = await openSettings();
  await toggleSwitch('Spoken guidance');
  await pressButton('Back');

  await startBrushing();

  expect(services.speech.utterances).toEqual([{ text: 'Upper right, outer side', language: 'en' }]);
});
