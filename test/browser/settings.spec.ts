import { getButton } from './support/screens.js';
import { expect, test } from './support/test.js';

test('the email toggle is saved on the server', async ({ openApp, alice }) => {
  const page = await openApp(alice, 'profile');
  await page.getByRole('switch', { name: 'Email' }).click();
  await expect.poll(async () => (await alice.get('/me')).body.emailOptIn).toBe(false);
});

test('a Spanish browser gets the app and Help in Spanish', async ({ openApp, alice }) => {
  const page = await openApp(alice, 'profile', { locale: 'es-MX' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  const helpPage = page.waitForEvent('popup');
  await getButton(page, /^Ayuda/).click();
  await expect((await helpPage).locator('html')).toHaveAttribute('lang', 'es');
});
