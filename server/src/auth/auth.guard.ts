import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '@upwell/contract';
import { type AuthenticatedRequest, IS_PUBLIC_KEY } from '../http/decorators.js';
import { MemberRateLimiter } from './member-rate-limiter.js';
import { SessionsService } from './sessions.service.js';
import { getBearerToken } from './tokens.js';

/** Closes every route that is not marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly rateLimiter: MemberRateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(IS_PUBLIC_KEY, targets)) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = getBearerToken(request.headers);
    if (!token) throw new ApiError('unauthenticated');
    request.viewer = await this.sessions.authenticateToken(token);
    await this.rateLimiter.countRequest(request.viewer.id);
    return true;
  }
}
