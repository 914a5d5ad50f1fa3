import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { PagedList } from '../../hooks/data';

/** Loads pages until the comment is listed, then scrolls to it once. */
export function useScrollToComment(
  listRef: RefObject<FlashListRef<string> | null>,
  list: PagedList<string>,
  commentId: string | undefined,
): void {
  const { items, hasMore, loadMore } = list;
  const isSettled =
    list.isLoaded &&
    !list.isFetching &&
    !list.isLoadingMore &&
    !list.failure &&
    !list.loadMoreFailure;
  const handledCommentId = useRef<string>(undefined);

  useEffect(() => {
    if (!commentId || commentId === handledCommentId.current) return;
    const index = items.indexOf(commentId);
    if (index >= 0) {
      handledCommentId.current = commentId;
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    } else if (isSettled && hasMore) loadMore();
  }, [listRef, commentId, items, isSettled, hasMore, loadMore]);
}
