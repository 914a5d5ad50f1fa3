import type { NotificationType } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';

/** Votes within this time of a vote notification raise its count, and create no new one. */
export const VOTE_NOTIFICATION_WINDOW = sql`interval '1 hour'`;

export interface CreatedNotification {
  id: string;
  recipientId: string;
}

interface NotificationInsert {
  type: NotificationType;
  /** Selects `org_id`, `question_id` and `recipient_id`. */
  recipients: Sql;
  /** The member whose action is reported. They are never notified, and never stored. */
  actorId: string | Sql | null;
  now: Date | Sql;
  answerId?: string | Sql;
  commentId?: string;
}

/** The one statement that creates notifications. It returns `CreatedNotification` rows. */
export function buildNotificationInsert({
  type,
  recipients,
  actorId,
  now,
  answerId,
  commentId,
}: NotificationInsert): Sql {
  return sql`
    INSERT INTO notifications (org_id, question_id, recipient_id, type, answer_id, comment_id, created_at)
    SELECT org_id, question_id, recipient_id, ${type}, ${answerId}, ${commentId}, ${now}
    FROM (${recipients}) recipient WHERE recipient_id IS DISTINCT FROM ${actorId}
    ON CONFLICT DO NOTHING
    RETURNING id, recipient_id AS "recipientId"`;
}
