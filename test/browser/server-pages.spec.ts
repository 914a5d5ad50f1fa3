import { expectAccessible } from './support/accessibility.js';
import { expectHeading, openPortal, uploadMemberFile } from './support/portal.js';
import { getButton, getField } from './support/screens.js';
import { expect, test } from './support/test.js';

const LONGEST_NAME = 'W'.repeat(100);
const NARROWEST_WIDTH = 320;

test.use({ viewport: { width: NARROWEST_WIDTH, height: 640 } });

// Chromium logs the status of each page that shows an error.
test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowMessages(/status of 40[04] .*\/admin/));

async function expectUsablePage(page, heading) {
  await expectHeading(page, heading);
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(NARROWEST_WIDTH);
}

test.describe('is accessible and fits a narrow phone:', () => {
  test('Help', async ({ page }) => {
    await page.goto('/help');
    await expectUsablePage(page, 'Help');
    await page.getByRole('link', { name: 'Español' }).click();
    await expectUsablePage(page, 'Ayuda');
  });

  test("the portal's sign-in", async ({ page, admin }) => {
    await page.goto('/admin');
    await expectUsablePage(page, 'Upwell admin');
    await getField(page, 'Work email').fill(admin.email);
    await getButton(page, 'Continue').click();
    await getField(page, 'Password').fill('an incorrect password');
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expectUsablePage(page, 'Upwell admin');
  });

  test("the portal's sections", async ({ page, server, organization, admin }) => {
    const member = await organization.addMember(LONGEST_NAME);
    const group = await organization.addGroup(LONGEST_NAME, [member, admin]);
    await openPortal(page, server, admin);

    for (const [path, heading] of [
      ['members', 'Members'],
      ['members/new', 'Add member'],
      [`members/${member.id}`, LONGEST_NAME],
      ['groups', 'Groups'],
      [`groups/${group.id}`, LONGEST_NAME],
      ['sso', 'Single sign-on'],
      ['unknown', 'Page not found'],
    ]) {
      await page.goto(`/admin/${path}`);
      await expectUsablePage(page, heading);
    }
  });

  test("the portal's import", async ({ page, server, admin, alice }) => {
    await openPortal(page, server, admin);
    await uploadMemberFile(page, ['email,name', 'invalid,Fay']);
    await expectUsablePage(page, 'Nothing was imported');

    await uploadMemberFile(page, [
      'email,name,role,groups',
      `${alice.email},${LONGEST_NAME},admin,${LONGEST_NAME}`,
    ]);
    await expectUsablePage(page, 'Preview import');

    await getButton(page, 'Import 1 member').click();
    await expectUsablePage(page, 'Import complete');
  });
});
