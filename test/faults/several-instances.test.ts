import {
  castVote,
  listAll,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '@upwell/server/test-support/content';
import { createHttpClient } from '@upwell/server/test-support/http-client';
import { connectSocket, connectToQuestion } from '@upwell/server/test-support/socket-client';
import { test as standardTest } from '@upwell/server/test-support/standard-test';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { expect } from 'vitest';

// The fixture's members call `server`, and their sockets connect to `otherServer`.
const test = standardTest.extend(
  'otherServer',
  { scope: 'file' },
  async ({ server }, { onCleanup }) => {
    const { settings, clock } = server;
    const otherServer = await startTestServer({ databaseUrl: settings.databaseUrl, clock });
    onCleanup(otherServer.stop);
    return otherServer;
  },
);

test('each event reaches a socket on the other instance once', async ({
  server,
  otherServer,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  await server.waitForJobs();
  const client = await connectToQuestion(otherServer, alice, question);

  const answer = await postAnswer(bob, question);
  await castVote(alice, answer);
  await client.waitForEvent('vote:update');
  await postComment(bob, answer);
  await alice.post(`/questions/${question.id}/close`);
  await client.waitForEvent('question:closed');

  expect(client.events.map(event => event.name)).toEqual([
    'answer:new',
    'vote:mine',
    'vote:update',
    'comment:new',
    'answer:update',
    'question:closed',
  ]);
});

test('a notification reaches a socket on the other instance', async ({
  otherServer,
  alice,
  bob,
}) => {
  const answer = await postAnswer(alice, await postQuestion(alice));
  const client = await connectSocket(otherServer, alice);

  await postComment(bob, answer);

  expect(await client.waitForEvent('notification:new')).toMatchObject({ type: 'comment' });
});

test('an event above the NOTIFY payload limit crosses over', async ({
  otherServer,
  alice,
  bob,
}) => {
  const details = '😀'.repeat(2000);
  const client = await connectSocket(otherServer, bob);

  await postQuestion(alice, { details });

  expect(await client.waitForEvent('question:new')).toMatchObject({ details });
});

test('a removed invitee is evicted from the room on the other instance', async ({
  otherServer,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestionTo(alice, [bob, carol]);
  const client = await connectToQuestion(otherServer, bob, question);

  await alice.patch(`/questions/${question.id}`, { inviteeIds: [carol.id] });
  await postAnswer(carol, question);
  const laterQuestion = await postQuestion(alice);
  await client.waitForEvent('question:new', ({ id }) => id === laterQuestion.id);

  expect(client.getPayloads('question:revoked')).toEqual([{ questionId: question.id }]);
  expect(client.getPayloads('answer:new')).toEqual([]);
});

test('signing out disconnects the socket on the other instance', async ({ otherServer, bob }) => {
  const { socket } = await connectSocket(otherServer, bob);

  await bob.post('/auth/sign-out');

  await expect.poll(() => socket.connected).toBe(false);
});

test('a due question that both instances close is announced and mailed once', async ({
  server,
  otherServer,
  alice,
  bob,
}) => {
  const instances = [server, otherServer];
  const closesAt = server.clock.getTimeAfter(60_000);
  const question = await postQuestionTo(alice, [bob], { closesAt });
  await server.waitForJobs();
  server.clock.advance(60_000);

  await Promise.all(
    instances.flatMap(instance => [
      instance.runScheduledJob('close_due_questions'),
      createHttpClient(instance.url, alice.token).post(`/questions/${question.id}/close`),
    ]),
  );
  await server.waitForJobs();

  const mails = instances.flatMap(({ mails }) => mails).filter(mail => mail.to === bob.email);
  expect((await bob.get(`/questions/${question.id}`)).body.revision).toBe(question.revision + 1);
  expect(await listAll(bob, '/notifications')).toMatchObject([
    { type: 'closed' },
    { type: 'invite' },
  ]);
  expect(mails).toHaveLength(2);
});

test('the instances share the limit on failed sign-ins', async ({ server, otherServer, bob }) => {
  const credentials = { grant: 'password', email: bob.email, password: 'a wrong password' };
  const statuses = [];

  for (let attempt = 0; attempt < 12; attempt++) {
    const { url } = attempt % 2 === 0 ? server : otherServer;
    statuses.push((await createHttpClient(url).post('/auth/token', credentials)).status);
  }

  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});
