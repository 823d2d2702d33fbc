import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { openTab, pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';
import { openSettingsPage } from '../utils/settings';

function listPlayedSoundIds({ timerAudio }) {
  return timerAudio.state.cues.map(({ soundId }) => soundId);
}

describe('the first example', () => {
  test.each([
    ['Consistency', 'See how steady you are'],
    ['Time of day', 'See when you brush'],
    ['Flossing', 'Watch your flossing grow'],
    ['Average duration', 'Get closer to your target'],
  ])('after a press on the locked %s card is "%s"', async (cardTitle, expectedTitle) => {
    await renderApp({ sessions: [buildSession('2027-01-22T08:00')] });
    await openTab('Stats');

    await pressButton(new RegExp(`^${cardTitle}, Unlock with Pro`));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('after a press on the locked Apple Health row is "Sync with Apple Health"', async () => {
    await openSettingsPage('Apple Health, unlock with Glint Pro');

    expect(screen.getByRole('heading', { name: 'Sync with Apple Health' })).toBeOnTheScreen();
  });

  test('after a press on a locked icon shows the 4 Pro icons', async () => {
    await openSettingsPage(/^App icon/);

    await pressButton('Mint, unlock with Glint Pro');

    expect(screen.getByRole('heading', { name: 'Match your Home Screen' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Mint|Midnight|Berry|Charcoal)$/)).toHaveLength(4);
  });

  test('after a press on a locked sound plays the Pro sound that is pressed', async () => {
    const services = await openSettingsPage(/^Sound,/);
    await pressButton('Harp, unlock with Glint Pro');

    await pressButton('Preview Kalimba');

    expect(screen.getByRole('heading', { name: 'Pick your timer sound' })).toBeOnTheScreen();
    expect(listPlayedSoundIds(services)).toEqual(['kalimba']);
  });
});

describe('the Paywall, opened from the banner', () => {
  let services;

  beforeEach(async () => {
    services = await openSettingsPage(/^Glint Pro/);
  });

  test('labels its chart "Example"', () => {
    expect(screen.getByText('Example')).toBeOnTheScreen();
  });

  test.each([
    ['See when you brush', 'Next example'],
    ['Match your Home Screen', 'Previous example'],
  ])('shows "%s" after %s', async (expectedTitle, buttonName) => {
    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('cycles through the 4 Pro sounds on 5 presses of Listen', async () => {
    for (let pressCount = 0; pressCount < 5; pressCount += 1) {
      await pressButton('Four more sounds, Listen');
    }

    expect(listPlayedSoundIds(services)).toEqual(['bubbles', 'harp', 'kalimba', 'bowl', 'bubbles']);
  });

  test('renders the price, the terms and Restore outside its ScrollView', () => {
    const fixedTexts = /^(\$14\.99|Renews automatically\..*|Restore purchases)$/;

    const scrollContent = screen
      .UNSAFE_getAllByType(ScrollView)
      .map((scrollView) => within(scrollView))
      .find((content) => content.queryByText('Example'));

    expect(screen.getAllByText(fixedTexts)).toHaveLength(3);
    expect(scrollContent.queryAllByText(fixedTexts)).toHaveLength(0);
  });
});
