import { collectFieldIssues, directoryQuerySchema } from '@upwell/contract';
import { useState } from 'react';
import { translateFieldIssue } from '../i18n';
import { useDebouncedValue } from './useDebouncedValue';

/** The state of a `SearchField`. `query` is the debounced text, or '' when it is not valid. */
export function useSearchText() {
  const [text, setText] = useState('');
  const { data, error } = directoryQuerySchema.safeParse({ q: text });
  const validText = data?.q ?? '';
  const debouncedText = useDebouncedValue(validText);

  return {
    query: validText === '' ? '' : debouncedText,
    fieldProps: {
      value: text,
      onChangeText: setText,
      error: error && translateFieldIssue(collectFieldIssues(error.issues).q),
    },
  };
}
