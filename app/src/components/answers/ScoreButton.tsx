import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n';
import type { AnswerView } from '../../store';
import { AppText, Touchable } from '../common';
import { formatVoteBreakdown } from './formatVoteBreakdown';
import { RollingNumber } from './RollingNumber';

const COLORS_BY_VOTE = { 1: 'primary', 0: 'foreground', [-1]: 'danger' } as const;

interface ScoreButtonProps {
  answer: AnswerView;
}

/** The score. A tap shows its ups and downs apart. */
export function ScoreButton({ answer }: ScoreButtonProps) {
  const { t } = useTranslation('answers');
  const [expandedId, setExpandedId] = useState<string>();
  const isExpanded = expandedId === answer.id;

  return (
    <Touchable
      aria-label={t('vote.scoreLabel', {
        score: answer.score,
        breakdown: formatVoteBreakdown(answer),
      })}
      aria-expanded={isExpanded}
      onPress={() => setExpandedId(isExpanded ? undefined : answer.id)}
      className="min-h-target min-w-target items-center justify-center rounded-xl"
    >
      {isExpanded ? (
        <>
          <AppText
            variant="caption"
            weight="bold"
            color="primary"
          >{`+${formatNumber(answer.upCount)}`}</AppText>
          <AppText
            variant="caption"
            weight="bold"
            color="danger"
          >{`−${formatNumber(answer.downCount)}`}</AppText>
        </>
      ) : (
        <RollingNumber
          itemId={answer.id}
          value={answer.score}
          color={COLORS_BY_VOTE[answer.myVote]}
        />
      )}
    </Touchable>
  );
}
