import { useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { Question, QuestionTab } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedList } from '../../hooks/data';
import {
  EmptyState,
  ErrorState,
  FLOATING_BUTTON_CLEARANCE,
  ListFooter,
  LoadingState,
  Notice,
  VirtualList,
} from '../common';
import { QuestionCard } from './QuestionCard';
import { QuestionCell } from './QuestionCell';

const CONTENT_STYLE = { paddingBottom: FLOATING_BUTTON_CLEARANCE };

/** Otherwise a new first card is inserted above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

interface QuestionListProps {
  list: PagedList<Question>;
  tab: QuestionTab;
  isSearch: boolean;
}

function renderQuestion({ item }: ListRenderItemInfo<Question>) {
  return (
    <View className="px-gutter py-1.5">
      <QuestionCard question={item} />
    </View>
  );
}

function ListPlaceholder({ list, tab, isSearch }: QuestionListProps) {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();

  if (list.isLoading) return <LoadingState cardCount={4} className="px-gutter pt-1.5" />;
  if (list.failure && !list.isLoaded) {
    return <ErrorState code={list.failure.code} onRetry={list.refetch} />;
  }
  if (isSearch) {
    return (
      <EmptyState icon="magnify" title={t('home.noMatches')} message={t('home.noMatchesHint')} />
    );
  }
  return (
    <EmptyState
      icon="chat-question-outline"
      title={t('home.empty')}
      message={t(`home.emptyHints.${tab}`)}
      action={{ label: t('home.ask'), onPress: () => navigation.navigate('QuestionForm') }}
    />
  );
}

export function QuestionList(props: QuestionListProps) {
  const { t } = useTranslation('questions');
  const { list } = props;
  // The screen's banner already reports a lost connection.
  const isStale = list.isLoaded && list.failure !== undefined && list.failure.code !== 'offline';

  return (
    <>
      {isStale && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          message={t('home.refreshFailed')}
          onPress={list.refresh}
          className="mx-gutter my-1.5"
        />
      )}
      <VirtualList
        data={list.items}
        keyExtractor={question => question.id}
        renderItem={renderQuestion}
        CellRendererComponent={QuestionCell}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshing={list.isRefreshing}
        onRefresh={list.refresh}
        onEndReached={list.loadMoreFailure ? undefined : list.loadMore}
        onEndReachedThreshold={1}
        ListEmptyComponent={<ListPlaceholder {...props} />}
        ListFooterComponent={
          <ListFooter
            isLoading={list.isLoadingMore}
            hasError={list.loadMoreFailure !== undefined}
            onRetry={list.loadMore}
          />
        }
      />
    </>
  );
}
