import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import { MemberRateLimiter } from '../auth/member-rate-limiter.js';
import { SessionsService } from '../auth/sessions.service.js';
import { PortalCookies } from './portal-cookies.js';
import type { PortalRequest } from './portal-request.js';

/** Requires the session cookie of a member who is an active admin at the time of the request. */
@Injectable()
export class AdminGuard implements CanActivate {
  constructor(
    private readonly cookies: PortalCookies,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: MemberRateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<PortalRequest>();
    const token = this.cookies.readCookie(request, 'session');
    if (!token) throw new ApiError('unauthenticated');
    request.viewer = await this.sessions.authenticateToken(token);
    if (request.viewer.role !== 'admin') throw new ApiError('admin_only');
    await this.rateLimiter.countRequest(request.viewer.id);
    return true;
  }
}
