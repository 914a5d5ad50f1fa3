import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import type { FastifyReply } from 'fastify';
import { describeError, Logger } from '../core/logger.js';
import { isConnectionError } from '../database/connection-errors.js';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) return new ApiError('unavailable');
  if (!(error instanceof HttpException)) return new ApiError('internal');

  // Raised by the router or the body parser, before any handler ran.
  const status = error.getStatus();
  if (status === HttpStatus.NOT_FOUND) return new ApiError('not_found');
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) return new ApiError('too_large');
  if (status >= HttpStatus.INTERNAL_SERVER_ERROR) return new ApiError('internal');
  return ApiError.forFields({ body: { code: 'invalid' } });
}

export function sendApiError(reply: FastifyReply, error: ApiError): void {
  if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
  reply.status(error.status).send(error.toBody());
}

export function logServerError(logger: Logger, reply: FastifyReply, error: unknown): void {
  // The route pattern, not the URL: ids and search text stay out of the log.
  const { method, url: route } = reply.request.routeOptions;
  logger.error({ method, route, error: describeError(error) }, 'Request failed');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const apiError = toApiError(error);
    if (apiError.status >= HttpStatus.INTERNAL_SERVER_ERROR) {
      logServerError(this.logger, reply, error);
    }
    sendApiError(reply, apiError);
  }
}
