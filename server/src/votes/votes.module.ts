import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SocketsModule } from '../sockets/sockets.module.js';
import { VotePublisher } from './vote.publisher.js';
import { VotesController } from './votes.controller.js';
import { VotesService } from './votes.service.js';

@Module({
  imports: [JobsModule, NotificationsModule, SocketsModule],
  controllers: [VotesController],
  providers: [VotesService, VotePublisher],
})
export class VotesModule {}
