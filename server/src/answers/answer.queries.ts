import { type Answer, ApiError } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { type AuthoredRow, selectAuthoredColumns, toAuthoredItem } from '../access/authorship.js';
import type { ContentViewer } from '../access/viewer.js';
import { AnswerEntity } from '../database/entities/answer.entity.js';
import { existsByKey, hideFromPlanner, selectByKey } from '../database/planner.js';
import { queryRows } from '../database/query.js';

export interface AnswerRow extends AuthoredRow, Omit<Answer, keyof AuthoredRow | 'status'> {}

/** The columns of an `AnswerRow`, with `answer` and `question` in scope. */
export function selectAnswerColumns(viewer: ContentViewer): Sql {
  return sql`
    ${selectAuthoredColumns('answer', viewer)}, answer.question_id AS "questionId", answer.text,
    answer.score, answer.up_count AS "upCount", answer.down_count AS "downCount",
    answer.vote_revision AS "voteRevision", answer.comment_count AS "commentCount",
    coalesce((SELECT value FROM votes WHERE answer_id = answer.id AND voter_id = ${viewer.id}), 0) AS "myVote"`;
}

/** True for an `answer` that the viewer could vote on and has not. */
export function isUnvotedBy(viewer: ContentViewer): Sql {
  const hasVote = existsByKey(sql`votes`, sql`answer_id = answer.id AND voter_id = ${viewer.id}`);
  return sql`(answer.author_id <> ${viewer.id} AND NOT ${hasVote})`;
}

export function toAnswer(row: AnswerRow): Answer {
  return {
    questionId: row.questionId,
    text: row.text,
    status: 'active',
    score: row.score,
    upCount: row.upCount,
    downCount: row.downCount,
    voteRevision: row.voteRevision,
    myVote: row.myVote,
    commentCount: row.commentCount,
    ...toAuthoredItem(row),
  };
}

/** In the order of `answerIds`, without deleted answers. The caller has checked access. */
export async function loadAnswers(
  manager: EntityManager,
  viewer: ContentViewer,
  answerIds: string[],
): Promise<Answer[]> {
  const rows = await queryRows<AnswerRow>(
    manager,
    sql`
      SELECT ${selectAnswerColumns(viewer)}
      FROM unnest(${hideFromPlanner(answerIds, 'uuid[]')}) WITH ORDINALITY requested (id, position),
        LATERAL ${selectByKey(sql`answers`, sql`id = requested.id`)} answer,
        LATERAL ${selectByKey(sql`questions`, sql`id = answer.question_id`)} question
      WHERE answer.status = 'active' ORDER BY requested.position`,
    { prepared: true },
  );
  return rows.map(toAnswer);
}

export async function loadAnswer(
  manager: EntityManager,
  viewer: ContentViewer,
  answerId: string,
): Promise<Answer> {
  const [answer] = await loadAnswers(manager, viewer, [answerId]);
  if (!answer) throw new ApiError('gone');
  return answer;
}

/** Serializes writes to an answer and its comments. Throws `gone` if it is deleted. */
export async function lockAnswer(manager: EntityManager, answerId: string): Promise<AnswerEntity> {
  const answer = await manager.findOne(AnswerEntity, {
    where: { id: answerId, status: 'active' },
    lock: { mode: 'for_no_key_update' },
  });
  if (!answer) throw new ApiError('gone');
  return answer;
}
