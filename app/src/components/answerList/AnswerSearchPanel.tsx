import { ANSWER_FILTERS } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerSearch } from '../../hooks/answers/useAnswerCriteria';
import { Chip, SearchField } from '../common';

interface AnswerSearchPanelProps {
  search: AnswerSearch;
  error: string | undefined;
  onChange: (search: AnswerSearch) => void;
}

export function AnswerSearchPanel({ search, error, onChange }: AnswerSearchPanelProps) {
  const { t } = useTranslation('answers');
  return (
    <View className="gap-1 px-gutter pb-1 pt-0.5">
      <SearchField
        autoFocus
        label={t('list.search')}
        value={search.text}
        error={error}
        onChangeText={text => onChange({ ...search, text })}
      />
      <View role="radiogroup" aria-label={t('list.filter')} className="flex-row flex-wrap gap-x-2">
        {[undefined, ...ANSWER_FILTERS].map(filter => (
          <Chip
            key={filter ?? 'all'}
            label={t(`list.filters.${filter ?? 'all'}`)}
            isSelected={filter === search.filter}
            onPress={() => onChange({ ...search, filter })}
          />
        ))}
      </View>
    </View>
  );
}
