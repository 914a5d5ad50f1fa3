import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Settings } from '../core/settings.js';
import { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';
import type { ClientRequest } from '../database/entities/sso-request.entity.js';
import { OidcClient } from './oidc-client.js';
import { SsoCodesService } from './sso-codes.service.js';
import { isSsoEnabled } from './sso-connections.js';
import { SsoError, type SsoTestResult } from './sso-error.js';
import { SsoFailureLog } from './sso-failure-log.js';
import { SsoIdentitiesService } from './sso-identities.service.js';
import { type PendingRequest, SsoRequestsService } from './sso-requests.service.js';
import { buildClientRedirectUrl, getTestReturnUrl } from './sso-urls.js';

@Injectable()
export class SsoCallbackService {
  constructor(
    private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly oidcClient: OidcClient,
    private readonly requests: SsoRequestsService,
    private readonly identities: SsoIdentitiesService,
    private readonly codes: SsoCodesService,
    private readonly failureLog: SsoFailureLog,
  ) {}

  /** Resolves to the browser's next URL, or to null if `parameters` match no pending request. */
  async handleCallback(parameters: URLSearchParams): Promise<string | null> {
    const request = await this.requests.consumeRequest(parameters.get('state') ?? '');
    if (!request) return null;
    return request.purpose.kind === 'sign-in'
      ? this.completeSignIn(request, parameters, request.purpose.client)
      : this.completeTest(request, parameters, request.purpose.adminId);
  }

  private async completeSignIn(
    { connection, checks }: PendingRequest,
    parameters: URLSearchParams,
    client: ClientRequest,
  ): Promise<string> {
    try {
      if (!(await isSsoEnabled(this.dataSource.manager, connection.orgId))) {
        throw new SsoError('sso_disabled');
      }
      const claims = await this.oidcClient.fetchClaims(connection, checks, parameters);
      const memberId = await this.identities.resolveMemberId(connection, claims);
      const code = await this.codes.issueCode(memberId, client.codeChallenge);
      return buildClientRedirectUrl(client, { code });
    } catch (error) {
      this.failureLog.logFailure(connection, error);
      return buildClientRedirectUrl(client, { error: 'access_denied' });
    }
  }

  private async completeTest(
    { connection, checks }: PendingRequest,
    parameters: URLSearchParams,
    adminId: string,
  ): Promise<string> {
    let testResult: SsoTestResult = 'passed';
    try {
      const claims = await this.oidcClient.fetchClaims(connection, checks, parameters);
      await this.identities.assertIsMember(connection, claims, adminId);
    } catch (error) {
      if (!(error instanceof SsoError)) throw error;
      this.failureLog.logFailure(connection, error);
      testResult = error.code;
    }
    await this.dataSource.manager.update(SsoConnectionEntity, connection.id, { testResult });
    return getTestReturnUrl(this.settings);
  }
}
