import sql, { type Sql } from 'sql-template-tag';
import { existsByKey } from '../database/planner.js';

// SQL conditions on a `questions` row that is aliased `question`.

/** A viewer, or the columns of a joined member. */
interface MemberReference {
  id: string | Sql;
  orgId: string | Sql;
}

export function isInAudience(member: MemberReference): Sql {
  const isInvited = existsByKey(
    sql`question_invitees invitee`,
    sql`invitee.question_id = question.id AND invitee.member_id = ${member.id}`,
  );
  return sql`(question.org_id = ${member.orgId} AND (question.audience = 'org' OR ${isInvited}))`;
}

/** The one access rule. Lists, reads, writes, search, notifications and rooms all use it. */
export function isVisibleTo(member: MemberReference): Sql {
  return sql`(question.org_id = ${member.orgId} AND question.status <> 'deleted'
    AND (question.author_id = ${member.id} OR ${isInAudience(member)}))`;
}

/** The `members` rows that may have access. A selected audience needs no scan of the organization. */
export const CANDIDATE_MEMBERS = sql`LATERAL (
  SELECT * FROM members WHERE question.audience = 'org' AND org_id = question.org_id
  UNION ALL
  SELECT * FROM members WHERE question.audience = 'selected' AND id = ANY(
    question.author_id || ARRAY(SELECT member_id FROM question_invitees WHERE question_id = question.id)
  )
)`;

/** A question is closed from the instant `closes_at` passes, before the job changes its status. */
export function isOpenAt(now: Date | Sql): Sql {
  return sql`(question.status = 'open' AND (question.closes_at IS NULL OR question.closes_at > ${now}))`;
}
