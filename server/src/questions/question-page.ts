import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { ContentViewer } from '../access/viewer.js';
import { selectByKey } from '../database/planner.js';

const MAX_INVITATION_LOOKUPS = raw('300');

interface QuestionPageRequest {
  viewer: ContentViewer;
  /** The conditions that a listed `question` meets, access included. */
  filter: Sql;
  order: Sql;
  limit: Sql;
}

export function selectQuestionPage(
  { filter, order, limit }: QuestionPageRequest,
  source = sql`questions`,
): Sql {
  return sql`(SELECT * FROM ${source} question WHERE ${filter} ${order} LIMIT ${limit})`;
}

/**
 * The same rows as `selectQuestionPage`, which reads all of an organization's questions when the
 * viewer sees few of them. This looks such a viewer's questions up by id, and reads in index order
 * only where that soon fills a page.
 */
export function selectQuestionPageByAudience(request: QuestionPageRequest): Sql {
  const { viewer, order, limit } = request;
  const hasManyInvitations = sql`(SELECT count(*) = ${MAX_INVITATION_LOOKUPS} FROM invitation)`;
  const ownQuestions = selectByKey(
    sql`questions`,
    sql`id = ANY(ARRAY(TABLE invitation)) OR author_id = ${viewer.id}`,
  );
  const pages = [
    sql`(SELECT * FROM questions WHERE audience = 'org')`,
    sql`(SELECT * FROM questions WHERE audience = 'selected' AND ${hasManyInvitations})`,
    sql`(SELECT * FROM ${ownQuestions} own WHERE audience = 'selected' AND NOT ${hasManyInvitations})`,
  ].map(source => selectQuestionPage(request, source));
  return sql`(
    WITH invitation AS (
      SELECT question_id FROM question_invitees WHERE member_id = ${viewer.id} LIMIT ${MAX_INVITATION_LOOKUPS}
    )
    SELECT * FROM (${join(pages, ' UNION ALL ')}) question ${order} LIMIT ${limit}
  )`;
}
