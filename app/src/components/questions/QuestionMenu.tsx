import { useNavigation } from '@react-navigation/native';
import { isQuestionOpen, type Question } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useQuestionActions } from '../../hooks/questions/useQuestionActions';
import { canShare } from '../../services/canShare';
import { selectProfile, useAppSelector } from '../../store';
import { IconButton, type MenuItem, useOverlay } from '../common';
import { copyQuestionLink, shareQuestionLink } from './questionLinks';

interface QuestionMenuProps {
  question: Question;
}

export function QuestionMenu({ question }: QuestionMenuProps) {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const { confirmClose, confirmDelete, askAgain } = useQuestionActions(question);
  const profile = useAppSelector(selectProfile);
  if (!profile) return null;

  const { webAppUrl } = profile;
  const { id: questionId, isMine } = question;

  function openMenu() {
    const isEditable = isMine && isQuestionOpen(question, new Date());
    const items: (MenuItem | false)[] = [
      {
        icon: 'link-variant',
        label: t('menu.copyLink'),
        description: t('menu.linkHint'),
        onPress: () => copyQuestionLink(webAppUrl, questionId),
      },
      canShare() && {
        icon: 'share-variant-outline',
        label: t('menu.shareLink'),
        opensSystemSheet: true,
        onPress: () => shareQuestionLink(webAppUrl, questionId),
      },
      isMine && {
        icon: 'account-group',
        label: t('menu.invitees'),
        onPress: () => navigation.navigate('QuestionInvitees', { questionId }),
      },
      isEditable && {
        icon: 'pencil-outline',
        label: t('menu.edit'),
        onPress: () => navigation.navigate('QuestionForm', { questionId }),
      },
      {
        icon: 'repeat',
        label: t('menu.askAgain'),
        description: t('menu.askAgainHint'),
        onPress: askAgain,
      },
      isEditable && { icon: 'lock-outline', label: t('menu.close'), onPress: confirmClose },
      isMine && {
        icon: 'delete-outline',
        label: t('menu.delete'),
        isDestructive: true,
        onPress: confirmDelete,
      },
    ];
    showMenu({ title: question.title, items: items.filter(item => item !== false) });
  }

  return <IconButton icon="dots-vertical" label={t('menu.open')} onPress={openMenu} />;
}
