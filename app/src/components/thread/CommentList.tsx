import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../hooks/data';
import { sizes } from '../../theme/tokens';
import { EmptyState, ErrorState, ListFooter, LoadingState, VirtualList } from '../common';
import { CommentRow } from './CommentRow';
import { useScrollToComment } from './useScrollToComment';

const CONTENT_STYLE = { paddingHorizontal: sizes.gutter, paddingBottom: 8 };

interface CommentListProps {
  list: PagedList<string>;
  header: ReactElement;
  isOpen: boolean;
  isAnonymous: boolean;
  highlightedId: string | undefined;
  scrollTargetId: string | undefined;
  onEdit: (commentId: string) => void;
}

export function CommentList({
  list,
  header,
  isOpen,
  isAnonymous,
  highlightedId,
  scrollTargetId,
  onEdit,
}: CommentListProps) {
  const { t } = useTranslation('thread');
  const listRef = useRef<FlashListRef<string>>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  useScrollToComment(listRef, list, isMeasured ? scrollTargetId : undefined);

  function renderEmptyList() {
    if (list.isLoading) return <LoadingState cardCount={2} className="pt-1" />;
    if (list.failure) return <ErrorState code={list.failure.code} onRetry={list.refetch} />;
    const status = isOpen ? 'open' : 'closed';
    return (
      <EmptyState
        icon="comment-outline"
        title={t(`empty.${status}.title`)}
        message={t(`empty.${status}.message`)}
      />
    );
  }

  // Queued and live comments can be listed although the first page failed.
  const hasFirstPageFailed = !list.isLoaded && list.failure !== undefined && list.items.length > 0;

  return (
    <VirtualList
      ref={listRef}
      data={list.items}
      keyExtractor={commentId => commentId}
      renderItem={({ item: commentId }) => (
        <CommentRow
          commentId={commentId}
          isAnonymous={isAnonymous}
          isHighlighted={commentId === highlightedId}
          onEdit={isOpen ? onEdit : undefined}
        />
      )}
      testID="comment-list"
      contentContainerStyle={CONTENT_STYLE}
      onLoad={() => setIsMeasured(true)}
      onEndReached={list.loadMoreFailure ? undefined : list.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        <ListFooter
          isLoading={list.isLoadingMore}
          hasError={hasFirstPageFailed || list.loadMoreFailure !== undefined}
          onRetry={hasFirstPageFailed ? list.refetch : list.loadMore}
        />
      }
    />
  );
}
