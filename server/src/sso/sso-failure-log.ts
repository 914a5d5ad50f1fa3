import { Injectable } from '@nestjs/common';
import { describeError, Logger } from '../core/logger.js';
import type { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';
import { SsoError } from './sso-error.js';

/** Members see one general message, so the reason goes to the operator. It names no member. */
@Injectable()
export class SsoFailureLog {
  constructor(private readonly logger: Logger) {}

  logFailure({ orgId }: SsoConnectionEntity, error: unknown): void {
    if (error instanceof SsoError) {
      const cause = error.cause ? describeError(error.cause) : undefined;
      this.logger.warn({ orgId, reason: error.code, cause }, 'SSO sign-in refused');
    } else {
      this.logger.error({ orgId, error: describeError(error) }, 'SSO sign-in failed');
    }
  }
}
