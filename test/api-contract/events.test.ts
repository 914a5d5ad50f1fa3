import { expect } from 'vitest';
import {
  castVote,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '../../app/test/support/fixture';
import { describeContract, recordEvents } from './backends';

const pollPayloads = (log, eventName) => expect.poll(() => log.payloads[eventName]);

describeContract(memberTest => {
  const test = memberTest
    .extend('question', ({ alice }) => postQuestion(alice))
    .extend('answer', ({ bob, question }) => postAnswer(bob, question));

  test('answer:new sets isMine for the author only', async ({ alice, bob, question }) => {
    const [readerLog, authorLog] = await Promise.all([
      recordEvents(alice, question),
      recordEvents(bob, question),
    ]);
    const expectedPayload = {
      ...(await postAnswer(bob, question)),
      answerCount: 1,
      answerCountRevision: 1,
    };
    await pollPayloads(authorLog, 'answer:new').toEqual([expectedPayload]);
    await pollPayloads(readerLog, 'answer:new').toEqual([{ ...expectedPayload, isMine: false }]);
  });

  test('answer:update has no field about the viewer', async ({ alice, bob, question, answer }) => {
    const log = await recordEvents(alice, question);
    const { isMine, myVote, ...sharedFields } = await bob.updateAnswer(answer.id, {
      text: 'Edited',
    });
    await pollPayloads(log, 'answer:update').toEqual([sharedFields]);
  });

  test('answer:deleted has the new answer count', async ({ alice, bob, question, answer }) => {
    const log = await recordEvents(alice, question);
    await bob.deleteAnswer(answer.id);
    await pollPayloads(log, 'answer:deleted').toEqual([
      { id: answer.id, questionId: question.id, answerCount: 0, answerCountRevision: 2 },
    ]);
  });

  test('a vote sends vote:mine to the voter and vote:update to the room', async ({
    alice,
    question,
    answer,
  }) => {
    const log = await recordEvents(alice, question);
    const { myVote, ...score } = await castVote(alice, answer);
    await pollPayloads(log, 'vote:update').toEqual([{ questionId: question.id, answers: [score] }]);
    expect(log.payloads['vote:mine']).toEqual([{ ...score, myVote, questionId: question.id }]);
  });

  test("a comment's life sends three events, and two with its answer's count", async ({
    alice,
    bob,
    question,
    answer,
  }) => {
    const log = await recordEvents(alice, question);
    const comment = await postComment(bob, answer);
    const { isMine, ...editedFields } = await bob.updateComment(comment.id, { text: 'Edited' });
    await bob.deleteComment(comment.id);

    await pollPayloads(log, 'answer:update').toMatchObject([
      { commentCount: 1 },
      { commentCount: 0 },
    ]);
    await pollPayloads(log, 'comment:new').toEqual([{ ...comment, isMine: false }]);
    await pollPayloads(log, 'comment:update').toEqual([editedFields]);
    await pollPayloads(log, 'comment:deleted').toEqual([
      { id: comment.id, answerId: answer.id, questionId: question.id },
    ]);
  });

  test("a question's life reaches an invitee who has not joined it", async ({ alice, bob }) => {
    const log = await recordEvents(bob);
    const { id } = await postQuestionTo(alice, [bob]);
    await pollPayloads(log, 'question:new').toEqual([await bob.getQuestion(id)]);

    await alice.updateQuestion(id, { title: 'An edited title' });
    const { lastVisitedAt, newAnswerCount, ...editedFields } = await bob.getQuestion(id);
    await pollPayloads(log, 'question:update').toEqual([editedFields]);

    const { closedAt, revision } = await alice.closeQuestion(id);
    await pollPayloads(log, 'question:closed').toEqual([{ questionId: id, closedAt, revision }]);

    await alice.deleteQuestion(id);
    await pollPayloads(log, 'question:revoked').toEqual([{ questionId: id }]);
  });

  test('a member who is invited again gets question:update with a higher revision', async ({
    alice,
    bob,
    carol,
  }) => {
    const question = await postQuestionTo(alice, [bob]);
    await alice.updateQuestion(question.id, { inviteeIds: [carol.id] });
    const log = await recordEvents(bob);
    await alice.updateQuestion(question.id, { inviteeIds: [bob.id] });
    await expect
      .poll(() => log.payloads['question:update']?.at(-1).revision)
      .toBe(question.revision + 2);
  });

  test('the first vote sends notification:new, and the second notification:update', async ({
    alice,
    bob,
    carol,
    question,
  }) => {
    const answer = await postAnswer(alice, question);
    const log = await recordEvents(alice);
    await castVote(bob, answer);
    await pollPayloads(log, 'notification:new').toMatchObject([{ type: 'vote', count: 1 }]);
    await castVote(carol, answer);
    await pollPayloads(log, 'notification:update').toMatchObject([{ type: 'vote', count: 2 }]);
  });

  test('marking notifications read sends notification:stale', async ({ alice, bob, answer }) => {
    await postComment(alice, answer);
    const log = await recordEvents(bob);
    await bob.markNotificationsRead({});
    await pollPayloads(log, 'notification:stale').toEqual([{}]);
  });
});
