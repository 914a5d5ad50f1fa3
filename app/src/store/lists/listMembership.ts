import { type Answer, type AnswerSort, normalizeForSearch } from '@upwell/contract';
import type { ServerEvent } from '../../services/realtime/realtime';
import type { Entities } from '../cache/cacheState';
import type { AnswersQuery, ListQuery } from './listQuery';

/** Items that arrive outside a page. */
export interface InsertedItems extends Pick<
  Entities,
  'questions' | 'answers' | 'comments' | 'notifications'
> {
  /** Limits `answers` to the lists in this order. */
  sort?: AnswerSort;
}

function matchesSearch(text: string, searchText: string | undefined): boolean {
  if (!searchText) return true;
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(searchText)
    .split(' ')
    .every(word => normalizedText.includes(word));
}

export function matchesAnswersQuery(
  answer: Pick<Answer, 'questionId' | 'text' | 'isMine' | 'myVote'>,
  { questionId, filter, q }: AnswersQuery,
): boolean {
  if (answer.questionId !== questionId) return false;
  if (filter === 'mine' && !answer.isMine) return false;
  if (filter === 'unvoted' && (answer.isMine || answer.myVote !== 0)) return false;
  return matchesSearch(answer.text, q);
}

function filterItems(query: ListQuery, items: InsertedItems): { id: string }[] | undefined {
  switch (query.kind) {
    case 'questions':
      // A question changes tabs when it closes, so the selector applies the tab.
      return items.questions?.filter(({ title, details }) =>
        matchesSearch(`${title} ${details}`, query.q),
      );
    case 'answers':
      if (items.sort && items.sort !== query.sort) return undefined;
      return items.answers?.filter(answer => matchesAnswersQuery(answer, query));
    case 'comments':
      return items.comments?.filter(comment => comment.answerId === query.answerId);
    case 'notifications':
      return items.notifications;
    default:
      return undefined;
  }
}

/** The ids of the `items` that belong in the list. */
export function getInsertedIds(query: ListQuery, items: InsertedItems): string[] {
  return filterItems(query, items)?.map(item => item.id) ?? [];
}

export function getEventItems({ name, payload }: ServerEvent): InsertedItems | undefined {
  switch (name) {
    case 'question:new':
      return { questions: [payload] };
    case 'answer:new':
      return { answers: [payload] };
    case 'comment:new':
      return { comments: [payload] };
    case 'notification:new':
      return { notifications: [payload] };
    default:
      return undefined;
  }
}
