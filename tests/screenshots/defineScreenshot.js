import { language, outputDirectory, phone } from './options';
import { createI18n } from '../../src/i18n/createI18n';
import { test } from '../e2e/fixtures';
import { emulatePhone } from '../utils/browser';

const ANIMATION_SETTLE_MS = 900;

export const t = createI18n().getFixedT(language);

/**
 * Captures `name`.png after `prepareScreen` has driven the app to a state. `prepareScreen` receives
 * the browser fixtures, and `tapButton` and `tapTab`, which take translation keys.
 */
export function defineScreenshot(name, prepareScreen) {
  test(name, async ({ page, context, openScenario, pressControl }) => {
    await emulatePhone({ page, context }, phone);

    await prepareScreen({
      page,
      openScenario,
      pressControl,
      tapButton: (key, values) => pressControl('button', t(key, values)),
      tapTab: (routeName) =>
        page
          .getByRole('tablist')
          .getByLabel(t(`tabs.${routeName}`))
          .click(),
      async scrollBy(distance) {
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        await page.mouse.move(8, phone.viewport.height / 2);
        await page.mouse.wheel(0, distance);
      },
    });

    await page.getByRole('button').first().waitFor();
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  });
}
