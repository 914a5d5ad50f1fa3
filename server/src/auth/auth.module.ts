import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AuthGuard } from './auth.guard.js';
import { MemberRateLimiter } from './member-rate-limiter.js';
import { SessionsService } from './sessions.service.js';

@Module({
  providers: [SessionsService, MemberRateLimiter, { provide: APP_GUARD, useClass: AuthGuard }],
  exports: [SessionsService, MemberRateLimiter],
})
export class AuthModule {}
