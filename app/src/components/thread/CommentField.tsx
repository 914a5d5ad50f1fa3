import {
  collectFieldIssues,
  commentTextSchema,
  countCharacters,
  TEXT_LIMITS,
} from '@upwell/contract';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { translateFieldIssue } from '../../i18n';
import { IconButton, type IconName, TextField } from '../common';

const COUNTER_THRESHOLD = TEXT_LIMITS.comment.max * 0.8;

interface CommentFieldProps {
  text: string;
  placeholder?: string;
  ref?: Ref<TextInput>;
  submitIcon: IconName;
  submitLabel: string;
  isBusy?: boolean;
  /** Why the last submission failed. */
  error?: string;
  onChangeText: (text: string) => void;
  /** Called only with valid text. */
  onSubmit: () => void;
}

export function CommentField({
  text,
  submitIcon,
  submitLabel,
  isBusy,
  error,
  onChangeText,
  onSubmit,
  ...fieldProps
}: CommentFieldProps) {
  const { t } = useTranslation('thread');
  const [wasRefused, setWasRefused] = useState(false);
  const issue = collectFieldIssues(commentTextSchema.safeParse({ text }).error?.issues ?? []).text;
  const visibleIssue = wasRefused || issue?.code === 'too_long' ? issue : undefined;

  return (
    <View className="flex-row items-start gap-2">
      <TextField
        {...fieldProps}
        label={t('box.field')}
        isLabelHidden
        variant="pill"
        multiline
        value={text}
        error={translateFieldIssue(visibleIssue) ?? error}
        characterLimit={
          countCharacters(text) >= COUNTER_THRESHOLD ? TEXT_LIMITS.comment.max : undefined
        }
        className="flex-1"
        inputClassName="max-h-32"
        onChangeText={changedText => {
          setWasRefused(false);
          onChangeText(changedText);
        }}
      />
      <IconButton
        icon={submitIcon}
        label={submitLabel}
        variant="primary"
        isBusy={isBusy}
        className="mt-1"
        onPress={() => (issue ? setWasRefused(true) : onSubmit())}
      />
    </View>
  );
}
