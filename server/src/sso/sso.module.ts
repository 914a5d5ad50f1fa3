import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { ClientSecretCipher } from './client-secret-cipher.js';
import { OidcClient } from './oidc-client.js';
import { SsoCallbackController } from './sso-callback.controller.js';
import { SsoCallbackService } from './sso-callback.service.js';
import { SsoCodesService } from './sso-codes.service.js';
import { SsoFailureLog } from './sso-failure-log.js';
import { SsoIdentitiesService } from './sso-identities.service.js';
import { SsoRequestsService } from './sso-requests.service.js';
import { SsoSettingsService } from './sso-settings.service.js';
import { SsoSignInService } from './sso-sign-in.service.js';

@Module({
  imports: [AuthModule, JobsModule],
  controllers: [SsoCallbackController],
  providers: [
    ClientSecretCipher,
    OidcClient,
    SsoCallbackService,
    SsoCodesService,
    SsoFailureLog,
    SsoIdentitiesService,
    SsoRequestsService,
    SsoSettingsService,
    SsoSignInService,
  ],
  exports: [SsoIdentitiesService, SsoSettingsService, SsoSignInService],
})
export class SsoModule {}
