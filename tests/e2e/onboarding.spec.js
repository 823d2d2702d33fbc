import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a fresh install leads through onboarding to a first brushing', async ({
  page,
  openScenario,
  pressControl,
}) => {
  await openScenario('fresh-install');
  await pressControl('button', 'Make my plan');
  await pressControl('radio', 'Teen');
  await pressControl('button', 'Continue');
  await page.getByLabel('Do you wear braces?').getByRole('radio', { name: 'Yes' }).click();
  await pressControl('button', 'Continue');
  await pressControl('checkbox', 'Afternoon');
  await pressControl('button', 'Continue');
  await pressControl('radio', 'Floss every day');
  await pressControl('button', 'Continue');
  await pressControl('switch', 'Add my last visit');
  await page.getByTestId('date-picker').fill('2026-11-03');
  await pressControl('button', 'Continue');
  await expect(page.getByText('2:30')).toBeVisible();
  await pressControl('button', 'Looks good');

  await pressControl('button', 'Start brushing');
  await expect(page.getByText('Area 1 of 12')).toBeVisible();
  await page.clock.fastForward(160_000);
  await pressControl('button', 'Done');

  await expect(page.getByLabel('1 day streak')).toBeVisible();
});
