import sql from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../database/query.js';

/** Also bounds the lifetime of a Popular cursor, which needs every change since its first page. */
export const SCORE_CHANGE_RETENTION_MS = 24 * 60 * 60_000;

export async function pruneScoreChanges(manager: EntityManager, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - SCORE_CHANGE_RETENTION_MS);
  await queryRows(manager, sql`DELETE FROM score_changes WHERE created_at < ${cutoff}`);
}
