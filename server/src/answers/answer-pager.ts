import type { Sql } from 'sql-template-tag';
import type { AnswerRow } from './answer.queries.js';

export interface AnswerPageRequest {
  /** The conditions that a listed `answer` meets. */
  filter: Sql;
  limit: Sql;
  cursor: string | undefined;
  now: Date;
}

/** How one sort order selects a page, with `question` in scope. */
export interface AnswerPager<Row extends AnswerRow = AnswerRow> {
  /** Selects the page's `answers` rows, in order. */
  page: Sql;
  /** Columns of `page` that `toCursor` needs besides those of an `AnswerRow`. */
  cursorColumns: Sql[];
  toCursor(row: Row): object;
}
