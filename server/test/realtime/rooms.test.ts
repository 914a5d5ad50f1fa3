import { expect } from 'vitest';
import { closeQuestion, postAnswer, postQuestion, postQuestionTo } from '../support/content.js';
import { connectSocket, connectToQuestion } from '../support/socket-client.js';
import { test } from '../support/standard-test.js';

test.for([undefined, 'unknown-token', { nested: true }])(
  'the token %j is refused',
  async (token, { server }) => {
    await expect(connectSocket(server, { token })).rejects.toThrow('unauthenticated');
  },
);

test('an uninvited member cannot join a room', async ({ server, alice, bob, admin, outsider }) => {
  const question = await postQuestionTo(alice, [bob]);

  for (const member of [admin, outsider]) {
    const client = await connectSocket(server, member);
    expect(await client.joinQuestion(question)).toEqual({ ok: false, code: 'no_access' });
  }
});

test.for(['org', 'selected'])(
  'a member removed from an audience of kind %s gets question:revoked and nothing more',
  async (audience, { server, alice, bob, carol }) => {
    const question = await postQuestion(alice, { audience, inviteeIds: [bob.id, carol.id] });
    await server.waitForJobs();
    const removedClient = await connectToQuestion(server, bob, question);
    const remainingClient = await connectToQuestion(server, carol, question);

    await alice.patch(`/questions/${question.id}`, {
      audience: 'selected',
      inviteeIds: [carol.id],
    });
    await postAnswer(carol, question);
    await closeQuestion(alice, question);
    await server.waitForJobs();
    await remainingClient.waitForEvent('answer:new');

    expect(await removedClient.joinQuestion(question)).toMatchObject({ ok: false });
    expect(removedClient.events).toEqual([
      { name: 'question:revoked', payload: { questionId: question.id } },
    ]);
    expect(server.mails.filter(mail => mail.to === bob.email)).toHaveLength(1);
  },
);

test('deleting a question revokes it for its audience alone', async ({
  server,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestionTo(alice, [bob]);
  const inviteeClient = await connectSocket(server, bob);
  const uninvitedClient = await connectSocket(server, carol);

  await alice.delete(`/questions/${question.id}`);

  expect(await inviteeClient.waitForEvent('question:revoked')).toEqual({ questionId: question.id });
  await uninvitedClient.joinQuestion(question);
  expect(uninvitedClient.events).toEqual([]);
});

test('question:leave stops the events of the room', async ({ server, alice, bob }) => {
  const question = await postQuestion(alice);
  const client = await connectToQuestion(server, bob, question);

  await client.socket.emitWithAck('question:leave', { questionId: question.id });
  await postAnswer(alice, question);
  await closeQuestion(alice, question);
  await client.waitForEvent('question:closed');

  expect(client.getPayloads('answer:new')).toEqual([]);
});

test('a socket is disconnected when its token expires', async ({ server, bob }) => {
  const client = await connectSocket(server, bob);

  server.clock.advance(bob.expiresIn * 1000);

  await expect.poll(() => client.socket.connected).toBe(false);
});
