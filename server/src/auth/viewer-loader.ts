import DataLoader from 'dataloader';
import sql from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import type { Viewer } from '../access/viewer.js';
import { compileStatement, createParameter } from '../database/compile-statement.js';
import { hideFromPlanner } from '../database/planner.js';
import { queryRows } from '../database/query.js';

export type ViewerLoader = DataLoader<string, Viewer | undefined>;

const tokenHashes = createParameter((hashes: readonly string[]) => hashes);

const bindTokenHashes = compileStatement<readonly string[]>(sql`
  SELECT viewer.*
  FROM unnest(${hideFromPlanner(tokenHashes, 'text[]')}) WITH ORDINALITY token (hash, position)
  LEFT JOIN LATERAL (
    SELECT member.id, member.org_id AS "orgId", member.role,
      session.id AS "sessionId", pair.access_expires_at AS "tokenExpiresAt"
    FROM token_pairs pair
    JOIN sessions session ON session.id = pair.session_id
    JOIN members member ON member.id = session.member_id
    WHERE pair.access_token_hash = token.hash AND member.deactivated_at IS NULL LIMIT 1
  ) viewer ON true
  ORDER BY token.position`);

async function findViewers(manager: EntityManager, hashes: readonly string[]) {
  const rows = await queryRows<Viewer | { id: null }>(manager, bindTokenHashes(hashes), {
    prepared: true,
  });
  return rows.map(row => (row.id === null ? undefined : row));
}

/**
 * Loads the active member of an access token's hash. Requests that arrive in the same turn of the
 * event loop share one statement. Nothing is cached, so a revoked token fails its next request.
 */
export function createViewerLoader(manager: EntityManager): ViewerLoader {
  return new DataLoader(hashes => findViewers(manager, hashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}
