import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { QuickVoteController } from './quick-vote.controller.js';
import { QuickVoteService } from './quick-vote.service.js';

@Module({
  imports: [AccessModule],
  controllers: [QuickVoteController],
  providers: [QuickVoteService],
})
export class QuickVoteModule {}
