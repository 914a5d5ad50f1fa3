import { ApiError, type ErrorCode } from '@upwell/contract';

/** The server did not answer: no connection, a timeout, or a response from a proxy or portal. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** The sign-in that started a request ended before the request did. */
export class SessionChangedError extends Error {
  override readonly name = 'SessionChangedError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
