import { useNavigation } from '@react-navigation/native';
import { getAnswerPath } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { type AnswerView, deleteAnswer, selectProfile, useAppStore } from '../../store';
import { copyToClipboard, type MenuItem, useOverlay } from '../common';

/** Returns the function that opens the answer's menu, for its button and for a long press. */
export function useAnswerMenu(answer: AnswerView, isOpen: boolean): () => void {
  const { t } = useTranslation('answers');
  const { showMenu } = useOverlay();
  const confirmDeletion = useConfirmedDeletion('answers');
  const navigation = useNavigation();
  const store = useAppStore();
  const { id: answerId, questionId, text } = answer;

  function copyLink() {
    const profile = selectProfile(store.getState());
    if (!profile) return;
    void copyToClipboard(
      profile.webAppUrl + getAnswerPath(questionId, answerId),
      t('menu.linkCopied'),
    );
  }

  return function openMenu() {
    const isPosted = !answer.isPending;
    const canDelete = isPosted && answer.isMine;
    const items: (MenuItem | false)[] = [
      {
        icon: 'content-copy',
        label: t('menu.copyText'),
        onPress: () => copyToClipboard(text, t('menu.textCopied')),
      },
      isPosted && {
        icon: 'link-variant',
        label: t('menu.copyLink'),
        description: t('menu.linkHint'),
        onPress: copyLink,
      },
      canDelete &&
        isOpen && {
          icon: 'pencil-outline',
          label: t('menu.edit'),
          onPress: () => navigation.navigate('ComposeAnswer', { questionId, answerId }),
        },
      canDelete && {
        icon: 'delete-outline',
        label: t('menu.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(() => store.dispatch(deleteAnswer(answer))),
      },
    ];
    showMenu({ title: text, items: items.filter(item => item !== false) });
  };
}
