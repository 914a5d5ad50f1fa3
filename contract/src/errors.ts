import * as z from 'zod/mini';
import { type FieldIssues, fieldIssueSchema, formatFieldIssue } from './field-issues.js';

const ERRORS = {
  invalid: { status: 400, message: 'The request is not valid' },
  unauthenticated: { status: 401, message: 'Your company account could not be verified' },
  no_access: { status: 403, message: 'You no longer have access to this question' },
  admin_only: { status: 403, message: 'Only admins can do this' },
  gone: { status: 404, message: 'This item has been deleted' },
  not_found: { status: 404, message: 'No route matches this method and path' },
  question_closed: { status: 409, message: 'This question is closed' },
  anonymity_locked: { status: 409, message: 'This setting was locked by the first answer' },
  terms_changed: { status: 409, message: 'The anonymity or audience of this question has changed' },
  results_not_ready: { status: 409, message: 'Results open when the question closes' },
  id_taken: { status: 409, message: 'This id is already used by different content' },
  too_large: { status: 413, message: 'The request body exceeds the size limit' },
  own_answer: { status: 422, message: 'You cannot vote on your own answer' },
  not_author: { status: 422, message: 'Only the author can do this' },
  rate_limited: { status: 429, message: 'Too many requests. Try again shortly' },
  internal: { status: 500, message: 'The server failed to handle the request' },
  unavailable: { status: 503, message: 'The service is temporarily unavailable' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  fields: z.optional(z.record(z.string(), z.string())),
  fieldIssues: z.optional(z.record(z.string(), fieldIssueSchema)),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

interface ApiErrorDetails {
  fieldIssues?: FieldIssues;
  retryAfterSeconds?: number;
}

/** A refusal by the API. The server throws it, and clients rebuild it from the response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldIssues?: FieldIssues;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, details: ApiErrorDetails = {}) {
    super(ERRORS[code].message);
    this.code = code;
    this.status = ERRORS[code].status;
    this.fieldIssues = details.fieldIssues;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  static forFields(fieldIssues: FieldIssues): ApiError {
    return new ApiError('invalid', { fieldIssues });
  }

  toBody(): ErrorBody {
    const { code, message, fieldIssues } = this;
    if (!fieldIssues) return { code, message };
    const fields = Object.fromEntries(
      Object.entries(fieldIssues).map(([field, issue]) => [field, formatFieldIssue(issue)]),
    );
    return { code, message, fields, fieldIssues };
  }
}
