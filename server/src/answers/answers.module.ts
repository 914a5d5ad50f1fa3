import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SocketsModule } from '../sockets/sockets.module.js';
import { AnswerListService } from './answer-list.service.js';
import { AnswerPublisher } from './answer.publisher.js';
import { AnswersController } from './answers.controller.js';
import { AnswersService } from './answers.service.js';

@Module({
  imports: [AccessModule, NotificationsModule, SocketsModule],
  controllers: [AnswersController],
  providers: [AnswersService, AnswerListService, AnswerPublisher],
  exports: [AnswersService, AnswerListService, AnswerPublisher],
})
export class AnswersModule {}
