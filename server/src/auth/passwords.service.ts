import { Injectable } from '@nestjs/common';
import { ApiError, type Tokens } from '@upwell/contract';
import { DataSource, IsNull } from 'typeorm';
import { MemberEntity } from '../database/entities/member.entity.js';
import { isCommonPassword } from './common-passwords.js';
import { findPasswordAccount } from './password-accounts.js';
import { PasswordCodesService } from './password-codes.service.js';
import { hashPassword, verifyPassword } from './password-hash.js';
import type { SessionKind } from './session-lifetimes.js';
import { SessionsService } from './sessions.service.js';
import { type AccountRequest, SignInThrottle } from './sign-in-throttle.js';

/** `email` has passed `emailSchema`, which normalizes it. */
export interface PasswordCredentials extends AccountRequest {
  password: string;
}

@Injectable()
export class PasswordsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sessions: SessionsService,
    private readonly codes: PasswordCodesService,
    private readonly throttle: SignInThrottle,
  ) {}

  async signIn(credentials: PasswordCredentials): Promise<Required<Tokens>> {
    return this.createSession(await this.verifyCredentials(credentials), 'password');
  }

  /** Throws `unauthenticated`, `rate_limited` or `admin_only`. */
  async signInToPortal(credentials: PasswordCredentials): Promise<Tokens> {
    const member = await this.verifyCredentials(credentials);
    if (member.role !== 'admin') throw new ApiError('admin_only');
    return this.createSession(member, 'portal');
  }

  async setPassword(request: PasswordCredentials & { code: string }): Promise<void> {
    const { email, code, password } = request;
    const verifiedCode = await this.throttle.runAttempt('codeFailuresPerAccount', request, () =>
      this.codes.verifyCode(email, code),
    );
    if (isCommonPassword(password)) {
      throw ApiError.forFields({ password: { code: 'common_password' } });
    }

    const passwordHash = await hashPassword(password);
    await this.sessions.endMemberSessions(verifiedCode.memberId, async manager => {
      await this.codes.consumeCode(manager, verifiedCode);
      await manager.update(MemberEntity, { id: verifiedCode.memberId }, { passwordHash });
    });
    await this.throttle.resetLimit('passwordFailuresPerAccount', email);
  }

  private verifyCredentials(credentials: PasswordCredentials): Promise<MemberEntity> {
    return this.throttle.runAttempt('passwordFailuresPerAccount', credentials, async () => {
      const member = await findPasswordAccount(this.dataSource.manager, credentials.email);
      const isCorrect = await verifyPassword(credentials.password, member?.passwordHash);
      if (!member || !isCorrect) throw new ApiError('unauthenticated');
      return member;
    });
  }

  /** Refuses if the password changed, or the member was deactivated, during the verification. */
  private createSession(member: MemberEntity, kind: SessionKind): Promise<Required<Tokens>> {
    return this.dataSource.transaction(async manager => {
      const currentMember = await manager.findOne(MemberEntity, {
        select: { id: true, passwordHash: true },
        where: { id: member.id, deactivatedAt: IsNull() },
        lock: { mode: 'pessimistic_read' },
      });
      if (currentMember?.passwordHash !== member.passwordHash) {
        throw new ApiError('unauthenticated');
      }
      return this.sessions.createSession(member.id, kind, manager);
    });
  }
}
