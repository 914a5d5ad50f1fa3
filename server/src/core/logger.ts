import { QueryFailedError } from 'typeorm';

/** The part of pino's interface that the server uses. */
export abstract class Logger {
  abstract info(fields: object, message: string): void;
  abstract warn(fields: object, message: string): void;
  abstract error(fields: object, message: string): void;
}

/**
 * The only form in which errors are logged. A query error's message, detail and parameters can
 * hold member ids and text, so only its SQLSTATE code and stack frames are kept.
 */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof QueryFailedError ? undefined : error.message,
    frames: error.stack?.match(/(?<=^\s+at ).+/gm),
  };
}
