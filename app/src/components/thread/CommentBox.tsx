import { isolateText, type Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommentDraft } from '../../hooks/data';
import { translateError } from '../../i18n';
import { postCommentDraft, selectProfile, useAppDispatch, useAppSelector } from '../../store';
import {
  formatAudienceSize,
  hasSmallAnonymousAudience,
  useSmallAudienceConfirmation,
} from '../answers/anonymity';
import { AppText, Icon } from '../common';
import { CommentField } from './CommentField';

interface CommentBoxProps {
  question: Question;
  answerId: string;
  onPosted: (commentId: string) => void;
}

export function CommentBox({ question, answerId, onPosted }: CommentBoxProps) {
  const { t } = useTranslation(['thread', 'answers']);
  const dispatch = useAppDispatch();
  const displayName = useAppSelector(state => selectProfile(state)?.displayName ?? '');
  const draft = useCommentDraft(answerId);
  const confirmSmallAudience = useSmallAudienceConfirmation();
  const hintColor = hasSmallAnonymousAudience(question) ? 'warning' : 'muted';

  async function postComment() {
    if (!(await confirmSmallAudience(question))) return;
    const result = dispatch(postCommentDraft({ id: answerId, questionId: question.id }));
    if (result.ok) onPosted(result.data);
  }

  return (
    <>
      <View className="-mt-1 flex-row items-center gap-1.5 px-2">
        <Icon
          name={question.anonymous ? 'incognito' : 'account-outline'}
          size={16}
          color={hintColor}
        />
        <AppText variant="caption" color={hintColor} numberOfLines={2} className="shrink">
          {question.anonymous
            ? formatAudienceSize(question)
            : t('answers:anonymity.named', { name: isolateText(displayName) })}
        </AppText>
      </View>
      <CommentField
        text={draft.text}
        placeholder={t(question.anonymous ? 'box.anonymous' : 'box.named')}
        submitIcon="send"
        submitLabel={t('box.post')}
        error={draft.rejection && translateError(draft.rejection)}
        onChangeText={draft.setText}
        onSubmit={postComment}
      />
    </>
  );
}
