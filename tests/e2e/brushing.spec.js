import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a whole session with floss persists after a reload', async ({
  page,
  openScenario,
  pressControl,
}) => {
  await openScenario('first-day');
  await page.getByRole('button', { name: 'Start brushing' }).click({ trial: true });
  await page.clock.pauseAt('2027-01-22T20:10');
  await pressControl('button', 'Start brushing');
  await expect(page.getByText('Get ready')).toBeVisible();
  await page.clock.fastForward(3000);
  for (let position = 1; position <= 12; position += 1) {
    await expect(page.getByText(`Area ${position} of 12`)).toBeVisible();
    await page.clock.runFor(100);
    await page.clock.fastForward(9900);
  }
  await page.clock.resume();
  await pressControl('switch', 'Flossed too?');
  await pressControl('button', 'Done');

  await page.reload();

  await expect(page.getByLabel('1 day streak')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Floss', exact: true })).toBeChecked();
});
