import { ANSWER_SORTS, type AnswerSort } from '@upwell/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../i18n';
import { AppText, Icon, IconButton, SegmentedControl } from '../common';

/** Below this width, at the default text size, the count has no room for its noun. */
const MIN_FULL_WIDTH = 375;

interface AnswerToolbarProps {
  answerCount: number;
  sort: AnswerSort;
  isSearching: boolean;
  onChooseSort: (sort: AnswerSort) => void;
  onToggleSearch: () => void;
}

export const AnswerToolbar = memo(function AnswerToolbar({
  answerCount,
  sort,
  isSearching,
  onChooseSort,
  onToggleSearch,
}: AnswerToolbarProps) {
  const { t } = useTranslation('answers');
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_WIDTH;
  const amount = formatNumber(answerCount);
  const countLabel = t('list.count', { count: answerCount, amount });

  return (
    <View className="flex-row items-center gap-2 px-gutter py-1.5">
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={countLabel}
        className={`flex-row items-center gap-1 ${isCompact ? 'grow' : 'flex-1'}`}
      >
        {isCompact && <Icon name="comment-text-outline" size={18} />}
        <AppText variant="subheading" weight="bold" className="shrink">
          {isCompact ? amount : countLabel}
        </AppText>
      </View>
      <SegmentedControl
        label={t('list.sort')}
        options={ANSWER_SORTS.map(value => ({ value, label: t(`list.sorts.${value}`) }))}
        value={sort}
        onChange={onChooseSort}
        className="shrink"
      />
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={t(isSearching ? 'list.closeSearch' : 'list.openSearch')}
        variant={isSearching ? 'tinted' : 'neutral'}
        onPress={onToggleSearch}
      />
    </View>
  );
});
