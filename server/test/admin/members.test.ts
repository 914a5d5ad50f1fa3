import { MemberImportService } from '@upwell/server';
import { expect } from 'vitest';
import { test } from './portal-client.js';

test('search ignores case and accents', async ({ portal, organization }) => {
  await organization.addMember('Zoë Müller');

  const { html } = await portal.openPage('/admin/members?query=ZOE+mul');

  expect(html).toContain('Zoë Müller');
  expect(html).not.toContain('Alice Archer');
});

test('the pages of the list show each member once', async ({ server, portal, organization }) => {
  const rows = Array.from({ length: 60 }, (_, index) => `p${index}@${organization.domain},Pat`);
  const file = Buffer.from(['email,name', ...rows].join('\n'));
  await server.app.get(MemberImportService).importMembers(organization.id, file);

  const firstPage = await portal.openPage('/admin/members?query=pat');
  const secondPage = await portal.openPage('/admin/members?query=pat&pageNumber=2');

  const localParts = (firstPage.html + secondPage.html).match(/p\d+@/g);
  expect(localParts).toHaveLength(60);
  expect(new Set(localParts).size).toBe(60);
});

test('a refused form keeps its values and shows the error', async ({ portal, organization }) => {
  const fields = { name: 'Fay Fox', email: 'fay@elsewhere.example', role: 'admin' };

  const { status, html } = await portal.submitForm('/admin/members/new', fields);

  expect(status).toBe(400);
  expect(html).toContain(`Use an address that ends in @${organization.domain}`);
  expect(html).toContain('value="Fay Fox"');
  expect(html).toContain('<option value="admin" selected>');
});

test('the last admin is told why they cannot be deactivated', async ({ portal, admin }) => {
  const { html } = await portal.submitForm(`/admin/members/${admin.id}/deactivate`);

  expect(html).toContain('The organization needs at least one admin');
});

test('names and search text are escaped on every page', async ({ portal, organization }) => {
  const markup = '"><img src=x>';
  const member = await organization.addMember(markup);
  const group = await organization.addGroup(markup, [member]);

  const pages = [
    await portal.openPage(`/admin/members?query=${encodeURIComponent(markup)}`),
    await portal.openPage(`/admin/members/${member.id}`),
    await portal.openPage('/admin/groups'),
    await portal.openPage(`/admin/groups/${group.id}`),
    await portal.uploadFile(`email,name,groups\n${member.email},<img src=x>,<img src=x>`),
    await portal.uploadFile('email,name\n<img src=x>,Pat'),
  ];

  for (const { html } of pages) {
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toContain('<img src=x>');
  }
});

test('a welcome mail tells the member where to sign in', async ({ server, portal, alice }) => {
  await portal.submitForm(`/admin/members/${alice.id}/welcome`);
  await server.waitForJobs();

  expect(server.mails.filter(mail => mail.to === alice.email)).toMatchObject([
    {
      subject: 'Join Example Company on Upwell',
      text: expect.stringContaining(server.settings.webAppUrl),
    },
  ]);
});
