import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import {
  type Member,
  memberPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type Profile,
  profileSchema,
  type UpdateProfileRequest,
  updateProfileSchema,
} from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, RespondsWith } from '../http/decorators.js';
import { MembersService } from './members.service.js';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('me')
  @RespondsWith(profileSchema)
  getProfile(@CurrentViewer() viewer: Viewer): Promise<Profile> {
    return this.members.getProfile(viewer);
  }

  @Patch('me')
  @RespondsWith(profileSchema)
  updateProfile(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: updateProfileSchema }) body: UpdateProfileRequest,
  ): Promise<Profile> {
    return this.members.updateProfile(viewer, body);
  }

  @Get('members')
  @RespondsWith(memberPageSchema)
  listMembers(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Member>> {
    return this.members.listMembers(viewer, query);
  }
}
