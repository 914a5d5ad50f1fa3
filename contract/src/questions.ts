import * as z from 'zod/mini';
import { authoredItemSchema } from './authorship.js';
import { audienceKindSchema, audienceRequestSchema } from './directory.js';
import { createTextSchema, idSchema, searchTextSchema } from './fields.js';
import { TEXT_LIMITS } from './limits.js';
import { createPageSchema, pageQuerySchema } from './paging.js';

export const FIRST_TERMS_VERSION = 1;

export const questionSchema = z.extend(authoredItemSchema, {
  orgId: z.string(),
  title: z.string(),
  details: z.string(),
  anonymous: z.boolean(),
  audience: audienceKindSchema,
  inviteeCount: z.number(),
  /** While the question is open, `inviteeCount` without deactivated members: the possible writers. */
  activeInviteeCount: z.number(),
  /** For the asker only. Empty when the audience is the organization. */
  inviteeIds: z.optional(z.array(z.string())),
  /** On an anonymous question, empty for everyone but the asker. */
  groupNames: z.array(z.string()),
  status: z.enum(['open', 'closed']),
  closesAt: z.nullable(z.string()),
  closedAt: z.nullable(z.string()),
  termsVersion: z.number(),
  answerCount: z.number(),
  /** The revision of `answerCount`. It is 0 until the first answer. */
  answerCountRevision: z.number(),
  lastVisitedAt: z.nullable(z.string()),
  /** Answers by others since `lastVisitedAt`, up to `MAX_UNREAD_COUNT`. 0 before the first visit. */
  newAnswerCount: z.number(),
});
export type Question = z.infer<typeof questionSchema>;

export const questionPageSchema = createPageSchema(questionSchema);

export const QUESTION_TABS = ['invited', 'mine', 'closed'] as const;
export type QuestionTab = (typeof QUESTION_TABS)[number];

export const questionListQuerySchema = z.extend(pageQuerySchema, {
  tab: z._default(z.enum(QUESTION_TABS), 'invited'),
  q: z.optional(searchTextSchema),
});
export type QuestionListRequest = z.input<typeof questionListQuerySchema>;
export type QuestionListQuery = z.output<typeof questionListQuerySchema>;

const titleSchema = createTextSchema(TEXT_LIMITS.title);

const questionFieldsSchema = z.extend(audienceRequestSchema, {
  title: titleSchema,
  details: z.optional(createTextSchema(TEXT_LIMITS.details)),
  anonymous: z.boolean(),
  closesAt: z.nullish(z.iso.datetime({ offset: true })),
});

export const createQuestionSchema = z.extend(questionFieldsSchema, { id: z.optional(idSchema) });
export type CreateQuestionRequest = z.infer<typeof createQuestionSchema>;

/** Sending any of the three id lists replaces the whole selection. */
export const updateQuestionSchema = z.partial(questionFieldsSchema);
export type UpdateQuestionRequest = z.infer<typeof updateQuestionSchema>;

export const similarQuestionsRequestSchema = z.object({ title: titleSchema });
export type SimilarQuestionsRequest = z.infer<typeof similarQuestionsRequestSchema>;

export const similarQuestionsSchema = z.object({
  items: z.array(z.pick(questionSchema, { id: true, title: true })),
});
export type SimilarQuestions = z.infer<typeof similarQuestionsSchema>;

export const visitSchema = z.object({ lastVisitedAt: z.string() });
export type Visit = z.infer<typeof visitSchema>;

/** A cached question closes when `closesAt` passes, before any event says so. */
export function isQuestionOpen(
  question: Pick<Question, 'status' | 'closesAt'>,
  now: Date,
): boolean {
  return (
    question.status === 'open' && (question.closesAt === null || new Date(question.closesAt) > now)
  );
}

export function isQuestionUnread(
  question: Pick<Question, 'lastVisitedAt' | 'newAnswerCount'>,
): boolean {
  return question.lastVisitedAt === null || question.newAnswerCount > 0;
}

/** The lock starts with the first answer and outlives that answer's deletion. */
export function isAnonymityLocked(question: Pick<Question, 'answerCountRevision'>): boolean {
  return question.answerCountRevision > 0;
}

/** Adding or removing invitees would expose those who have already written anonymously. */
export function isAudienceLocked(
  question: Pick<Question, 'anonymous' | 'answerCountRevision'>,
): boolean {
  return question.anonymous && isAnonymityLocked(question);
}
