import sql from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { GroupEntity } from '../database/entities/group.entity.js';
import { queryRows } from '../database/query.js';
import { buildSearchText } from '../search/search-text.js';
import type { ImportGroup, MemberChange, StoredDirectory, StoredMember } from './import-plan.js';

// Rows are passed as one JSON parameter, because a statement takes at most 65,535 parameters.

export async function loadDirectory(
  manager: EntityManager,
  orgId: string,
): Promise<StoredDirectory> {
  const members = await queryRows<StoredMember>(
    manager,
    sql`
      SELECT id, display_name AS "displayName", email, role,
        deactivated_at IS NOT NULL AS "isDeactivated",
        ARRAY(SELECT group_id FROM group_members WHERE member_id = member.id) AS "groupIds"
      FROM members member WHERE org_id = ${orgId}`,
  );
  return { members, groups: await manager.findBy(GroupEntity, { orgId }) };
}

export async function insertGroups(
  manager: EntityManager,
  orgId: string,
  groups: ImportGroup[],
): Promise<void> {
  await queryRows(
    manager,
    sql`
      INSERT INTO groups (id, org_id, name, search_text)
      SELECT id, ${orgId}, name, "searchText"
      FROM json_to_recordset(${JSON.stringify(groups)}) AS (id uuid, name text, "searchText" text)`,
  );
}

export async function upsertMembers(
  manager: EntityManager,
  orgId: string,
  changes: MemberChange[],
  now: Date,
): Promise<void> {
  const rows = changes.map(({ after }) => ({
    ...after,
    searchText: buildSearchText(after.displayName, after.email),
  }));
  await queryRows(
    manager,
    sql`
      INSERT INTO members (id, org_id, display_name, email, search_text, role, created_at)
      SELECT id, ${orgId}, "displayName", email, "searchText", role, ${now}
      FROM json_to_recordset(${JSON.stringify(rows)})
        AS (id uuid, "displayName" text, email text, "searchText" text, role text)
      ON CONFLICT (id) DO UPDATE SET display_name = excluded.display_name,
        search_text = excluded.search_text, role = excluded.role`,
  );
}

/**
 * With statistics from when `members` was nearly empty, PostgreSQL checks each foreign key of
 * `group_members` by scanning the whole organization, which makes a large import quadratic.
 */
export async function refreshStatistics(manager: EntityManager): Promise<void> {
  await manager.query('ANALYZE members (id, org_id), groups (id, org_id)');
}

export async function insertGroupMembers(
  manager: EntityManager,
  orgId: string,
  changes: MemberChange[],
): Promise<void> {
  const rows = changes.flatMap(({ after, joinedGroups }) =>
    joinedGroups.map(group => ({ groupId: group.id, memberId: after.id })),
  );
  await queryRows(
    manager,
    sql`
      INSERT INTO group_members (group_id, member_id, org_id)
      SELECT "groupId", "memberId", ${orgId}
      FROM json_to_recordset(${JSON.stringify(rows)}) AS ("groupId" uuid, "memberId" uuid)`,
  );
}
