import { Pool } from 'pg';
import { describeError, type Logger } from '../core/logger.js';
import { CONNECTION_OPTIONS } from './connection-options.js';

/** A pool for libraries that need `pg` itself. Unhandled, a dropped connection ends the process. */
export function createPool(databaseUrl: string, maxConnections: number, logger: Logger): Pool {
  const logError = (error: Error) => {
    logger.warn({ error: describeError(error) }, 'Database connection lost');
  };
  return new Pool({ ...CONNECTION_OPTIONS, connectionString: databaseUrl, max: maxConnections })
    .on('error', logError)
    .on('connect', client => client.on('error', logError));
}
