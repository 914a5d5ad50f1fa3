import {
  applyDecorators,
  Controller,
  type NestInterceptor,
  type Type,
  UseFilters,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../http/decorators.js';
import { AdminGuard } from './admin.guard.js';
import { CsrfInterceptor } from './csrf.interceptor.js';
import { PortalErrorFilter } from './portal-error.filter.js';

/** Portal pages that need no sign-in. `bodyParsers` run before the CSRF check reads the body. */
export function PublicPortalController(path: string, ...bodyParsers: Type<NestInterceptor>[]) {
  return applyDecorators(
    Controller(path),
    Public(),
    ApiExcludeController(),
    UseFilters(PortalErrorFilter),
    UseInterceptors(...bodyParsers, CsrfInterceptor),
  );
}

/** Portal pages for a signed-in admin. */
export function PortalController(path: string, ...bodyParsers: Type<NestInterceptor>[]) {
  return applyDecorators(PublicPortalController(path, ...bodyParsers), UseGuards(AdminGuard));
}
