import {
  getIds,
  listAll,
  postAnswer,
  postQuestion,
  postQuestionTo,
} from '@upwell/server/test-support/content';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { blockWrite, expireJobLocks } from './support/locks.js';
import { test } from './support/process-test.js';

const WRITES_BEFORE_KILL = 150;

/** An endless series of writes by one member: an answer, a comment on `hotAnswer`, a vote on it. */
function* generateWrites(hotAnswer) {
  const { id: answerId, questionId } = hotAnswer;
  for (let index = 0; ; index++) {
    yield ['POST', '/answers', { id: randomUUID(), questionId, text: `Answer ${index}` }];
    yield ['POST', `/answers/${answerId}/comments`, { id: randomUUID(), text: 'Comment' }];
    yield ['PUT', `/answers/${answerId}/vote`, { value: [1, -1, 0][index % 3] }];
  }
}

/** Sends writes until the connection fails. The last one may or may not have been committed. */
async function writeUntilFailure(member, hotAnswer, onAcknowledged) {
  const writes = [];
  for (const write of generateWrites(hotAnswer)) {
    writes.push(write);
    const response = await member.sendRequest(...write).catch(() => undefined);
    if (!response) return writes;
    expect(response.status).toBeLessThan(300);
    onAcknowledged();
  }
}

test('after a kill, each acknowledged or retried write is stored once and counted', async ({
  startServer,
  fixture: { alice, voters },
}) => {
  const server = await startServer();
  const question = await postQuestionTo(alice, voters);
  const hotAnswer = await postAnswer(alice, question);
  let acknowledgedCount = 0;
  const countWrite = () => ++acknowledgedCount === WRITES_BEFORE_KILL && server.stop('SIGKILL');

  const writesByVoter = await Promise.all(
    voters.map(voter => writeUntilFailure(voter, hotAnswer, countWrite)),
  );
  await startServer();
  // Like the app's queue, each client repeats only its unacknowledged write, with the same id.
  await Promise.all(
    voters.map((voter, index) => voter.sendRequest(...writesByVoter[index].at(-1))),
  );

  const answers = await listAll(alice, `/questions/${question.id}/answers`, { limit: 100 });
  const comments = await listAll(alice, `/answers/${hotAnswer.id}/comments`, { limit: 100 });
  const sentIds = writesByVoter.flat().flatMap(([, , body]) => body.id ?? []);
  const lastVotes = writesByVoter.map(
    writes => writes.findLast(([method]) => method === 'PUT')?.[2].value,
  );
  expect(getIds([...answers, ...comments]).sort()).toEqual([hotAnswer.id, ...sentIds].sort());
  expect((await alice.get(`/questions/${question.id}`)).body.answerCount).toBe(answers.length);
  expect(answers.find(answer => answer.id === hotAnswer.id)).toMatchObject({
    commentCount: comments.length,
    upCount: lastVotes.filter(value => value === 1).length,
    downCount: lastVotes.filter(value => value === -1).length,
  });
});

test('a job that a kill interrupted runs again', async ({
  startServer,
  database,
  mailbox,
  fixture: { alice, bob },
}) => {
  const server = await startServer();
  const { result, unblock } = await blockWrite(database, 'notifications', () =>
    postQuestion(alice),
  );
  await result;
  await server.stop('SIGKILL');
  await unblock();

  await expireJobLocks(database);
  await startServer();

  await expect.poll(() => mailbox.mails.map(mail => mail.to)).toContain(bob.email);
  expect(await listAll(bob, '/notifications')).toMatchObject([{ type: 'invite' }]);
});
