import { Tokens, type TokensUserinfo } from '@fastify/csrf';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import { deriveKey } from '../auth/derive-key.js';
import { Settings } from '../core/settings.js';
import { PortalCookies } from './portal-cookies.js';
import type { PortalRequest } from './portal-request.js';

const SAFE_METHODS = ['GET', 'HEAD'];

const csrfFieldSchema = z.object({ csrfToken: z.string() });

export class CsrfError extends Error {}

/**
 * Verifies the token of each submitted form, and issues one for the next. It is not a guard,
 * because guards run before a multipart body is parsed.
 */
@Injectable()
export class CsrfInterceptor implements NestInterceptor {
  private readonly tokens: TokensUserinfo;

  constructor(
    settings: Settings,
    private readonly cookies: PortalCookies,
  ) {
    this.tokens = new Tokens({
      userInfo: true,
      hmacKey: deriveKey(settings.secretKey, 'portal-csrf'),
    });
  }

  intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<PortalRequest>();
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    const secret = this.cookies.readCookie(request, 'csrf');
    const sessionId = request.viewer?.sessionId ?? 'signed-out';

    if (!SAFE_METHODS.includes(request.method)) {
      const token = csrfFieldSchema.safeParse(request.body).data?.csrfToken;
      if (!secret || !token || !this.tokens.verify(secret, token, sessionId)) throw new CsrfError();
    }
    request.csrfToken = this.tokens.create(secret || this.issueSecret(reply), sessionId);
    return next.handle();
  }

  private issueSecret(reply: FastifyReply): string {
    const secret = this.tokens.secretSync();
    this.cookies.writeCookie(reply, 'csrf', secret);
    return secret;
  }
}
