import {
  ApiError,
  isQuestionOpen,
  QUICK_VOTE_BATCH_SIZE,
  voteRequestSchema,
} from '@upwell/contract';
import { assertOpen } from '../fakeDatabase';
import { parseRequest, toScore, toUnscoredAnswer } from '../fakeResponses';
import { notifyOfVote } from './notificationRoutes';

export function createVoteRoutes(server, viewerId) {
  const { database, emitToMembers, emitToRoom } = server;

  /** Returns the oldest answers first, so that tests know the order. */
  function getQuickVoteBatch(questionId) {
    if (!isQuestionOpen(database.findQuestion(viewerId, questionId), new Date()))
      return { items: [] };
    const unrated = database
      .listAnswers(questionId)
      .filter(
        ({ authorId, votes, verdictMemberIds }) =>
          authorId !== viewerId && !votes.has(viewerId) && !verdictMemberIds.has(viewerId),
      );
    return {
      items: unrated
        .slice(0, QUICK_VOTE_BATCH_SIZE)
        .map(answer => toUnscoredAnswer(database, viewerId, answer)),
    };
  }

  return {
    getQuickVoteBatch,

    getQuickVoteCount: questionId => ({ count: getQuickVoteBatch(questionId).items.length }),

    setVote(answerId, request) {
      const { value, verdict } = parseRequest(voteRequestSchema, request);
      const { question, answer } = database.findAnswer(viewerId, answerId);
      assertOpen(question);
      if (answer.authorId === viewerId) throw new ApiError('own_answer');

      if (verdict === 'record') answer.verdictMemberIds.add(viewerId);
      if (verdict === 'retract') answer.verdictMemberIds.delete(viewerId);
      const getResult = () => ({ ...toScore(answer), myVote: value });
      if (value === (answer.votes.get(viewerId) ?? 0)) return getResult();

      if (value === 0) answer.votes.delete(viewerId);
      else answer.votes.set(viewerId, value);
      answer.voteRevision += 1;
      const questionId = question.id;
      emitToMembers([viewerId], 'vote:mine', () => ({ ...getResult(), questionId }));
      emitToRoom(questionId, 'vote:update', () => ({ questionId, answers: [toScore(answer)] }));
      if (value !== 0) notifyOfVote(server, viewerId, answer);
      return getResult();
    },
  };
}
