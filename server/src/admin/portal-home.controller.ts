import { Get, Param, Post } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import { SessionsService } from '../auth/sessions.service.js';
import { PortalController } from './portal-controller.js';
import { PortalCookies } from './portal-cookies.js';
import { CurrentPage, PortalPage } from './portal-page.js';

@PortalController('admin')
export class PortalHomeController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly cookies: PortalCookies,
  ) {}

  /** The wildcard matches `/admin/`, and every path that no other portal route does. */
  @Get(['', '*'])
  showHome(@CurrentPage() page: PortalPage, @Param('*') unknownPath?: string) {
    if (unknownPath) throw new ApiError('not_found');
    return page.redirectTo('/admin/members');
  }

  @Post('sign-out')
  async signOut(@CurrentPage() page: PortalPage) {
    await this.sessions.endSession(page.admin.sessionId);
    this.cookies.clearCookie(page.reply, 'session');
    return page.redirectTo('/admin/sign-in', 'signed_out');
  }
}
