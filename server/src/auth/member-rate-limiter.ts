import { Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Settings } from '../core/settings.js';
import { consumeRateLimit } from '../http/rate-limit.js';

/** Counts in memory, for each instance: a shared counter would add a write to every request. */
@Injectable()
export class MemberRateLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(settings: Settings) {
    this.limiter = new RateLimiterMemory({ points: settings.requestsPerMinute, duration: 60 });
  }

  countRequest(memberId: string): Promise<void> {
    return consumeRateLimit(this.limiter, memberId);
  }
}
