import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a whole session with floss is still there after a reload', async ({
  page,
  openScenario,
  pressControl,
}) => {
  await openScenario('first-day');
  await page.getByRole('button', { name: 'Start brushing' }).waitFor();
  await page.clock.pauseAt('2027-01-22T20:10');
  await pressControl('button', 'Start brushing');
  await pressControl('button', 'Tap to start now');
  for (let position = 1; position <= 12; position += 1) {
    await expect(page.getByText(`Area ${position} of 12`)).toBeVisible();
    await page.clock.fastForward(10_000);
  }
  await page.clock.resume();
  await pressControl('switch', 'Flossed too?');
  await pressControl('button', 'Done');

  await page.reload();

  await expect(page.getByLabel('1 day streak')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Floss' })).toBeChecked();
});
