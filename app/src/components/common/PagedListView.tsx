import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedList } from '../../hooks/data';
import { sizes } from '../../theme/tokens';
import { ErrorState } from './ErrorState';
import { ListFooter } from './ListFooter';
import { LoadingState } from './LoadingState';
import { VirtualList } from './VirtualList';

const CONTENT_STYLE = { paddingHorizontal: sizes.gutter, paddingVertical: 4 };

interface PagedListViewProps<Item> {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A plain paged list with its loading, empty and error states, and pull-to-refresh. */
export function PagedListView<Item extends { id: string }>({
  list,
  renderItem,
  header,
  emptyState,
}: PagedListViewProps<Item>) {
  function renderEmptyList() {
    if (list.isLoading) return <LoadingState />;
    return list.failure ? (
      <ErrorState code={list.failure.code} onRetry={list.refetch} />
    ) : (
      emptyState
    );
  }

  return (
    <VirtualList
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View className="pb-2.5">{renderItem(item)}</View>}
      contentContainerStyle={CONTENT_STYLE}
      // Otherwise a new first row is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
      onEndReached={list.loadMoreFailure ? undefined : list.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        <ListFooter
          isLoading={list.isLoadingMore}
          hasError={list.loadMoreFailure !== undefined}
          onRetry={list.loadMore}
        />
      }
    />
  );
}
