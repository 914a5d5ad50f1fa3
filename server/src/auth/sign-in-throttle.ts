import { Injectable } from '@nestjs/common';
import { hash } from 'node:crypto';
import pLimit from 'p-limit';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { consumeRateLimit } from '../http/rate-limit.js';

/** `points` in each window of `duration` seconds. A whole office can share one IP address. */
export const SIGN_IN_LIMITS = {
  passwordFailuresPerAccount: { points: 10, duration: 15 * 60 },
  codeFailuresPerAccount: { points: 15, duration: 60 * 60 },
  codeRequestsPerAccount: { points: 5, duration: 60 * 60 },
  failuresPerIpAddress: { points: 2000, duration: 15 * 60 },
  requestsPerIpAddress: { points: 20_000, duration: 15 * 60 },
};

type LimitName = keyof typeof SIGN_IN_LIMITS;

// An attempt counts as a failure while it runs. Queueing the rest keeps a burst of correct attempts
// below every limit. Node's thread pool computes no more hashes than this at a time anyway.
const MAX_CONCURRENT_ATTEMPTS = 4;

export interface AccountRequest {
  email: string;
  ipAddress: string;
}

/** Bounds the key's length, and keeps email and IP addresses out of the table. */
function hashKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

/** Counts in PostgreSQL, so that instances share the limits. Unknown addresses count too. */
@Injectable()
export class SignInThrottle {
  private readonly enqueueAttempt = pLimit(MAX_CONCURRENT_ATTEMPTS);

  constructor(private readonly dataSource: DataSource) {}

  /**
   * Counts a failure before `attempt` runs, so that concurrent guesses cannot pass the limit, and
   * withdraws it unless `attempt` throws.
   */
  runAttempt<Result>(
    accountLimit: 'passwordFailuresPerAccount' | 'codeFailuresPerAccount',
    { email, ipAddress }: AccountRequest,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueAttempt(async () => {
      await this.consumePoint('failuresPerIpAddress', ipAddress);
      await this.consumePoint(accountLimit, email);
      const result = await attempt();
      await this.createLimiter('failuresPerIpAddress').reward(hashKey(ipAddress));
      await this.resetLimit(accountLimit, email);
      return result;
    });
  }

  consumePoint(limit: LimitName, key: string): Promise<void> {
    return consumeRateLimit(this.createLimiter(limit), hashKey(key));
  }

  async resetLimit(limit: LimitName, key: string): Promise<void> {
    await this.createLimiter(limit).delete(hashKey(key));
  }

  private createLimiter(limit: LimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...SIGN_IN_LIMITS[limit],
      keyPrefix: limit,
      storeClient: this.dataSource,
      storeType: 'typeorm',
      tableName: 'sign_in_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
}
