import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCachedComment } from '../../hooks/data';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../i18n';
import { AppText, Avatar, IconButton, Pill, UserText } from '../common';
import { useCommentMenu } from './useCommentMenu';

interface CommentRowProps {
  commentId: string;
  isAnonymous: boolean;
  isHighlighted: boolean;
  /** Left out when the question is closed. */
  onEdit?: (commentId: string) => void;
}

export const CommentRow = memo(function CommentRow({
  commentId,
  isAnonymous,
  isHighlighted,
  onEdit,
}: CommentRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const comment = useCachedComment(commentId);
  const openMenu = useCommentMenu(onEdit);
  if (!comment) return null;

  const details = [
    comment.isMine && t('you'),
    !comment.isPending && formatAge(comment.createdAt, now),
    comment.editedAt && t('edited'),
  ];

  return (
    <View
      role="article"
      testID="comment-row"
      className={`-mx-2 flex-row items-start rounded-2xl pl-2 ${isHighlighted ? 'bg-primary-tint' : ''}`}
    >
      {/* A shortcut for touch and mouse. Screen readers and keyboards use the menu button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={() => openMenu(comment)}
        className="flex-1 flex-row items-start gap-2.5 py-2.5"
      >
        <Avatar name={isAnonymous ? null : comment.authorLabel} size={34} />
        <View className="flex-1">
          <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
            <UserText variant="label">
              {isAnonymous ? t('anonymous') : comment.authorLabel}
            </UserText>
            <AppText variant="caption" color={isHighlighted ? 'secondary' : 'muted'}>
              {details.filter(Boolean).join(' · ')}
            </AppText>
            {comment.isPending && <Pill label={t('pending')} icon="clock-outline" tone="warning" />}
          </View>
          <UserText hasLinks>{comment.text}</UserText>
        </View>
      </Pressable>
      <IconButton
        icon="dots-horizontal"
        label={t('menu.open', { ns: 'thread' })}
        variant="plain"
        className="mr-2"
        onPress={() => openMenu(comment)}
      />
    </View>
  );
});
