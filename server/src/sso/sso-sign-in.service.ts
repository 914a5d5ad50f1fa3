import { Injectable } from '@nestjs/common';
import {
  ApiError,
  type SignInMethod,
  type StartSignInRequest,
  type Tokens,
} from '@upwell/contract';
import { calculatePKCECodeChallenge } from 'openid-client';
import { DataSource } from 'typeorm';
import type { Viewer } from '../access/viewer.js';
import { SessionsService } from '../auth/sessions.service.js';
import { type AccountRequest, SignInThrottle } from '../auth/sign-in-throttle.js';
import { generateToken } from '../auth/tokens.js';
import { Settings } from '../core/settings.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';
import { SsoCodesService, type SsoGrant } from './sso-codes.service.js';
import { findEnabledConnection } from './sso-connections.js';
import { SsoError } from './sso-error.js';
import { SsoFailureLog } from './sso-failure-log.js';
import { SsoRequestsService } from './sso-requests.service.js';
import { getPortalRedirectUri, parseClientRequest } from './sso-urls.js';

/** The portal keeps `state` and `codeVerifier` in a cookie until its callback. */
export interface PortalSsoRequest {
  authUrl: string;
  state: string;
  codeVerifier: string;
}

@Injectable()
export class SsoSignInService {
  constructor(
    private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly sessions: SessionsService,
    private readonly throttle: SignInThrottle,
    private readonly requests: SsoRequestsService,
    private readonly codes: SsoCodesService,
    private readonly failureLog: SsoFailureLog,
  ) {}

  async startSignIn(request: StartSignInRequest & AccountRequest): Promise<SignInMethod> {
    const connection = await findEnabledConnection(this.dataSource.manager, request.email);
    if (!connection) return { mode: 'password' };

    const client = parseClientRequest(request, this.settings);
    await this.throttle.consumePoint('requestsPerIpAddress', request.ipAddress);
    try {
      const authUrl = await this.requests.createRequest(connection, request.email, {
        kind: 'sign-in',
        client,
      });
      return { mode: 'sso', authUrl };
    } catch (error) {
      if (!(error instanceof SsoError)) throw error;
      this.failureLog.logFailure(connection, error);
      throw new ApiError('unauthenticated');
    }
  }

  async signIn(grant: SsoGrant): Promise<Required<Tokens>> {
    const member = await this.codes.consumeCode(grant);
    return this.sessions.createSession(member.id, 'sso');
  }

  /**
   * Resolves to null if the domain uses passwords. Otherwise the browser returns to
   * `/admin/sso/callback` with `state` and either `code` or `error`.
   */
  async startPortalSignIn(request: AccountRequest): Promise<PortalSsoRequest | null> {
    const state = generateToken();
    const codeVerifier = generateToken();
    const method = await this.startSignIn({
      ...request,
      redirectUri: getPortalRedirectUri(this.settings),
      codeChallenge: await calculatePKCECodeChallenge(codeVerifier),
      state,
    });
    return method.mode === 'sso' ? { authUrl: method.authUrl, state, codeVerifier } : null;
  }

  /** Throws `unauthenticated` or `admin_only`. */
  async signInToPortal(grant: SsoGrant): Promise<Tokens> {
    const member = await this.codes.consumeCode(grant);
    if (member.role !== 'admin') throw new ApiError('admin_only');
    return this.sessions.createSession(member.id, 'portal');
  }

  /**
   * Resolves to the provider's authorization URL. The browser returns to `/admin/sso`, and
   * `SsoSettingsService.getSettings` then holds the result. Throws `SsoError`.
   */
  async startTestSignIn(admin: Pick<Viewer, 'id' | 'orgId'>): Promise<string> {
    const { manager } = this.dataSource;
    const connection = await manager.findOneBy(SsoConnectionEntity, { orgId: admin.orgId });
    if (!connection) throw new SsoError('not_configured');
    const { email } = await manager.findOneByOrFail(MemberEntity, { id: admin.id });
    return this.requests.createRequest(connection, email, { kind: 'test', adminId: admin.id });
  }
}
