const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./tools/chromium');

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
  },
});
