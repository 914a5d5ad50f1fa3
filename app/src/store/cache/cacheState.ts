import type {
  Answer,
  AnswerScore,
  Comment,
  Member,
  MemberSummary,
  Notification,
  Question,
  VoteResult,
} from '@upwell/contract';
import type { ShardedTable } from './shardedTable';

export type Table<Row> = Record<string, Row>;

export type QuestionContent = Omit<Question, keyof QuestionVisit>;
export type QuestionVisit = Pick<Question, 'lastVisitedAt' | 'newAnswerCount'>;
export type AnswerCount = Pick<Question, 'answerCount' | 'answerCountRevision'>;
export type AnswerContent = Omit<Answer, 'isMine' | 'myVote'>;
export type CommentContent = Omit<Comment, 'isMine'>;

/**
 * The server's data by id. Fields that share a revision share a table, so replies and events
 * merge to the same state in any order. The selectors join the tables.
 */
export interface CacheState {
  questions: Table<QuestionContent>;
  answerCounts: Table<AnswerCount>;
  visits: Table<QuestionVisit>;
  closings: Table<Pick<Question, 'status' | 'closedAt'>>;
  answers: ShardedTable<AnswerContent>;
  scores: ShardedTable<AnswerScore>;
  /** The member's vote, with the counts of the payload that reported it. */
  votes: ShardedTable<VoteResult>;
  comments: Table<CommentContent>;
  /** `isMine` of answers and comments. Missing for an item known only from an update event. */
  ownership: ShardedTable<boolean>;
  notifications: Table<Notification>;
  unreadCount: number;
  members: Table<Member>;
  groupMembers: Table<MemberSummary>;
  /** Tombstones of answers and comments, which stop a late reply from restoring them. */
  deletedIds: Table<true>;
  /** The last known revision of each question that the member lost access to. */
  revokedRevisions: Table<number>;
}

export const initialCacheState: CacheState = {
  questions: {},
  answerCounts: {},
  visits: {},
  closings: {},
  answers: { shards: {} },
  scores: { shards: {} },
  votes: { shards: {} },
  comments: {},
  ownership: { shards: {} },
  notifications: {},
  unreadCount: 0,
  members: {},
  groupMembers: {},
  deletedIds: {},
  revokedRevisions: {},
};

/** Whole items, as the server sends them. */
export interface Entities {
  questions?: Question[];
  answers?: Answer[];
  votes?: VoteResult[];
  comments?: Comment[];
  notifications?: Notification[];
  unreadCount?: number;
  members?: Member[];
  groupMembers?: MemberSummary[];
}
