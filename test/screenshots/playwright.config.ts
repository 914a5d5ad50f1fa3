import { defineConfig } from '@playwright/test';
import browserTestConfig from '../playwright.config.js';

export default defineConfig(browserTestConfig, {
  testDir: '.',
  testMatch: 'capture-screens.ts',
  globalSetup: '../browser/support/global-setup.ts',
  // The captures share one seeded database, and opening a question marks it as read.
  fullyParallel: false,
  use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
});
