import type { CookieSerializeOptions } from '@fastify/cookie';
import { Injectable } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Settings } from '../core/settings.js';

type CookieName = 'session' | 'csrf' | 'sso';

@Injectable()
export class PortalCookies {
  private readonly prefix: string;
  private readonly options: CookieSerializeOptions;

  constructor(settings: Settings) {
    const secure = settings.publicUrl.startsWith('https:');
    // `__Host-` stops sibling subdomains from setting the cookies. Browsers require HTTPS for it.
    this.prefix = secure ? '__Host-upwell_portal_' : 'upwell_portal_';
    // Not `strict`, which would withhold the cookies on the return from an identity provider.
    this.options = { path: '/', httpOnly: true, sameSite: 'lax', secure };
  }

  readCookie(request: FastifyRequest, name: CookieName): string | undefined {
    return request.cookies[this.prefix + name];
  }

  writeCookie(reply: FastifyReply, name: CookieName, value: string): void {
    reply.setCookie(this.prefix + name, value, this.options);
  }

  clearCookie(reply: FastifyReply, name: CookieName): void {
    reply.clearCookie(this.prefix + name, this.options);
  }
}
