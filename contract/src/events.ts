import * as z from 'zod/mini';
import type { Answer } from './answers.js';
import type { Comment } from './comments.js';
import type { ErrorCode } from './errors.js';
import { idSchema } from './fields.js';
import type { Notification } from './notifications.js';
import type { Question } from './questions.js';
import type { AnswerScore, VoteResult } from './votes.js';

export const roomRequestSchema = z.object({ questionId: idSchema });
export type RoomRequest = z.infer<typeof roomRequestSchema>;

export interface RoomAcknowledgement {
  ok: boolean;
  /** Set when `ok` is false. `rate_limited` and `unavailable` are worth a retry. */
  code?: ErrorCode;
}

type AnswerCount = Pick<Question, 'answerCount' | 'answerCountRevision'>;

export interface ServerEventPayloads {
  // To sockets that have joined the question. An author's own sockets get a copy with `isMine` set.
  'answer:new': Answer & AnswerCount;
  'answer:update': Omit<Answer, 'isMine' | 'myVote'>;
  'answer:deleted': { id: string; questionId: string } & AnswerCount;
  'vote:update': { questionId: string; answers: AnswerScore[] };
  'comment:new': Comment;
  'comment:update': Omit<Comment, 'isMine'>;
  'comment:deleted': { id: string; answerId: string; questionId: string };

  // To everyone with access to the question, joined or not.
  'question:new': Question;
  'question:update': Omit<Question, 'lastVisitedAt' | 'newAnswerCount'>;
  'question:closed': { questionId: string; closedAt: string; revision: number };

  // To one member.
  /** The question was deleted, or the member was removed from its audience. */
  'question:revoked': { questionId: string };
  /** The member's own vote. Sent before the `vote:update` of the same batch. */
  'vote:mine': VoteResult & { questionId: string };
  'notification:new': Notification;
  /** The count of a `vote` notification changed. Not an alert. */
  'notification:update': Notification;
  /** Notifications were read on another device, or removed with their answer or comment. */
  'notification:stale': Record<string, never>;
}

export type ServerEventName = keyof ServerEventPayloads;

export type ServerEvents = {
  [Name in ServerEventName]: (payload: ServerEventPayloads[Name]) => void;
};

type RoomEvent = (request: RoomRequest, acknowledge: (reply: RoomAcknowledgement) => void) => void;

export interface ClientEvents {
  'question:join': RoomEvent;
  'question:leave': RoomEvent;
}
