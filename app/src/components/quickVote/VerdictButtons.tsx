import type { VoteValue } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../common';

/** Below this width, three large buttons do not fit in a row. */
const MIN_LARGE_WIDTH = 360;

interface VerdictButtonsProps {
  onVerdict: (value: VoteValue) => void;
}

export function VerdictButtons({ onVerdict }: VerdictButtonsProps) {
  const { t } = useTranslation('answers');
  const { width, fontScale } = useWindowDimensions();
  const size = width / fontScale < MIN_LARGE_WIDTH ? 'small' : 'large';

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('quickVote.down')}
        icon="arrow-down-bold-outline"
        variant="outline"
        size={size}
        className="grow"
        onPress={() => onVerdict(-1)}
      />
      <Button
        label={t('quickVote.skip')}
        variant="neutral"
        size={size}
        onPress={() => onVerdict(0)}
      />
      <Button
        label={t('quickVote.up')}
        icon="arrow-up-bold"
        size={size}
        className="grow-[2]"
        onPress={() => onVerdict(1)}
      />
    </View>
  );
}
