import { screen } from '@testing-library/react-native';

import { createUserScenario } from '../../dev/scenarios';
import hi from '../../src/i18n/locales/hi.json';
import { buildAchievement } from '../utils/achievements';
import { advanceSeconds, openTab, pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';

const TAB_NAMES = ['History', 'Stats', 'Achievements', 'Care', 'Home'];
const ENGLISH_WORD = /\b(?!Glint|Pro\b)[A-Za-z]{2,}/;

/** Opens every tab in English, with a streak of 3, and then switches to Hindi in Settings. */
async function switchToHindi(scenario) {
  const sessions = buildDailySessions('2027-01-22', 3);
  const services = await renderApp({ ...createUserScenario(sessions, new Date()), ...scenario });
  for (const tabName of TAB_NAMES) await openTab(tabName);
  await pressButton('Settings');
  await pressButton(/^Language/);
  await pressControl('radio', /Hindi/);
  await pressButton(hi.common.back);
  await pressButton(hi.common.back);
  return services;
}

test('acceptance: Language switch to Hindi updates every tab and the widgets without a restart', async () => {
  const services = await switchToHindi();

  expect(services.widgets.getVisibleEntry().statusLabel).toBe(hi.widgets.brushedToday);
  for (const tabName of TAB_NAMES) {
    await openTab(hi.tabs[tabName]);
    expect(screen.queryAllByText(ENGLISH_WORD)).toHaveLength(0);
    expect(screen.queryAllByLabelText(ENGLISH_WORD)).toHaveLength(0);
  }
});

describe('after a switch to Hindi', () => {
  test('Home labels the streak of 3 in Hindi', async () => {
    await switchToHindi();

    expect(screen.getByLabelText('3 दिन की स्ट्रीक')).toBeOnTheScreen();
  });

  test('the calendar labels the 3 days with a session in Hindi', async () => {
    await switchToHindi();

    await openTab(hi.tabs.History);

    expect(screen.getAllByLabelText(/2[012] जनवरी 2027, 1 सेशन/)).toHaveLength(3);
  });

  test('a stored date has ASCII digits', async () => {
    const services = await switchToHindi();
    await openTab(hi.tabs.Care);

    await pressButton(hi.care.replacedToday);

    expect(readStoredCollection(services, 'careRecords').at(-1).date).toBe('2027-01-22');
  });

  test('the scheduled notifications are in Hindi', async () => {
    const services = await switchToHindi();

    const titles = services.notifier.state.pendingNotifications.map(({ title }) => title);
    expect(titles).toContain(hi.notifications.evening.title);
    expect(titles.join()).not.toMatch(ENGLISH_WORD);
  });

  test('guidance is spoken in Hindi', async () => {
    const services = await switchToHindi({ preferences: { spokenGuidance: true } });

    await pressButton(hi.common.startBrushing);
    await advanceSeconds(3);

    expect(services.speech.utterances).toEqual([
      { text: hi.areas.upperRight.outer, language: 'hi' },
    ]);
  });

  test('the share text is in Hindi', async () => {
    const services = await switchToHindi({ achievements: [buildAchievement('nightOwl')] });
    await openTab(hi.tabs.Achievements);
    await pressButton(hi.achievements.names.nightOwl);

    await pressButton(hi.common.share);

    expect(services.imageSharing.store.getState().share.message).not.toMatch(ENGLISH_WORD);
  });
});
