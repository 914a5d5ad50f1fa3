import sql, { type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { queryRows } from './query.js';

export type LockMode = 'shared' | 'exclusive';

/**
 * An SQL expression that locks the entity `id` until the transaction ends. Advisory locks are
 * granted in order of arrival, so unlike with row locks, shared holders cannot starve a writer.
 */
export function buildLockCall(id: string | Sql, mode: LockMode): Sql {
  const key = sql`uuid_hash_extended(${id}, 0)`;
  return mode === 'shared'
    ? sql`pg_advisory_xact_lock_shared(${key})`
    : sql`pg_advisory_xact_lock(${key})`;
}

export async function acquireLock(
  manager: EntityManager,
  id: string | Sql,
  mode: LockMode,
): Promise<void> {
  await queryRows(manager, sql`SELECT ${buildLockCall(id, mode)}`, { prepared: true });
}
