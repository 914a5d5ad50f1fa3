import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Verdict } from '../../hooks/answers/useQuickVote';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Card, EmptyState, IconTile } from '../common';
import { VERDICT_OPTIONS } from './verdicts';

interface QuickVoteSummaryProps {
  verdicts: Verdict[];
}

export function QuickVoteSummary({ verdicts }: QuickVoteSummaryProps) {
  const { t } = useTranslation('answers');
  useAnnouncement(t('quickVote.finished'));

  return (
    <View>
      <EmptyState
        icon="check-bold"
        tone="success"
        title={t('quickVote.finished')}
        message={t('quickVote.finishedHint')}
      />
      <View className="flex-row flex-wrap gap-2">
        {VERDICT_OPTIONS.map(({ value, name, icon, tone }) => (
          <Card key={name} accessible className="min-w-20 grow basis-0 items-center gap-0.5 py-4">
            <IconTile icon={icon} tone={tone} size={32} isRound />
            <AppText variant="headline">
              {verdicts.filter(verdict => verdict.value === value).length}
            </AppText>
            <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
              {t(`quickVote.tally.${name}`)}
            </AppText>
          </Card>
        ))}
      </View>
    </View>
  );
}
