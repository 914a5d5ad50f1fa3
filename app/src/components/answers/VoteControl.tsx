import type { VoteDirection } from '@upwell/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, Text, View } from 'react-native';
import {
  type AnswerView,
  pressVoteArrow,
  selectAnswer,
  selectIsOffline,
  useAppSelector,
  useAppStore,
} from '../../store';
import { AppText, IconTile } from '../common';
import { ScoreButton } from './ScoreButton';
import { VoteArrow } from './VoteArrow';

const ANNOUNCEMENTS = { 1: 'upvoted', 0: 'removed', [-1]: 'downvoted' } as const;

interface VoteControlProps {
  answer: AnswerView;
  /** Whether the question is open. */
  isOpen: boolean;
}

/** The score between two arrows. The viewer's own answer and a closed question have no arrows. */
export function VoteControl({ answer, isOpen }: VoteControlProps) {
  const { t } = useTranslation('answers');
  const store = useAppStore();
  const { id, questionId, myVote } = answer;
  const hasArrows = isOpen && !answer.isMine;
  // Online, every vote passes through the queue too briefly for a marker to be useful.
  const isPending = useAppSelector(state => answer.isVotePending && selectIsOffline(state));
  const [announcement, setAnnouncement] = useState({ id, message: '' });

  const castVote = useCallback(
    (direction: VoteDirection) => {
      store.dispatch(pressVoteArrow({ id, questionId }, direction));
      const result = selectAnswer(store.getState(), id);
      if (!result) return;
      const message = t(`vote.${ANNOUNCEMENTS[result.myVote]}`, { score: result.score });
      AccessibilityInfo.announceForAccessibility(message);
      setAnnouncement({ id, message });
    },
    [store, t, id, questionId],
  );

  return (
    <View className={`items-center px-1.5 ${hasArrows ? '' : 'max-h-32 justify-center'}`}>
      {hasArrows && <VoteArrow direction={1} isSelected={myVote === 1} onPress={castVote} />}
      <ScoreButton answer={answer} />
      {!hasArrows && (
        <AppText
          aria-hidden
          variant="micro"
          weight="regular"
          color="muted"
          className="pointer-events-none -mt-1.5 mb-2"
        >
          {t('vote.score')}
        </AppText>
      )}
      {hasArrows && <VoteArrow direction={-1} isSelected={myVote === -1} onPress={castVote} />}
      {isPending && (
        <View
          accessible
          role="img"
          aria-label={t('vote.pending')}
          className="pointer-events-none absolute right-0.5 top-1"
        >
          <IconTile icon="clock-outline" tone="warning" size={20} isRound />
        </View>
      )}
      {/* Browsers announce only through a live region. */}
      {Platform.OS === 'web' && (
        <Text aria-live="polite" className="sr-only">
          {announcement.id === id && announcement.message}
        </Text>
      )}
    </View>
  );
}
