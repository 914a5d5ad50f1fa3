import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import { add } from 'date-fns/add';
import { calculatePKCECodeChallenge } from 'openid-client';
import { DataSource, IsNull, LessThan, MoreThan } from 'typeorm';
import { generateToken, hashToken } from '../auth/tokens.js';
import { Clock } from '../core/clock.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { SsoCodeEntity } from '../database/entities/sso-code.entity.js';
import { JobRunner } from '../jobs/job-runner.js';

const CODE_LIFETIME = { seconds: 60 };

export interface SsoGrant {
  code: string;
  codeVerifier: string;
}

@Injectable()
export class SsoCodesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleEveryMinute('delete_expired_sso_codes', () =>
      this.dataSource.manager.delete(SsoCodeEntity, { expiresAt: LessThan(this.clock.now()) }),
    );
  }

  async issueCode(memberId: string, codeChallenge: string): Promise<string> {
    const code = generateToken();
    await this.dataSource.manager.insert(SsoCodeEntity, {
      codeHash: hashToken(code),
      memberId,
      codeChallenge,
      expiresAt: add(this.clock.now(), CODE_LIFETIME),
    });
    return code;
  }

  /** Any attempt deletes the code, also one with a wrong `codeVerifier`. */
  async consumeCode({ code, codeVerifier }: SsoGrant): Promise<MemberEntity> {
    const { manager } = this.dataSource;
    const codeHash = hashToken(code);
    const storedCode = await manager.findOneBy(SsoCodeEntity, {
      codeHash,
      codeChallenge: await calculatePKCECodeChallenge(codeVerifier),
      expiresAt: MoreThan(this.clock.now()),
    });
    const { affected } = await manager.delete(SsoCodeEntity, { codeHash });
    if (!storedCode || !affected) throw new ApiError('unauthenticated');

    const member = await manager.findOneBy(MemberEntity, {
      id: storedCode.memberId,
      deactivatedAt: IsNull(),
    });
    if (!member) throw new ApiError('unauthenticated');
    return member;
  }
}
