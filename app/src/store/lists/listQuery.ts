import type { AnswerFilter, AnswerSort, Page, PageRequest, QuestionTab } from '@upwell/contract';
import type { Api } from '../../services/api/api';
import type { Entities } from '../cache/cacheState';

export interface QuestionsQuery {
  kind: 'questions';
  tab: QuestionTab;
  q?: string;
}
export interface AnswersQuery {
  kind: 'answers';
  questionId: string;
  sort: AnswerSort;
  filter?: AnswerFilter;
  q?: string;
}
export interface CommentsQuery {
  kind: 'comments';
  questionId: string;
  answerId: string;
}

/** Identifies a paged list. */
export type ListQuery =
  | QuestionsQuery
  | AnswersQuery
  | CommentsQuery
  | { kind: 'notifications' }
  | { kind: 'members' }
  | { kind: 'groupMembers'; groupId: string };

export interface ListPage {
  ids: string[];
  entities: Entities;
  nextCursor: string | null;
}

export function getListKey(query: ListQuery): string {
  return JSON.stringify(query, Object.keys(query).sort());
}

export function isSearchQuery(query: ListQuery): boolean {
  return 'q' in query && query.q !== undefined;
}

function requestPage(
  api: Api,
  query: ListQuery,
  page: PageRequest,
): Promise<Page<{ id: string }> & { unreadCount?: number }> {
  switch (query.kind) {
    case 'questions':
      return api.listQuestions({ tab: query.tab, q: query.q, ...page });
    case 'answers':
      return api.listAnswers(query.questionId, {
        sort: query.sort,
        filter: query.filter,
        q: query.q,
        ...page,
      });
    case 'comments':
      return api.listComments(query.answerId, page);
    case 'notifications':
      return api.listNotifications(page);
    case 'members':
      return api.listMembers(page);
    case 'groupMembers':
      return api.listGroupMembers(query.groupId, page);
  }
}

export async function fetchListPage(
  api: Api,
  query: ListQuery,
  page: PageRequest,
): Promise<ListPage> {
  const { items, nextCursor, unreadCount } = await requestPage(api, query, page);
  // Each kind of list is named after the field of `Entities` that holds its items.
  return {
    ids: items.map(item => item.id),
    entities: { [query.kind]: items, unreadCount },
    nextCursor,
  };
}
