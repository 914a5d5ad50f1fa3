import type { AnswerScore, VoteResult } from '@upwell/contract';
import type {
  AnswerContent,
  AnswerCount,
  CacheState,
  CommentContent,
  Entities,
  QuestionContent,
  QuestionVisit,
  Table,
} from './cacheState';
import { ensureShard, listRows } from './shardedTable';

/** Stores `row` unless the table holds a newer revision of it. */
function upsertRow<Row extends object>(
  table: Table<Row>,
  id: string,
  row: Row,
  getRevision: (row: Row) => number,
): void {
  const storedRow = table[id];
  if (!storedRow) table[id] = { ...row };
  // Replacing the row would make Immer copy and scan the whole table, even for an equal row.
  else if (getRevision(row) >= getRevision(storedRow)) Object.assign(storedRow, row);
}

function omitRows<Row>(table: Table<Row>, isOmitted: (row: Row) => boolean): Table<Row> {
  return Object.fromEntries(Object.entries(table).filter(([, row]) => !isOmitted(row)));
}

export function upsertAnswerCount(
  cache: CacheState,
  questionId: string,
  { answerCount, answerCountRevision }: AnswerCount,
): void {
  upsertRow(
    cache.answerCounts,
    questionId,
    { answerCount, answerCountRevision },
    row => row.answerCountRevision,
  );
}

export function upsertVisit(
  cache: CacheState,
  questionId: string,
  { lastVisitedAt, newAnswerCount }: QuestionVisit,
): void {
  upsertRow(cache.visits, questionId, { lastVisitedAt, newAnswerCount }, row =>
    row.lastVisitedAt ? Date.parse(row.lastVisitedAt) : 0,
  );
}

export function upsertQuestion(cache: CacheState, question: QuestionContent): void {
  // A new invitation raises the revision. Anything older is a late reply.
  if (question.revision <= (cache.revokedRevisions[question.id] ?? -1)) return;
  Reflect.deleteProperty(cache.revokedRevisions, question.id);
  upsertRow(cache.questions, question.id, question, row => row.revision);
  upsertAnswerCount(cache, question.id, question);
}

export function upsertScore(
  cache: CacheState,
  { id, score, upCount, downCount, voteRevision }: AnswerScore,
): void {
  upsertRow(
    ensureShard(cache.scores, id),
    id,
    { id, score, upCount, downCount, voteRevision },
    row => row.voteRevision,
  );
}

function upsertVote(
  cache: CacheState,
  { id, score, upCount, downCount, voteRevision, myVote }: VoteResult,
): void {
  const vote = { id, score, upCount, downCount, voteRevision, myVote };
  upsertRow(ensureShard(cache.votes, id), id, vote, row => row.voteRevision);
  upsertScore(cache, vote);
}

export function upsertAnswer(cache: CacheState, answer: AnswerContent): void {
  if (answer.id in cache.deletedIds) return;
  upsertRow(ensureShard(cache.answers, answer.id), answer.id, answer, row => row.revision);
  upsertScore(cache, answer);
}

export function upsertComment(cache: CacheState, comment: CommentContent): void {
  if (comment.id in cache.deletedIds || comment.answerId in cache.deletedIds) return;
  upsertRow(cache.comments, comment.id, comment, row => row.revision);
}

export function upsertEntities(cache: CacheState, entities: Entities): void {
  for (const question of entities.questions ?? []) {
    upsertQuestion(cache, question);
    upsertVisit(cache, question.id, question);
  }
  for (const answer of entities.answers ?? []) {
    upsertAnswer(cache, answer);
    upsertVote(cache, answer);
    ensureShard(cache.ownership, answer.id)[answer.id] ||= answer.isMine;
  }
  for (const comment of entities.comments ?? []) {
    upsertComment(cache, comment);
    ensureShard(cache.ownership, comment.id)[comment.id] ||= comment.isMine;
  }
  for (const vote of entities.votes ?? []) upsertVote(cache, vote);
  for (const item of entities.notifications ?? []) cache.notifications[item.id] = item;
  for (const member of entities.members ?? []) cache.members[member.id] = member;
  for (const member of entities.groupMembers ?? []) cache.groupMembers[member.id] = member;
  cache.unreadCount = entities.unreadCount ?? cache.unreadCount;
}

/** Removes a comment, or an answer with its comments. */
export function removeItem(cache: CacheState, itemId: string): void {
  cache.deletedIds[itemId] = true;
  Reflect.deleteProperty(ensureShard(cache.answers, itemId), itemId);
  cache.comments = omitRows(cache.comments, row => row.id === itemId || row.answerId === itemId);
}

export function removeQuestion(cache: CacheState, questionId: string): void {
  const isInQuestion = (row: { questionId: string }) => row.questionId === questionId;
  cache.revokedRevisions[questionId] ??= cache.questions[questionId]?.revision ?? -1;
  Reflect.deleteProperty(cache.questions, questionId);
  for (const { id } of listRows(cache.answers).filter(isInQuestion)) {
    Reflect.deleteProperty(ensureShard(cache.answers, id), id);
  }
  cache.comments = omitRows(cache.comments, isInQuestion);
  cache.notifications = omitRows(cache.notifications, isInQuestion);
}
