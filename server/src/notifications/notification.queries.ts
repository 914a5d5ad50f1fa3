import {
  isolateText,
  MAX_UNREAD_COUNT,
  type Notification,
  type UnreadCount,
} from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { isVisibleTo } from '../access/question-conditions.js';
import { existsByKey, hideFromPlanner } from '../database/planner.js';
import { queryRow, queryRows } from '../database/query.js';
import { VOTE_NOTIFICATION_WINDOW } from './notification-insert.js';

interface NotificationRow extends Omit<Notification, 'createdAt' | 'text'> {
  recipientId: string;
  createdAt: Date;
}

const RECIPIENT = { id: sql`notification.recipient_id`, orgId: sql`notification.org_id` };

// A notification disappears with its answer or comment, and with access to its question.
const IS_VISIBLE = existsByKey(
  sql`questions question`,
  sql`question.id = notification.question_id AND ${isVisibleTo(RECIPIENT)}
    AND NOT ${existsByKey(sql`answers`, sql`id = notification.answer_id AND status = 'deleted'`)}
    AND NOT ${existsByKey(sql`comments`, sql`id = notification.comment_id AND status = 'deleted'`)}`,
);

// Counted from the standing votes when read, so toggling a vote cannot inflate it.
const VOTE_COUNT = sql`(
  SELECT count(*)::int FROM votes vote
  WHERE notification.type = 'vote' AND vote.answer_id = notification.answer_id
    AND vote.created_at >= notification.created_at
    AND vote.created_at < notification.created_at + ${VOTE_NOTIFICATION_WINDOW}
)`;

/** Newest first. */
export function findNotifications(
  manager: EntityManager,
  condition: Sql,
  limit?: number,
): Promise<NotificationRow[]> {
  return queryRows(
    manager,
    sql`
      SELECT notification.id, notification.type, notification.read,
        notification.recipient_id AS "recipientId", notification.created_at AS "createdAt",
        notification.answer_id AS "answerId", notification.question_id AS "questionId",
        (SELECT title FROM questions WHERE id = notification.question_id) AS "questionTitle",
        greatest(${VOTE_COUNT}, 1) AS count
      FROM notifications notification WHERE ${condition} AND ${IS_VISIBLE}
      ORDER BY notification.created_at DESC, notification.id DESC LIMIT ${hideFromPlanner(limit, 'int')}`,
    { prepared: limit !== undefined },
  );
}

export function countUnread(manager: EntityManager, recipientId: string): Promise<UnreadCount> {
  return queryRow(
    manager,
    sql`
      SELECT count(*)::int AS "unreadCount" FROM (
        SELECT FROM notifications notification
        WHERE notification.recipient_id = ${recipientId} AND NOT notification.read AND ${IS_VISIBLE}
        LIMIT ${hideFromPlanner(MAX_UNREAD_COUNT, 'int')}
      ) unread`,
    { prepared: true },
  );
}

function formatText({ type, count, questionTitle }: NotificationRow): string {
  switch (type) {
    case 'invite':
      return `You are invited to answer: ${isolateText(questionTitle)}`;
    case 'vote':
      return `${count} new ${count === 1 ? 'vote' : 'votes'} on your answer`;
    case 'comment':
      return 'New comment on your answer';
    case 'closed':
      return `Question closed: ${isolateText(questionTitle)}`;
  }
}

export function toNotification(row: NotificationRow): Notification {
  return {
    id: row.id,
    type: row.type,
    questionId: row.questionId,
    answerId: row.answerId,
    count: row.count,
    read: row.read,
    createdAt: row.createdAt.toISOString(),
    questionTitle: row.questionTitle,
    text: formatText(row),
  };
}
