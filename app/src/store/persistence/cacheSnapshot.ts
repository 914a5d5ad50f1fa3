import {
  ANSWER_SORTS,
  answerSchema,
  commentSchema,
  MAX_PAGE_SIZE,
  memberPageSchema,
  notificationPageSchema,
  type Question,
  QUESTION_TABS,
  questionSchema,
} from '@upwell/contract';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage/storage';
import { readAnswer, readComment, readQuestion } from '../cache/cacheSelectors';
import { selectAnswerIds } from '../lists/answerListSelectors';
import {
  selectCommentIds,
  selectMemberList,
  selectNotificationList,
  selectQuestionList,
} from '../lists/listSelectors';
import { isSearchQuery, type ListQuery } from '../lists/listQuery';
import type { RootState } from '../types';
import { getCacheKey } from './storageKeys';
import { readJson } from './storedJson';

/** In UTF-16 code units, each up to 3 bytes in UTF-8. Android cannot read an entry above 2 MB. */
export const MAX_SNAPSHOT_LENGTH = 600_000;
const MAX_LIST_COUNT = 60;
const MAX_ITEMS_PER_LIST = MAX_PAGE_SIZE;

// Items are stored in their wire format, so an upgrade that changes it drops the snapshot.
const storedListSchema = z.object({
  query: z.union([
    z.object({ kind: z.literal('questions'), tab: z.enum(QUESTION_TABS) }),
    z.object({ kind: z.literal('answers'), questionId: z.string(), sort: z.enum(ANSWER_SORTS) }),
    z.object({ kind: z.literal('comments'), questionId: z.string(), answerId: z.string() }),
    z.object({ kind: z.literal('notifications') }),
    z.object({ kind: z.literal('members') }),
  ]),
  fetchedAt: z.number(),
  entities: z.partial(
    z.object({
      questions: z.array(questionSchema),
      answers: z.array(answerSchema),
      comments: z.array(commentSchema),
      notifications: notificationPageSchema.shape.items,
      unreadCount: z.number(),
      members: memberPageSchema.shape.items,
    }),
  ),
});
type StoredList = z.infer<typeof storedListSchema>;

/** The top of the list, with the question and answer that its screen shows above it. */
function selectListEntities(state: RootState, query: StoredList['query']): StoredList['entities'] {
  const { cache } = state;
  const takeTop = <Item>(items: Item[]) => items.slice(0, MAX_ITEMS_PER_LIST);
  const readQuestions = (ids: string[]) => ids.flatMap(id => readQuestion(cache, id) ?? []);
  const readAnswers = (ids: string[]) => ids.flatMap(id => readAnswer(cache, id) ?? []);

  switch (query.kind) {
    case 'questions':
      return { questions: takeTop(selectQuestionList(state, query)).map(omitInviteeIds) };
    case 'answers':
      return {
        questions: readQuestions([query.questionId]).map(omitInviteeIds),
        answers: readAnswers(takeTop(selectAnswerIds(state, query))),
      };
    case 'comments':
      return {
        questions: readQuestions([query.questionId]).map(omitInviteeIds),
        answers: readAnswers([query.answerId]),
        comments: takeTop(selectCommentIds(state, query)).flatMap(
          id => readComment(cache, id) ?? [],
        ),
      };
    case 'notifications':
      return {
        notifications: takeTop(selectNotificationList(state)),
        unreadCount: cache.unreadCount,
      };
    case 'members':
      return { members: takeTop(selectMemberList(state, query)) };
  }
}

/** One large audience would fill the snapshot, and no screen needs its ids offline. */
function omitInviteeIds({ inviteeIds, ...question }: Question): Question {
  return question;
}

function isStorable(query: ListQuery): query is StoredList['query'] {
  return (
    query.kind !== 'groupMembers' && !isSearchQuery(query) && !('filter' in query && query.filter)
  );
}

/** Home's lists, then the most recently fetched ones, as far as they fit the size limit. */
export function createCacheSnapshot(state: RootState): StoredList[] {
  const getPriority = (list: Omit<StoredList, 'entities'>) =>
    list.query.kind === 'questions' ? Number.MAX_SAFE_INTEGER : list.fetchedAt;
  const lists = Object.values(state.lists)
    .flatMap(({ query, fetchedAt }) =>
      fetchedAt !== undefined && isStorable(query) ? { query, fetchedAt } : [],
    )
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_LIST_COUNT);

  const snapshot: StoredList[] = [];
  let totalLength = 0;
  for (const list of lists) {
    const storedList = { ...list, entities: selectListEntities(state, list.query) };
    totalLength += JSON.stringify([storedList]).length;
    if (totalLength > MAX_SNAPSHOT_LENGTH) break;
    snapshot.push(storedList);
  }
  return snapshot;
}

export async function readCacheSnapshot(storage: KeyValueStorage, memberId: string) {
  const snapshot = await readJson(storage, getCacheKey(memberId), z.array(storedListSchema));
  return (snapshot ?? []).map(list => ({
    ...list,
    ids: list.entities[list.query.kind]?.map(item => item.id) ?? [],
  }));
}
