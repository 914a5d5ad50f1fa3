import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatNumber } from '../../i18n';
import type { AnswerView } from '../../store';
import { AppText, Card, Icon, IconButton, Pill, Touchable, UserText } from '../common';
import { AnswerByline } from './AnswerByline';
import { FoldedText } from './FoldedText';
import { useAnswerMenu } from './useAnswerMenu';
import { VoteControl } from './VoteControl';

interface AnswerCardProps {
  answer: AnswerView;
  /** Whether the question is open. */
  isOpen: boolean;
  isAnonymous: boolean;
  /** Pills before the author. */
  badges?: ReactNode;
  /** Adds the comment button and folds long text. Left out in the thread itself. */
  onOpenThread?: () => void;
}

export function AnswerCard({ answer, isOpen, isAnonymous, badges, onOpenThread }: AnswerCardProps) {
  const { t } = useTranslation(['answers', 'common']);
  const openMenu = useAnswerMenu(answer, isOpen);
  const commentAmount = formatNumber(answer.commentCount);

  return (
    <Card role="article" testID="answer-card" className="flex-row">
      <VoteControl answer={answer} isOpen={isOpen} />
      {/* A shortcut for touch and mouse. Screen readers and keyboards use the two buttons inside. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onOpenThread}
        onLongPress={openMenu}
        className="flex-1 justify-between pb-1"
      >
        <View className="pl-1 pr-3.5 pt-3.5">
          {onOpenThread ? (
            <FoldedText text={answer.text} />
          ) : (
            <UserText hasLinks>{answer.text}</UserText>
          )}
        </View>
        <View className="flex-row items-end pl-1">
          <View className="min-h-target flex-1 flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-0.5 py-1">
            {answer.isPending ? (
              <Pill label={t('common:pending')} icon="clock-outline" tone="warning" />
            ) : (
              badges
            )}
            <AnswerByline answer={answer} isAnonymous={isAnonymous} />
          </View>
          {onOpenThread && (
            <Touchable
              aria-label={t('card.comments', { count: answer.commentCount, amount: commentAmount })}
              onPress={onOpenThread}
              className="min-h-target min-w-target flex-row items-center justify-end gap-1 rounded-xl pr-0.5"
            >
              <Icon name="comment-outline" size={16} color="muted" />
              <AppText variant="caption" color="muted">
                {commentAmount}
              </AppText>
            </Touchable>
          )}
          <IconButton
            icon="dots-horizontal"
            label={t('menu.open')}
            variant="plain"
            onPress={openMenu}
          />
        </View>
      </Pressable>
    </Card>
  );
}
