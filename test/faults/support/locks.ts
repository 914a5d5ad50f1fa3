import { expect } from 'vitest';

/**
 * Calls `startWrite` and holds its statement on `table` in flight. Resolves to the pending result
 * of `startWrite`, and to a function that lets the statement continue.
 */
export async function blockWrite(database, table, startWrite) {
  await database.queryRows('BEGIN');
  await database.queryRows(`LOCK TABLE ${table} IN SHARE MODE`);
  const result = startWrite();
  const waitingLocks = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  await expect.poll(() => database.queryRows(waitingLocks)).not.toHaveLength(0);
  return { result, unblock: () => database.queryRows('COMMIT') };
}

/** Ages every job lock by ten minutes, then queues the job that releases abandoned locks. */
export async function expireJobLocks(database) {
  await database.queryRows(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '10 minutes'`,
  );
  await database.queryRows(`SELECT graphile_worker.add_job('unlock_abandoned_jobs')`);
}
