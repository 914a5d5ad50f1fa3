/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { test as baseTest, expect } from '@playwright/test';
import { createStandardFixture } from '@upwell/server/test-support/organizations';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { createConsoleMonitor } from './console-monitor.js';
import { addSessionCookie } from './sessions.js';
import { WEB_EXPORT_DIRECTORY } from './web-export.js';

export { expect };

/** Playwright's `test`, with one server a worker and a fresh standard fixture for each test. */
export const test = baseTest.extend({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer({ webAppDirectory: WEB_EXPORT_DIRECTORY });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  /** Override it in a suite that needs other settings, or that advances the clock. */
  server: ({ workerServer }, provide) => provide(workerServer),
  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),

  standardFixture: async ({ server }, provide) => provide(await createStandardFixture(server)),
  organization: ({ standardFixture }, provide) => provide(standardFixture.organization),
  alice: ({ standardFixture }, provide) => provide(standardFixture.alice),
  bob: ({ standardFixture }, provide) => provide(standardFixture.bob),
  carol: ({ standardFixture }, provide) => provide(standardFixture.carol),
  dave: ({ standardFixture }, provide) => provide(standardFixture.dave),
  admin: ({ standardFixture }, provide) => provide(standardFixture.admin),
  outsider: ({ standardFixture }, provide) => provide(standardFixture.outsider),

  async consoleMonitor({}, provide) {
    const monitor = createConsoleMonitor();
    await provide(monitor);
    expect(monitor.getUnexpectedMessages(), 'browser console messages').toEqual([]);
  },

  async context({ context, consoleMonitor }, provide) {
    consoleMonitor.watchContext(context);
    await provide(context);
  },

  /**
   * `openApp(member, path, contextOptions)` resolves to a page in a new browser context, signed in
   * as `member`, or signed out if `member` is `null`. `path` is relative to `/app/`.
   */
  async openApp({ browser, server, consoleMonitor }, provide) {
    const contexts = [];
    await provide(async (member, path = '', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      consoleMonitor.watchContext(context);
      if (member) await addSessionCookie(context, server, member);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
