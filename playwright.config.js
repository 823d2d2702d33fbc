const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { DEFAULT_TIME_ZONE } = require('./tests/utils/clock');

// Scenarios are built in Node and shown in the browser, so both use the same zone.
process.env.TZ = DEFAULT_TIME_ZONE;

const port = process.env.PREVIEW_PORT ?? '8089';
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

module.exports = defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 393, height: 852 },
    locale: 'en-US',
    timezoneId: DEFAULT_TIME_ZONE,
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  webServer: {
    command: `http-server dev/dist -a 127.0.0.1 -p ${port} --silent`,
    url: `http://127.0.0.1:${port}`,
  },
});
