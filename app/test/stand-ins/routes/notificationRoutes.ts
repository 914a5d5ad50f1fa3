import { markReadSchema, MAX_UNREAD_COUNT } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { createPage, parseRequest } from '../fakeResponses';

function toNotification(database, { recipientId, commentId, voterIds, ...fields }) {
  const questionTitle = database.questions.get(fields.questionId).title;
  return {
    ...fields,
    count: voterIds?.size ?? 1,
    questionTitle,
    text: `${fields.type}: ${questionTitle}`,
  };
}

export function notifyMembers({ database, emitToMembers }, actorId, recipientIds, fields) {
  for (const recipientId of recipientIds.filter(id => id !== actorId)) {
    const notification = {
      id: randomUUID(),
      recipientId,
      answerId: null,
      read: false,
      createdAt: database.createTimestamp(),
      ...fields,
    };
    database.notifications.unshift(notification);
    emitToMembers([recipientId], 'notification:new', () => toNotification(database, notification));
  }
}

/** All votes on an answer share one notification: the fake has no hourly window. */
export function notifyOfVote(server, voterId, answer) {
  const { database, emitToMembers } = server;
  const batch = database.notifications.find(
    row => row.type === 'vote' && row.answerId === answer.id,
  );
  if (!batch) {
    const fields = { type: 'vote', questionId: answer.questionId, answerId: answer.id };
    notifyMembers(server, voterId, [answer.authorId], { ...fields, voterIds: new Set([voterId]) });
  } else if (!batch.voterIds.has(voterId)) {
    batch.voterIds.add(voterId);
    emitToMembers([answer.authorId], 'notification:update', () => toNotification(database, batch));
  }
}

export function removeNotifications({ database, emitToMembers }, isRemoved) {
  const recipientIds = new Set(
    database.notifications.filter(isRemoved).map(row => row.recipientId),
  );
  database.notifications = database.notifications.filter(row => !isRemoved(row));
  emitToMembers([...recipientIds], 'notification:stale', () => ({}));
}

export function createNotificationRoutes({ database, emitToMembers }, viewerId) {
  const listRows = () =>
    database.notifications.filter(
      row =>
        row.recipientId === viewerId &&
        database.canRead(viewerId, database.questions.get(row.questionId)),
    );
  const countUnread = () => Math.min(listRows().filter(row => !row.read).length, MAX_UNREAD_COUNT);

  return {
    listNotifications: (page = {}) => ({
      ...createPage(listRows(), page, row => toNotification(database, row)),
      unreadCount: countUnread(),
    }),

    markNotificationsRead(request = {}) {
      const { ids } = parseRequest(markReadSchema, request);
      for (const row of listRows()) row.read ||= !ids || ids.includes(row.id);
      emitToMembers([viewerId], 'notification:stale', () => ({}));
      return { unreadCount: countUnread() };
    },
  };
}
