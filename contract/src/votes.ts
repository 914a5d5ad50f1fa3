import * as z from 'zod/mini';

export const voteValueSchema = z.literal([1, -1, 0]);
export type VoteValue = z.infer<typeof voteValueSchema>;
export type VoteDirection = Exclude<VoteValue, 0>;

export const voteRequestSchema = z.object({
  value: voteValueSchema,
  /** `record` also counts `value` as a Quick vote verdict, where 0 is a skip. `retract` undoes it. */
  verdict: z.optional(z.enum(['record', 'retract'])),
});
export type VoteRequest = z.infer<typeof voteRequestSchema>;

const answerScoreSchema = z.object({
  id: z.string(),
  score: z.number(),
  upCount: z.number(),
  downCount: z.number(),
  /** The revision of the three counts, and of a `myVote` in the same payload. */
  voteRevision: z.number(),
});
export type AnswerScore = z.infer<typeof answerScoreSchema>;
export type VoteCounts = Pick<AnswerScore, 'score' | 'upCount' | 'downCount'>;

export const voteResultSchema = z.extend(answerScoreSchema, { myVote: voteValueSchema });
export type VoteResult = z.infer<typeof voteResultSchema>;

/** The same arrow removes the vote, and the opposite arrow flips it. */
export function toggleVote(current: VoteValue, pressed: VoteDirection): VoteValue {
  return current === pressed ? 0 : pressed;
}

/** The counts after one member's vote changes from `previous` to `next`. */
export function applyVote(counts: VoteCounts, previous: VoteValue, next: VoteValue): VoteCounts {
  const upCount = counts.upCount - Number(previous === 1) + Number(next === 1);
  const downCount = counts.downCount - Number(previous === -1) + Number(next === -1);
  return { score: upCount - downCount, upCount, downCount };
}
