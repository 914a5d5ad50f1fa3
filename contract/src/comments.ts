import * as z from 'zod/mini';
import { authoredItemSchema } from './authorship.js';
import { createTextSchema, idSchema } from './fields.js';
import { TEXT_LIMITS } from './limits.js';
import { createPageSchema } from './paging.js';

export const commentSchema = z.extend(authoredItemSchema, {
  questionId: z.string(),
  answerId: z.string(),
  text: z.string(),
  status: z.literal('active'),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentPageSchema = createPageSchema(commentSchema);

export const commentTextSchema = z.object({ text: createTextSchema(TEXT_LIMITS.comment) });
export type CommentTextRequest = z.infer<typeof commentTextSchema>;

export const createCommentSchema = z.extend(commentTextSchema, { id: z.optional(idSchema) });
export type CreateCommentRequest = z.infer<typeof createCommentSchema>;
