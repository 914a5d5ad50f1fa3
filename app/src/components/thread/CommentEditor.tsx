import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { useEditDraft } from '../../hooks/data';
import { useSubmission } from '../../hooks/useSubmission';
import { translateError } from '../../i18n';
import { type CommentView, editComment, useAppDispatch } from '../../store';
import { AppText, Button, Icon } from '../common';
import { CommentField } from './CommentField';

/** Android shows no keyboard until the closing menu has returned the focus to the app's window. */
const FOCUS_DELAY_MS = 150;

interface CommentEditorProps {
  comment: CommentView;
  onClose: () => void;
}

/** Cancelling keeps the draft, so it is there when the comment is next edited. */
export function CommentEditor({ comment, onClose }: CommentEditorProps) {
  const { t } = useTranslation(['thread', 'common']);
  const dispatch = useAppDispatch();
  const draft = useEditDraft(comment);
  const { isBusy, failure, runSubmission } = useSubmission();
  const fieldRef = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setTimeout(() => fieldRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  async function saveComment() {
    if (draft.text.trim() !== comment.text) {
      const result = await dispatch(editComment(comment, draft.text));
      if (!result.ok) return result.failure;
    }
    draft.discard();
    onClose();
    return undefined;
  }

  return (
    <>
      <View className="-my-2 flex-row items-center gap-1.5 pl-2">
        <Icon name="pencil-outline" size={16} color="primary" />
        <AppText variant="label" className="flex-1">
          {t('box.editing')}
        </AppText>
        <Button label={t('common:actions.cancel')} variant="text" size="small" onPress={onClose} />
      </View>
      <CommentField
        ref={fieldRef}
        text={draft.text}
        submitIcon="check"
        submitLabel={t('box.save')}
        isBusy={isBusy}
        error={failure && translateError(failure.code)}
        onChangeText={draft.setText}
        onSubmit={() => runSubmission(saveComment)}
      />
    </>
  );
}
