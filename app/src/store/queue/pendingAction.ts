import { voteRequestSchema, voteResultSchema } from '@upwell/contract';
import * as z from 'zod/mini';

function createActionSchema<Kind extends string, Shape extends z.core.$ZodShape>(
  kind: Kind,
  payloadShape: Shape,
) {
  return z.object({
    /** Also the id of the answer or comment, which makes a repeated send harmless. */
    id: z.string(),
    kind: z.literal(kind),
    payload: z.object({ questionId: z.string(), ...payloadShape }),
    createdAt: z.string(),
  });
}

/** Stored on the device across app upgrades: a new field must be optional. */
export const pendingActionSchema = z.discriminatedUnion('kind', [
  createActionSchema('answer', { text: z.string(), termsVersion: z.number() }),
  createActionSchema('comment', { answerId: z.string(), text: z.string() }),
  createActionSchema('vote', {
    answerId: z.string(),
    ...voteRequestSchema.shape,
    /** The counts and vote on screen before the tap. Missing when the answer was not cached. */
    baseline: z.optional(voteResultSchema),
  }),
]);

export type PendingAction = z.infer<typeof pendingActionSchema>;
export type PendingAnswer = Extract<PendingAction, { kind: 'answer' }>;
export type PendingComment = Extract<PendingAction, { kind: 'comment' }>;
export type PendingVote = Extract<PendingAction, { kind: 'vote' }>;
