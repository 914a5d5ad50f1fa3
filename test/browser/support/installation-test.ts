import { startInstallation } from './installation.js';
import { test as baseTest } from './test.js';

/** The browser `test`, with a new production installation as its `server`. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, provide) {
    const installation = await startInstallation();
    await provide(installation);
    await installation.stop();
  },
});
