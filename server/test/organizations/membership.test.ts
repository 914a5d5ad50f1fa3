import { MembershipService } from '@upwell/server';
import { describe, expect } from 'vitest';
import { postQuestion } from '../support/content.js';
import { connectSocket } from '../support/socket-client.js';
import { test as standardTest } from '../support/standard-test.js';

const test = standardTest.extend('membership', ({ server }) => server.app.get(MembershipService));

async function getInviteeCount(member, question) {
  return (await member.get(`/questions/${question.id}`)).body.inviteeCount;
}

describe('adding a member', () => {
  test('refuses a listed address in another letter case', async ({ membership, alice }) => {
    const input = { name: 'Alice', email: ` ${alice.email.toUpperCase()} ` };

    await expect(membership.addMember(alice.orgId, input)).rejects.toThrow('already belongs');
  });

  test("does not reveal another organization's members", async ({
    membership,
    alice,
    outsider,
  }) => {
    const input = { name: 'Oscar', email: outsider.email };

    await expect(membership.addMember(alice.orgId, input)).rejects.toThrow('Use an address');
  });

  test('counts them in open questions to everyone', async ({ membership, organization, alice }) => {
    const question = await postQuestion(alice);

    await membership.addMember(alice.orgId, { name: 'Fay', email: `fay@${organization.domain}` });

    expect(await getInviteeCount(alice, question)).toBe(question.inviteeCount + 1);
  });
});

test('the directory finds a renamed member by the new name', async ({ membership, alice, bob }) => {
  await membership.updateMember(bob.orgId, bob.id, { name: 'Róbert Novak', role: 'member' });

  expect((await alice.get('/directory', { q: 'robert' })).body.members).toMatchObject([
    { id: bob.id },
  ]);
});

describe('deactivation', () => {
  test('disconnects sockets', async ({ server, membership, bob }) => {
    const { socket } = await connectSocket(server, bob);

    await membership.deactivateMember(bob.orgId, bob.id);

    await expect.poll(() => socket.connected).toBe(false);
  });

  test('ends sessions, and reactivation does not restore them', async ({ membership, bob }) => {
    await membership.deactivateMember(bob.orgId, bob.id);
    await membership.reactivateMember(bob.orgId, bob.id);

    expect((await bob.get('/me')).status).toBe(401);
  });
});

test('a reactivated member counts once in each open question', async ({
  membership,
  alice,
  bob,
}) => {
  const earlierQuestion = await postQuestion(alice);
  await membership.deactivateMember(bob.orgId, bob.id);
  const laterQuestion = await postQuestion(alice);

  await membership.reactivateMember(bob.orgId, bob.id);
  await membership.reactivateMember(bob.orgId, bob.id);

  expect(await getInviteeCount(alice, earlierQuestion)).toBe(5);
  expect(await getInviteeCount(alice, laterQuestion)).toBe(5);
});

describe('the last admin', () => {
  test('cannot be demoted', async ({ membership, admin }) => {
    const demotion = membership.updateMember(admin.orgId, admin.id, {
      name: 'Erin',
      role: 'member',
    });

    await expect(demotion).rejects.toThrow('at least one admin');
    expect((await admin.get('/me')).body.role).toBe('admin');
  });

  test('cannot be deactivated', async ({ membership, admin }) => {
    await expect(membership.deactivateMember(admin.orgId, admin.id)).rejects.toThrow(
      'at least one admin',
    );
    expect((await admin.get('/me')).status).toBe(200);
  });

  test('remains when two admins are deactivated concurrently', async ({
    membership,
    organization,
    admin,
  }) => {
    const secondAdmin = await organization.addMember('Fay Fox', { role: 'admin' });

    const results = await Promise.allSettled([
      membership.deactivateMember(organization.id, admin.id),
      membership.deactivateMember(organization.id, secondAdmin.id),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
