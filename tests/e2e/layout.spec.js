import { expect } from '@playwright/test';

import { test } from './fixtures';
import { buildAchievement } from '../utils/achievements';
import { emulatePhone, PHONES } from '../utils/browser';
import { buildDailySessions } from '../utils/sessions';

test('Home shows the last grid row without scrolling at 393 by 852', async ({
  page,
  context,
  openScenario,
}) => {
  await emulatePhone({ page, context }, PHONES.medium);

  await openScenario('free');

  await expect(page.getByRole('checkbox', { name: /^Friday, Floss/ })).toBeInViewport({ ratio: 1 });
});

test('Session Complete with two unlocks shows both switches without scrolling at 375 by 667', async ({
  page,
  context,
  openScenario,
  pressControl,
}) => {
  await emulatePhone({ page, context }, PHONES.small);
  await openScenario('first-day', {
    now: '2027-01-23T00:30',
    sessions: buildDailySessions('2027-01-22', 9),
    achievements: [buildAchievement('streak7'), buildAchievement('activeDays7')],
  });

  await pressControl('button', 'Start brushing');
  await page.clock.fastForward('03:00');

  await expect(page.getByRole('switch', { name: 'Flossed too?' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('switch', { name: 'Count it toward last night' })).toBeInViewport({
    ratio: 1,
  });
});

test('History scrolls a selected day into view at 320 by 568', async ({
  page,
  context,
  openScenario,
  pressControl,
}) => {
  await emulatePhone({ page, context }, PHONES.narrow);
  await openScenario('free');
  await pressControl('button', /^History$/);

  await pressControl('button', /January 10, 2027/);

  await expect(page.getByText('Nothing logged on this day')).toBeInViewport({ ratio: 1 });
});
