const { defineConfig } = require('@playwright/test');

const { language, phone, theme } = require('./options');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.js',
  reporter: 'dot',
  use: {
    ...baseConfig.use,
    viewport: phone.viewport,
    deviceScaleFactor: 2,
    colorScheme: theme,
    locale: language,
  },
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
