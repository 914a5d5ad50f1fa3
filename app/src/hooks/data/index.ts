export * from './useItems';
export * from './useLists';
export type { PagedList } from './usePagedList';
export { type Query, useApiQuery } from './useQuery';
export * from './useQuestionVisit';
export * from './useTextDraft';
