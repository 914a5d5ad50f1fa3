import { expect } from 'vitest';
import {
  castVote,
  closeQuestion,
  listAll,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../support/content.js';
import { test } from '../support/standard-test.js';

async function countClosedNotifications(member) {
  const notifications = await listAll(member, '/notifications');
  return notifications.filter(({ type }) => type === 'closed').length;
}

test('closing stops answers, votes, comments and edits', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question);
  const comment = await postComment(bob, answer);

  await closeQuestion(alice, question);

  const responses = await Promise.all([
    bob.post('/answers', { questionId: question.id, text: 'Late' }),
    alice.put(`/answers/${answer.id}/vote`, { value: 1 }),
    bob.post(`/answers/${answer.id}/comments`, { text: 'Late' }),
    bob.patch(`/answers/${answer.id}`, { text: 'Late' }),
    bob.patch(`/comments/${comment.id}`, { text: 'Late' }),
  ]);
  expect(responses).toMatchObject(
    Array(5).fill({ status: 409, body: { code: 'question_closed' } }),
  );
});

test('authors may delete their items after closing', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question);
  const comment = await postComment(bob, answer);
  await closeQuestion(alice, question);

  expect((await bob.delete(`/comments/${comment.id}`)).status).toBe(204);
  expect((await bob.delete(`/answers/${answer.id}`)).status).toBe(204);
});

test('a second close changes nothing', async ({ alice }) => {
  const question = await postQuestion(alice);

  expect(await closeQuestion(alice, question)).toEqual(await closeQuestion(alice, question));
});

test('closing notifies the audience but not the asker who closed', async ({
  server,
  alice,
  bob,
  carol,
}) => {
  await closeQuestion(alice, await postQuestionTo(alice, [alice, bob]));
  await server.waitForJobs();

  expect(await Promise.all([alice, bob, carol].map(countClosedNotifications))).toEqual([0, 1, 0]);
});

test('a vote one second after closesAt is refused without the job', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice, { closesAt: server.clock.getTimeAfter(60_000) });
  const answer = await postAnswer(bob, question);

  server.clock.advance(61_000);

  await expect(castVote(alice, answer)).rejects.toThrow('question_closed');
});

test('the job notifies the audience and the asker once', async ({ server, alice, bob, carol }) => {
  await postQuestionTo(alice, [bob], { closesAt: server.clock.getTimeAfter(60_000) });
  server.clock.advance(61_000);

  await server.runScheduledJob('close_due_questions');
  await server.runScheduledJob('close_due_questions');

  expect(await Promise.all([alice, bob, carol].map(countClosedNotifications))).toEqual([1, 1, 0]);
});
