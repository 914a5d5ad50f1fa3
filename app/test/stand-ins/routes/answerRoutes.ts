import {
  ANSWER_COMPARATORS,
  answerListQuerySchema,
  answerTextSchema,
  ApiError,
  createAnswerSchema,
  FIRST_TERMS_VERSION,
} from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { assertAuthor, assertOpen, assertSameContent } from '../fakeDatabase';
import {
  createPage,
  isSimilarText,
  matchesSearch,
  parseRequest,
  toAnswer,
  toSharedAnswer,
} from '../fakeResponses';
import { removeNotifications } from './notificationRoutes';

const FILTERS = {
  mine: answer => answer.isMine,
  unvoted: answer => !answer.isMine && answer.myVote === 0,
};

export function announceAnswerUpdate({ database, emitToRoom }, answer) {
  answer.revision += 1;
  emitToRoom(answer.questionId, 'answer:update', () => toSharedAnswer(database, answer));
}

export function createAnswerRoutes(server, viewerId) {
  const { database, emitToRoom } = server;
  const toResponse = answer => toAnswer(database, viewerId, answer);

  function listResponses(questionId) {
    return database.listAnswers(database.findQuestion(viewerId, questionId).id).map(toResponse);
  }

  function updateAnswerCount(question) {
    question.answerCountRevision += 1;
    return {
      answerCount: database.listAnswers(question.id).length,
      answerCountRevision: question.answerCountRevision,
    };
  }

  return {
    listAnswers(questionId, query = {}) {
      const { sort, q, filter } = parseRequest(answerListQuerySchema, query);
      const matches = listResponses(questionId).filter(
        answer => (!q || matchesSearch(answer.text, q)) && (!filter || FILTERS[filter](answer)),
      );
      return createPage(matches.sort(ANSWER_COMPARATORS[sort]), query, item => item);
    },

    getAnswer: answerId => toResponse(database.findAnswer(viewerId, answerId).answer),

    createAnswer(request) {
      const {
        id = randomUUID(),
        questionId,
        text,
        termsVersion = FIRST_TERMS_VERSION,
      } = parseRequest(createAnswerSchema, request);
      const question = database.findQuestion(viewerId, questionId);
      const content = { questionId, authorId: viewerId, text };
      if (database.answers.has(id)) {
        assertSameContent(database.answers.get(id), content);
        return toResponse(database.findAnswer(viewerId, id).answer);
      }
      assertOpen(question);
      if (termsVersion !== question.termsVersion) throw new ApiError('terms_changed');

      const answer = {
        id,
        ...content,
        createdAt: database.createTimestamp(),
        editedAt: null,
        revision: 0,
        voteRevision: 0,
        votes: new Map(),
        verdictMemberIds: new Set(),
      };
      database.answers.set(id, answer);
      const count = updateAnswerCount(question);
      emitToRoom(questionId, 'answer:new', memberId => ({
        ...toAnswer(database, memberId, answer),
        ...count,
      }));
      return toResponse(answer);
    },

    updateAnswer(answerId, request) {
      const { text } = parseRequest(answerTextSchema, request);
      const { question, answer } = database.findAnswer(viewerId, answerId);
      assertAuthor(viewerId, answer);
      assertOpen(question);
      Object.assign(answer, { text, editedAt: database.createTimestamp() });
      announceAnswerUpdate(server, answer);
      return toResponse(answer);
    },

    deleteAnswer(answerId) {
      const { question, answer } = database.findAnswer(viewerId, answerId);
      assertAuthor(viewerId, answer);
      answer.isDeleted = true;
      const count = updateAnswerCount(question);
      emitToRoom(question.id, 'answer:deleted', () => ({
        id: answerId,
        questionId: question.id,
        ...count,
      }));
      removeNotifications(server, row => row.answerId === answerId);
    },

    findSimilarAnswers(questionId, request) {
      const { text } = parseRequest(answerTextSchema, request);
      return {
        items: listResponses(questionId)
          .filter(answer => isSimilarText(answer.text, text))
          .slice(0, 3),
      };
    },
  };
}
