import { getCommentPath } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import {
  type CommentView,
  deleteComment,
  selectProfile,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { copyToClipboard, type MenuItem, useOverlay } from '../common';

/** Returns the function that opens a comment's menu. Without `onEdit`, the menu has no Edit. */
export function useCommentMenu(
  onEdit?: (commentId: string) => void,
): (comment: CommentView) => void {
  const { t } = useTranslation(['thread', 'answers']);
  const { showMenu } = useOverlay();
  const confirmDeletion = useConfirmedDeletion('thread');
  const dispatch = useAppDispatch();
  const webAppUrl = useAppSelector(state => selectProfile(state)?.webAppUrl);

  return function openMenu(comment) {
    const { id, answerId, questionId, text, isPending } = comment;
    const canChange = comment.isMine && !isPending;
    const link = webAppUrl + getCommentPath(questionId, answerId, id);
    const items: (MenuItem | false)[] = [
      {
        icon: 'content-copy',
        label: t('answers:menu.copyText'),
        onPress: () => copyToClipboard(text, t('answers:menu.textCopied')),
      },
      !isPending && {
        icon: 'link-variant',
        label: t('answers:menu.copyLink'),
        description: t('answers:menu.linkHint'),
        onPress: () => copyToClipboard(link, t('answers:menu.linkCopied')),
      },
      canChange &&
        onEdit !== undefined && {
          icon: 'pencil-outline',
          label: t('menu.edit'),
          onPress: () => onEdit(id),
        },
      canChange && {
        icon: 'delete-outline',
        label: t('menu.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(() => dispatch(deleteComment(comment))),
      },
    ];
    showMenu({ title: text, items: items.filter(item => item !== false) });
  };
}
