import * as z from 'zod/mini';
import { answerSchema } from './answers.js';

export const TOP_ANSWER_COUNT = 5;

/** Holds nothing about the viewer, so that it is safe to project. */
export const dashboardSchema = z.object({
  topAnswers: z.array(z.omit(answerSchema, { isMine: true, myVote: true })),
  participants: z.number(),
  invitees: z.number(),
  answers: z.number(),
  votes: z.number(),
  comments: z.number(),
  /** From 0 to 1. */
  participationRate: z.number(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
