import type { GroupSummary, MemberSummary } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../database/query.js';

const NAME_ORDER = sql`search_text, id`;

interface DirectoryFilter {
  condition: Sql;
  order?: Sql;
  limit?: number;
}

/** An anti-join, because few members are deactivated and a partial index lists them. */
export function isActiveMember(memberId: Sql): Sql {
  return sql`NOT EXISTS (SELECT FROM members WHERE id = ${memberId} AND deactivated_at IS NOT NULL)`;
}

export function findMembers(
  manager: EntityManager,
  orgId: string,
  { condition, order = NAME_ORDER, limit }: DirectoryFilter,
): Promise<MemberSummary[]> {
  return queryRows(
    manager,
    sql`
      SELECT id, display_name AS "displayName", email FROM members
      WHERE org_id = ${orgId} AND deactivated_at IS NULL AND ${condition}
      ORDER BY ${order} LIMIT ${limit}`,
  );
}

export function findGroups(
  manager: EntityManager,
  orgId: string,
  { condition, order = NAME_ORDER, limit }: DirectoryFilter,
): Promise<GroupSummary[]> {
  return queryRows(
    manager,
    sql`
      SELECT id, name, (
        SELECT count(*)::int FROM group_members
        WHERE group_id = groups.id AND ${isActiveMember(sql`member_id`)}
      ) AS "memberCount"
      FROM groups WHERE org_id = ${orgId} AND ${condition}
      ORDER BY ${order} LIMIT ${limit}`,
  );
}
