import { defineScreenshot } from './defineScreenshot';

const CUSTOM_PACING = { pacing: 'custom', areaWeights: [3, 4, 2, 3, 4, 2, 3, 4, 2, 3, 4, 2] };

function defineListScreenshot(name, scrollDistance) {
  defineScreenshot(name, async ({ openScenario, tapButton, scrollBy }) => {
    await openScenario('free');
    await tapButton('settings.title');
    await scrollBy(scrollDistance);
  });
}

/** Captures the page behind the Settings row whose title has the translation key `rowKey`. */
function definePageScreenshot(name, rowKey, { scenarioName = 'free', ...overrides } = {}) {
  defineScreenshot(`settings-${name}`, async ({ openScenario, tapButton }) => {
    await openScenario(scenarioName, overrides);
    await tapButton('settings.title');
    await tapButton(rowKey);
  });
}

defineListScreenshot('settings', 0);
defineListScreenshot('settings-middle', 620);
defineListScreenshot('settings-end', 3000);

definePageScreenshot('duration', 'plan.duration.title');
definePageScreenshot('pacing-even', 'plan.pacing.title', { plan: { targetSec: 150 } });
definePageScreenshot('pacing-custom', 'plan.pacing.title', { plan: CUSTOM_PACING });
definePageScreenshot('sound', 'sounds.title');
definePageScreenshot('sound-pro', 'sounds.title', { scenarioName: 'pro' });
definePageScreenshot('haptics', 'haptics.title');
definePageScreenshot('brushing-times', 'settings.brushingTimes.title');
definePageScreenshot('profile', 'settings.profile.title', { plan: { braces: true } });
definePageScreenshot('language', 'language.title');
definePageScreenshot('privacy', 'privacy.title');
