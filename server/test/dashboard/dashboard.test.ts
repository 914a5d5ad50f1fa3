import { expect } from 'vitest';
import {
  castVote,
  closeQuestion,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../support/content.js';
import { test } from '../support/standard-test.js';

const getDashboard = async (member, question) =>
  (await member.get(`/questions/${question.id}/dashboard`)).body;

test('an invitee cannot read the results of an open question', async ({ alice, bob }) => {
  expect(await getDashboard(bob, await postQuestion(alice))).toMatchObject({
    code: 'results_not_ready',
  });
});

test('answering, voting and commenting each make a participant', async ({
  alice,
  bob,
  carol,
  dave,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question);
  await castVote(carol, answer, -1);
  await postComment(dave, answer);
  await postComment(bob, answer);

  expect(await getDashboard(alice, question)).toMatchObject({
    participants: 3,
    invitees: 5,
    participationRate: 0.6,
    answers: 1,
    votes: 1,
    comments: 2,
  });
});

test('topAnswers holds the five most popular', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  const answers = await Promise.all(Array.from({ length: 6 }, () => postAnswer(bob, question)));
  await castVote(alice, answers[0], 1);
  await castVote(alice, answers[1], -1);

  const { topAnswers } = await getDashboard(alice, question);

  expect(topAnswers.map(({ score }) => score)).toEqual([1, 0, 0, 0, 0]);
});

test('the results are the same for every viewer', async ({ alice, bob, carol }) => {
  const question = await postQuestion(alice);
  await castVote(alice, await postAnswer(bob, question));
  await closeQuestion(alice, question);

  const [askerView, ...otherViews] = await Promise.all(
    [alice, bob, carol].map(member => getDashboard(member, question)),
  );

  expect(otherViews).toEqual([askerView, askerView]);
});

test('a deleted answer takes its votes and comments out of the totals', async ({
  alice,
  bob,
  carol,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question);
  await castVote(carol, answer);
  await postComment(carol, answer);

  await bob.delete(`/answers/${answer.id}`);

  expect(await getDashboard(alice, question)).toMatchObject({
    topAnswers: [],
    participants: 0,
    answers: 0,
    votes: 0,
    comments: 0,
  });
});

test('an asker outside the audience is neither invitee nor participant', async ({ alice, bob }) => {
  const question = await postQuestionTo(alice, [bob]);
  await castVote(bob, await postAnswer(alice, question));

  expect(await getDashboard(alice, question)).toMatchObject({
    participants: 1,
    invitees: 1,
    participationRate: 1,
  });
});

test('members count as invitees only if they joined before closing', async ({
  organization,
  alice,
}) => {
  const question = await postQuestion(alice);
  await organization.addMember('Early Joiner');
  await closeQuestion(alice, question);
  await organization.addMember('Late Joiner');

  expect((await getDashboard(alice, question)).invitees).toBe(6);
});

test('deactivating a participant changes no total', async ({ server, alice, bob }) => {
  const question = await postQuestion(alice);
  await postAnswer(bob, question);
  const expected = await getDashboard(alice, question);

  await server.dataSource.sql`UPDATE members SET deactivated_at = now() WHERE id = ${bob.id}`;

  expect(await getDashboard(alice, question)).toEqual(expected);
});
