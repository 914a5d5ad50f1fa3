import { expect } from 'vitest';
import {
  castVote,
  listAll,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../support/content.js';
import { connectSocket } from '../support/socket-client.js';
import { test as standardTest } from '../support/standard-test.js';

const test = standardTest.extend('answer', async ({ alice }) =>
  postAnswer(alice, await postQuestion(alice)),
);

const listNotifications = member => listAll(member, '/notifications', { limit: 1 });

test('concurrent votes within an hour share one notification', async ({
  alice,
  bob,
  carol,
  dave,
  answer,
}) => {
  await Promise.all([
    castVote(bob, answer, 1),
    castVote(carol, answer, -1),
    castVote(dave, answer, 1),
  ]);

  expect(await listNotifications(alice)).toMatchObject([
    { type: 'vote', answerId: answer.id, count: 3, text: '3 new votes on your answer' },
  ]);
});

test('toggling a vote does not raise the count', async ({ alice, bob, answer }) => {
  for (const value of [1, 0, 1, -1, 0, 1]) await castVote(bob, answer, value);

  expect(await listNotifications(alice)).toMatchObject([
    { count: 1, text: '1 new vote on your answer' },
  ]);
});

test('a vote more than an hour after a notification starts a new one', async ({
  server,
  alice,
  bob,
  carol,
  dave,
  answer,
}) => {
  server.clock.advance(-61 * 60_000);
  await castVote(bob, answer);
  await castVote(carol, answer);
  server.clock.advance(61 * 60_000);

  await castVote(dave, answer);

  expect(await listNotifications(alice)).toMatchObject([{ count: 1 }, { count: 2 }]);
});

test('later votes update the count live without a new alert', async ({
  server,
  alice,
  bob,
  carol,
  answer,
}) => {
  const client = await connectSocket(server, alice);
  await castVote(bob, answer);
  await castVote(carol, answer);

  expect(await client.waitForEvent('notification:update')).toMatchObject({ count: 2 });
  expect(client.getPayloads('notification:new')).toHaveLength(1);
});

test('an invitation arrives live, as the list shows it', async ({ server, alice, bob }) => {
  const client = await connectSocket(server, bob);

  await postQuestionTo(alice, [bob]);

  expect([await client.waitForEvent('notification:new')]).toEqual(await listNotifications(bob));
});

test("a member's own question and comment do not notify them", async ({
  server,
  alice,
  answer,
}) => {
  await postComment(alice, answer);
  await server.waitForJobs();

  expect(await listNotifications(alice)).toEqual([]);
});

test('a deleted answer takes its notifications with it', async ({ alice, bob, answer }) => {
  await castVote(bob, answer);
  await postComment(bob, answer);

  await alice.delete(`/answers/${answer.id}`);

  expect((await alice.get('/notifications')).body).toMatchObject({ items: [], unreadCount: 0 });
});

test('a deleted comment takes its notification with it', async ({ alice, bob, answer }) => {
  const comment = await postComment(bob, answer);

  await bob.delete(`/comments/${comment.id}`);

  expect(await listNotifications(alice)).toEqual([]);
});

test('losing access to a question hides its notifications', async ({
  server,
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestionTo(alice, [bob]);
  await server.waitForJobs();

  await alice.patch(`/questions/${question.id}`, { inviteeIds: [carol.id] });

  expect(await listNotifications(bob)).toEqual([]);
});

test('notifications are marked read by id, or all at once', async ({ alice, bob, answer }) => {
  await Promise.all([1, 2, 3].map(() => postComment(bob, answer)));
  const [newest] = await listNotifications(alice);

  expect((await alice.post('/notifications/read', { ids: [newest.id] })).body).toEqual({
    unreadCount: 2,
  });
  expect((await alice.post('/notifications/read', {})).body).toEqual({ unreadCount: 0 });
});

test("another member's notification cannot be marked read", async ({ alice, bob, answer }) => {
  await postComment(bob, answer);
  const [{ id }] = await listNotifications(alice);

  await bob.post('/notifications/read', { ids: [id] });

  expect(await listNotifications(alice)).toMatchObject([{ read: false }]);
});
