import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JobsModule } from '../jobs/jobs.module.js';
import { SocketsModule } from '../sockets/sockets.module.js';
import { AuthCleanup } from './auth-cleanup.js';
import { AuthGuard } from './auth.guard.js';
import { MemberRateLimiter } from './member-rate-limiter.js';
import { PasswordCodesService } from './password-codes.service.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInThrottle } from './sign-in-throttle.js';

const services = [
  MemberRateLimiter,
  PasswordCodesService,
  PasswordsService,
  SessionsService,
  SignInThrottle,
];

@Module({
  imports: [JobsModule, SocketsModule],
  providers: [...services, AuthCleanup, { provide: APP_GUARD, useClass: AuthGuard }],
  exports: services,
})
export class AuthModule {}
