import { defineConfig } from '@playwright/test';

import { chromiumPath } from './e2e/support/chromium';
import { canRun } from './server/test/programs';

const present = canRun('The browser suite', !!chromiumPath, 'apt-get install chromium');

export default defineConfig({
  testDir: 'e2e',
  // Without Chromium, the fixtures skip every test.
  globalSetup: present ? './e2e/support/global-setup.ts' : undefined,
  forbidOnly: !!process.env.CI,
  // Each worker runs a browser and a whole server.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: { width: 1280, height: 900 },
    // Far from UTC, so that a day mistaken for an instant shows.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: chromiumPath },
    screenshot: 'only-on-failure',
  },
});
