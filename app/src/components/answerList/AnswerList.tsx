import { useIsFocused } from '@react-navigation/native';
import type { AnswerSort, Question } from '@upwell/contract';
import { type Ref, useCallback, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { type AnswerSearch, useAnswerCriteria } from '../../hooks/answers/useAnswerCriteria';
import { useFrozenValue } from '../../hooks/answers/useFrozenValue';
import { useJustPostedIds } from '../../hooks/answers/useJustPostedIds';
import { useListInteraction } from '../../hooks/answers/useListInteraction';
import { useListScroll } from '../../hooks/answers/useListScroll';
import { useLiveAnswerList } from '../../hooks/answers/useLiveAnswerList';
import { useQuestionVisit } from '../../hooks/data';
import { translateFieldIssue } from '../../i18n';
import { answerSortChosen, useAppDispatch } from '../../store';
import { AnswerListStatus } from './AnswerListStatus';
import { AnswerRows } from './AnswerRows';
import { AnswerSearchPanel } from './AnswerSearchPanel';
import { AnswerToolbar } from './AnswerToolbar';
import { OrderPill } from './OrderPill';
import { QuestionIntro } from './QuestionIntro';

export interface AnswerListHandle {
  /** Refetches the answers, and shows their true order from the top. */
  refresh(): Promise<void>;
}

interface AnswerListProps {
  ref: Ref<AnswerListHandle>;
  question: Question;
  isOpen: boolean;
  quickVoteCount: number | undefined;
  isRefreshing: boolean;
  onRefresh: () => void;
  onAnswerPosted: () => void;
}

export function AnswerList({
  ref,
  question,
  isOpen,
  quickVoteCount,
  isRefreshing,
  onRefresh,
  onAnswerPosted,
}: AnswerListProps) {
  const dispatch = useAppDispatch();
  const previousVisitedAt = useQuestionVisit(question.id);
  const { criteria, search, setSearch } = useAnswerCriteria();
  const { justPostedIds, clearJustPostedIds } = useJustPostedIds(question.id);
  const { isInteracting, listHandlers, rowHandlers } = useListInteraction();
  const { listRef, region, rewindList, scrollToStart, ...scroll } = useListScroll();
  const isFocused = useIsFocused();

  const isInUse = isInteracting || region === 'laterRows';
  const { list, resetOrder, ...order } = useLiveAnswerList(question, {
    criteria,
    pinnedIds: justPostedIds,
    isLocked: isInUse || !isFocused,
  });
  // The offer is above the rows, so showing or hiding it would move them.
  const offeredCount = useFrozenValue(quickVoteCount, isInUse && isOpen && isFocused);

  useImperativeHandle(ref, () => ({
    async refresh() {
      await list.refetch();
      rewindList();
      clearJustPostedIds();
      resetOrder();
    },
  }));

  const revealPostedAnswer = useEffectEvent(() => {
    setSearch(undefined);
    scroll.scrollToFirstRow();
    resetOrder();
    onAnswerPosted();
  });
  const [latestPostedId] = justPostedIds;
  useEffect(() => {
    if (latestPostedId) revealPostedAnswer();
  }, [latestPostedId]);

  const chooseSort = useCallback(
    (sort: AnswerSort) => {
      rewindList();
      clearJustPostedIds();
      resetOrder();
      dispatch(answerSortChosen(sort));
    },
    [dispatch, rewindList, clearJustPostedIds, resetOrder],
  );

  const toggleSearch = useCallback(() => {
    scrollToStart();
    setSearch(current => (current ? undefined : { text: '' }));
  }, [scrollToStart, setSearch]);

  function changeSearch(nextSearch: AnswerSearch) {
    rewindList();
    setSearch(nextSearch);
  }

  function applyDeferredOrder() {
    if (region !== 'laterRows') return order.applyOrder();
    rewindList();
    resetOrder();
  }

  const isToolbarPinned = search !== undefined || region !== 'summary';
  const pill = order.isDeferred && (
    <OrderPill newCount={order.newCount} onPress={applyDeferredOrder} />
  );
  const toolbar = (
    <AnswerToolbar
      answerCount={question.answerCount}
      sort={criteria.sort}
      isSearching={search !== undefined}
      onChooseSort={chooseSort}
      onToggleSearch={toggleSearch}
    />
  );

  const header = (
    <>
      <View onLayout={scroll.handleSummaryLayout}>
        {!search && <QuestionIntro question={question} quickVoteCount={offeredCount} />}
      </View>
      {!search && (
        <View aria-hidden={isToolbarPinned} className={isToolbarPinned ? 'invisible' : ''}>
          {toolbar}
          {!isToolbarPinned && pill}
        </View>
      )}
    </>
  );

  return (
    <View className="flex-1">
      {isToolbarPinned && (
        <View className={`z-10 bg-page ${search ? 'pt-1.5' : 'absolute inset-x-0 top-0'}`}>
          {toolbar}
          {search && (
            <AnswerSearchPanel
              search={search}
              error={translateFieldIssue(list.failure?.fieldIssues?.q)}
              onChange={changeSearch}
            />
          )}
          {pill}
        </View>
      )}
      <View {...listHandlers} className="flex-1">
        <AnswerRows
          ref={listRef}
          answerIds={order.displayedIds}
          topAnswerIds={list.topAnswerIds}
          justPostedIds={justPostedIds}
          risingIds={region === 'laterRows' ? undefined : order.risingIds}
          visitedAt={previousVisitedAt ?? question.lastVisitedAt}
          isOpen={isOpen}
          isAnonymous={question.anonymous}
          rowHandlers={rowHandlers}
          ListHeaderComponent={header}
          ListFooterComponent={<AnswerListStatus list={list} criteria={criteria} isOpen={isOpen} />}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          onScroll={scroll.handleScroll}
          onEndReached={list.loadMoreFailure ? undefined : list.loadMore}
        />
      </View>
    </View>
  );
}
