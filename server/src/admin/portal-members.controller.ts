import { Body, Get, Post, Query } from '@nestjs/common';
import { IdParam } from '../http/decorators.js';
import { MemberSearchService } from '../organizations/member-search.service.js';
import { MembershipService } from '../organizations/membership.service.js';
import type { MemberChanges, NewMember } from '../organizations/organization-schemas.js';
import { OrganizationsService } from '../organizations/organizations.service.js';
import { WelcomeMailService } from '../organizations/welcome-mail.service.js';
import { type ListQuery, listQuerySchema } from './list-query.js';
import { PortalController } from './portal-controller.js';
import { CurrentPage, PortalPage } from './portal-page.js';

/** The services validate form bodies, so that the operator's commands share their rules. */
@PortalController('admin/members')
export class PortalMembersController {
  constructor(
    private readonly membership: MembershipService,
    private readonly memberSearch: MemberSearchService,
    private readonly organizations: OrganizationsService,
    private readonly welcomeMail: WelcomeMailService,
  ) {}

  @Get()
  async showMembers(
    @CurrentPage() page: PortalPage,
    @Query({ schema: listQuerySchema }) search: ListQuery,
  ) {
    const organization = await this.organizations.getOrganization(page.orgId);
    const result = await this.memberSearch.searchMembers(page.orgId, search);
    return page.renderView('members', { ...search, ...result, organization });
  }

  @Get('new')
  async showNewMember(@CurrentPage() page: PortalPage) {
    const domains = await this.organizations.listDomains(page.orgId);
    return page.renderView('new-member', { domains });
  }

  @Post('new')
  addMember(@CurrentPage() page: PortalPage, @Body() form: NewMember) {
    return page.handleForm(
      async () => {
        const member = await this.membership.addMember(page.orgId, form);
        return page.redirectTo(`/admin/members/${member.id}`, 'member_added');
      },
      () => this.showNewMember(page),
    );
  }

  @Get(':id')
  async showMember(@CurrentPage() page: PortalPage, @IdParam() id: string) {
    return page.renderView('member', { member: await this.membership.getMember(page.orgId, id) });
  }

  @Post(':id')
  updateMember(
    @CurrentPage() page: PortalPage,
    @IdParam() id: string,
    @Body() form: MemberChanges,
  ) {
    return page.handleForm(
      async () => {
        await this.membership.updateMember(page.orgId, id, form);
        return page.redirectTo(`/admin/members/${id}`, 'member_saved');
      },
      () => this.showMember(page, id),
    );
  }

  @Post(':id/deactivate')
  deactivateMember(@CurrentPage() page: PortalPage, @IdParam() id: string) {
    return page.handleForm(
      async () => {
        await this.membership.deactivateMember(page.orgId, id);
        return page.redirectTo(`/admin/members/${id}`, 'member_deactivated');
      },
      () => this.showMember(page, id),
    );
  }

  @Post(':id/reactivate')
  async reactivateMember(@CurrentPage() page: PortalPage, @IdParam() id: string) {
    await this.membership.reactivateMember(page.orgId, id);
    return page.redirectTo(`/admin/members/${id}`, 'member_reactivated');
  }

  @Post(':id/welcome')
  async sendWelcomeMail(@CurrentPage() page: PortalPage, @IdParam() id: string) {
    await this.welcomeMail.enqueueWelcomeMail(page.orgId, id);
    return page.redirectTo(`/admin/members/${id}`, 'welcome_sent');
  }
}
