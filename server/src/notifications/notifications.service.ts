import { Injectable } from '@nestjs/common';
import type { MarkReadRequest, NotificationPage, PageQuery, UnreadCount } from '@upwell/contract';
import sql from 'sql-template-tag';
import { Any, DataSource } from 'typeorm';
import type { ContentViewer } from '../access/viewer.js';
import { NotificationEntity } from '../database/entities/notification.entity.js';
import { buildPage, decodeCursor, timeCursorSchema, toTimeCursor } from '../http/paging.js';
import { NotificationPublisher } from './notification.publisher.js';
import { countUnread, findNotifications, toNotification } from './notification.queries.js';

@Injectable()
export class NotificationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly publisher: NotificationPublisher,
  ) {}

  async listNotifications(
    viewer: ContentViewer,
    { cursor, limit }: PageQuery,
  ): Promise<NotificationPage> {
    const { manager } = this.dataSource;
    const after = decodeCursor(timeCursorSchema, cursor);
    const isAfterCursor = after
      ? sql`(notification.created_at, notification.id) < (${after.time}, ${after.id})`
      : sql`true`;
    const [rows, unreadCount] = await Promise.all([
      findNotifications(
        manager,
        sql`notification.recipient_id = ${viewer.id} AND ${isAfterCursor}`,
        limit + 1,
      ),
      countUnread(manager, viewer.id),
    ]);
    return {
      ...buildPage(rows, { limit, toItem: toNotification, toCursor: toTimeCursor }),
      ...unreadCount,
    };
  }

  async markRead(viewer: ContentViewer, { ids }: MarkReadRequest): Promise<UnreadCount> {
    const { manager } = this.dataSource;
    const { affected } = await manager.update(
      NotificationEntity,
      { recipientId: viewer.id, read: false, ...(ids && { id: Any(ids) }) },
      { read: true },
    );
    if (affected) this.publisher.publishStale(viewer.id);
    return countUnread(manager, viewer.id);
  }
}
