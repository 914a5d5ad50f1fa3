import { Injectable } from '@nestjs/common';
import { ApiError, type Tokens } from '@upwell/contract';
import { hash, randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { DataSource } from 'typeorm';
import type { Viewer } from '../access/viewer.js';
import { Clock } from '../core/clock.js';
import { SessionEntity } from '../database/entities/session.entity.js';
import { queryRows } from '../database/query.js';

const TOKEN_LIFETIME_SECONDS = 3600;

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async createSession(memberId: string): Promise<Tokens> {
    const token = randomBytes(32).toString('base64url');
    await this.dataSource.manager.insert(SessionEntity, {
      memberId,
      tokenHash: hash('sha256', token, 'base64url'),
      tokenExpiresAt: new Date(this.clock.now().getTime() + TOKEN_LIFETIME_SECONDS * 1000),
    });
    return { token, expiresIn: TOKEN_LIFETIME_SECONDS };
  }

  async authenticateToken(token: string): Promise<Viewer> {
    const [viewer] = await queryRows<Viewer>(
      this.dataSource.manager,
      sql`
        SELECT member.id, member.org_id AS "orgId", member.role,
          session.id AS "sessionId", session.token_expires_at AS "tokenExpiresAt"
        FROM sessions session JOIN members member ON member.id = session.member_id
        WHERE session.token_hash = ${hash('sha256', token, 'base64url')}
          AND member.deactivated_at IS NULL`,
      { prepared: true },
    );
    if (!viewer || viewer.tokenExpiresAt <= this.clock.now()) throw new ApiError('unauthenticated');
    return viewer;
  }
}
