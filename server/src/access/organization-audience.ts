import sql from 'sql-template-tag';
import { type EntityManager, MoreThan } from 'typeorm';
import { acquireLock } from '../database/advisory-lock.js';
import { MemberEntity } from '../database/entities/member.entity.js';
import { queryRow, queryRows } from '../database/query.js';
import { isOpenAt } from './question-conditions.js';

// An organization-wide question's `invitee_count` starts as the number of active members, and
// grows with each member who joins while it is open. The organization's lock orders the two.

export async function countActiveMembers(manager: EntityManager, orgId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    manager,
    sql`SELECT count(*)::int FROM members WHERE org_id = ${orgId} AND deactivated_at IS NULL`,
  );
  return count;
}

/** Counts everyone who has been an active member at some time since `startTime`. */
export async function countMembersSince(
  manager: EntityManager,
  orgId: string,
  startTime: Date,
): Promise<number> {
  const formerMemberCount = await manager.countBy(MemberEntity, {
    orgId,
    deactivatedAt: MoreThan(startTime),
  });
  return formerMemberCount + (await countActiveMembers(manager, orgId));
}

interface Admission {
  orgId: string;
  memberCount: number;
  now: Date;
  /** For a reactivated member. Questions from before this time count that member already. */
  deactivatedAt?: Date;
}

/** Call it last in each transaction that adds or reactivates members. */
export async function admitToOpenQuestions(
  manager: EntityManager,
  { orgId, memberCount, now, deactivatedAt = new Date(0) }: Admission,
): Promise<void> {
  if (memberCount === 0) return;
  await acquireLock(manager, orgId, 'exclusive');
  await queryRows(
    manager,
    sql`
      UPDATE questions question
      SET invitee_count = invitee_count + ${memberCount}, revision = revision + 1
      WHERE org_id = ${orgId} AND audience = 'org' AND ${isOpenAt(now)}
        AND created_at > ${deactivatedAt}`,
  );
}
