import { expect } from 'vitest';
import {
  closeQuestion,
  getIds,
  listAll,
  postAnswer,
  postQuestion,
  postQuestionTo,
} from '../support/content.js';
import { test } from '../support/standard-test.js';

const updateQuestion = (member, question, fields) =>
  member.patch(`/questions/${question.id}`, fields);

test('an edit changes only the given fields and sets editedAt', async ({ alice }) => {
  const question = await postQuestion(alice, { details: 'Context' });

  const { body } = await updateQuestion(alice, question, { title: 'A better title' });

  expect(body).toEqual({
    ...question,
    title: 'A better title',
    editedAt: expect.any(String),
    revision: question.revision + 1,
  });
});

test('an edit that repeats the stored values changes nothing', async ({ alice, bob }) => {
  const question = await postQuestionTo(alice, [bob], { anonymous: true });

  expect((await updateQuestion(alice, question, question)).body).toEqual(question);
});

test('null removes the closing date', async ({ server, alice }) => {
  const question = await postQuestion(alice, { closesAt: server.clock.getTimeAfter(60_000) });

  expect((await updateQuestion(alice, question, { closesAt: null })).body.closesAt).toBeNull();
});

test.for([
  ['PATCH', ''],
  ['DELETE', ''],
  ['POST', '/close'],
  ['GET', '/audience'],
])('%s /questions/:id%s is refused to an invitee', async ([method, suffix], { alice, bob }) => {
  const question = await postQuestion(alice);

  const response = await bob.sendRequest(
    method,
    `/questions/${question.id}${suffix}`,
    method === 'PATCH' ? {} : undefined,
  );

  expect(response).toMatchObject({ status: 422, body: { code: 'not_author' } });
});

test('a closed question cannot be edited', async ({ alice }) => {
  const question = await closeQuestion(alice, await postQuestion(alice));

  expect((await updateQuestion(alice, question, { title: 'Too late' })).body.code).toBe(
    'question_closed',
  );
});

test('the anonymity lock outlives the deletion of the first answer', async ({ alice, bob }) => {
  const question = await postQuestion(alice, { anonymous: true });
  const answer = await postAnswer(bob, question);
  await bob.delete(`/answers/${answer.id}`);

  expect(await updateQuestion(alice, question, { anonymous: false })).toMatchObject({
    status: 409,
    body: { code: 'anonymity_locked' },
  });
});

test('the first answer locks the audience of an anonymous question', async ({
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestionTo(alice, [bob, carol], { anonymous: true });
  await postAnswer(bob, question);

  expect((await updateQuestion(alice, question, { inviteeIds: [bob.id] })).body.code).toBe(
    'anonymity_locked',
  );
});

test('the audience of a named question stays editable under the same terms', async ({
  alice,
  bob,
}) => {
  const question = await postQuestionTo(alice, [bob]);
  await postAnswer(bob, question);

  expect((await updateQuestion(alice, question, { audience: 'org' })).body).toMatchObject({
    inviteeCount: 5,
    termsVersion: question.termsVersion,
  });
});

test('an answer written as anonymous is refused once the question is named', async ({
  alice,
  bob,
}) => {
  const question = await postQuestion(alice, { anonymous: true });
  await updateQuestion(alice, question, { anonymous: false });

  await expect(postAnswer(bob, question)).rejects.toThrow('terms_changed');
  await expect(postAnswer(bob, { id: question.id })).rejects.toThrow('terms_changed');
  expect(await listAll(alice, `/questions/${question.id}/answers`)).toEqual([]);
});

test('narrowing an anonymous audience changes the terms', async ({ alice, bob }) => {
  const question = await postQuestion(alice, { anonymous: true });
  await updateQuestion(alice, question, { audience: 'selected', inviteeIds: [bob.id] });

  await expect(postAnswer(bob, question)).rejects.toThrow('terms_changed');
});

test('of an answer and a concurrent change to named, exactly one succeeds', async ({
  alice,
  bob,
}) => {
  for (let trial = 0; trial < 15; trial++) {
    const question = await postQuestion(alice, { anonymous: true });

    const responses = await Promise.all([
      bob.post('/answers', { questionId: question.id, text: 'In confidence' }),
      updateQuestion(alice, question, { anonymous: false }),
    ]);

    expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
  }
});

test('a member who is added, removed and added again is invited once', async ({
  server,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestionTo(alice, [bob]);
  for (const invitees of [[bob, carol], [bob], [bob, carol]]) {
    await updateQuestion(alice, question, { inviteeIds: getIds(invitees) });
    await server.waitForJobs();
  }

  for (const invitee of [bob, carol]) {
    expect(await listAll(invitee, '/notifications')).toHaveLength(1);
    expect(server.mails.filter(mail => mail.to === invitee.email)).toHaveLength(1);
  }
});

test('the stored audience is described as it was saved, whatever happens to its group', async ({
  server,
  organization,
  alice,
  bob,
  carol,
  dave,
}) => {
  const group = await organization.addGroup('Design', [bob, carol]);
  const question = await postQuestionTo(alice, [], { groupIds: [group.id] });
  await server.dataSource
    .sql`UPDATE group_members SET member_id = ${dave.id} WHERE member_id = ${carol.id}`;

  expect((await alice.get(`/questions/${question.id}/audience`)).body).toMatchObject({
    groups: [{ id: group.id }],
    members: [{ id: carol.id }],
    excludedIds: [dave.id],
  });
  expect((await dave.get(`/questions/${question.id}`)).status).toBe(403);
});

test('the selection is described as it was picked, whatever happens to its group', async ({
  server,
  organization,
  alice,
  bob,
  carol,
}) => {
  const group = await organization.addGroup('Design', [bob]);
  const question = await postQuestionTo(alice, [], { groupIds: [group.id] });
  await server.dataSource
    .sql`UPDATE group_members SET member_id = ${carol.id} WHERE member_id = ${bob.id}`;

  expect((await alice.get(`/questions/${question.id}/selection`)).body).toMatchObject({
    groups: [{ id: group.id }],
    members: [],
    excludedIds: [],
  });
});
