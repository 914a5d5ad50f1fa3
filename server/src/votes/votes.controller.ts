import { Body, Controller, Put } from '@nestjs/common';
import { type VoteRequest, voteRequestSchema, voteResultSchema } from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, IdParam, RespondsWith } from '../http/decorators.js';
import { VotesService } from './votes.service.js';

@Controller('answers/:id/vote')
export class VotesController {
  constructor(private readonly votes: VotesService) {}

  @Put()
  @RespondsWith(voteResultSchema)
  castVote(
    @CurrentViewer() viewer: Viewer,
    @IdParam() answerId: string,
    @Body({ schema: voteRequestSchema }) request: VoteRequest,
  ) {
    return this.votes.castVote(viewer, answerId, request);
  }
}
