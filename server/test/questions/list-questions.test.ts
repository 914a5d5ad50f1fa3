import { expect } from 'vitest';
import {
  closeQuestion,
  getIds,
  listAll,
  postAnswer,
  postQuestion,
  postQuestionTo,
} from '../support/content.js';
import { test } from '../support/standard-test.js';

const listIds = async (member, query) =>
  getIds(await listAll(member, '/questions', { limit: 2, ...query }));

test('Invited holds open questions by others that the member may see, newest first', async ({
  alice,
  bob,
  carol,
  outsider,
}) => {
  const first = await postQuestion(alice);
  const second = await postQuestionTo(alice, [bob]);
  const third = await postQuestion(carol);
  await postQuestionTo(alice, [carol]);
  await postQuestion(bob);
  await postQuestion(outsider);
  await closeQuestion(alice, await postQuestion(alice));

  expect(await listIds(bob, { tab: 'invited' })).toEqual(getIds([third, second, first]));
});

test.for([1, 2, 3, 5])(
  'Mine lists open questions before closed ones, %i a page',
  async (limit, { alice, bob }) => {
    const firstOpen = await postQuestion(alice);
    const firstClosed = await closeQuestion(alice, await postQuestion(alice));
    const secondOpen = await postQuestion(alice);
    const secondClosed = await closeQuestion(alice, await postQuestion(alice));
    await postQuestion(bob);

    expect(await listIds(alice, { tab: 'mine', limit })).toEqual(
      getIds([secondOpen, firstOpen, secondClosed, firstClosed]),
    );
  },
);

test('a question moves to Closed when its closing time passes', async ({ server, alice, bob }) => {
  const question = await postQuestion(alice, { closesAt: server.clock.getTimeAfter(60_000) });
  expect(await listIds(bob, { tab: 'closed' })).toEqual([]);

  server.clock.advance(61_000);

  expect(await listIds(bob, { tab: 'closed' })).toEqual([question.id]);
  expect(await listIds(bob, { tab: 'invited' })).toEqual([]);
});

test('a member who joins later sees an organization-wide question', async ({
  organization,
  alice,
}) => {
  const question = await postQuestion(alice);

  expect(await listIds(await organization.addMember('New Joiner'))).toEqual([question.id]);
});

test.for(['CAFE', 'budget', "100%_'", '{{count}} $t(a)', '<img'])(
  'search finds a question by %s',
  async (q, { alice, bob }) => {
    const question = await postQuestion(alice, {
      title: "<img src=x> {{count}} $t(a) 100%_'",
      details: 'The café budget',
    });
    await postQuestion(alice, { title: "100 percent's" });

    expect(await listIds(bob, { q })).toEqual([question.id]);
  },
);

test('newAnswerCount counts answers by others since the last visit', async ({
  server,
  alice,
  bob,
}) => {
  const question = await postQuestion(alice);
  await postAnswer(alice, question);
  const visit = await bob.post(`/questions/${question.id}/visit`);
  server.clock.advance(1);
  await postAnswer(alice, question);
  await postAnswer(bob, question);

  expect(await listAll(bob, '/questions')).toMatchObject([
    { answerCount: 3, newAnswerCount: 1, lastVisitedAt: visit.body.lastVisitedAt },
  ]);
});

test('similar questions are limited to open ones that the member may see', async ({
  alice,
  bob,
  carol,
}) => {
  const title = 'What slows down our releases?';
  const question = await postQuestion(alice, { title });
  await postQuestionTo(alice, [carol], { title });
  await closeQuestion(alice, await postQuestion(alice, { title }));
  await postQuestion(alice, { title: 'What should we serve at our party?' });

  const response = await bob.post('/questions/similar', {
    title: 'Why is the release slowing down?',
  });

  expect(response.body.items).toEqual([{ id: question.id, title }]);
});

// The list looks up to 299 invitations up by id, and reads in index order from 300 on.
test.for([299, 300, 301])(
  'a member with %i invitations sees each of them, and nothing else',
  async (invitationCount, { server, alice, bob, carol }) => {
    await postQuestionTo(alice, [carol]);
    const invitations = await server.dataSource.sql`
      WITH question AS (
        INSERT INTO questions (id, org_id, author_id, anonymous, title, details, search_text,
          audience, request_hash, created_at)
        SELECT gen_random_uuid(), ${alice.orgId}, ${alice.id}, false, 'Title', '', 'title',
          'selected', '', now() - age * interval '1 day'
        FROM generate_series(1, ${invitationCount}) age RETURNING id, org_id
      )
      INSERT INTO question_invitees SELECT id, ${bob.id}, org_id FROM question
      RETURNING question_id AS id`;
    const organizationQuestion = await postQuestion(alice);

    expect(getIds(await listAll(bob, '/questions', { limit: 100 }))).toEqual(
      getIds([organizationQuestion, ...invitations]),
    );
  },
);
