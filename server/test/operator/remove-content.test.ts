import { APP_SCHEME, getAnswerPath, getCommentPath, getQuestionPath } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { parseContentLink } from '../../src/operator/content-link.js';
import { postAnswer, postComment, postQuestion } from '../support/content.js';
import { connectToQuestion } from '../support/socket-client.js';
import { test as operatorTest } from './operator-test.js';

const test = operatorTest
  .extend('question', ({ alice }) => postQuestion(alice, { anonymous: true }))
  .extend('answer', ({ bob, question }) => postAnswer(bob, question))
  .extend(
    'removeContent',
    ({ server, runCommand }) =>
      path =>
        runCommand('remove-content', server.settings.webAppUrl + path),
  );

test('removes a question and prints no author', async ({ removeContent, question, bob }) => {
  const result = await removeContent(getQuestionPath(question.id));

  expect(result).toEqual({ exitCode: 0, stdout: 'Removed the question.\n', stderr: '' });
  expect((await bob.get(`/questions/${question.id}`)).status).toBe(403);
});

test("a removed answer reaches the running server's sockets", async ({
  server,
  removeContent,
  question,
  answer,
  carol,
}) => {
  const client = await connectToQuestion(server, carol, question);

  await removeContent(getAnswerPath(question.id, answer.id));

  expect(await client.waitForEvent('answer:deleted')).toMatchObject({ id: answer.id });
});

test('removes a comment and keeps its answer', async ({
  removeContent,
  question,
  answer,
  carol,
}) => {
  const comment = await postComment(carol, answer);

  await removeContent(getCommentPath(question.id, answer.id, comment.id));

  expect((await carol.get(`/answers/${answer.id}`)).body.commentCount).toBe(0);
});

test.for([getQuestionPath, getAnswerPath, getCommentPath])(
  'reports an unknown item (%o)',
  async (getPath, { removeContent }) => {
    const { stderr } = await removeContent(getPath(randomUUID(), randomUUID(), randomUUID()));

    expect(stderr).toContain('does not exist or is already deleted');
  },
);

test("accepts the phone app's scheme", () => {
  const id = randomUUID();

  expect(parseContentLink(`${APP_SCHEME}://${getQuestionPath(id)}`)).toMatchObject({ id });
});

test.for([1, 36, 40, 50])('refuses a comment link that lacks its last %i characters', count => {
  const link = `${APP_SCHEME}://${getCommentPath(randomUUID(), randomUUID(), randomUUID())}`;

  expect(() => parseContentLink(link.slice(0, -count))).toThrow('Use the whole link');
});
