import { commentTextSchema, createCommentSchema } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { assertAuthor, assertOpen, assertSameContent } from '../fakeDatabase';
import { createPage, parseRequest, toComment } from '../fakeResponses';
import { announceAnswerUpdate } from './answerRoutes';
import { notifyMembers, removeNotifications } from './notificationRoutes';

export function createCommentRoutes(server, viewerId) {
  const { database, emitToRoom } = server;
  const toResponse = comment => toComment(database, viewerId, comment);

  return {
    listComments(answerId, page = {}) {
      const { answer } = database.findAnswer(viewerId, answerId);
      return createPage(database.listComments(answer.id), page, toResponse);
    },

    createComment(answerId, request) {
      const { id = randomUUID(), text } = parseRequest(createCommentSchema, request);
      const { question, answer } = database.findAnswer(viewerId, answerId);
      const questionId = question.id;
      const content = { questionId, answerId, authorId: viewerId, text };
      if (database.comments.has(id)) {
        assertSameContent(database.comments.get(id), content);
        return toResponse(database.findComment(viewerId, id).comment);
      }
      assertOpen(question);

      const comment = {
        id,
        ...content,
        createdAt: database.createTimestamp(),
        editedAt: null,
        revision: 0,
      };
      database.comments.set(id, comment);
      emitToRoom(questionId, 'comment:new', memberId => toComment(database, memberId, comment));
      announceAnswerUpdate(server, answer);
      notifyMembers(server, viewerId, [answer.authorId], {
        type: 'comment',
        questionId,
        answerId,
        commentId: id,
      });
      return toResponse(comment);
    },

    updateComment(commentId, request) {
      const { text } = parseRequest(commentTextSchema, request);
      const { question, comment } = database.findComment(viewerId, commentId);
      assertAuthor(viewerId, comment);
      assertOpen(question);
      Object.assign(comment, {
        text,
        editedAt: database.createTimestamp(),
        revision: comment.revision + 1,
      });
      const { isMine, ...sharedFields } = toResponse(comment);
      emitToRoom(question.id, 'comment:update', () => sharedFields);
      return toResponse(comment);
    },

    deleteComment(commentId) {
      const { question, answer, comment } = database.findComment(viewerId, commentId);
      assertAuthor(viewerId, comment);
      comment.isDeleted = true;
      emitToRoom(question.id, 'comment:deleted', () => ({
        id: commentId,
        answerId: answer.id,
        questionId: question.id,
      }));
      announceAnswerUpdate(server, answer);
      removeNotifications(server, row => row.commentId === commentId);
    },
  };
}
