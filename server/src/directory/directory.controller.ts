import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  audienceCountSchema,
  type AudienceRequest,
  audienceRequestSchema,
  type DirectoryQuery,
  directoryQuerySchema,
  directoryResultSchema,
  groupMemberPageSchema,
  type PageQuery,
  pageQuerySchema,
  recentAudiencesSchema,
} from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, IdParam, RespondsWith } from '../http/decorators.js';
import { DirectoryService } from './directory.service.js';

@Controller('directory')
export class DirectoryController {
  constructor(private readonly directory: DirectoryService) {}

  @Get()
  @RespondsWith(directoryResultSchema)
  searchDirectory(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: directoryQuerySchema }) query: DirectoryQuery,
  ) {
    return this.directory.searchDirectory(viewer, query.q);
  }

  @Get('groups/:id/members')
  @RespondsWith(groupMemberPageSchema)
  listGroupMembers(
    @CurrentViewer() viewer: Viewer,
    @IdParam() groupId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.directory.listGroupMembers(viewer, groupId, query);
  }

  @Post('count')
  @RespondsWith(audienceCountSchema)
  countAudience(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: audienceRequestSchema }) request: AudienceRequest,
  ) {
    return this.directory.countAudience(viewer, request);
  }

  @Get('recent-audiences')
  @RespondsWith(recentAudiencesSchema)
  listRecentAudiences(@CurrentViewer() viewer: Viewer) {
    return this.directory.listRecentAudiences(viewer);
  }
}
