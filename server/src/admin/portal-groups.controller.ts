import { Body, Get, Post, Query } from '@nestjs/common';
import { idSchema } from '@upwell/contract';
import * as z from 'zod/mini';
import { IdParam } from '../http/decorators.js';
import { GroupsService } from '../organizations/groups.service.js';
import { MemberSearchService } from '../organizations/member-search.service.js';
import { type ListQuery, listQuerySchema } from './list-query.js';
import { PortalController } from './portal-controller.js';
import { CurrentPage, PortalPage } from './portal-page.js';

/** `query` and `pageNumber` are those of the list that the admin returns to. */
const memberFormSchema = z.object({
  memberId: idSchema,
  query: z.string(),
  pageNumber: z.string(),
});
type MemberForm = z.output<typeof memberFormSchema>;

@PortalController('admin/groups')
export class PortalGroupsController {
  constructor(
    private readonly groups: GroupsService,
    private readonly memberSearch: MemberSearchService,
  ) {}

  @Get()
  async showGroups(@CurrentPage() page: PortalPage) {
    return page.renderView('groups', { groups: await this.groups.listGroups(page.orgId) });
  }

  @Post()
  createGroup(@CurrentPage() page: PortalPage, @Body('name') name: string) {
    return page.handleForm(
      async () => {
        const group = await this.groups.createGroup(page.orgId, name);
        return page.redirectTo(`/admin/groups/${group.id}`, 'group_created');
      },
      () => this.showGroups(page),
    );
  }

  @Get(':id')
  async showGroup(
    @CurrentPage() page: PortalPage,
    @IdParam() id: string,
    @Query({ schema: listQuerySchema }) search: ListQuery,
  ) {
    const group = await this.groups.getGroup(page.orgId, id);
    const result = await this.memberSearch.searchMembers(page.orgId, { ...search, groupId: id });
    return page.renderView('group', { ...search, ...result, group });
  }

  @Post(':id')
  renameGroup(@CurrentPage() page: PortalPage, @IdParam() id: string, @Body('name') name: string) {
    return page.handleForm(
      async () => {
        await this.groups.renameGroup(page.orgId, id, name);
        return page.redirectTo(`/admin/groups/${id}`, 'group_renamed');
      },
      () => this.showGroup(page, id, { query: '', pageNumber: 1 }),
    );
  }

  @Post(':id/delete')
  async deleteGroup(@CurrentPage() page: PortalPage, @IdParam() id: string) {
    await this.groups.deleteGroup(page.orgId, id);
    return page.redirectTo('/admin/groups', 'group_deleted');
  }

  @Post(':id/add-member')
  async addGroupMember(
    @CurrentPage() page: PortalPage,
    @IdParam() id: string,
    @Body({ schema: memberFormSchema }) { memberId, ...search }: MemberForm,
  ) {
    await this.groups.addGroupMember(page.orgId, id, memberId);
    return page.redirectTo(`/admin/groups/${id}`, 'group_member_added', search);
  }

  @Post(':id/remove-member')
  async removeGroupMember(
    @CurrentPage() page: PortalPage,
    @IdParam() id: string,
    @Body({ schema: memberFormSchema }) { memberId, ...search }: MemberForm,
  ) {
    await this.groups.removeGroupMember(page.orgId, id, memberId);
    return page.redirectTo(`/admin/groups/${id}`, 'group_member_removed', search);
  }
}
