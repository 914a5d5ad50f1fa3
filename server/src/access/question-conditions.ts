import sql, { type Sql } from 'sql-template-tag';

// SQL conditions on a `questions` row that is aliased `question`.

/** A viewer, or the columns of a joined member. */
interface MemberReference {
  id: string | Sql;
  orgId: string | Sql;
}

export function isInAudience(member: MemberReference): Sql {
  return sql`(question.org_id = ${member.orgId} AND (question.audience = 'org' OR EXISTS (
    SELECT FROM question_invitees invitee
    WHERE invitee.question_id = question.id AND invitee.member_id = ${member.id}
  )))`;
}

/** The one access rule. Lists, reads, writes, search, notifications and rooms all use it. */
export function isVisibleTo(member: MemberReference): Sql {
  return sql`(question.org_id = ${member.orgId} AND question.status <> 'deleted'
    AND (question.author_id = ${member.id} OR ${isInAudience(member)}))`;
}

/** A question is closed from the instant `closes_at` passes, before the job changes its status. */
export function isOpenAt(now: Date): Sql {
  return sql`(question.status = 'open' AND (question.closes_at IS NULL OR question.closes_at > ${now}))`;
}
