import { ApiError, type ErrorCode, type FieldIssues } from '@upwell/contract';
import { NetworkError } from '../services/api/errors';

/** Why a request failed. `translateError(code)` gives the message. */
export interface Failure {
  code: ErrorCode | 'offline';
  fieldIssues?: FieldIssues;
  retryAfterSeconds?: number;
}

export type Result<Data = void> =
  { ok: true; data: Data; failure?: undefined } | { ok: false; data?: undefined; failure: Failure };

export function toFailure(error: unknown): Failure {
  if (error instanceof NetworkError) return { code: 'offline' };
  if (!(error instanceof ApiError)) return { code: 'internal' };
  const { code, fieldIssues, retryAfterSeconds } = error;
  return { code, fieldIssues, retryAfterSeconds };
}

export async function toResult<Data>(request: Promise<Data>): Promise<Result<Data>> {
  try {
    return { ok: true, data: await request };
  } catch (error) {
    return { ok: false, failure: toFailure(error) };
  }
}
