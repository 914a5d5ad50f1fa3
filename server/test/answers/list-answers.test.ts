import { ANSWER_COMPARATORS, ANSWER_SORTS } from '@upwell/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { castVote, getIds, listAll, postQuestion } from '../support/content.js';
import { test } from '../support/standard-test.js';

const SEED = 20270108;

/** Inserts directly, because the API cannot give answers equal times. */
async function createQuestionWithAnswers(server, asker, answerFields) {
  const question = await postQuestion(asker);
  await server.dataSource.sql`
    INSERT INTO answers (id, org_id, question_id, author_id, text, search_text, up_count, down_count, created_at)
    SELECT gen_random_uuid(), ${asker.orgId}, ${question.id}, ${asker.id}, 'Answer', 'answer', up, down,
      timestamptz '2027-01-01Z' + offset_ms * interval '1 ms'
    FROM json_to_recordset(${JSON.stringify(answerFields)}) AS fields (up int, down int, offset_ms int)`;
  return `/questions/${question.id}/answers`;
}

const createTiedAnswers = count => Array(count).fill({ up: 0, down: 0, offset_ms: 0 });

test.for(ANSWER_SORTS)(
  'PostgreSQL and the shared comparator agree on the %s order',
  async (sort, { server, alice }) => {
    const answerFields = fc.array(
      fc.record({ up: fc.nat(2), down: fc.nat(2), offset_ms: fc.nat(2) }),
      { maxLength: 30, size: 'max' },
    );

    await fc.assert(
      fc.asyncProperty(answerFields, async fields => {
        const path = await createQuestionWithAnswers(server, alice, fields);

        const answers = await listAll(alice, path, { sort, limit: 7 });

        expect(answers).toHaveLength(fields.length);
        expect(answers).toEqual(answers.toSorted(ANSWER_COMPARATORS[sort]));
      }),
      { seed: SEED, numRuns: 15 },
    );
  },
);

test.for(ANSWER_SORTS)(
  '45 tied answers appear once each in the %s order',
  async (sort, { server, alice }) => {
    const path = await createQuestionWithAnswers(server, alice, createTiedAnswers(45));

    const ids = getIds(await listAll(alice, path, { sort }));

    expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
  },
);

test('answers that cross the cursor in both directions appear once each', async ({
  server,
  alice,
  bob,
}) => {
  const path = await createQuestionWithAnswers(server, alice, createTiedAnswers(45));
  const initial = await listAll(alice, path);

  const paged = await listAll(alice, path, {}, async () => {
    await castVote(bob, initial[19], -1);
    await castVote(bob, initial[29], 1);
  });

  expect(getIds(paged)).toEqual(getIds(initial));
  expect(paged[29].score).toBe(1);
});

test('paging during concurrent random voting yields every answer once', async ({
  server,
  organization,
  alice,
}) => {
  const path = await createQuestionWithAnswers(server, alice, createTiedAnswers(30));
  const answers = await listAll(alice, path);
  const voters = await organization.addMembers(6);
  const voteSequence = fc.array(fc.tuple(fc.constantFrom(...answers), fc.constantFrom(1, -1, 0)), {
    minLength: 12,
    maxLength: 12,
  });

  await fc.assert(
    fc.asyncProperty(fc.tuple(...voters.map(() => voteSequence)), async sequences => {
      const voting = sequences.map(async (sequence, index) => {
        for (const [answer, value] of sequence) await castVote(voters[index], answer, value);
      });

      const [paged] = await Promise.all([listAll(alice, path, { limit: 3 }), ...voting]);

      expect(getIds(paged).sort()).toEqual(getIds(answers).sort());
    }),
    { seed: SEED, numRuns: 10, endOnFailure: true },
  );
});

test.for([
  ['expired', { snapshotTime: 0 }],
  ['holds an inverted snapshot', { snapshot: '9:3:' }],
  ['holds unordered transaction ids', { snapshot: '3:9:7,5' }],
])('a Popular cursor that %s is a field error', async ([, fields], { server, alice }) => {
  const path = await createQuestionWithAnswers(server, alice, createTiedAnswers(2));
  const { nextCursor } = (await alice.get(path, { limit: 1 })).body;
  const altered = { ...JSON.parse(Buffer.from(nextCursor, 'base64url')), ...fields };

  const response = await alice.get(path, {
    cursor: Buffer.from(JSON.stringify(altered)).toString('base64url'),
  });

  expect(response).toMatchObject({ status: 400, body: { fields: { cursor: expect.any(String) } } });
});
