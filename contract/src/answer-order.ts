export const ANSWER_SORTS = ['newest', 'popular'] as const;
export type AnswerSort = (typeof ANSWER_SORTS)[number];

export interface AnswerSortKey {
  id: string;
  score: number;
  upCount: number;
  createdAt: string;
}

// Code-unit order equals PostgreSQL's order for lower-case UUIDs and for UTC ISO timestamps.
function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first > second ? -1 : 1;
}

function compareByNewest(first: AnswerSortKey, second: AnswerSortKey): number {
  return (
    compareDescending(first.createdAt, second.createdAt) || compareDescending(first.id, second.id)
  );
}

function compareByPopularity(first: AnswerSortKey, second: AnswerSortKey): number {
  return (
    second.score - first.score || second.upCount - first.upCount || compareByNewest(first, second)
  );
}

export const ANSWER_COMPARATORS = {
  newest: compareByNewest,
  popular: compareByPopularity,
} satisfies Record<AnswerSort, unknown>;
