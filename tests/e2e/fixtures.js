import { test as baseTest, expect } from '@playwright/test';

import { createScenario } from '../../dev/scenarios';
import { collectPageErrors, seedPreview } from '../utils/browser';
import { DEFAULT_NOW } from '../utils/clock';

const DOUBLE_TAP_INTERVAL_MS = 400;

export const test = baseTest.extend({
  /**
   * Opens a dev scenario with `overrides` for its keys, on a running clock that starts at `now`.
   * The test fails if the page logs an error.
   */
  async openScenario({ page }, provideFixture) {
    const errors = collectPageErrors(page);
    await provideFixture(async (scenarioName, { now = DEFAULT_NOW, ...overrides } = {}) => {
      await seedPreview(page, { ...createScenario(scenarioName, new Date(now)), ...overrides });
      await page.clock.install({ time: new Date(now) });
      await page.goto('/');
    });
    expect(errors).toEqual([]);
  },

  /** Clicks the control with the accessible `name`, and skips the interval of a double tap. */
  async pressControl({ page }, provideFixture) {
    await provideFixture(async (role, name) => {
      await page.getByRole(role, { name }).first().click();
      await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
    });
  },
});
