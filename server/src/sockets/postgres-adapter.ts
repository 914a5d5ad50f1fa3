import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import { describeError, type Logger } from '../core/logger.js';
import { createPool } from '../database/create-pool.js';

// One connection listens. The other publishes, which keeps messages in order.
const MAX_CONNECTIONS = 2;
const HEARTBEAT_INTERVAL_MS = 2000;

/**
 * The Socket.IO adapter loses messages while its connection is down, and reports neither that nor
 * its recovery. `onRecovered` is called once messages flow again after such a gap.
 */
export function createPostgresAdapter(
  databaseUrl: string,
  logger: Logger,
  onRecovered: () => void,
) {
  const pool = createPool(databaseUrl, MAX_CONNECTIONS, logger);
  const checkedOutClients = new Set<PoolClient>();
  let hasLostMessages = false;

  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('end', () => {
      if (!checkedOutClients.has(client)) return;
      hasLostMessages = true;
      // The adapter never releases a dead listener, which would exhaust the pool.
      client.release(true);
    });
    // The listener receives the adapter's own heartbeats, so this fires soon after recovery.
    client.on('notification', () => {
      if (!hasLostMessages) return;
      hasLostMessages = false;
      onRecovered();
    });
  });

  // Only the listener is still checked out when its queries have finished.
  const listenerStarted = new Promise<void>(resolve => {
    pool.on('connect', client =>
      client.on('drain', () => checkedOutClients.has(client) && resolve()),
    );
  });

  const adapter = createAdapter(pool, {
    heartbeatInterval: HEARTBEAT_INTERVAL_MS,
    errorHandler: error => {
      hasLostMessages = true;
      logger.warn({ error: describeError(error) }, 'Socket.IO adapter query failed');
    },
  });
  return { adapter, pool, listenerStarted };
}
