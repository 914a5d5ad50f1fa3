import { ANONYMOUS_LABEL, ApiError } from '@upwell/contract';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { ContentViewer } from './viewer.js';

export interface AuthoredRow {
  id: string;
  authorLabel: string;
  isMine: boolean;
  revision: number;
  createdAt: Date;
  editedAt: Date | null;
}

/**
 * Selects an `AuthoredRow` from the table `alias`, with `question` in scope. This is the only
 * source of `authorLabel` and `isMine`, and the author's id stays in the database.
 */
export function selectAuthoredColumns(
  alias: 'question' | 'answer' | 'comment',
  viewer: Pick<ContentViewer, 'id'>,
): Sql {
  const item = raw(alias);
  return sql`
    ${item}.id, ${item}.revision, ${item}.created_at AS "createdAt", ${item}.edited_at AS "editedAt",
    ${item}.author_id = ${viewer.id} AS "isMine",
    CASE WHEN question.anonymous THEN ${ANONYMOUS_LABEL}
      ELSE (SELECT display_name FROM members WHERE id = ${item}.author_id)
    END AS "authorLabel"`;
}

/** Spread it last: Node 20 takes 20 times as long to add properties after a leading spread. */
export function toAuthoredItem(row: AuthoredRow) {
  return {
    id: row.id,
    authorLabel: row.authorLabel,
    isMine: row.isMine,
    revision: row.revision,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}

export function assertAuthor(item: { isMine: boolean }): void {
  if (!item.isMine) throw new ApiError('not_author');
}
