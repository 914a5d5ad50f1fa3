import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { PagedList } from '../../hooks/data';

/** Loads the remaining pages, which may belong above the comment, then scrolls to it once. */
export function useScrollToComment(
  listRef: RefObject<FlashListRef<string> | null>,
  list: PagedList<string>,
  commentId: string | undefined,
): void {
  const { items, loadMore } = list;
  const canLoadMore = list.hasMore && !list.loadMoreFailure;
  const handledCommentId = useRef<string>(undefined);

  useEffect(() => {
    if (!commentId || commentId === handledCommentId.current) return;
    if (canLoadMore) {
      loadMore();
    } else if (items.includes(commentId)) {
      handledCommentId.current = commentId;
      void listRef.current?.scrollToIndex({ index: items.indexOf(commentId), viewPosition: 0.5 });
    }
  }, [listRef, commentId, items, canLoadMore, loadMore]);
}
