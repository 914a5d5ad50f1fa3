import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  HttpStatus,
  Param,
  SetMetadata,
} from '@nestjs/common';
import { RouteSchema } from '@nestjs/platform-fastify';
import { ApiResponse, ApiSecurity } from '@nestjs/swagger';
import { idSchema } from '@upwell/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import type { Viewer } from '../access/viewer.js';

export const IS_PUBLIC_KEY = 'isPublic';

export interface AuthenticatedRequest extends FastifyRequest {
  viewer: Viewer;
}

/** Opens a route or controller to requests without a bearer token. */
export function Public() {
  return applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));
}

export const CurrentViewer = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().viewer,
);

// Validating the object, not the value, puts the name `id` in the field error.
const idParamsSchema = z.pipe(
  z.object({ id: idSchema }),
  z.transform(({ id }) => id),
);

/** The `:id` path parameter, validated as a UUID. */
export function IdParam(): ParameterDecorator {
  return Param({ schema: idParamsSchema });
}

/** Passes the response through `schema`, which strips any field that the contract does not name. */
export function RespondsWith(schema: z.ZodMiniType, status = HttpStatus.OK) {
  return applyDecorators(
    HttpCode(status),
    RouteSchema({ response: { [status]: schema } }),
    ApiResponse({ status, standardSchema: schema }),
  );
}

export function RespondsWithNoContent() {
  return HttpCode(HttpStatus.NO_CONTENT);
}
