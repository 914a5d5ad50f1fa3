import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { SocketsModule } from '../sockets/sockets.module.js';
import { AnnouncementsService } from './announcements.service.js';
import { NotificationPublisher } from './notification.publisher.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';
import { QuestionMailService } from './question-mail.service.js';

@Module({
  imports: [JobsModule, SocketsModule],
  controllers: [NotificationsController],
  providers: [
    NotificationsService,
    NotificationPublisher,
    AnnouncementsService,
    QuestionMailService,
  ],
  exports: [NotificationPublisher],
})
export class NotificationsModule {}
