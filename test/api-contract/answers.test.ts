import { answerSchema, commentSchema } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { castVote, postAnswer, postComment, postQuestion } from '../../app/test/support/fixture';
import { describeContract } from './backends';

const getIds = page => page.items.map(item => item.id);

describeContract(memberTest => {
  const test = memberTest
    .extend('question', ({ alice }) => postQuestion(alice))
    .extend('answer', ({ bob, question }) => postAnswer(bob, question));

  test('an edit is trimmed, marked, and keeps the votes', async ({ alice, bob, answer }) => {
    await castVote(alice, answer);
    expect(
      answerSchema.parse(await bob.updateAnswer(answer.id, { text: ' Edited ' })),
    ).toMatchObject({
      text: 'Edited',
      authorLabel: 'Bob Baker',
      isMine: true,
      score: 1,
      editedAt: expect.any(String),
      revision: answer.revision + 1,
    });
  });

  test('a vote sets an absolute value', async ({ alice, answer }) => {
    const results = [];
    for (const value of [1, 1, -1, 0]) results.push(await castVote(alice, answer, value));
    expect(results).toMatchObject([
      { score: 1, upCount: 1, myVote: 1, voteRevision: 1 },
      { score: 1, upCount: 1, myVote: 1, voteRevision: 1 },
      { score: -1, downCount: 1, myVote: -1, voteRevision: 2 },
      { score: 0, downCount: 0, myVote: 0, voteRevision: 3 },
    ]);
  });

  test.for([
    ['own_answer', ({ bob, answer }) => castVote(bob, answer)],
    ['not_author', ({ alice, answer }) => alice.deleteAnswer(answer.id)],
    ['no_access', ({ alice }) => alice.getAnswer(randomUUID())],
    ['id_taken', ({ bob, answer }) => bob.createAnswer({ ...answer, text: 'Other text' })],
    ['gone', ({ bob, answer }) => bob.deleteAnswer(answer.id).then(() => postComment(bob, answer))],
    [
      'question_closed',
      ({ alice, answer }) =>
        alice.closeQuestion(answer.questionId).then(() => castVote(alice, answer)),
    ],
  ])('refuses with %s', async ([code, sendRequest], { alice, bob, answer }) => {
    await expect(sendRequest({ alice, bob, answer })).rejects.toMatchObject({ code });
  });

  test('a repeated answer or comment is returned even after closing', async ({
    alice,
    bob,
    answer,
  }) => {
    const comment = await postComment(bob, answer);
    await alice.closeQuestion(answer.questionId);
    expect(await bob.createAnswer(answer)).toMatchObject({ id: answer.id, commentCount: 1 });
    expect(await bob.createComment(answer.id, comment)).toEqual(commentSchema.parse(comment));
  });

  test('Popular sorts by score, and Newest by time', async ({ alice, bob, question, answer }) => {
    const newerAnswer = await postAnswer(bob, question);
    await castVote(alice, answer);
    expect(getIds(await alice.listAnswers(question.id, { sort: 'popular' }))).toEqual([
      answer.id,
      newerAnswer.id,
    ]);
    expect(getIds(await alice.listAnswers(question.id, { sort: 'newest' }))).toEqual([
      newerAnswer.id,
      answer.id,
    ]);
  });

  test('an answer that rises past the cursor is on the next page, with its new score', async ({
    alice,
    bob,
    question,
    answer,
  }) => {
    await postAnswer(bob, question);
    const { nextCursor: cursor } = await alice.listAnswers(question.id, { limit: 1 });
    await castVote(alice, answer);
    expect(await alice.listAnswers(question.id, { cursor })).toMatchObject({
      items: [{ id: answer.id, score: 1 }],
      nextCursor: null,
    });
  });

  test('search and the filters select answers', async ({ alice, bob, question, answer }) => {
    const unvotedAnswer = await postAnswer(bob, question, 'A better café');
    const ownAnswer = await postAnswer(alice, question);
    await castVote(alice, answer);
    expect(getIds(await alice.listAnswers(question.id, { filter: 'mine' }))).toEqual([
      ownAnswer.id,
    ]);
    expect(getIds(await alice.listAnswers(question.id, { filter: 'unvoted' }))).toEqual([
      unvotedAnswer.id,
    ]);
    expect(getIds(await alice.listAnswers(question.id, { q: 'CAFE' }))).toEqual([unvotedAnswer.id]);
  });

  test('a similar answer is found', async ({ alice, question, answer }) => {
    expect(
      getIds(await alice.findSimilarAnswers(question.id, { text: 'Always send an agenda first' })),
    ).toEqual([answer.id]);
  });

  test('Quick vote returns answers by others, without counts', async ({
    alice,
    question,
    answer,
  }) => {
    await postAnswer(alice, question);
    const batch = await alice.getQuickVoteBatch(question.id);
    expect(getIds(batch)).toEqual([answer.id]);
    expect(batch.items[0]).not.toHaveProperty('score');
  });

  test('a skipped answer is not returned again until the skip is undone', async ({
    alice,
    question,
    answer,
  }) => {
    await alice.setVote(answer.id, { value: 0, verdict: 'record' });
    expect(await alice.getQuickVoteCount(question.id)).toEqual({ count: 0 });
    await alice.setVote(answer.id, { value: 0, verdict: 'retract' });
    expect(await alice.getQuickVoteCount(question.id)).toEqual({ count: 1 });
  });

  test('comments are paged oldest first, without deleted ones', async ({ alice, answer }) => {
    const ids = [];
    for (let count = 0; count < 3; count++) ids.push((await postComment(alice, answer)).id);
    await alice.deleteComment(ids[1]);
    const firstPage = await alice.listComments(answer.id, { limit: 1 });
    const secondPage = await alice.listComments(answer.id, { cursor: firstPage.nextCursor });
    expect([firstPage, secondPage].map(getIds)).toEqual([[ids[0]], [ids[2]]]);
  });
});
