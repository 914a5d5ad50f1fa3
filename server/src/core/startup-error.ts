import { inspect } from 'node:util';
import { DatabaseError } from 'pg';
import { isConnectionError } from '../database/connection-errors.js';
import { SettingsError } from './settings.js';

/** Text for the operator: what to fix if the cause is known, otherwise the stack trace. */
export function describeStartupError(error: unknown): string {
  if (error instanceof SettingsError) return error.message;
  if (error instanceof DatabaseError || isConnectionError(error)) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `Cannot connect to the PostgreSQL server in DATABASE_URL: ${message || code}`;
  }
  return inspect(error);
}
