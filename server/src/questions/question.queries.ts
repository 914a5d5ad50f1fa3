import { ApiError, MAX_UNREAD_COUNT, type Question } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { type AuthoredRow, selectAuthoredColumns, toAuthoredItem } from '../access/authorship.js';
import { isInAudience, isOpenAt, isVisibleTo } from '../access/question-conditions.js';
import type { ContentViewer } from '../access/viewer.js';
import { hideFromPlanner, selectByKey } from '../database/planner.js';
import { queryRows } from '../database/query.js';

type DerivedField =
  keyof AuthoredRow | 'status' | 'inviteeIds' | 'closesAt' | 'closedAt' | 'lastVisitedAt';

export interface QuestionRow extends AuthoredRow, Omit<Question, DerivedField> {
  inviteeIds: string[] | null;
  closesAt: Date | null;
  closedAt: Date | null;
  lastVisitedAt: Date | null;
}

const DEACTIVATED_INVITEE_COUNT = sql`(
  SELECT count(*)::int FROM members member
  WHERE question.status = 'open' AND member.deactivated_at > question.created_at
    AND ${isInAudience({ id: sql`member.id`, orgId: sql`member.org_id` })}
)`;

/** Selects a `QuestionRow` for each row of `source`, which is aliased `question`. */
export function selectQuestions(viewer: ContentViewer, now: Date, source: Sql): Sql {
  const visitKey = sql`question_id = question.id AND member_id = ${viewer.id}`;
  return sql`
    SELECT ${selectAuthoredColumns('question', viewer)}, question.org_id AS "orgId",
      question.title, question.details, question.anonymous, question.audience,
      question.invitee_count AS "inviteeCount", question.terms_version AS "termsVersion",
      question.invitee_count - ${DEACTIVATED_INVITEE_COUNT} AS "activeInviteeCount",
      question.answer_count AS "answerCount", question.answer_count_revision AS "answerCountRevision",
      question.closes_at AS "closesAt", visit.visited_at AS "lastVisitedAt",
      CASE WHEN NOT ${isOpenAt(now)} THEN coalesce(question.closed_at, question.closes_at) END AS "closedAt",
      CASE WHEN question.author_id = ${viewer.id} THEN to_json(ARRAY(
        SELECT member_id FROM question_invitees WHERE question_id = question.id ORDER BY member_id
      )) END AS "inviteeIds",
      ARRAY(
        SELECT name FROM groups WHERE id = ANY(question.group_ids) ORDER BY search_text
      ) AS "groupNames",
      (SELECT count(*)::int FROM (
        SELECT FROM answers
        WHERE question_id = question.id AND status = 'active'
          AND created_at > visit.visited_at AND author_id <> ${viewer.id}
        LIMIT ${hideFromPlanner(MAX_UNREAD_COUNT, 'int')}
      ) new_answer) AS "newAnswerCount"
    FROM ${source} question
    LEFT JOIN LATERAL ${selectByKey(sql`question_visits`, visitKey)} visit ON true`;
}

/** The question as an invitee sees it. Groups would narrow down who asked anonymously. */
export function toInviteeView<
  View extends Pick<Question, 'anonymous' | 'groupNames' | 'inviteeIds'>,
>(question: View) {
  const { inviteeIds, ...sharedFields } = question;
  return {
    ...sharedFields,
    isMine: false,
    groupNames: question.anonymous ? [] : question.groupNames,
  };
}

export function toQuestion(row: QuestionRow): Question {
  const question: Question = {
    orgId: row.orgId,
    title: row.title,
    details: row.details,
    anonymous: row.anonymous,
    audience: row.audience,
    inviteeCount: row.inviteeCount,
    activeInviteeCount: row.activeInviteeCount,
    inviteeIds: row.inviteeIds ?? undefined,
    groupNames: row.groupNames,
    status: row.closedAt ? 'closed' : 'open',
    closesAt: row.closesAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    termsVersion: row.termsVersion,
    answerCount: row.answerCount,
    answerCountRevision: row.answerCountRevision,
    lastVisitedAt: row.lastVisitedAt?.toISOString() ?? null,
    newAnswerCount: row.newAnswerCount,
    ...toAuthoredItem(row),
  };
  return row.isMine ? question : toInviteeView(question);
}

export async function loadQuestion(
  manager: EntityManager,
  viewer: ContentViewer,
  questionId: string,
  now: Date,
): Promise<Question> {
  const [row] = await queryRows<QuestionRow>(
    manager,
    sql`
      ${selectQuestions(viewer, now, sql`questions`)}
      WHERE question.id = ${questionId} AND ${isVisibleTo(viewer)}`,
    { prepared: true },
  );
  if (!row) throw new ApiError('no_access');
  return toQuestion(row);
}
