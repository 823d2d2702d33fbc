import { defineScreenshot } from './defineScreenshot';
import { getStorageKey } from '../../src/store/collectionStorage';

async function reloadWithText({ openScenario, page }, collectionName, transformText) {
  await openScenario('free');
  const key = getStorageKey(collectionName);
  const text = await page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  await page.addInitScript((entry) => localStorage.setItem(...entry), [key, transformText(text)]);
  await page.addInitScript(() => (console.error = () => {}));
  await page.reload();
}

async function reloadWithFailedRead({ openScenario, page }) {
  await openScenario('free');
  await page.addInitScript((failingKey) => {
    const getItem = localStorage.getItem.bind(localStorage);
    console.error = () => {};
    window.Storage.prototype.getItem = (key) => {
      if (key === failingKey) throw new Error(`Injected read failure for key ${key}`);
      return getItem(key);
    };
  }, getStorageKey('sessions'));
  await page.reload();
}

defineScreenshot('recovery-unreadable', reloadWithFailedRead);

defineScreenshot('recovery-unreadable-question', async (fixtures) => {
  await reloadWithFailedRead(fixtures);
  await fixtures.tapButton('storage.unreadable.startEmpty');
});

defineScreenshot('recovery-damaged', (fixtures) =>
  reloadWithText(fixtures, 'sessions', (text) => text.slice(0, -900)),
);

defineScreenshot('recovery-crash', async ({ openScenario, page, tapButton }) => {
  await openScenario('free');
  await page.evaluate(() => {
    console.error = () => {};
    window.services.Switch = undefined;
  });
  await tapButton('settings.title');
});
