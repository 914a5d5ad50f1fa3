import { expect } from 'vitest';
import { getIds, listAll, postQuestionTo } from '../support/content.js';
import { test } from '../support/standard-test.js';

async function searchNames(member, q) {
  const { body } = await member.get('/directory', { q });
  return body.members.map(({ displayName }) => displayName);
}

test.for(['JOSE', 'muno', 'munoz jos', 'jm.sales@'])(
  'search finds José Muñoz by %s',
  async (q, { organization, alice }) => {
    await organization.addMember('José Muñoz', { localPart: 'jm.sales' });

    expect(await searchNames(alice, q)).toEqual(['José Muñoz']);
  },
);

test('matches at the start of a name rank before those inside it', async ({
  organization,
  alice,
}) => {
  for (const name of ['Agnes Hanna', 'Berta Annan', 'Anna Zeller'])
    await organization.addMember(name);

  expect(await searchNames(alice, 'anna')).toEqual(['Anna Zeller', 'Berta Annan', 'Agnes Hanna']);
});

test('search leaves out other organizations and deactivated members', async ({
  server,
  alice,
  bob,
}) => {
  await server.dataSource.sql`UPDATE members SET deactivated_at = now() WHERE id = ${bob.id}`;

  expect(await searchNames(alice, 'example.com')).toEqual([
    'Alice Archer',
    'Carol Chen',
    'Dave Diaz',
    'Erin Evans',
  ]);
});

test("an empty query returns the member's own groups", async ({ organization, alice, bob }) => {
  const group = await organization.addGroup('Design', [alice, bob]);
  await organization.addGroup('Support', [bob]);

  expect((await alice.get('/directory')).body).toEqual({
    members: [],
    groups: [{ ...group, memberCount: 2 }],
  });
});

test('the head count counts each person once', async ({
  organization,
  alice,
  bob,
  carol,
  dave,
}) => {
  const groups = [
    await organization.addGroup('Design', [bob, carol]),
    await organization.addGroup('Support', [carol, dave]),
  ];

  const { body } = await alice.post('/directory/count', {
    audience: 'selected',
    groupIds: getIds(groups),
    inviteeIds: [bob.id, bob.id],
    excludedIds: [dave.id],
  });

  expect(body).toEqual({ inviteeCount: 2, includesViewer: false });
});

test("a group's members are paged by name", async ({ organization, alice, bob, carol, dave }) => {
  const group = await organization.addGroup('Design', [dave, bob, carol]);

  const members = await listAll(alice, `/directory/groups/${group.id}/members`, { limit: 2 });

  expect(getIds(members)).toEqual(getIds([bob, carol, dave]));
});

test("another organization's group lists no members", async ({ organization, bob, outsider }) => {
  const group = await organization.addGroup('Design', [bob]);

  expect(await listAll(outsider, `/directory/groups/${group.id}/members`)).toEqual([]);
});

test('recent audiences are distinct and newest first', async ({ alice, bob, carol }) => {
  for (const invitee of [bob, carol, bob]) await postQuestionTo(alice, [invitee]);

  const { body } = await alice.get('/directory/recent-audiences');

  expect(body.items.map(({ members }) => getIds(members))).toEqual([[bob.id], [carol.id]]);
});

test('a search with more than 20 prefix matches returns the first 20 by name', async ({
  organization,
  alice,
}) => {
  const names = (await organization.addMembers(21)).map(member => member.displayName);

  const { body } = await alice.get('/directory', { q: 'Mem' });

  expect(body.members.map(member => member.displayName)).toEqual(names.sort().slice(0, 20));
});
