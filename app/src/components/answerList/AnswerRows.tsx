import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { memo, type Ref, useCallback, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { VirtualList } from '../common';
import { AnswerCell, AnswerCellContext } from './AnswerCell';
import { AnswerRow } from './AnswerRow';

/**
 * FlashList keeps its first visible item in place. At the top that must be an item that never
 * moves, or the list would scroll after an answer that loses first rank.
 */
const SPACER_ID = 'spacer';

/** The next page is requested this many viewports before the end. */
const PREFETCH_VIEWPORT_COUNT = 3;
const DRAW_DISTANCE = 250;
const HEADER_STYLE = { zIndex: 1 };

const getItemKey = (id: string) => id;
const getItemType = (id: string) => (id === SPACER_ID ? 'spacer' : 'answer');

interface AnswerRowsProps extends Omit<FlashListProps<string>, 'data' | 'renderItem'> {
  ref: Ref<FlashListRef<string>>;
  answerIds: readonly string[];
  topAnswerIds: string[];
  justPostedIds: string[];
  /** Set during a reorder. */
  risingIds: readonly string[] | undefined;
  visitedAt: string | null;
  isOpen: boolean;
  isAnonymous: boolean;
  rowHandlers: ViewProps;
}

/** The virtualized rows. FlashList measures them on every render, so keep the props stable. */
export const AnswerRows = memo(function AnswerRows({
  answerIds,
  topAnswerIds,
  justPostedIds,
  risingIds,
  visitedAt,
  isOpen,
  isAnonymous,
  rowHandlers,
  ...listProps
}: AnswerRowsProps) {
  const isAnimated = !useReducedMotion() && risingIds !== undefined;
  const cellSettings = useMemo(() => ({ isAnimated, rowHandlers }), [isAnimated, rowHandlers]);
  const itemIds = useMemo(() => [SPACER_ID, ...answerIds], [answerIds]);

  const renderItem = useCallback(
    ({ item: id }: { item: string }) =>
      id === SPACER_ID ? (
        <View className="h-1.5" />
      ) : (
        <AnswerRow
          answerId={id}
          rankIndex={topAnswerIds.indexOf(id)}
          visitedAt={visitedAt}
          isOpen={isOpen}
          isAnonymous={isAnonymous}
          isJustPosted={justPostedIds.includes(id)}
          isRising={risingIds?.includes(id) ?? false}
        />
      ),
    [topAnswerIds, visitedAt, isOpen, isAnonymous, justPostedIds, risingIds],
  );

  return (
    <AnswerCellContext value={cellSettings}>
      <VirtualList
        {...listProps}
        testID="answer-list"
        data={itemIds}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={AnswerCell}
        ListHeaderComponentStyle={HEADER_STYLE}
        drawDistance={DRAW_DISTANCE}
        onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
        scrollEventThrottle={16}
      />
    </AnswerCellContext>
  );
});
