import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sub } from 'date-fns/sub';
import sql from 'sql-template-tag';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '../core/clock.js';
import { PasswordCodeEntity } from '../database/entities/password-code.entity.js';
import { SessionEntity } from '../database/entities/session.entity.js';
import { TokenPairEntity } from '../database/entities/token-pair.entity.js';
import { queryRows } from '../database/query.js';
import { JobRunner } from '../jobs/job-runner.js';
import { SUPERSEDED_TOKEN_RETENTION } from './session-lifetimes.js';

@Injectable()
export class AuthCleanup implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleEveryMinute('delete_expired_auth_rows', () => this.deleteExpiredRows());
  }

  private async deleteExpiredRows(): Promise<void> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    await manager.delete(SessionEntity, { expiresAt: LessThan(now) });
    await manager.delete(TokenPairEntity, {
      refreshExpiresAt: LessThan(sub(now, SUPERSEDED_TOKEN_RETENTION)),
    });
    await manager.delete(PasswordCodeEntity, { expiresAt: LessThan(now) });
    await queryRows(manager, sql`DELETE FROM sign_in_limits WHERE expire < ${now.getTime()}`);
  }
}
