import { Injectable } from '@nestjs/common';
import { add } from 'date-fns/add';
import * as oidc from 'openid-client';
import { DataSource } from 'typeorm';
import { Clock } from '../core/clock.js';
import { Settings } from '../core/settings.js';
import type { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';
import { ClientSecretCipher } from './client-secret-cipher.js';
import type { ProviderClaims } from './provider-claims.js';
import { isIssuerApproved } from './sso-connections.js';
import { SsoError } from './sso-error.js';
import { getProviderRedirectUri } from './sso-urls.js';

// Below the app's own request timeout, so that a slow provider is not shown as being offline.
const PROVIDER_TIMEOUT_SECONDS = 10;
const DISCOVERY_CACHE_LIFETIME = { minutes: 10 };

/** The random values that bind a provider's response to one authorization request. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

interface CachedConfiguration {
  connectionId: string;
  configuration: oidc.Configuration;
  expiresAt: Date;
}

/** The leg between this server and a provider. Nothing else contacts a provider. */
@Injectable()
export class OidcClient {
  private readonly configurationsByOrgId = new Map<string, CachedConfiguration>();

  constructor(
    private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly cipher: ClientSecretCipher,
  ) {}

  async buildAuthorizationUrl(
    connection: SsoConnectionEntity,
    { state, nonce, codeVerifier }: AuthorizationChecks,
    loginHint: string,
  ): Promise<string> {
    return oidc.buildAuthorizationUrl(await this.getConfiguration(connection), {
      redirect_uri: getProviderRedirectUri(this.settings),
      scope: 'openid email profile',
      state,
      nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      login_hint: loginHint,
    }).href;
  }

  async fetchClaims(
    connection: SsoConnectionEntity,
    { state, nonce, codeVerifier }: AuthorizationChecks,
    callbackParameters: URLSearchParams,
  ): Promise<ProviderClaims> {
    const configuration = await this.getConfiguration(connection);
    const callbackUrl = new URL(`${getProviderRedirectUri(this.settings)}?${callbackParameters}`);
    try {
      const tokens = await oidc.authorizationCodeGrant(configuration, callbackUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The token response has no id_token');
      const isComplete = ['email', 'email_verified', 'name'].every(name => name in claims);
      if (isComplete || !configuration.serverMetadata().userinfo_endpoint) return claims;

      // Okta leaves claims out of the code flow's ID token.
      const userInfo = await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub);
      return { ...userInfo, ...claims };
    } catch (cause) {
      const isDenied =
        cause instanceof oidc.AuthorizationResponseError && cause.error === 'access_denied';
      throw new SsoError(isDenied ? 'access_denied' : 'exchange_failed', { cause });
    }
  }

  private async getConfiguration(connection: SsoConnectionEntity): Promise<oidc.Configuration> {
    const now = this.clock.now();
    const cached = this.configurationsByOrgId.get(connection.orgId);
    if (cached?.connectionId === connection.id && cached.expiresAt > now) {
      return cached.configuration;
    }
    const configuration = await this.discoverConfiguration(connection);
    this.configurationsByOrgId.set(connection.orgId, {
      connectionId: connection.id,
      configuration,
      expiresAt: add(now, DISCOVERY_CACHE_LIFETIME),
    });
    return configuration;
  }

  private async discoverConfiguration(
    connection: SsoConnectionEntity,
  ): Promise<oidc.Configuration> {
    // An admin chooses the issuer, so without this check an admin could probe the server's network.
    if (!(await isIssuerApproved(this.dataSource.manager, connection))) {
      throw new SsoError('issuer_not_approved');
    }
    const issuerUrl = new URL(connection.issuer);
    const execute = [oidc.enableNonRepudiationChecks];
    if (issuerUrl.protocol === 'http:') execute.push(oidc.allowInsecureRequests);

    const clientSecret = await this.cipher.decryptSecret(connection.encryptedClientSecret);
    try {
      return await oidc.discovery(issuerUrl, connection.clientId, clientSecret, undefined, {
        execute,
        timeout: PROVIDER_TIMEOUT_SECONDS,
      });
    } catch (cause) {
      throw new SsoError('discovery_failed', { cause });
    }
  }
}
