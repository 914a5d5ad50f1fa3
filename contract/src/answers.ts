import * as z from 'zod/mini';
import { ANSWER_SORTS } from './answer-order.js';
import { authoredItemSchema } from './authorship.js';
import { createTextSchema, idSchema, searchTextSchema } from './fields.js';
import { TEXT_LIMITS } from './limits.js';
import { createPageSchema, pageQuerySchema } from './paging.js';
import { voteResultSchema } from './votes.js';

const unscoredAnswerSchema = z.extend(authoredItemSchema, {
  questionId: z.string(),
  text: z.string(),
});
export type UnscoredAnswer = z.infer<typeof unscoredAnswerSchema>;

export const answerSchema = z.extend(unscoredAnswerSchema, {
  ...voteResultSchema.shape,
  commentCount: z.number(),
  status: z.literal('active'),
});
export type Answer = z.infer<typeof answerSchema>;

export const answerPageSchema = createPageSchema(answerSchema);

export const ANSWER_FILTERS = ['mine', 'unvoted'] as const;
export type AnswerFilter = (typeof ANSWER_FILTERS)[number];

export const answerListQuerySchema = z.extend(pageQuerySchema, {
  sort: z._default(z.enum(ANSWER_SORTS), 'popular'),
  q: z.optional(searchTextSchema),
  /** `unvoted` leaves out the viewer's own answers, which cannot be voted on. */
  filter: z.optional(z.enum(ANSWER_FILTERS)),
});
export type AnswerListRequest = z.input<typeof answerListQuerySchema>;
export type AnswerListQuery = z.output<typeof answerListQuerySchema>;

export const answerTextSchema = z.object({ text: createTextSchema(TEXT_LIMITS.answer) });
export type AnswerTextRequest = z.infer<typeof answerTextSchema>;

export const createAnswerSchema = z.extend(answerTextSchema, {
  id: z.optional(idSchema),
  questionId: idSchema,
  /** The question's `termsVersion` as the writer saw it. Defaults to `FIRST_TERMS_VERSION`. */
  termsVersion: z.optional(z.int()),
});
export type CreateAnswerRequest = z.infer<typeof createAnswerSchema>;

export const similarAnswersSchema = z.object({ items: z.array(answerSchema) });

export const quickVoteBatchSchema = z.object({ items: z.array(unscoredAnswerSchema) });

/** The size of the viewer's next Quick vote batch. */
export const quickVoteCountSchema = z.object({ count: z.number() });
