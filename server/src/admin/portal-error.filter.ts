import { type ArgumentsHost, Catch, type ExceptionFilter, HttpStatus } from '@nestjs/common';
import type { ErrorCode } from '@upwell/contract';
import type { FastifyReply } from 'fastify';
import { Logger } from '../core/logger.js';
import { logServerError, toApiError } from '../http/api-error.filter.js';
import { IMPORT_LIMIT_MESSAGE } from '../member-import/import-limits.js';
import { renderPage } from '../pages/render-page.js';
import { CsrfError } from './csrf.interceptor.js';

interface ErrorText {
  title: string;
  advice: string;
}

const CSRF_ERROR_TEXT: ErrorText = {
  title: 'This form has expired',
  advice: 'Nothing was changed. Open the page again and retry. The portal needs cookies.',
};

const SERVER_ERROR_TEXT: ErrorText = {
  title: 'Something went wrong',
  advice: 'Try again in a moment. If it keeps happening, tell whoever runs your Upwell server.',
};

const ERROR_TEXTS: Partial<Record<ErrorCode, ErrorText>> = {
  invalid: { title: 'That did not work', advice: 'Check the address and what you entered.' },
  not_found: {
    title: 'Page not found',
    advice: 'It may have been deleted, or the link may have expired.',
  },
  too_large: { title: 'This file is too large', advice: IMPORT_LIMIT_MESSAGE },
  rate_limited: { title: 'Too many attempts', advice: 'Wait a few minutes, then try again.' },
};

/** Answers a failed portal request with a page instead of JSON. */
@Catch()
export class PortalErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (error instanceof CsrfError) {
      reply.status(HttpStatus.FORBIDDEN).send(renderPage(reply, 'admin/error', CSRF_ERROR_TEXT));
      return;
    }

    const { code, status, retryAfterSeconds } = toApiError(error);
    if (code === 'unauthenticated' || code === 'admin_only') {
      reply.redirect('/admin/sign-in', HttpStatus.SEE_OTHER);
      return;
    }
    if (status >= HttpStatus.INTERNAL_SERVER_ERROR) logServerError(this.logger, reply, error);
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    reply
      .status(status)
      .send(renderPage(reply, 'admin/error', ERROR_TEXTS[code] ?? SERVER_ERROR_TEXT));
  }
}
