// Steps in the admin portal.
import { expect } from '@playwright/test';
import { SessionsService } from '@upwell/server';
import { getButton } from './screens.js';

export const getLink = (page, name) => page.getByRole('link', { name, exact: true });

export async function openPortal(page, server, admin) {
  const { token } = await server.app.get(SessionsService).createSession(admin.id, 'portal');
  await page
    .context()
    .addCookies([{ name: 'upwell_portal_session', value: token, url: server.url }]);
  await page.goto('/admin');
}

/** Ends on the preview, or on the list of the file's problems. */
export async function uploadMemberFile(page, lines) {
  const file = {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
  await getLink(page, 'Import').click();
  await page.getByLabel('CSV file').setInputFiles(file);
  await getButton(page, 'Preview changes').click();
}

export async function expectHeading(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
