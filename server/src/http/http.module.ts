import { Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ApiError, collectFieldIssues } from '@upwell/contract';
import type { core } from 'zod';
import { ApiErrorFilter } from './api-error.filter.js';

const validationPipe = new StandardSchemaValidationPipe({
  // Every schema on a route is a zod schema.
  exceptionFactory: issues => ApiError.forFields(collectFieldIssues(issues as core.$ZodIssue[])),
});

/** Validates requests and formats errors by the contract. */
@Module({
  providers: [
    { provide: APP_PIPE, useValue: validationPipe },
    { provide: APP_FILTER, useClass: ApiErrorFilter },
  ],
})
export class HttpModule {}
