import * as z from 'zod/mini';

/** The `authorLabel` of every item in an anonymous question. */
export const ANONYMOUS_LABEL = 'Anonymous';

/** The fields that questions, answers and comments share. No response holds an author's id. */
export const authoredItemSchema = z.object({
  id: z.string(),
  authorLabel: z.string(),
  isMine: z.boolean(),
  createdAt: z.string(),
  editedAt: z.nullable(z.string()),
  /** Rises with each change to a field that has no revision of its own. */
  revision: z.number(),
});
