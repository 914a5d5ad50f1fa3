import type { Answer } from '@upwell/contract';

/** Whether someone else posted `answer` after the visit at `visitedAt`. */
export function isNewAnswer(answer: Answer, visitedAt: string | null): boolean {
  return visitedAt !== null && !answer.isMine && answer.createdAt > visitedAt;
}
