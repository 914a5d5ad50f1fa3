import type { UnscoredAnswer, VoteValue } from '@upwell/contract';
import { View } from 'react-native';
import type { Verdict } from '../../hooks/answers/useQuickVote';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from '../common';
import { QuickVoteCard } from './QuickVoteCard';
import { SwipeableCard } from './SwipeableCard';

interface QuickVoteStackProps {
  answer: UnscoredAnswer;
  lastVerdict: Verdict | undefined;
  hasMore: boolean;
  isAnonymous: boolean;
  onVerdict: (value: VoteValue) => void;
}

/** The current card. The previous one stays mounted over it, to leave and to return on an undo. */
export function QuickVoteStack({
  answer,
  lastVerdict,
  hasMore,
  isAnonymous,
  onVerdict,
}: QuickVoteStackProps) {
  useAnnouncement(answer.text);
  const cards = [{ answer, value: undefined }, ...(lastVerdict ? [lastVerdict] : [])];

  return (
    <View aria-live="polite" className="z-10 mb-2 max-h-[440px] flex-1">
      {hasMore && <Card className="absolute inset-x-4 -bottom-2 top-2" />}
      {cards.map(card => (
        <SwipeableCard key={card.answer.id} verdict={card.value} onSwipe={onVerdict}>
          <QuickVoteCard answer={card.answer} isAnonymous={isAnonymous} />
        </SwipeableCard>
      ))}
    </View>
  );
}
