import { useTranslation } from 'react-i18next';
import type { AnswerCriteria } from '../../hooks/answers/useAnswerCriteria';
import type { ListStatus } from '../../hooks/answers/useLiveAnswerList';
import { EmptyState, ErrorState, ListFooter, LoadingState } from '../common';

const EMPTY_ICONS = {
  open: 'lightbulb-on-outline',
  closed: 'lock-outline',
  search: 'magnify',
  mine: 'pencil-outline',
  unvoted: 'check-all',
} as const;

interface AnswerListStatusProps {
  list: ListStatus;
  criteria: AnswerCriteria;
  isOpen: boolean;
}

/** What follows the rows: the state of the next page, or the reason that there are none. */
export function AnswerListStatus({ list, criteria, isOpen }: AnswerListStatusProps) {
  const { t } = useTranslation('answers');

  if (!list.isEmpty) {
    // The banner already reports a refetch that failed for being offline.
    const hasRefetchFailed = list.failure !== undefined && list.failure.code !== 'offline';
    return (
      <ListFooter
        isLoading={list.isLoadingMore || (list.isFetching && !list.isLoaded)}
        hasError={hasRefetchFailed || list.loadMoreFailure !== undefined}
        onRetry={hasRefetchFailed ? list.refetch : list.loadMore}
      />
    );
  }
  if (list.isLoading) return <LoadingState className="px-gutter" />;
  // A refused search text is reported under its field.
  if (list.failure && !list.failure.fieldIssues?.q) {
    return <ErrorState code={list.failure.code} onRetry={list.refetch} />;
  }

  const questionStatus = isOpen ? 'open' : 'closed';
  const reason = criteria.searchText ? 'search' : (criteria.filter ?? questionStatus);
  return (
    <EmptyState
      icon={EMPTY_ICONS[reason]}
      title={t(`list.empty.${reason}.title`)}
      message={t(`list.empty.${reason}.message`)}
    />
  );
}
