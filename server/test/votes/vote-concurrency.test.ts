import { applyVote } from '@upwell/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { castVote, closeQuestion, listAll, postAnswer, postQuestion } from '../support/content.js';
import { test } from '../support/standard-test.js';

const NO_VOTES = { score: 0, upCount: 0, downCount: 0 };

const sumVotes = values => values.reduce((counts, value) => applyVote(counts, 0, value), NO_VOTES);

async function readStoredValues(server, answer) {
  const votes = await server.dataSource.sql`SELECT value FROM votes WHERE answer_id = ${answer.id}`;
  return votes.map(vote => vote.value);
}

async function countLockWaiters(server) {
  const sessions = await server.dataSource.sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return sessions.length;
}

test('a removal that waits behind the same member’s vote removes it', async ({
  server,
  alice,
  bob,
}) => {
  const answer = await postAnswer(alice, await postQuestion(alice));
  const requests = [];

  await server.dataSource.transaction(async manager => {
    await manager.sql`SELECT FROM answers WHERE id = ${answer.id} FOR UPDATE`;
    for (const value of [1, 0]) {
      requests.push(castVote(bob, answer, value));
      await expect.poll(() => countLockWaiters(server)).toBe(requests.length);
    }
  });
  await Promise.all(requests);

  expect(await readStoredValues(server, answer)).toEqual([]);
});

test('nine concurrent votes by one member leave one row that the counts match', async ({
  server,
  alice,
  bob,
}) => {
  const answer = await postAnswer(bob, await postQuestion(alice));

  await Promise.all([1, 1, 1, 1, -1, 1, 1, 1, 1].map(value => castVote(alice, answer, value)));

  const storedValues = await readStoredValues(server, answer);
  expect(storedValues).toHaveLength(1);
  expect((await alice.get(`/answers/${answer.id}`)).body).toMatchObject(sumVotes(storedValues));
});

test('counts and rank match after each of 20 rounds of 32 concurrent votes', async ({
  organization,
  alice,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(alice, question);
  await postAnswer(alice, question, 'An answer without votes');
  const voters = await organization.addMembers(32);
  const rounds = fc.sample(fc.array(fc.constantFrom(1, -1, 0), { minLength: 32, maxLength: 32 }), {
    seed: 1,
    numRuns: 20,
  });

  for (const values of rounds) {
    await Promise.all(voters.map((voter, index) => castVote(voter, answer, values[index])));

    const expectedCounts = sumVotes(values);
    const ranking = await listAll(alice, `/questions/${question.id}/answers`);
    expect(ranking[expectedCounts.score < 0 ? 1 : 0]).toMatchObject({
      id: answer.id,
      ...expectedCounts,
    });
  }
});

test('Close succeeds under continuous voting, and no vote is stored after it', async ({
  organization,
  alice,
}) => {
  const voters = await organization.addMembers(16);
  for (let trial = 0; trial < 8; trial++) {
    const question = await postQuestion(alice);
    const answer = await postAnswer(alice, question);
    const voteUntilRefused = async voter => {
      let value = 1;
      while ((await voter.put(`/answers/${answer.id}/vote`, { value })).status === 200) value *= -1;
    };
    const voting = voters.map(voteUntilRefused);

    await closeQuestion(alice, question);
    const atClose = await alice.get(`/answers/${answer.id}`);
    await Promise.all(voting);

    expect((await alice.get(`/answers/${answer.id}`)).body).toEqual(atClose.body);
  }
});

test('a vote that waits for the lock of a closing transaction is refused', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  const answer = await postAnswer(alice, question);
  await server.waitForJobs();
  let closing, voting;

  await server.dataSource.transaction(async manager => {
    await manager.sql`SELECT pg_advisory_xact_lock_shared(uuid_hash_extended(${question.id}, 0))`;
    closing = closeQuestion(alice, question);
    await expect.poll(() => countLockWaiters(server)).toBe(1);
    voting = bob.put(`/answers/${answer.id}/vote`, { value: 1 });
    await expect.poll(() => countLockWaiters(server)).toBe(2);
    await manager.sql`UPDATE questions SET revision = revision + 1 WHERE id = ${question.id}`;
  });
  await closing;

  expect((await voting).body.code).toBe('question_closed');
});

test('random concurrent votes, deletions and a close agree with a sequential model', async ({
  server,
  organization,
  alice,
}) => {
  const voters = await organization.addMembers(6);
  const answerIndex = fc.nat(2);
  const voteSequence = fc.array(fc.tuple(answerIndex, fc.constantFrom(1, -1, 0)), { minLength: 5 });
  const askerSequence = fc.array(
    fc.tuple(fc.constantFrom('comment', 'comment', 'delete', 'close'), answerIndex),
    { maxLength: 4 },
  );

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(...voters.map(() => voteSequence)),
      askerSequence,
      async (voteSequences, askerActions) => {
        const question = await postQuestion(alice);
        const answers = await Promise.all([0, 1, 2].map(() => postAnswer(alice, question)));
        const acknowledgedValues = answers.map(() => voters.map(() => 0));
        const statuses = [];

        const runVoter = async (sequence, voterIndex) => {
          for (const [index, value] of sequence) {
            const { status } = await voters[voterIndex].put(`/answers/${answers[index].id}/vote`, {
              value,
            });
            statuses.push(status);
            if (status === 200) acknowledgedValues[index][voterIndex] = value;
          }
        };
        const askerRequests = {
          comment: answer => alice.post(`/answers/${answer.id}/comments`, { text: 'Noted' }),
          delete: answer => alice.delete(`/answers/${answer.id}`),
          close: () => alice.post(`/questions/${question.id}/close`),
        };
        const runAsker = async () => {
          for (const [action, index] of askerActions)
            statuses.push((await askerRequests[action](answers[index])).status);
        };
        await Promise.all([...voteSequences.map(runVoter), runAsker()]);

        expect(statuses.filter(status => status >= 500)).toEqual([]);
        for (const answer of await listAll(alice, `/questions/${question.id}/answers`)) {
          const expectedCounts = sumVotes(
            acknowledgedValues[answers.findIndex(({ id }) => id === answer.id)],
          );
          expect(answer).toMatchObject(expectedCounts);
          expect(sumVotes(await readStoredValues(server, answer))).toEqual(expectedCounts);
        }
      },
    ),
    { seed: 20270108, numRuns: 15, endOnFailure: true },
  );
});
