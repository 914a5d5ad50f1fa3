import { describe, expect } from 'vitest';
import { markDeactivated } from '../support/sign-in-test.js';
import { test } from '../support/standard-test.js';

describe('/me', () => {
  test('returns the profile', async ({ server, alice, organization }) => {
    expect((await alice.get('/me')).body).toEqual({
      id: alice.id,
      displayName: 'Alice Archer',
      email: alice.email,
      role: 'member',
      organization: { id: organization.id, name: organization.name },
      pushOptIn: true,
      emailOptIn: true,
      webAppUrl: `${server.url}/app/`,
    });
  });

  test('a patch changes only the given toggle, for the viewer only', async ({ alice, bob }) => {
    await alice.patch('/me', { emailOptIn: false });

    expect((await alice.get('/me')).body).toMatchObject({ pushOptIn: true, emailOptIn: false });
    expect((await bob.get('/me')).body.emailOptIn).toBe(true);
  });

  test('a patch cannot change the role or the address', async ({ alice }) => {
    const { body } = await alice.patch('/me', { role: 'admin', email: 'other@example.com' });

    expect(body).toMatchObject({ role: 'member', email: alice.email });
  });

  test('a toggle that is not a boolean is refused by name', async ({ alice }) => {
    const { body } = await alice.patch('/me', { pushOptIn: null });

    expect(Object.keys(body.fields)).toEqual(['pushOptIn']);
  });
});

describe('/members', () => {
  test('is for admins only', async ({ alice }) => {
    expect(await alice.get('/members')).toMatchObject({
      status: 403,
      body: { code: 'admin_only' },
    });
  });

  test("lists the organization's active members by name, with roles", async ({
    server,
    admin,
    carol,
  }) => {
    await markDeactivated(server, carol);

    const { body } = await admin.get('/members');

    expect(body.items.map(({ displayName, role }) => [displayName, role])).toEqual([
      ['Alice Archer', 'member'],
      ['Bob Baker', 'member'],
      ['Dave Diaz', 'member'],
      ['Erin Evans', 'admin'],
    ]);
  });

  test('pages hold each member once, also among equal names', async ({ admin, organization }) => {
    await Promise.all([organization.addMember('Bob Baker'), organization.addMember('Bob Baker')]);
    const { body: allMembers } = await admin.get('/members');

    const { body: firstPage } = await admin.get('/members', { limit: 3 });
    const { body: lastPage } = await admin.get('/members', { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toEqual(allMembers.items);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('a malformed cursor is refused by name', async ({ admin }) => {
    const { body } = await admin.get('/members', { cursor: 'malformed' });

    expect(Object.keys(body.fields)).toEqual(['cursor']);
  });
});
