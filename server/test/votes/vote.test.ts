import { toggleVote } from '@upwell/contract';
import { expect } from 'vitest';
import { castVote, postAnswer, postQuestion } from '../support/content.js';
import { test } from '../support/standard-test.js';

test('taps on up, up, down, up give scores 1, 0, -1, 1', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  let answer = await postAnswer(bob, question);
  const results = [];

  for (const direction of [1, 1, -1, 1]) {
    answer = await castVote(alice, answer, toggleVote(answer.myVote, direction));
    const dashboard = await alice.get(`/questions/${question.id}/dashboard`);
    results.push({ score: answer.score, votes: dashboard.body.votes });
  }

  expect(results).toEqual([
    { score: 1, votes: 1 },
    { score: 0, votes: 0 },
    { score: -1, votes: 1 },
    { score: 1, votes: 1 },
  ]);
});

test.for([1, -1, 0])('repeating the value %i changes nothing', async (value, { alice, bob }) => {
  const answer = await postAnswer(bob, await postQuestion(alice));

  expect(await castVote(alice, answer, value)).toEqual(await castVote(alice, answer, value));
});

test("a vote on one's own answer is refused", async ({ alice, bob }) => {
  const answer = await postAnswer(bob, await postQuestion(alice));

  expect(await bob.put(`/answers/${answer.id}/vote`, { value: 1 })).toMatchObject({
    status: 422,
    body: { code: 'own_answer' },
  });
  expect((await bob.get(`/answers/${answer.id}`)).body.score).toBe(0);
});

test('myVote is shown to the voter alone', async ({ alice, bob, carol }) => {
  const answer = await postAnswer(bob, await postQuestion(alice));
  await castVote(carol, answer, -1);

  expect((await carol.get(`/answers/${answer.id}`)).body.myVote).toBe(-1);
  expect((await alice.get(`/answers/${answer.id}`)).body.myVote).toBe(0);
});

test.for([2, '1', true, 0.5])('the value %j is a field error', async (value, { alice, bob }) => {
  const answer = await postAnswer(bob, await postQuestion(alice));

  const response = await alice.put(`/answers/${answer.id}/vote`, { value });

  expect(response).toMatchObject({ status: 400, body: { fields: { value: expect.any(String) } } });
});
