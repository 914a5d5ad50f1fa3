import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

/** `label` is also the placeholder. */
export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close-circle"
      label={t('actions.clearSearch')}
      variant="plain"
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      role="searchbox"
      icon="magnify"
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clearButton}
      {...props}
    />
  );
}
