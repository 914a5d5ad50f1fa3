import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { castVote, closeQuestion, listAll, postAnswer, postQuestion } from '../support/content.js';
import { test } from '../support/standard-test.js';

test('text is stored as typed', async ({ alice, bob }) => {
  const text = "<b>نحتاج اجتماعات أقل!</b>\n\n  e\u0301 😀 '; --";

  const answer = await postAnswer(bob, await postQuestion(alice), text);

  expect((await alice.get(`/answers/${answer.id}`)).body).toMatchObject({
    text,
    authorLabel: 'Bob Baker',
    isMine: false,
  });
});

test('a retry returns the stored answer, even after closing', async ({ alice, bob }) => {
  const question = await postQuestion(alice);
  const request = { id: randomUUID(), questionId: question.id, text: 'Fewer meetings' };
  const [first] = await Promise.all([bob.post('/answers', request), bob.post('/answers', request)]);

  const closedQuestion = await closeQuestion(alice, question);

  expect((await bob.post('/answers', request)).body).toEqual(first.body);
  expect(closedQuestion.answerCount).toBe(1);
});

test('an id that is reused with other text or by another author is refused', async ({
  alice,
  bob,
}) => {
  const { id, questionId, text } = await postAnswer(bob, await postQuestion(alice));

  expect((await bob.post('/answers', { id, questionId, text: 'Changed' })).body.code).toBe(
    'id_taken',
  );
  expect((await alice.post('/answers', { id, questionId, text })).body.code).toBe('id_taken');
});

test('an edit sets editedAt and keeps the votes', async ({ alice, bob }) => {
  const answer = await postAnswer(bob, await postQuestion(alice));
  await castVote(alice, answer);

  const { body } = await bob.patch(`/answers/${answer.id}`, { text: 'Edited' });

  expect(body).toMatchObject({ text: 'Edited', editedAt: expect.any(String), score: 1 });
});

test('only the author may edit or delete an answer', async ({ alice, bob }) => {
  const answer = await postAnswer(bob, await postQuestion(alice));

  expect((await alice.patch(`/answers/${answer.id}`, { text: 'Mine now' })).body.code).toBe(
    'not_author',
  );
  expect((await alice.delete(`/answers/${answer.id}`)).body.code).toBe('not_author');
});

test('an answer that is deleted twice leaves the list and the count once', async ({
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  const kept = await postAnswer(bob, question);
  const { id } = await postAnswer(bob, question);

  await Promise.all([bob.delete(`/answers/${id}`), bob.delete(`/answers/${id}`)]);

  expect(await listAll(alice, `/questions/${question.id}/answers`)).toMatchObject([
    { id: kept.id },
  ]);
  expect((await alice.get(`/questions/${question.id}`)).body.answerCount).toBe(1);
});

test('a deleted answer is gone on every route under it', async ({ alice, bob }) => {
  const { id } = await postAnswer(bob, await postQuestion(alice));
  await bob.delete(`/answers/${id}`);

  const responses = await Promise.all([
    alice.get(`/answers/${id}`),
    alice.put(`/answers/${id}/vote`, { value: 1 }),
    alice.get(`/answers/${id}/comments`),
    alice.post(`/answers/${id}/comments`, { text: 'Late' }),
  ]);

  expect(responses).toMatchObject(Array(4).fill({ status: 404, body: { code: 'gone' } }));
});
