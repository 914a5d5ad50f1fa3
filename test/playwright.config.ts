import { defineConfig } from '@playwright/test';
import { findChromium } from './browser/support/chromium.js';

export default defineConfig({
  testDir: 'browser',
  globalSetup: './browser/support/global-setup.ts',
  // The server runs from its production build, which needs no transformation.
  build: { external: ['**/dist/**'] },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
