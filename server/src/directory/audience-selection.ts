import {
  ApiError,
  type AudienceRequest,
  type AudienceSelection,
  type FieldIssues,
} from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import { Any, type EntityManager, IsNull } from 'typeorm';
import { GroupEntity } from '../database/entities/group.entity.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { findGroups, findMembers, isActiveMember } from './directory.queries.js';

export type SelectedIds = Omit<AudienceRequest, 'audience'>;

/** Throws a field error if an id is foreign, unknown or deactivated. */
export async function validateSelection(
  manager: EntityManager,
  orgId: string,
  { inviteeIds = [], groupIds = [] }: SelectedIds,
): Promise<void> {
  const memberCount = await manager.countBy(MemberEntity, {
    orgId,
    id: Any(inviteeIds),
    deactivatedAt: IsNull(),
  });
  const groupCount = await manager.countBy(GroupEntity, { orgId, id: Any(groupIds) });

  const issues: FieldIssues = {};
  if (memberCount < new Set(inviteeIds).size) issues.inviteeIds = { code: 'unknown_member' };
  if (groupCount < new Set(groupIds).size) issues.groupIds = { code: 'unknown_group' };
  if (Object.keys(issues).length > 0) throw ApiError.forFields(issues);
}

/** Selects the `id` of each active member that a validated selection expands to, once. */
export function selectExpandedIds({
  inviteeIds = [],
  groupIds = [],
  excludedIds = [],
}: SelectedIds): Sql {
  return sql`
    SELECT member_id AS id FROM group_members
    WHERE group_id = ANY(${groupIds}) AND member_id <> ALL(${excludedIds})
      AND ${isActiveMember(sql`member_id`)}
    UNION SELECT unnest(${inviteeIds}::uuid[])`;
}

/** Adds names, and leaves out deleted groups and deactivated members. */
export async function describeSelection(
  manager: EntityManager,
  orgId: string,
  { inviteeIds, groupIds, excludedIds }: Required<SelectedIds>,
): Promise<AudienceSelection> {
  return {
    groups: await findGroups(manager, orgId, { condition: sql`id = ANY(${groupIds})` }),
    members: await findMembers(manager, orgId, { condition: sql`id = ANY(${inviteeIds})` }),
    excludedIds,
  };
}
