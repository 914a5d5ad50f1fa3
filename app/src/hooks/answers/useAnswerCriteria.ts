import type { AnswerFilter, AnswerSort } from '@upwell/contract';
import { useMemo, useState } from 'react';
import { selectAnswerSort, useAppSelector } from '../../store';
import { useDebouncedValue } from '../useDebouncedValue';

export interface AnswerSearch {
  text: string;
  filter?: AnswerFilter;
}

export interface AnswerCriteria {
  sort: AnswerSort;
  filter: AnswerFilter | undefined;
  searchText: string;
}

/** The remembered sort, and the search panel's state, which is `undefined` while it is closed. */
export function useAnswerCriteria() {
  const sort = useAppSelector(selectAnswerSort);
  const [search, setSearch] = useState<AnswerSearch>();
  const typedText = search?.text.trim() ?? '';
  const debouncedText = useDebouncedValue(typedText);
  const searchText = typedText && debouncedText;
  const filter = search?.filter;
  const criteria = useMemo(
    (): AnswerCriteria => ({ sort, filter, searchText }),
    [sort, filter, searchText],
  );
  return { criteria, search, setSearch };
}
