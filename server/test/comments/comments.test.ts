import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getIds, listAll, postAnswer, postComment, postQuestion } from '../support/content.js';
import { test as standardTest } from '../support/standard-test.js';

const test = standardTest.extend('answer', async ({ alice }) =>
  postAnswer(alice, await postQuestion(alice)),
);

test('comments are paged oldest first', async ({ bob, answer }) => {
  const comments = [
    await postComment(bob, answer),
    await postComment(bob, answer),
    await postComment(bob, answer),
  ];

  expect(getIds(await listAll(bob, `/answers/${answer.id}/comments`, { limit: 2 }))).toEqual(
    getIds(comments),
  );
});

test('500 emoji are accepted and 501 are a field error', async ({ bob, answer }) => {
  const postEmoji = count =>
    bob.post(`/answers/${answer.id}/comments`, { text: '😀'.repeat(count) });

  expect((await postEmoji(500)).status).toBe(201);
  expect((await postEmoji(501)).body.fields).toEqual({ text: 'Use at most 500 characters' });
});

test('a retried comment is stored and notified once', async ({ alice, bob, answer }) => {
  const request = { id: randomUUID(), text: 'Sent twice' };

  await bob.post(`/answers/${answer.id}/comments`, request);
  await bob.post(`/answers/${answer.id}/comments`, request);

  expect(await listAll(alice, `/answers/${answer.id}/comments`)).toMatchObject([request]);
  expect(await listAll(alice, '/notifications')).toMatchObject([
    { type: 'comment', answerId: answer.id },
  ]);
});

test('an edit changes the text and sets editedAt', async ({ bob, answer }) => {
  const comment = await postComment(bob, answer);

  const { body } = await bob.patch(`/comments/${comment.id}`, { text: 'Edited' });

  expect(body).toMatchObject({ text: 'Edited', editedAt: expect.any(String) });
});

test('only the author may edit or delete a comment', async ({ alice, bob, answer }) => {
  const comment = await postComment(bob, answer);

  expect((await alice.patch(`/comments/${comment.id}`, { text: 'Mine now' })).body.code).toBe(
    'not_author',
  );
  expect((await alice.delete(`/comments/${comment.id}`)).body.code).toBe('not_author');
});

test('a comment that is deleted twice lowers the count once', async ({ bob, answer }) => {
  await postComment(bob, answer);
  const { id } = await postComment(bob, answer);

  await Promise.all([bob.delete(`/comments/${id}`), bob.delete(`/comments/${id}`)]);

  expect((await bob.get(`/answers/${answer.id}`)).body.commentCount).toBe(1);
});
