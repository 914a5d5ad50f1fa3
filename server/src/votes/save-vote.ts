import { type AnswerScore, ApiError, type VoteValue } from '@upwell/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { isOpenAt, isVisibleTo } from '../access/question-conditions.js';
import type { ContentViewer } from '../access/viewer.js';
import { buildLockCall } from '../database/advisory-lock.js';
import { compileStatement, createParameter } from '../database/compile-statement.js';
import { queryRows } from '../database/query.js';
import {
  buildNotificationInsert,
  VOTE_NOTIFICATION_WINDOW,
} from '../notifications/notification-insert.js';

// A vote is one statement, so a hot answer is never locked across a round trip.

export interface Vote {
  voter: ContentViewer;
  answerId: string;
  value: VoteValue;
  now: Date;
}

export interface SavedVote extends AnswerScore {
  questionId: string;
  authorId: string;
  isChanged: boolean;
  notificationId: string | null;
}

interface VoteRow extends SavedVote {
  refusal: 'gone' | 'question_closed' | 'own_answer' | null;
  /** Nothing was written, and another vote on the answer committed after the statement began. */
  isSnapshotStale: boolean;
}

const voter = {
  id: createParameter((vote: Vote) => vote.voter.id),
  orgId: createParameter((vote: Vote) => vote.voter.orgId),
};
const answerId = createParameter((vote: Vote) => vote.answerId);
const value = createParameter((vote: Vote) => vote.value);
const now = createParameter((vote: Vote) => vote.now);

/**
 * The statement's snapshot predates any wait for the question's lock. The row locks make
 * PostgreSQL reread both rows after it, so a close or vote that committed meanwhile is seen.
 */
function selectLockedAnswer(): Sql {
  return sql`
    SELECT answer.id, answer.org_id, answer.question_id, answer.author_id,
      answer.score, answer.up_count, answer.down_count, answer.vote_revision, answer.vote_notified_at,
      CASE WHEN answer.status = 'deleted' THEN 'gone'
        WHEN NOT ${isOpenAt(now)} THEN 'question_closed'
        WHEN answer.author_id = ${voter.id} THEN 'own_answer'
      END AS refusal
    FROM answers answer
    JOIN questions question ON question.id = answer.question_id
    CROSS JOIN LATERAL ${buildLockCall(sql`question.id`, 'shared')}
    WHERE answer.id = ${answerId} AND ${isVisibleTo(voter)}
    FOR KEY SHARE OF question FOR NO KEY UPDATE OF answer`;
}

const VOTE_DELETION = sql`
  DELETE FROM votes USING target
  WHERE answer_id = ${answerId} AND voter_id = ${voter.id} AND refusal IS NULL
  RETURNING value AS previous, 0 AS next`;

// `xmax` is 0 in an inserted row. An updated row held the opposite value. `greatest` keeps a vote
// that lost a race inside the notification window that the winner opened.
const VOTE_UPSERT = sql`
  INSERT INTO votes (org_id, answer_id, voter_id, value, created_at)
  SELECT org_id, id, ${voter.id}, ${value}, greatest(${now}, vote_notified_at)
  FROM target WHERE refusal IS NULL
  ON CONFLICT (answer_id, voter_id)
    DO UPDATE SET value = excluded.value WHERE votes.value <> excluded.value
  RETURNING CASE WHEN xmax = 0 THEN 0 ELSE -value END AS previous, value AS next`;

/** `voteWrite` returns `previous` and `next` if the stored vote changed, otherwise no row. */
function buildVoteStatement(voteWrite: Sql): Sql {
  const recipients = sql`SELECT org_id, question_id, author_id AS recipient_id FROM change WHERE notifies`;
  return sql`
    WITH target AS (${selectLockedAnswer()}),
    written AS (${voteWrite}),
    change AS (
      SELECT target.*,
        (next = 1)::int - (previous = 1)::int AS up_delta,
        (next = -1)::int - (previous = -1)::int AS down_delta,
        previous = 0 AND (vote_notified_at + ${VOTE_NOTIFICATION_WINDOW} > ${now}) IS NOT TRUE AS notifies
      FROM target, written
    ),
    counted AS (
      UPDATE answers answer
      SET up_count = change.up_count + up_delta, down_count = change.down_count + down_delta,
        vote_revision = change.vote_revision + 1,
        vote_notified_at = CASE WHEN notifies THEN ${now} ELSE change.vote_notified_at END
      FROM change WHERE answer.id = ${answerId}
      RETURNING answer.score, answer.up_count, answer.down_count, answer.vote_revision
    ),
    logged AS (
      INSERT INTO score_changes (question_id, answer_id, up_delta, down_delta, created_at)
      SELECT question_id, id, up_delta, down_delta, ${now} FROM change
    ),
    notified AS (${buildNotificationInsert({ type: 'vote', recipients, actorId: voter.id, answerId, now })})
    SELECT target.id, refusal, question_id AS "questionId", author_id AS "authorId",
      counted.vote_revision IS NOT NULL AS "isChanged", (SELECT id FROM notified) AS "notificationId",
      coalesce(counted.up_count, target.up_count) AS "upCount",
      coalesce(counted.down_count, target.down_count) AS "downCount",
      coalesce(counted.score, target.score) AS score,
      coalesce(counted.vote_revision, target.vote_revision) AS "voteRevision",
      counted.vote_revision IS NULL AND target.vote_revision
        > (SELECT vote_revision FROM answers WHERE id = ${answerId}) AS "isSnapshotStale"
    FROM target LEFT JOIN counted ON true`;
}

const bindDeletion = compileStatement<Vote>(buildVoteStatement(VOTE_DELETION));
const bindUpsert = compileStatement<Vote>(buildVoteStatement(VOTE_UPSERT));

async function runVoteStatement(
  manager: EntityManager,
  statement: ReturnType<typeof bindUpsert>,
): Promise<VoteRow> {
  const [row] = await queryRows<VoteRow>(manager, statement, { prepared: true });
  if (!row) throw new ApiError('no_access');
  if (row.refusal) throw new ApiError(row.refusal);
  return row;
}

/** Checks access, then stores the vote with its counts, its log entry and its notification. */
export async function saveVote(manager: EntityManager, vote: Vote): Promise<SavedVote> {
  const statement = vote.value === 0 ? bindDeletion(vote) : bindUpsert(vote);
  const row = await runVoteStatement(manager, statement);
  // Unlike the upsert, the deletion misses a vote that the member inserted while it waited.
  return vote.value === 0 && row.isSnapshotStale ? runVoteStatement(manager, statement) : row;
}
