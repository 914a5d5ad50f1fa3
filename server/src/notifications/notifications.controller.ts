import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  type MarkReadRequest,
  markReadSchema,
  notificationPageSchema,
  type PageQuery,
  pageQuerySchema,
  unreadCountSchema,
} from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, RespondsWith } from '../http/decorators.js';
import { NotificationsService } from './notifications.service.js';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  @RespondsWith(notificationPageSchema)
  listNotifications(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.notifications.listNotifications(viewer, query);
  }

  @Post('read')
  @RespondsWith(unreadCountSchema)
  markRead(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: markReadSchema }) request: MarkReadRequest,
  ) {
    return this.notifications.markRead(viewer, request);
  }
}
