import { Injectable, type OnModuleInit } from '@nestjs/common';
import { add } from 'date-fns/add';
import { DataSource, LessThan, MoreThan } from 'typeorm';
import { generateToken, hashToken } from '../auth/tokens.js';
import { Clock } from '../core/clock.js';
import { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';
import { type SsoPurpose, SsoRequestEntity } from '../database/entities/sso-request.entity.js';
import { JobRunner } from '../jobs/job-runner.js';
import { type AuthorizationChecks, OidcClient } from './oidc-client.js';

const REQUEST_LIFETIME = { minutes: 15 };

export interface PendingRequest {
  connection: SsoConnectionEntity;
  checks: AuthorizationChecks;
  purpose: SsoPurpose;
}

/** Keeps authorization requests in PostgreSQL, so that any instance can take the callback. */
@Injectable()
export class SsoRequestsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
    private readonly oidcClient: OidcClient,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleEveryMinute('delete_expired_sso_requests', () =>
      this.dataSource.manager.delete(SsoRequestEntity, { expiresAt: LessThan(this.clock.now()) }),
    );
  }

  /** Resolves to the provider's authorization URL. */
  async createRequest(
    connection: SsoConnectionEntity,
    email: string,
    purpose: SsoPurpose,
  ): Promise<string> {
    const checks = {
      state: generateToken(),
      nonce: generateToken(),
      codeVerifier: generateToken(),
    };
    const authUrl = await this.oidcClient.buildAuthorizationUrl(connection, checks, email);
    await this.dataSource.manager.insert(SsoRequestEntity, {
      stateHash: hashToken(checks.state),
      connectionId: connection.id,
      nonce: checks.nonce,
      codeVerifier: checks.codeVerifier,
      purpose,
      expiresAt: add(this.clock.now(), REQUEST_LIFETIME),
    });
    return authUrl;
  }

  /** Resolves to null if `state` is unknown, expired or already used. */
  async consumeRequest(state: string): Promise<PendingRequest | null> {
    const { manager } = this.dataSource;
    const stateHash = hashToken(state);
    const request = await manager.findOneBy(SsoRequestEntity, {
      stateHash,
      expiresAt: MoreThan(this.clock.now()),
    });
    if (!request) return null;

    const connection = await manager.findOneBy(SsoConnectionEntity, { id: request.connectionId });
    const { affected } = await manager.delete(SsoRequestEntity, { stateHash });
    if (!connection || !affected) return null;
    const { nonce, codeVerifier, purpose } = request;
    return { connection, checks: { state, nonce, codeVerifier }, purpose };
  }
}
