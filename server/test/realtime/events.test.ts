import { expect } from 'vitest';
import {
  castVote,
  closeQuestion,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../support/content.js';
import { connectSocket, connectToQuestion } from '../support/socket-client.js';
import { test as standardTest } from '../support/standard-test.js';

const test = standardTest
  .extend('question', ({ alice }) => postQuestion(alice))
  .extend('observer', ({ server, carol, question }) => connectToQuestion(server, carol, question));

test('question:new equals a fresh fetch', async ({ server, alice, bob }) => {
  const client = await connectSocket(server, bob);

  const { id } = await postQuestionTo(alice, [bob]);

  expect(await client.waitForEvent('question:new')).toEqual(
    (await bob.get(`/questions/${id}`)).body,
  );
});

test('the old question plus question:update equals a fresh fetch', async ({
  alice,
  carol,
  question,
  observer,
}) => {
  const path = `/questions/${question.id}`;
  const previous = (await carol.get(path)).body;

  await alice.patch(path, { title: 'A new title', anonymous: true });

  expect({ ...previous, ...(await observer.waitForEvent('question:update')) }).toEqual(
    (await carol.get(path)).body,
  );
});

test('question:closed carries the stored closing time', async ({ alice, question, observer }) => {
  const { closedAt, revision } = await closeQuestion(alice, question);

  expect(await observer.waitForEvent('question:closed')).toEqual({
    questionId: question.id,
    closedAt,
    revision,
  });
});

test('answer:new equals a fresh fetch, for the author and for others', async ({
  server,
  bob,
  carol,
  question,
  observer,
}) => {
  const authorClient = await connectToQuestion(server, bob, question);

  const { id } = await postAnswer(bob, question);

  expect(await observer.waitForEvent('answer:new')).toMatchObject(
    (await carol.get(`/answers/${id}`)).body,
  );
  expect(await authorClient.waitForEvent('answer:new')).toMatchObject(
    (await bob.get(`/answers/${id}`)).body,
  );
});

test('each change to an answer or comment reaches the room in order', async ({
  bob,
  question,
  observer,
}) => {
  const answer = await postAnswer(bob, question);
  await bob.patch(`/answers/${answer.id}`, { text: 'Edited answer' });
  const comment = await postComment(bob, answer);
  await bob.patch(`/comments/${comment.id}`, { text: 'Edited comment' });
  await bob.delete(`/comments/${comment.id}`);
  await bob.delete(`/answers/${answer.id}`);

  await observer.waitForEvent('answer:deleted');

  expect(observer.events.filter(({ name }) => /^(answer|comment):/.test(name))).toMatchObject([
    { name: 'answer:new', payload: { answerCount: 1 } },
    { name: 'answer:update', payload: { text: 'Edited answer' } },
    { name: 'comment:new', payload: { ...comment, isMine: false } },
    { name: 'answer:update', payload: { commentCount: 1 } },
    { name: 'comment:update', payload: { text: 'Edited comment' } },
    { name: 'comment:deleted', payload: { id: comment.id } },
    { name: 'answer:update', payload: { commentCount: 0 } },
    { name: 'answer:deleted', payload: { id: answer.id, answerCount: 0 } },
  ]);
});

test('concurrent votes arrive in batches that end on the stored score', async ({
  organization,
  bob,
  question,
  observer,
}) => {
  const answer = await postAnswer(bob, question);
  const voters = await organization.addMembers(30);

  await Promise.all(voters.map(voter => castVote(voter, answer)));
  await observer.waitForEvent('vote:update', ({ answers }) => answers[0].score === 30);

  expect(observer.getPayloads('vote:update').length).toBeLessThan(30);
});

test("vote:mine reaches the voter's sockets and nobody else's", async ({
  server,
  alice,
  bob,
  question,
  observer,
}) => {
  const answer = await postAnswer(bob, question);
  const otherDevice = await connectSocket(server, alice);

  const result = await castVote(alice, answer, -1);
  await observer.waitForEvent('vote:update');

  expect(await otherDevice.waitForEvent('vote:mine')).toEqual({
    ...result,
    questionId: question.id,
  });
  expect(observer.getPayloads('vote:mine')).toEqual([]);
});

test('a rolled-back write emits nothing', async ({ server, alice, bob, question, observer }) => {
  const answer = await postAnswer(bob, question);
  // Fails the comment's last statement, after its events have been scheduled.
  await server.dataSource.query(
    `ALTER TABLE notifications ADD CHECK (answer_id <> '${answer.id}')`,
  );

  await expect(postComment(alice, answer)).rejects.toThrow('internal');
  await closeQuestion(alice, question);
  await observer.waitForEvent('question:closed');

  expect([
    ...observer.getPayloads('comment:new'),
    ...observer.getPayloads('answer:update'),
  ]).toEqual([]);
});

test('vote:update reaches each socket of a room larger than one slice once', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(alice, question);
  const clients = await Promise.all(
    Array.from({ length: 101 }, () => connectToQuestion(server, alice, question)),
  );

  await castVote(bob, answer);

  await expect
    .poll(() => clients.map(client => client.getPayloads('vote:update').length))
    .toEqual(clients.map(() => 1));
});
