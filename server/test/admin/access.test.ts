import { MembershipService } from '@upwell/server';
import { describe, expect } from 'vitest';
import { createPortalClient, openPortal, test } from './portal-client.js';

const SECTION_PATHS = ['/admin/members', '/admin/groups', '/admin/import', '/admin/sso'];

describe.for(SECTION_PATHS)('%s', path => {
  test('redirects a signed-out visitor to sign-in', async ({ server }) => {
    expect((await createPortalClient(server).openPage(path)).path).toBe('/admin/sign-in');
  });

  test('redirects a member who is not an admin to sign-in', async ({ server, alice }) => {
    const portal = await openPortal(server, alice);

    expect((await portal.openPage(path)).path).toBe('/admin/sign-in');
  });
});

test('a demoted admin loses access at once', async ({ server, portal, admin, alice }) => {
  const membership = server.app.get(MembershipService);
  await membership.updateMember(admin.orgId, alice.id, { name: 'Alice', role: 'admin' });
  await membership.updateMember(admin.orgId, admin.id, { name: 'Erin', role: 'member' });

  expect((await portal.openPage('/admin/members')).path).toBe('/admin/sign-in');
});

describe("another organization's admin", () => {
  test('cannot read a member', async ({ server, outsider, alice }) => {
    const portal = await openPortal(server, outsider);

    expect((await portal.openPage('/admin/members')).html).not.toContain(alice.email);
    expect((await portal.openPage(`/admin/members/${alice.id}`)).status).toBe(404);
  });

  test.for(['', '/deactivate', '/reactivate', '/welcome'])(
    'cannot post to /admin/members/:id%s',
    async (action, { server, outsider, alice }) => {
      const portal = await openPortal(server, outsider);
      const fields = { name: 'Changed', role: 'admin' };

      const { status } = await portal.submitForm(`/admin/members/${alice.id}${action}`, fields);

      expect(status).toBe(404);
      expect((await alice.get('/me')).body.displayName).toBe('Alice Archer');
    },
  );

  test.for(['', '/delete', '/add-member', '/remove-member'])(
    'cannot post to /admin/groups/:id%s',
    async (action, { server, organization, outsider, alice }) => {
      const group = await organization.addGroup('Design', [alice]);
      const portal = await openPortal(server, outsider);
      const fields = { name: 'Changed', memberId: alice.id, query: '', pageNumber: 1 };

      const { status } = await portal.submitForm(`/admin/groups/${group.id}${action}`, fields);

      expect(status).toBe(404);
    },
  );

  test('cannot read or confirm an upload', async ({ server, portal, outsider, alice }) => {
    const { path } = await portal.uploadFile(`email,name\n${alice.email},Changed`);
    const otherPortal = await openPortal(server, outsider);

    expect((await otherPortal.openPage(path)).status).toBe(404);
    expect((await otherPortal.submitForm(path)).status).toBe(404);
  });
});

describe('CSRF protection', () => {
  test('refuses a form without a token', async ({ portal }) => {
    const { status } = await portal.submitForm('/admin/groups', { name: 'Design', csrfToken: '' });

    expect(status).toBe(403);
    expect((await portal.openPage('/admin/groups')).html).toContain('No groups yet');
  });

  test("refuses another session's token and cookie", async ({ server, portal, outsider }) => {
    const otherPortal = await openPortal(server, outsider);
    portal.cookies.set('upwell_portal_csrf', otherPortal.cookies.get('upwell_portal_csrf'));
    const fields = { name: 'Design', csrfToken: otherPortal.getCsrfToken() };

    expect((await portal.submitForm('/admin/groups', fields)).status).toBe(403);
  });

  test('covers the upload', async ({ portal }) => {
    expect((await portal.uploadFile('email,name', 'invalid-token')).status).toBe(403);
  });

  test('covers sign-in', async ({ server, admin }) => {
    const visitor = createPortalClient(server);

    expect((await visitor.submitForm('/admin/sign-in', { email: admin.email })).status).toBe(403);
  });
});

test('the content security policy allows no scripts or framing', async ({ portal }) => {
  const policy = (await portal.openPage('/admin/')).headers.get('content-security-policy');

  expect(policy).toMatch(/^default-src 'none';.*frame-ancestors 'none'/);
  expect(policy).not.toMatch(/script-src|unsafe/);
});

test('cookies are HttpOnly and SameSite', async ({ server }) => {
  const { headers } = await createPortalClient(server).openPage('/admin/sign-in');

  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Lax/);
});

test('an unknown path gets an HTML error page', async ({ portal }) => {
  const { status, html } = await portal.openPage('/admin/questions');

  expect(status).toBe(404);
  expect(html).toContain('<h1>Page not found</h1>');
});

test('OpenAPI omits the portal and Help', async ({ alice }) => {
  const paths = Object.keys((await alice.get('/openapi.json')).body.paths);

  expect(paths).toContain('/me');
  expect(paths.filter(path => /^\/(admin|help)/.test(path))).toEqual([]);
});
