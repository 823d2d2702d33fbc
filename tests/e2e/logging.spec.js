import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a streak restored from the gap card persists after a reload', async ({
  page,
  openScenario,
  pressControl,
}) => {
  await openScenario('missed-days');

  await pressControl('button', 'Add Wednesday');
  await pressControl('button', 'Add Thursday');
  await page.reload();

  await expect(page.getByLabel('92 day streak')).toBeVisible();
});

test('emitUrl opens the Timer in the preview', async ({ page, openScenario }) => {
  await openScenario('free');
  await page.getByRole('button', { name: 'Start brushing' }).waitFor();

  await page.evaluate(() => window.services.device.emitUrl('glint://timer'));

  await expect(page.getByText('Area 1 of 12')).toBeVisible();
});
