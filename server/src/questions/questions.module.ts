import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { SocketsModule } from '../sockets/sockets.module.js';
import { QuestionClosingService } from './question-closing.service.js';
import { QuestionListService } from './question-list.service.js';
import { QuestionPublisher } from './question.publisher.js';
import { QuestionsController } from './questions.controller.js';
import { QuestionsService } from './questions.service.js';

@Module({
  imports: [AccessModule, JobsModule, SocketsModule],
  controllers: [QuestionsController],
  providers: [QuestionsService, QuestionListService, QuestionClosingService, QuestionPublisher],
  exports: [QuestionsService],
})
export class QuestionsModule {}
