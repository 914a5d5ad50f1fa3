import type { VoteCounts } from '@upwell/contract';
import { formatNumber, i18n } from '../../i18n';

/** "44 up, 3 down" */
export function formatVoteBreakdown({ upCount, downCount }: VoteCounts): string {
  return i18n.t('answers:vote.breakdown', {
    upCount: formatNumber(upCount),
    downCount: formatNumber(downCount),
  });
}
