import { ApiError, type Comment } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { type AuthoredRow, selectAuthoredColumns, toAuthoredItem } from '../access/authorship.js';
import type { ContentViewer } from '../access/viewer.js';
import { lockAnswer } from '../answers/answer.queries.js';
import { CommentEntity } from '../database/entities/comment.entity.js';
import { queryRows } from '../database/query.js';

interface CommentRow extends AuthoredRow, Pick<Comment, 'questionId' | 'answerId' | 'text'> {}

/** Oldest first, without deleted comments or those of deleted answers. The caller has checked access. */
export function findComments(
  manager: EntityManager,
  viewer: ContentViewer,
  condition: Sql,
  limit?: number,
): Promise<CommentRow[]> {
  return queryRows(
    manager,
    sql`
      SELECT ${selectAuthoredColumns('comment', viewer)}, comment.text,
        answer.id AS "answerId", question.id AS "questionId"
      FROM comments comment
      JOIN answers answer ON answer.id = comment.answer_id AND answer.status = 'active'
      JOIN questions question ON question.id = answer.question_id
      WHERE comment.status = 'active' AND ${condition}
      ORDER BY comment.created_at, comment.id LIMIT ${limit}`,
  );
}

export function toComment(row: CommentRow): Comment {
  return {
    questionId: row.questionId,
    answerId: row.answerId,
    text: row.text,
    status: 'active',
    ...toAuthoredItem(row),
  };
}

export async function loadComment(
  manager: EntityManager,
  viewer: ContentViewer,
  commentId: string,
): Promise<Comment> {
  const [row] = await findComments(manager, viewer, sql`comment.id = ${commentId}`);
  if (!row) throw new ApiError('gone');
  return toComment(row);
}

/** Locks the comment's answer, then reads the comment. Throws `gone` if either is deleted. */
export async function lockComment(manager: EntityManager, commentId: string) {
  const loadActiveComment = async () => {
    const comment = await manager.findOneBy(CommentEntity, { id: commentId, status: 'active' });
    if (!comment) throw new ApiError('gone');
    return comment;
  };
  const { answerId } = await loadActiveComment();
  const answer = await lockAnswer(manager, answerId);
  return { answer, comment: await loadActiveComment() };
}
