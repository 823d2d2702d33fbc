import { getStorageEntries, STAND_IN_STATE_KEY } from '../../dev/scenarios';

/** Stores `scenario` in the preview's origin, so that the next page load opens in that state. */
export async function seedPreview(page, scenario) {
  const { fakeBilling, fakeDevice, fakeHealth, fakeNotifier } = scenario;
  const standInState = JSON.stringify({ fakeBilling, fakeDevice, fakeHealth, fakeNotifier });
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...getStorageEntries(scenario), [STAND_IN_STATE_KEY, standInState]],
  );
  await page.unroute('**/blank');
}

/** Returns an array that receives the page's uncaught exceptions and console errors. */
export function collectPageErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}

export const PHONES = {
  // An iPhone SE with Display Zoom.
  narrow: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  small: { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
  medium: { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 } },
  large: { viewport: { width: 440, height: 956 }, insets: { top: 62, bottom: 34 } },
};

/** Applies the size and safe areas of an element of PHONES. */
export async function emulatePhone({ page, context }, { viewport, insets }) {
  await page.setViewportSize(viewport);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
