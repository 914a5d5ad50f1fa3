import { MembershipService } from '@upwell/server';
import { expect } from 'vitest';
import { MAX_IMPORT_BYTES } from '../../src/member-import/import-limits.js';
import { lockOrganization } from '../../src/organizations/organization-queries.js';
import { test } from './portal-client.js';

const HOUR_MS = 3_600_000;

const buildRenameFile = member => `email,name\n${member.email},Alicia Archer`;

async function getDisplayName(member) {
  return (await member.get('/me')).body.displayName;
}

test('the preview shows a change without applying it', async ({ portal, alice }) => {
  const { html } = await portal.uploadFile(buildRenameFile(alice));

  expect(html).toContain('Renamed from <bdi>Alice Archer</bdi>');
  expect(await getDisplayName(alice)).toBe('Alice Archer');
});

test('a truncated preview still shows a role change', async ({ portal, organization, alice }) => {
  const rows = Array.from({ length: 150 }, (_, index) => `p${index}@${organization.domain},Pat,`);

  const { html } = await portal.uploadFile(
    ['email,name,role', ...rows, `${alice.email},Alice,admin`].join('\n'),
  );

  expect(html).toContain('Showing 100 of 151');
  expect(html).toContain('Becomes an admin');
});

test('confirming twice applies the file once', async ({ server, portal, alice }) => {
  const { path } = await portal.uploadFile(buildRenameFile(alice));

  await Promise.all([portal.submitForm(path), portal.submitForm(path)]);
  await server.waitForJobs();

  expect((await portal.openPage(path)).html).toMatch(/Import complete.*Updated<\/dt>\s*<dd>1</s);
  expect(await getDisplayName(alice)).toBe('Alicia Archer');
});

test('a running import shows its progress and refreshes', async ({ server, portal, alice }) => {
  const { path } = await portal.uploadFile(buildRenameFile(alice));

  const { html, headers } = await server.dataSource.transaction(async manager => {
    await lockOrganization(manager, alice.orgId);
    return portal.submitForm(path);
  });

  expect(html).toContain('0 of 1 member');
  expect(headers.get('refresh')).toBe('1');
});

test('a file that became invalid after its preview is refused', async ({
  server,
  portal,
  admin,
  alice,
  bob,
}) => {
  const membership = server.app.get(MembershipService);
  await membership.updateMember(admin.orgId, bob.id, { name: 'Bob', role: 'admin' });
  const { path } = await portal.uploadFile(
    `email,name,role\n${alice.email},Alicia,\n${admin.email},Erin,member`,
  );
  await membership.deactivateMember(admin.orgId, bob.id);

  await portal.submitForm(path);
  await server.waitForJobs();

  expect((await portal.openPage(path)).html).toContain('Line 3: The organization needs');
  expect(await getDisplayName(alice)).toBe('Alice Archer');
});

test('the stored file is cleared when the import ends', async ({ server, portal, alice }) => {
  await portal.submitForm((await portal.uploadFile(buildRenameFile(alice))).path);
  await server.waitForJobs();

  const uploads = await server.dataSource.sql`
    SELECT file FROM import_uploads WHERE org_id = ${alice.orgId}`;
  expect(uploads).toEqual([{ file: null }]);
});

test('a file over the size limit is refused with the limit', async ({ portal }) => {
  const { status, html } = await portal.uploadFile(Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'));

  expect(status).toBe(413);
  expect(html).toContain('100,000 rows and 25 MB');
});

test('an unconfirmed upload is deleted after an hour', async ({ server, portal, alice }) => {
  const { path } = await portal.uploadFile(buildRenameFile(alice));

  server.clock.advance(HOUR_MS);
  await server.runScheduledJob('delete_expired_uploads');

  expect((await portal.openPage(path)).status).toBe(404);
});
