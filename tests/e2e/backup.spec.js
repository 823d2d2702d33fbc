import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a backup restores the streak from the welcome screen after Delete all data', async ({
  page,
  openScenario,
  pressControl,
}) => {
  await openScenario('free');
  await expect(page.getByLabel('12 day streak')).toBeVisible();
  await pressControl('button', 'Settings');
  await pressControl('button', 'Backups');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl('button', 'Back up now'),
  ]);
  await pressControl('button', /^Back$/);
  await pressControl('button', 'Delete all data');
  await pressControl('button', 'Delete everything');

  await pressControl('button', 'Restore a backup');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl('button', 'Choose a file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await pressControl('button', 'Restore this backup');
  await expect(page.getByText('Backup restored.')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('12 day streak')).toBeVisible();
});
