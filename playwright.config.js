const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./tools/chromium');

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  // A reading lasts three real seconds, which a starved machine can miss. A test that needs this is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 640 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
  },
});
