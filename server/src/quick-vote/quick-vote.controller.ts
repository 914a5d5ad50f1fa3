import { Controller, Get } from '@nestjs/common';
import { quickVoteBatchSchema, quickVoteCountSchema } from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, IdParam, RespondsWith } from '../http/decorators.js';
import { QuickVoteService } from './quick-vote.service.js';

@Controller('questions/:id/quick-vote')
export class QuickVoteController {
  constructor(private readonly quickVote: QuickVoteService) {}

  @Get()
  @RespondsWith(quickVoteBatchSchema)
  getBatch(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.quickVote.getBatch(viewer, questionId);
  }

  @Get('count')
  @RespondsWith(quickVoteCountSchema)
  countBatch(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.quickVote.countBatch(viewer, questionId);
  }
}
