import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AnswersModule } from '../answers/answers.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SocketsModule } from '../sockets/sockets.module.js';
import { CommentPublisher } from './comment.publisher.js';
import { CommentsController } from './comments.controller.js';
import { CommentsService } from './comments.service.js';

@Module({
  imports: [AccessModule, AnswersModule, NotificationsModule, SocketsModule],
  controllers: [CommentsController],
  providers: [CommentsService, CommentPublisher],
  exports: [CommentsService],
})
export class CommentsModule {}
