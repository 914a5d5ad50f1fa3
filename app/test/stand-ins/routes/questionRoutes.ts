import {
  ApiError,
  createQuestionSchema,
  FIRST_TERMS_VERSION,
  isAnonymityLocked,
  isAudienceLocked,
  questionListQuerySchema,
  similarQuestionsRequestSchema,
  updateQuestionSchema,
} from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { assertAuthor, assertOpen, assertSameContent } from '../fakeDatabase';
import {
  createPage,
  isSimilarText,
  matchesSearch,
  parseRequest,
  toQuestion,
} from '../fakeResponses';
import { expandAudience } from './directoryRoutes';
import { notifyMembers } from './notificationRoutes';

function parseClosingDate(closesAt) {
  if (!closesAt) return null;
  if (new Date(closesAt) <= new Date())
    throw ApiError.forFields({ closesAt: { code: 'past_date' } });
  return new Date(closesAt).toISOString();
}

export function createQuestionRoutes(server, viewerId) {
  const { database, emitToMembers } = server;
  const toResponse = question => toQuestion(database, viewerId, question);

  const listNewestFirst = () =>
    [...database.questions.values()]
      .filter(row => database.canRead(viewerId, row))
      .map(toResponse)
      .reverse();

  function findOwnQuestion(questionId) {
    const question = database.findQuestion(viewerId, questionId);
    assertAuthor(viewerId, question);
    return question;
  }

  function parseAudience(request) {
    const audience = expandAudience(database, request);
    if (audience.audience === 'selected' && audience.inviteeIds.every(id => id === viewerId)) {
      throw ApiError.forFields({ inviteeIds: { code: 'empty_audience' } });
    }
    return audience;
  }

  function inviteMembers(question, memberIds) {
    notifyMembers(server, viewerId, memberIds, { type: 'invite', questionId: question.id });
  }

  function announceUpdate(question, previousReaderIds) {
    const readerIds = database.getReaderIds(question);
    emitToMembers(
      previousReaderIds.filter(id => !readerIds.includes(id)),
      'question:revoked',
      () => ({ questionId: question.id }),
    );
    emitToMembers(readerIds, 'question:update', memberId => {
      const { lastVisitedAt, newAnswerCount, ...fields } = toQuestion(database, memberId, question);
      return fields;
    });
    inviteMembers(
      question,
      readerIds.filter(id => !previousReaderIds.includes(id)),
    );
  }

  return {
    listQuestions(query = {}) {
      const { tab, q } = parseRequest(questionListQuerySchema, query);
      const matches = listNewestFirst().filter(item =>
        matchesSearch(`${item.title} ${item.details}`, q),
      );
      const open = matches.filter(item => item.status === 'open');
      const closed = matches
        .filter(item => item.status === 'closed')
        .sort((first, second) => second.closedAt.localeCompare(first.closedAt));
      const tabs = {
        invited: open.filter(item => !item.isMine),
        mine: [...open, ...closed].filter(item => item.isMine),
        closed,
      };
      return createPage(tabs[tab], query, item => item);
    },

    getQuestion: questionId => toResponse(database.findQuestion(viewerId, questionId)),

    createQuestion(request) {
      const {
        id = randomUUID(),
        title,
        details = '',
        anonymous,
        ...fields
      } = parseRequest(createQuestionSchema, request);
      const content = { authorId: viewerId, title, details, anonymous };
      if (database.questions.has(id)) {
        assertSameContent(database.questions.get(id), { ...content, audience: fields.audience });
        return toResponse(database.findQuestion(viewerId, id));
      }
      const question = {
        id,
        ...content,
        ...parseAudience(fields),
        status: 'open',
        closesAt: parseClosingDate(fields.closesAt),
        createdAt: database.createTimestamp(),
        editedAt: null,
        revision: 0,
        answerCountRevision: 0,
        termsVersion: FIRST_TERMS_VERSION,
        visits: new Map([[viewerId, database.createTimestamp()]]),
      };
      database.questions.set(id, question);
      const readerIds = database.getReaderIds(question);
      emitToMembers(readerIds, 'question:new', memberId =>
        toQuestion(database, memberId, question),
      );
      inviteMembers(question, readerIds);
      return toResponse(question);
    },

    updateQuestion(questionId, request) {
      const changes = parseRequest(updateQuestionSchema, request);
      const question = findOwnQuestion(questionId);
      assertOpen(question);
      const {
        title = question.title,
        details = question.details,
        anonymous = question.anonymous,
        closesAt = question.closesAt,
        ...audienceChanges
      } = changes;
      const hasSelection = changes.inviteeIds || changes.groupIds || changes.excludedIds;
      const keepsAudience =
        !hasSelection && (changes.audience ?? question.audience) === question.audience;
      const audience = keepsAudience
        ? question
        : parseAudience({ audience: question.audience, ...audienceChanges });

      const changesAnonymity = anonymous !== question.anonymous;
      const changesAudience = audience.inviteeIds.join() !== question.inviteeIds.join();
      if (
        (changesAnonymity && isAnonymityLocked(question)) ||
        (changesAudience && isAudienceLocked(question))
      ) {
        throw new ApiError('anonymity_locked');
      }
      const previousReaderIds = database.getReaderIds(question);
      Object.assign(question, audience, {
        title,
        details,
        anonymous,
        closesAt: parseClosingDate(closesAt),
        editedAt: database.createTimestamp(),
      });
      question.revision += 1;
      if (changesAnonymity || (anonymous && changesAudience)) question.termsVersion += 1;
      announceUpdate(question, previousReaderIds);
      return toResponse(question);
    },

    closeQuestion(questionId) {
      const question = findOwnQuestion(questionId);
      if (question.status === 'closed') return toResponse(question);
      const closing = { closedAt: database.createTimestamp(), revision: question.revision + 1 };
      Object.assign(question, closing, { status: 'closed' });
      const readerIds = database.getReaderIds(question);
      emitToMembers(readerIds, 'question:closed', () => ({ questionId, ...closing }));
      notifyMembers(server, viewerId, readerIds, { type: 'closed', questionId });
      return toResponse(question);
    },

    deleteQuestion(questionId) {
      const question = findOwnQuestion(questionId);
      const previousReaderIds = database.getReaderIds(question);
      question.isDeleted = true;
      announceUpdate(question, previousReaderIds);
    },

    visitQuestion(questionId) {
      const lastVisitedAt = database.createTimestamp();
      database.findQuestion(viewerId, questionId).visits.set(viewerId, lastVisitedAt);
      return { lastVisitedAt };
    },

    findSimilarQuestions(request) {
      const { title } = parseRequest(similarQuestionsRequestSchema, request);
      const matches = listNewestFirst().filter(
        item => item.status === 'open' && isSimilarText(item.title, title),
      );
      return { items: matches.slice(0, 3).map(item => ({ id: item.id, title: item.title })) };
    },
  };
}
