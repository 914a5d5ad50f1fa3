import * as z from 'zod/mini';
import { idSchema } from './fields.js';
import { MAX_PAGE_SIZE } from './limits.js';
import { createPageSchema } from './paging.js';

const notificationSchema = z.object({
  id: z.string(),
  type: z.enum(['invite', 'vote', 'comment', 'closed']),
  questionId: z.string(),
  answerId: z.nullable(z.string()),
  /** The number of votes in a `vote` notification, otherwise 1. */
  count: z.number(),
  read: z.boolean(),
  createdAt: z.string(),
  questionTitle: z.string(),
  /** In English. The app builds its own text from `type`, `count` and `questionTitle`. */
  text: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationType = Notification['type'];

/** Up to `MAX_UNREAD_COUNT`. */
export const unreadCountSchema = z.object({ unreadCount: z.number() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const notificationPageSchema = z.extend(
  createPageSchema(notificationSchema),
  unreadCountSchema.shape,
);
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** Without `ids`, marks every notification read. */
export const markReadSchema = z.object({
  ids: z.optional(z.array(idSchema).check(z.maxLength(MAX_PAGE_SIZE))),
});
export type MarkReadRequest = z.infer<typeof markReadSchema>;
