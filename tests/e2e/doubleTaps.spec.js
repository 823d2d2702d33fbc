import { expect } from '@playwright/test';

import { test } from './fixtures';

function doubleClickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).dblclick();
}

test('a double tap on Continue advances one onboarding step', async ({
  page,
  openScenario,
  pressControl,
}) => {
  await openScenario('fresh-install');
  await pressControl('button', 'Make my plan');

  await doubleClickButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Tell us about your smile' })).toBeVisible();
});

test('a double tap on Back closes one screen', async ({ page, openScenario, pressControl }) => {
  await openScenario('free');
  await pressControl('button', 'Settings');
  await pressControl('button', 'Backups');

  await doubleClickButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a double tap on Save does not press the tab beneath it', async ({
  page,
  openScenario,
  pressControl,
}) => {
  await openScenario('first-day');
  await pressControl('button', 'History');
  await pressControl('button', 'Add past session');

  await doubleClickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Today, .* 1 session$/ })).toBeVisible();
});
