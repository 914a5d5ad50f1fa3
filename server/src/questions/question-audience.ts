import { ApiError, type AudienceRequest, type UpdateQuestionRequest } from '@upwell/contract';
import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { countMembersSince } from '../access/organization-audience.js';
import type { ContentViewer } from '../access/viewer.js';
import { acquireLock } from '../database/advisory-lock.js';
import { QuestionInviteeEntity } from '../database/entities/question-invitee.entity.js';
import { QuestionEntity } from '../database/entities/question.entity.js';
import { queryRow, queryRows } from '../database/query.js';
import {
  type SelectedIds,
  selectExpandedIds,
  validateSelection,
} from '../directory/audience-selection.js';
import { isActiveMember } from '../directory/directory.queries.js';

interface ResolvedAudience extends AudienceRequest {
  /** Every member of a selected audience, in ascending order. */
  memberIds: string[];
}

export async function resolveAudience(
  manager: EntityManager,
  asker: ContentViewer,
  request: AudienceRequest,
): Promise<ResolvedAudience> {
  if (request.audience === 'org') return { audience: 'org', memberIds: [] };

  await validateSelection(manager, asker.orgId, request);
  const members = await queryRows<{ id: string }>(
    manager,
    sql`${selectExpandedIds(request)} ORDER BY id`,
  );
  if (members.every(member => member.id === asker.id)) {
    throw ApiError.forFields({ inviteeIds: { code: 'empty_audience' } });
  }
  return { ...request, memberIds: members.map(member => member.id) };
}

/** The audience that `request` asks for, or undefined if it holds the same people as now. */
export async function resolveAudienceChange(
  manager: EntityManager,
  asker: ContentViewer,
  question: Pick<QuestionEntity, 'id' | 'audience'>,
  { audience = question.audience, inviteeIds, groupIds, excludedIds }: UpdateQuestionRequest,
): Promise<ResolvedAudience | undefined> {
  if (audience === question.audience && !inviteeIds && !groupIds && !excludedIds) return undefined;

  const invitees = await queryRows<{ id: string; isActive: boolean }>(
    manager,
    sql`
      SELECT member_id AS id, ${isActiveMember(sql`member_id`)} AS "isActive"
      FROM question_invitees WHERE question_id = ${question.id} ORDER BY member_id`,
  );
  const activeIds = invitees.filter(({ isActive }) => isActive).map(({ id }) => id);
  // A client may send back the question's own `inviteeIds`, which include deactivated invitees.
  const deactivatedIds = new Set(invitees.filter(({ isActive }) => !isActive).map(({ id }) => id));
  const resolved = await resolveAudience(manager, asker, {
    audience,
    inviteeIds: inviteeIds?.filter(id => !deactivatedIds.has(id)),
    groupIds,
    excludedIds,
  });
  const isUnchanged =
    audience === question.audience && isDeepStrictEqual(resolved.memberIds, activeIds);
  return isUnchanged ? undefined : resolved;
}

export async function saveAudience(
  manager: EntityManager,
  { id: questionId, orgId, createdAt }: Pick<QuestionEntity, 'id' | 'orgId' | 'createdAt'>,
  { audience, memberIds, inviteeIds = [], groupIds = [], excludedIds = [] }: ResolvedAudience,
): Promise<void> {
  await acquireLock(manager, orgId, 'shared');
  await manager.delete(QuestionInviteeEntity, { questionId });
  await queryRows(
    manager,
    sql`
      INSERT INTO question_invitees (question_id, org_id, member_id)
      SELECT ${questionId}, ${orgId}, unnest(${memberIds}::uuid[])`,
  );
  await manager.update(QuestionEntity, questionId, {
    audience,
    inviteeCount:
      audience === 'org' ? await countMembersSince(manager, orgId, createdAt) : memberIds.length,
    groupIds: groupIds.toSorted(),
    individualIds: inviteeIds.toSorted(),
    excludedIds: excludedIds.toSorted(),
  });
}

/** A selection that expands to exactly today's invitees, however the groups have changed since. */
export function loadSelection(
  manager: EntityManager,
  questionId: string,
): Promise<Required<SelectedIds>> {
  const invitees = sql`SELECT member_id FROM question_invitees WHERE question_id = question.id`;
  const groupMembers = sql`
    SELECT member_id FROM group_members
    WHERE group_id = ANY(question.group_ids) AND ${isActiveMember(sql`member_id`)}`;
  return queryRow(
    manager,
    sql`
      SELECT group_ids AS "groupIds",
        ARRAY(${invitees} EXCEPT ${groupMembers}) AS "inviteeIds",
        ARRAY(${groupMembers} EXCEPT ${invitees}) AS "excludedIds"
      FROM questions question WHERE id = ${questionId}`,
  );
}
