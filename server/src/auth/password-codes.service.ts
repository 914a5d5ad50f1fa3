import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, PASSWORD_CODE_LENGTH } from '@upwell/contract';
import { add } from 'date-fns/add';
import { createHmac, randomInt } from 'node:crypto';
import sql from 'sql-template-tag';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../core/clock.js';
import { Settings } from '../core/settings.js';
import { PasswordCodeEntity } from '../database/entities/password-code.entity.js';
import { queryRows } from '../database/query.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Job } from '../jobs/job.js';
import { type MailContent, Mailer } from '../mail/mailer.js';
import { renderMail } from '../mail/render-mail.js';
import { deriveKey } from './derive-key.js';
import { findPasswordAccount } from './password-accounts.js';
import { type AccountRequest, SignInThrottle } from './sign-in-throttle.js';

const CODE_LIFETIME = { minutes: 10 };
const MAX_FAILURES_PER_CODE = 5;

// A member is waiting for this mail, so it goes ahead of bulk mail.
const sendCodeJob = new Job<{ email: string }>('send_password_code', {
  pool: 'mail',
  priority: -10,
});

type VerifiedCode = Pick<PasswordCodeEntity, 'memberId' | 'codeHash'>;

function createInvalidCodeError(): ApiError {
  return ApiError.forFields({ code: { code: 'invalid_code' } });
}

function renderCodeMail(code: string): MailContent {
  return renderMail({
    subject: 'Your Upwell code',
    heading: 'Set your password',
    paragraphs: [
      `Type this code into Upwell to choose a password. It works once, for ${CODE_LIFETIME.minutes} minutes.`,
    ],
    code,
    footer: 'If you did not ask for this code, ignore this message. Never share the code.',
  });
}

@Injectable()
export class PasswordCodesService implements OnModuleInit {
  private readonly hmacKey: Buffer;

  constructor(
    settings: Settings,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly jobs: JobRunner,
    private readonly throttle: SignInThrottle,
  ) {
    this.hmacKey = deriveKey(settings.secretKey, 'password-code');
  }

  onModuleInit(): void {
    this.jobs.registerHandler(sendCodeJob, ({ email }) => this.sendCode(email));
  }

  /** Does the same work for every address. Only the job looks the member up. */
  async requestCode({ email, ipAddress }: AccountRequest): Promise<void> {
    await this.throttle.consumePoint('requestsPerIpAddress', ipAddress);
    await this.throttle.consumePoint('codeRequestsPerAccount', email);
    await sendCodeJob.enqueue(this.dataSource.manager, [{ email }]);
  }

  /** Compares and counts in one statement, so that concurrent guesses share the five tries. */
  async verifyCode(email: string, code: string): Promise<VerifiedCode> {
    const member = await findPasswordAccount(this.dataSource.manager, email);
    const codeHash = this.hashCode(email, code);
    const [storedCode] = await queryRows<VerifiedCode>(
      this.dataSource.manager,
      sql`
        UPDATE password_codes SET failure_count = failure_count + (code_hash <> ${codeHash})::int
        WHERE member_id = ${member?.id ?? null} AND failure_count < ${MAX_FAILURES_PER_CODE}
          AND expires_at > ${this.clock.now()}
        RETURNING member_id AS "memberId", code_hash AS "codeHash"`,
    );
    if (storedCode?.codeHash !== codeHash) throw createInvalidCodeError();
    return storedCode;
  }

  async consumeCode(manager: EntityManager, code: VerifiedCode): Promise<void> {
    const { affected } = await manager.delete(PasswordCodeEntity, code);
    if (!affected) throw createInvalidCodeError();
  }

  /** The code is generated here, so that it is never part of a stored job payload. */
  private async sendCode(email: string): Promise<void> {
    const { manager } = this.dataSource;
    const member = await findPasswordAccount(manager, email);
    if (!member) return;

    const code = String(randomInt(10 ** PASSWORD_CODE_LENGTH)).padStart(PASSWORD_CODE_LENGTH, '0');
    await manager.upsert(
      PasswordCodeEntity,
      {
        memberId: member.id,
        codeHash: this.hashCode(email, code),
        failureCount: 0,
        expiresAt: add(this.clock.now(), CODE_LIFETIME),
      },
      ['memberId'],
    );
    await this.mailer.sendMail({ to: email, ...renderCodeMail(code) });
  }

  /** Keyed, since a plain hash of eight digits is reversible. A change of `email` voids the code. */
  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.hmacKey).update(`${email}:${code}`).digest('base64url');
  }
}
