import { ApiError } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import * as z from 'zod/mini';
import { snapshotSchema } from '../database/snapshot.js';
import { cursorTimeSchema, decodeCursor, timeCursorSchema, toTimeCursor } from '../http/paging.js';
import { SCORE_CHANGE_RETENTION_MS } from '../votes/score-changes.js';
import type { AnswerPager, AnswerPageRequest } from './answer-pager.js';
import type { AnswerRow } from './answer.queries.js';

// Votes move answers across a plain keyset cursor, which then skips or repeats them. This cursor
// also holds the database snapshot of its first page. Later pages subtract the score changes that
// the snapshot did not see, so all pages are cut from one ranking.

/** Covers clock skew between instances, and the time between a vote's timestamp and its commit. */
const CLOCK_MARGIN_MS = 10 * 60_000;

const RANK_ORDER = sql`ORDER BY rank_score DESC, rank_up_count DESC, created_at DESC, id DESC`;

const cursorSchema = z.extend(timeCursorSchema, {
  score: z.int32(),
  upCount: z.int32(),
  snapshot: snapshotSchema,
  snapshotTime: cursorTimeSchema,
});

interface RankedAnswerRow extends AnswerRow {
  rankScore: number;
  rankUpCount: number;
  snapshot: string;
}

function selectByCurrentRank(condition: Sql, limit: Sql): Sql {
  return sql`
    SELECT answer.*, score AS rank_score, up_count AS rank_up_count
    FROM answers answer WHERE ${condition} ${RANK_ORDER} LIMIT ${limit}`;
}

function selectBySnapshotRank(
  { filter, limit, now }: AnswerPageRequest,
  after: z.output<typeof cursorSchema>,
): Sql {
  const oldestChangeMs = after.snapshotTime.getTime() - CLOCK_MARGIN_MS;
  if (oldestChangeMs < now.getTime() - SCORE_CHANGE_RETENTION_MS) {
    throw ApiError.forFields({ cursor: { code: 'invalid' } });
  }
  const cursorKey = sql`(${after.score}, ${after.upCount}, ${after.time}, ${after.id})`;
  const isUnmovedAndAfterCursor = sql`${filter}
    AND (score, up_count, created_at, id) < ${cursorKey} AND id NOT IN (SELECT answer_id FROM moved)`;

  // The time condition leaves out rows restored from a backup, whose transaction ids are foreign.
  return sql`
    WITH moved AS (
      SELECT answer_id, sum(up_delta - down_delta)::int AS score_delta, sum(up_delta)::int AS up_delta
      FROM score_changes
      WHERE question_id = question.id AND created_at > ${new Date(oldestChangeMs)}
        AND transaction_id >= pg_snapshot_xmin(${after.snapshot})
        AND NOT pg_visible_in_snapshot(transaction_id, ${after.snapshot})
      GROUP BY answer_id
    )
    (${selectByCurrentRank(isUnmovedAndAfterCursor, limit)})
    UNION ALL
    SELECT answer.*, score - score_delta, up_count - up_delta
    FROM moved, LATERAL (SELECT * FROM answers WHERE id = moved.answer_id LIMIT 1) answer
    WHERE ${filter} AND (score - score_delta, up_count - up_delta, created_at, id) < ${cursorKey}
    ${RANK_ORDER} LIMIT ${limit}`;
}

export function createPopularPager(request: AnswerPageRequest): AnswerPager<RankedAnswerRow> {
  const after = decodeCursor(cursorSchema, request.cursor);
  return {
    page: after
      ? selectBySnapshotRank(request, after)
      : selectByCurrentRank(request.filter, request.limit),
    cursorColumns: [
      sql`answer.rank_score AS "rankScore"`,
      sql`answer.rank_up_count AS "rankUpCount"`,
      sql`(SELECT pg_current_snapshot()::text) AS snapshot`,
    ],
    toCursor: (row): z.input<typeof cursorSchema> => ({
      score: row.rankScore,
      upCount: row.rankUpCount,
      snapshot: after?.snapshot ?? row.snapshot,
      snapshotTime: (after?.snapshotTime ?? request.now).getTime(),
      ...toTimeCursor(row),
    }),
  };
}
