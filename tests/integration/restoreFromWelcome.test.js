import { screen } from '@testing-library/react-native';

import { createUserScenario } from '../../dev/scenarios';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import de from '../../src/i18n/locales/de.json';
import en from '../../src/i18n/locales/en.json';
import { buildBackupText } from '../utils/backups';
import { buildReminders, listPendingTriggers } from '../utils/care';
import { advanceSeconds, pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildDailySessions } from '../utils/sessions';

/** Restores a backup of `collections` before onboarding. `language` is 'de' or null. */
async function restoreFromWelcome(collections, language = null) {
  const { welcome, restoreBackup } = language === 'de' ? de : en;
  const services = await renderApp({ preferences: { onboarded: false, language } });
  services.files.state.fileToPick = { name: 'backup.json', text: buildBackupText(collections) };
  await pressButton(welcome.restore);
  await pressButton(restoreBackup.chooseFile);
  await pressButton(restoreBackup.confirm);
  return services;
}

test('opens Home with the restored streak, and no celebration follows', async () => {
  const sessions = buildDailySessions('2027-01-21', 10);
  const { achievements } = createUserScenario(sessions, new Date());

  await restoreFromWelcome({ sessions, achievements });
  await advanceSeconds(2);

  expect(screen.getByLabelText('10 day streak')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
});

test.each([
  ['de', null],
  [null, 'de'],
])('confirms in German for the languages %s (chosen) and %s (backup)', async (chosen, language) => {
  await restoreFromWelcome({ preferences: { ...DEFAULT_PREFERENCES, language } }, chosen);

  expect(screen.getByRole('alert')).toHaveTextContent(de.restoreBackup.restoredWithoutSessions);
});

test('requests notification permission and schedules an enabled reminder', async () => {
  const services = await restoreFromWelcome({
    reminders: buildReminders(['morning'], { time: '06:45' }),
  });

  expect(services.notifier.state.promptCount).toBe(1);
  expect(listPendingTriggers(services)).toEqual(['daily 06:45']);
});

test('does not request notification permission when no reminder is enabled', async () => {
  const { notifier } = await restoreFromWelcome();

  expect(notifier.state.promptCount).toBe(0);
});
