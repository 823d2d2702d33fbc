import { defineScreenshot } from './defineScreenshot';

async function openIconPage({ openScenario, tapButton }, scenarioName, iconId) {
  await openScenario(scenarioName, { preferences: { onboarded: true, iconId } });
  await tapButton('settings.title');
  await tapButton('appIcon.title');
}

defineScreenshot('app-icon-free', (fixtures) => openIconPage(fixtures, 'free', 'honey'));
defineScreenshot('app-icon-pro', (fixtures) => openIconPage(fixtures, 'pro', 'midnight'));
