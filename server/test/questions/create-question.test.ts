import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { listAll, postQuestion, postQuestionTo } from '../support/content.js';
import { test } from '../support/standard-test.js';

const VALID_QUESTION = { title: 'What slows us down?', anonymous: false, audience: 'org' };

test('an organization-wide question counts every member', async ({ alice }) => {
  expect(await postQuestion(alice)).toMatchObject({
    authorLabel: 'Alice Archer',
    isMine: true,
    status: 'open',
    inviteeCount: 5,
  });
});

test('overlapping groups invite each person once', async ({
  server,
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

  const question = await postQuestionTo(alice, [], { groupIds: groups.map(group => group.id) });
  await server.waitForJobs();

  expect(question.inviteeCount).toBe(3);
  for (const invitee of [bob, carol, dave]) {
    expect(await listAll(invitee, '/notifications')).toMatchObject([{ type: 'invite' }]);
  }
});

test('excludedIds leaves members of a group out', async ({ organization, alice, bob, carol }) => {
  const group = await organization.addGroup('Design', [bob, carol]);

  const question = await postQuestionTo(alice, [], {
    groupIds: [group.id],
    excludedIds: [carol.id],
  });

  expect(question.inviteeIds).toEqual([bob.id]);
});

test.for([
  ['a title of five spaces', { title: '     ' }, { title: { code: 'required' } }],
  ['a title of four characters', { title: 'Why?' }, { title: { code: 'too_short', limit: 5 } }],
  [
    '2,001 characters of details',
    { details: 'x'.repeat(2001) },
    { details: { code: 'too_long', limit: 2000 } },
  ],
  [
    'a past closing date',
    { closesAt: '2020-01-01T00:00:00Z' },
    { closesAt: { code: 'past_date' } },
  ],
  ['an empty selection', { audience: 'selected' }, { inviteeIds: { code: 'empty_audience' } }],
])('%s is a field error and stores nothing', async ([, fields, fieldIssues], { alice }) => {
  const response = await alice.post('/questions', { ...VALID_QUESTION, ...fields });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid', fieldIssues } });
  expect(await listAll(alice, '/questions', { tab: 'mine' })).toEqual([]);
});

test('an audience of the asker alone is a field error', async ({ alice }) => {
  await expect(postQuestionTo(alice, [alice])).rejects.toThrow('empty_audience');
});

test('a member of another organization is a field error', async ({ alice, bob, outsider }) => {
  await expect(postQuestionTo(alice, [bob, outsider])).rejects.toThrow('unknown_member');
});

test('a group of another organization is a field error', async ({
  otherOrganization,
  alice,
  outsider,
}) => {
  const group = await otherOrganization.addGroup('Sales', [outsider]);

  await expect(postQuestionTo(alice, [], { groupIds: [group.id] })).rejects.toThrow(
    'unknown_group',
  );
});

test('a deactivated member is a field error', async ({ server, alice, bob, carol }) => {
  await server.dataSource.sql`UPDATE members SET deactivated_at = now() WHERE id = ${bob.id}`;

  await expect(postQuestionTo(alice, [bob, carol])).rejects.toThrow('unknown_member');
});

test('a closing time with an offset is returned in UTC', async ({ alice }) => {
  const question = await postQuestion(alice, { closesAt: '2099-03-29T17:00:00+02:00' });

  expect(question.closesAt).toBe('2099-03-29T15:00:00.000Z');
});

test('concurrent requests with one id create one question', async ({ alice }) => {
  const id = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => postQuestion(alice, { id })));

  expect(await listAll(alice, '/questions', { tab: 'mine' })).toMatchObject([{ id }]);
});

test('a retry after the closing time returns the stored question', async ({ server, alice }) => {
  const fields = { id: randomUUID(), closesAt: server.clock.getTimeAfter(60_000) };
  await postQuestion(alice, fields);
  server.clock.advance(61_000);

  expect(await postQuestion(alice, fields)).toMatchObject({ id: fields.id, status: 'closed' });
});

test('an id that is reused with other content is refused', async ({ alice }) => {
  const { id } = await postQuestion(alice);

  await expect(postQuestion(alice, { id, anonymous: true })).rejects.toThrow('id_taken');
});

test('an id that is reused by another author is refused', async ({ alice, bob }) => {
  const { id } = await postQuestion(alice);

  await expect(postQuestion(bob, { id })).rejects.toThrow('id_taken');
});
