import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { SsoModule } from '../sso/sso.module.js';
import { RefreshCookie } from './refresh-cookie.js';
import { SignInController } from './sign-in.controller.js';

/** The `/auth` routes, which serve both passwords and SSO. */
@Module({
  imports: [AuthModule, SsoModule],
  controllers: [SignInController],
  providers: [RefreshCookie],
})
export class SignInModule {}
