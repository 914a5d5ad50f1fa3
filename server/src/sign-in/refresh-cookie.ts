import type { CookieSerializeOptions } from '@fastify/cookie';
import { Injectable } from '@nestjs/common';
import { hoursToSeconds } from 'date-fns/hoursToSeconds';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFETIMES } from '../auth/session-lifetimes.js';
import { Settings } from '../core/settings.js';

/** Holds a browser's refresh token, where scripts cannot read it. */
@Injectable()
export class RefreshCookie {
  private readonly name: string;
  private readonly options: CookieSerializeOptions;

  constructor(settings: Settings) {
    const secure = settings.publicUrl.startsWith('https:');
    // The prefix stops sibling subdomains from setting the cookie. Browsers require HTTPS for it.
    this.name = secure ? '__Host-upwell_refresh' : 'upwell_refresh';
    this.options = { path: '/', httpOnly: true, sameSite: 'strict', secure };
  }

  readToken(request: FastifyRequest): string | undefined {
    return request.cookies[this.name];
  }

  writeToken(reply: FastifyReply, refreshToken: string): void {
    const maxAge = hoursToSeconds(SESSION_LIFETIMES.password.hours);
    reply.setCookie(this.name, refreshToken, { ...this.options, maxAge });
  }

  clearToken(reply: FastifyReply): void {
    reply.clearCookie(this.name, this.options);
  }
}
