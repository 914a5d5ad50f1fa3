import { getTab } from './support/screens.js';
import { expect, test } from './support/test.js';

const BUDGETS = [
  { kind: 'JavaScript', extension: '.js', maxBytes: 600_000 },
  { kind: 'fonts', extension: '.ttf', maxBytes: 120_000 },
];

for (const { kind, extension, maxBytes } of BUDGETS) {
  test(`the first load transfers at most ${maxBytes / 1000} KB of ${kind}`, async ({
    openApp,
    alice,
  }) => {
    const page = await openApp(alice);
    await expect(getTab(page, 'Invited')).toBeVisible();
    await page.evaluate(() => document.fonts.ready);

    const resources = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(entry => entry.toJSON()),
    );
    const byteCount = resources
      .filter(resource => resource.name.endsWith(extension))
      .reduce((sum, resource) => sum + resource.encodedBodySize, 0);
    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThanOrEqual(maxBytes);
  });
}
