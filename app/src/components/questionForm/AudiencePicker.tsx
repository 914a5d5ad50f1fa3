import type { AudienceSelection } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearchText } from '../../hooks/useSearchText';
import { SearchField } from '../common';
import { isSelectionEmpty } from './audienceSelection';
import { DirectoryOptions } from './DirectoryOptions';
import { RecentAudiences } from './RecentAudiences';
import { SelectionChips } from './SelectionChips';

interface AudiencePickerProps {
  selection: AudienceSelection;
  error: string | undefined;
  onChange: (selection: AudienceSelection) => void;
}

export function AudiencePicker({ selection, error, onChange }: AudiencePickerProps) {
  const { t } = useTranslation('questionForm');
  const search = useSearchText();

  return (
    <>
      <View className="-mb-2 gap-1">
        <SearchField
          label={t('audience.search')}
          {...search.fieldProps}
          error={search.fieldProps.error ?? error}
        />
        <SelectionChips selection={selection} onChange={onChange} />
      </View>
      <DirectoryOptions searchText={search.query} selection={selection} onChange={onChange} />
      {search.query === '' && isSelectionEmpty(selection) && (
        <RecentAudiences onSelect={onChange} />
      )}
    </>
  );
}
