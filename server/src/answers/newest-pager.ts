import sql from 'sql-template-tag';
import { decodeCursor, timeCursorSchema, toTimeCursor } from '../http/paging.js';
import type { AnswerPager, AnswerPageRequest } from './answer-pager.js';

export function createNewestPager({ filter, limit, cursor }: AnswerPageRequest): AnswerPager {
  const after = decodeCursor(timeCursorSchema, cursor);
  const isAfterCursor = after ? sql`(created_at, id) < (${after.time}, ${after.id})` : sql`true`;
  return {
    page: sql`
      SELECT * FROM answers answer WHERE ${filter} AND ${isAfterCursor}
      ORDER BY created_at DESC, id DESC LIMIT ${limit}`,
    cursorColumns: [],
    toCursor: toTimeCursor,
  };
}
