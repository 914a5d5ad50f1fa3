import { useIsFocused } from '@react-navigation/native';
import type { AnswerSort, Question } from '@upwell/contract';
import {
  type Ref,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
} from 'react';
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
  const { isInteracting, listHandlers, scrollHandlers, rowHandlers } = useListInteraction();
  const { listRef, region, scrollUpToFirstRow, scrollToStart, handleSummaryLayout, ...scroll } =
    useListScroll();
  const isFocused = useIsFocused();

  const isScrolled = region === 'laterRows';
  const { list, resetOrder, applyOrder, isDeferred, newCount, ...order } = useLiveAnswerList(
    question,
    {
      criteria,
      pinnedIds: justPostedIds,
      isLocked: isInteracting || isScrolled || !isFocused,
    },
  );
  // The offer is above the rows, so showing or hiding it would move them.
  const offeredCount = useFrozenValue(
    quickVoteCount,
    isOpen && (isInteracting || region !== 'summary'),
  );

  const showTrueOrder = useCallback(
    (sort?: AnswerSort) =>
      scrollUpToFirstRow(() => {
        clearJustPostedIds();
        resetOrder();
        if (sort) dispatch(answerSortChosen(sort));
      }),
    [dispatch, scrollUpToFirstRow, clearJustPostedIds, resetOrder],
  );

  useImperativeHandle(ref, () => ({ refresh: () => list.refetch().then(() => showTrueOrder()) }));

  const revealPostedAnswer = useEffectEvent(() => {
    setSearch(undefined);
    scroll.scrollToFirstRow(resetOrder);
    onAnswerPosted();
  });
  // A phone detaches the screen under the composer, so the list cannot scroll until it is back.
  const latestPostedId = useFrozenValue(justPostedIds[0], !isFocused);
  useEffect(() => {
    if (latestPostedId) revealPostedAnswer();
  }, [latestPostedId]);

  const toggleSearch = useCallback(() => {
    scrollToStart();
    setSearch(current => (current ? undefined : { text: '' }));
  }, [scrollToStart, setSearch]);

  function changeSearch(nextSearch: AnswerSearch) {
    if (nextSearch.filter !== search?.filter)
      return scrollUpToFirstRow(() => setSearch(nextSearch));
    // Typed text shows at once. It is debounced, so it reaches the list after the scroll.
    setSearch(nextSearch);
    scrollUpToFirstRow();
  }

  const isSearching = search !== undefined;
  const isToolbarPinned = isSearching || region !== 'summary';
  const toolbar = useMemo(
    () => (
      <AnswerToolbar
        answerCount={question.answerCount}
        sort={criteria.sort}
        isSearching={isSearching}
        onChooseSort={showTrueOrder}
        onToggleSearch={toggleSearch}
      />
    ),
    [question.answerCount, criteria.sort, isSearching, showTrueOrder, toggleSearch],
  );

  const header = useMemo(
    () => (
      <>
        <View onLayout={handleSummaryLayout}>
          {!isSearching && <QuestionIntro question={question} quickVoteCount={offeredCount} />}
        </View>
        {!isSearching && (
          <View aria-hidden={isToolbarPinned} className={isToolbarPinned ? 'invisible' : ''}>
            {toolbar}
            {isDeferred && !isToolbarPinned && (
              <OrderPill newCount={newCount} onPress={applyOrder} />
            )}
          </View>
        )}
      </>
    ),
    [
      handleSummaryLayout,
      isSearching,
      question,
      offeredCount,
      isToolbarPinned,
      toolbar,
      isDeferred,
      newCount,
      applyOrder,
    ],
  );
  const footer = useMemo(
    () => <AnswerListStatus list={list} criteria={criteria} isOpen={isOpen} />,
    [list, criteria, isOpen],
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
          {isScrolled && <View className="absolute inset-x-0 bottom-0 h-px bg-border" />}
          {isDeferred && (
            <OrderPill
              newCount={newCount}
              onPress={() => scrollUpToFirstRow(isScrolled ? resetOrder : applyOrder)}
            />
          )}
        </View>
      )}
      <View {...listHandlers} className="flex-1">
        <AnswerRows
          {...scrollHandlers}
          ref={listRef}
          answerIds={order.displayedIds}
          topAnswerIds={order.topAnswerIds}
          justPostedIds={justPostedIds}
          risingIds={isScrolled ? undefined : order.risingIds}
          visitedAt={previousVisitedAt ?? question.lastVisitedAt}
          isOpen={isOpen}
          isAnonymous={question.anonymous}
          rowHandlers={rowHandlers}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          onScroll={scroll.handleScroll}
          onEndReached={list.loadMoreFailure ? undefined : list.loadMore}
        />
      </View>
    </View>
  );
}
