import { expect } from 'vitest';
import { selectQuickVoteBatch } from '../../src/quick-vote/select-batch.js';
import { castVote, closeQuestion, getIds, postAnswer, postQuestion } from '../support/content.js';
import { test } from '../support/standard-test.js';

const getBatch = async (member, question) =>
  (await member.get(`/questions/${question.id}/quick-vote`)).body.items;

const sendVerdict = (member, answer, value, verdict = 'record') =>
  member.put(`/answers/${answer.id}/vote`, { value, verdict });

test('a batch leaves out own, voted and skipped answers', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  await postAnswer(alice, question);
  await castVote(alice, await postAnswer(bob, question));
  await sendVerdict(alice, await postAnswer(bob, question), 0);
  const unrated = await postAnswer(bob, question);

  expect(getIds(await getBatch(alice, question))).toEqual([unrated.id]);
});

test('a batch and its count stop at ten', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  await Promise.all(Array.from({ length: 12 }, () => postAnswer(bob, question)));

  expect(await getBatch(alice, question)).toHaveLength(10);
  expect((await alice.get(`/questions/${question.id}/quick-vote/count`)).body).toEqual({
    count: 10,
  });
});

test('a batch holds no counts', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  await postAnswer(bob, question);

  const [answer] = await getBatch(alice, question);

  expect(Object.keys(answer).filter(field => /score|count|vote/i.test(field))).toEqual([]);
});

test('a batch is ordered promising, untried, skipped, rejected', async ({ alice, bob, carol }) => {
  const question = await postQuestion(alice);
  const [rejected, promising, skipped, untried] = await Promise.all(
    [0, 1, 2, 3].map(() => postAnswer(bob, question)),
  );
  await sendVerdict(carol, rejected, -1);
  await sendVerdict(carol, promising, 1);
  await sendVerdict(carol, skipped, 0);

  expect(getIds(await getBatch(alice, question))).toEqual(
    getIds([promising, untried, skipped, rejected]),
  );
});

test('a repeated verdict counts once', async ({ server, alice, bob }) => {
  const answer = await postAnswer(bob, await postQuestion(alice));

  await Promise.all([sendVerdict(alice, answer, 1), sendVerdict(alice, answer, 1)]);

  expect(
    await server.dataSource
      .sql`SELECT score, verdict_count, verdict_sum FROM answers WHERE id = ${answer.id}`,
  ).toEqual([{ score: 1, verdict_count: 1, verdict_sum: 1 }]);
});

test('a retracted verdict returns the answer to the batch', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(bob, question);
  await sendVerdict(alice, answer, 1);

  await sendVerdict(alice, answer, 0, 'retract');

  expect(getIds(await getBatch(alice, question))).toEqual([answer.id]);
});

test('a closed question has an empty batch', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  await postAnswer(bob, question);
  await closeQuestion(alice, question);

  expect(await getBatch(alice, question)).toEqual([]);
});

test('of two answers with equal verdicts, the one that does not lead is selected first', () => {
  const leader = { score: 80, verdictCount: 10, verdictSum: 6 };
  const challenger = { ...leader, score: 6 };

  expect(selectQuickVoteBatch([leader, challenger], () => 0)).toEqual([challenger, leader]);
});
