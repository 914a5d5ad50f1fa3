import { Injectable } from '@nestjs/common';
import { ApiError, type Tokens } from '@upwell/contract';
import { add } from 'date-fns/add';
import sql from 'sql-template-tag';
import { DataSource, type EntityManager, MoreThan } from 'typeorm';
import type { Viewer } from '../access/viewer.js';
import { Clock } from '../core/clock.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { SessionEntity } from '../database/entities/session.entity.js';
import { TokenPairEntity } from '../database/entities/token-pair.entity.js';
import { queryRows } from '../database/query.js';
import { getMemberRoom, getSessionRoom } from '../sockets/rooms.js';
import { SocketServer } from '../sockets/socket-server.js';
import { MemberRateLimiter } from './member-rate-limiter.js';
import { SESSION_LIFETIMES, type SessionKind } from './session-lifetimes.js';
import { insertTokenPair, rotateTokenPair } from './token-pairs.js';
import { hashToken } from './tokens.js';
import { createViewerLoader, type ViewerLoader } from './viewer-loader.js';

@Injectable()
export class SessionsService {
  private readonly viewerLoader: ViewerLoader;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly sockets: SocketServer,
    private readonly rateLimiter: MemberRateLimiter,
  ) {
    this.viewerLoader = createViewerLoader(dataSource.manager);
  }

  /** The caller has verified the member's identity. */
  createSession(
    memberId: string,
    kind: SessionKind = 'password',
    parentManager: EntityManager = this.dataSource.manager,
  ): Promise<Required<Tokens>> {
    const now = this.clock.now();
    const expiresAt = add(now, SESSION_LIFETIMES[kind]);
    return parentManager.transaction(async manager => {
      const session = await manager.save(SessionEntity, { memberId, expiresAt });
      // The portal's pages cannot refresh a token, so theirs lasts for the whole session.
      const accessLifetime = kind === 'portal' ? SESSION_LIFETIMES.portal : undefined;
      return insertTokenPair(manager, { session, generation: 0, now, accessLifetime });
    });
  }

  async authenticateToken(token: string): Promise<Viewer> {
    const viewer = await this.viewerLoader.load(hashToken(token));
    if (!viewer || viewer.tokenExpiresAt <= this.clock.now()) throw new ApiError('unauthenticated');
    return viewer;
  }

  async refreshSession(refreshToken: string): Promise<Required<Tokens>> {
    const now = this.clock.now();
    const pair = await this.dataSource.manager.findOneBy(TokenPairEntity, {
      refreshTokenHash: hashToken(refreshToken),
    });
    if (!pair) throw new ApiError('unauthenticated');
    if (pair.refreshExpiresAt && pair.refreshExpiresAt <= now) {
      // Reuse after the grace period means that two parties hold this session's tokens.
      await this.endSession(pair.sessionId);
      throw new ApiError('unauthenticated');
    }

    return this.dataSource.transaction(async manager => {
      // The lock orders this rotation with other rotations and with sign-out.
      const session = await manager.findOne(SessionEntity, {
        where: { id: pair.sessionId, expiresAt: MoreThan(now) },
        lock: { mode: 'pessimistic_write' },
      });
      if (!session) throw new ApiError('unauthenticated');
      const member = await manager.findOneByOrFail(MemberEntity, { id: session.memberId });
      if (member.deactivatedAt) throw new ApiError('unauthenticated');
      await this.rateLimiter.countRequest(session.memberId);
      return rotateTokenPair(manager, { session, pair, now });
    });
  }

  /** Shortens the password sessions of an organization that switches to SSO. */
  async limitToSsoLifetime(manager: EntityManager, orgId: string): Promise<void> {
    const expiresAt = add(this.clock.now(), SESSION_LIFETIMES.sso);
    await queryRows(
      manager,
      sql`
        UPDATE sessions SET expires_at = ${expiresAt}
        WHERE expires_at > ${expiresAt}
          AND member_id IN (SELECT id FROM members WHERE org_id = ${orgId})`,
    );
  }

  async endSession(sessionId: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { id: sessionId });
    this.sockets.disconnectRoom(getSessionRoom(sessionId));
  }

  /** `token` is any of the session's access or refresh tokens, expired or not. */
  async endSessionByToken(token: string): Promise<void> {
    const tokenHash = hashToken(token);
    const pair = await this.dataSource.manager.findOneBy(TokenPairEntity, [
      { accessTokenHash: tokenHash },
      { refreshTokenHash: tokenHash },
    ]);
    if (pair) await this.endSession(pair.sessionId);
  }

  /**
   * Ends all of a member's sessions and sockets. `applyChange` is the write that causes it, such as
   * a deactivation, and runs first in the same transaction.
   */
  async endMemberSessions(
    memberId: string,
    applyChange?: (manager: EntityManager) => Promise<unknown>,
  ): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await applyChange?.(manager);
      await manager.delete(SessionEntity, { memberId });
    });
    this.sockets.disconnectRoom(getMemberRoom(memberId));
  }
}
