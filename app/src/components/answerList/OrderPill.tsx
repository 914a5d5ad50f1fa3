import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n';
import { shadows } from '../../theme/tokens';
import { AppText, Icon, Touchable } from '../common';

interface OrderPillProps {
  newCount: number;
  onPress: () => void;
}

/** Overlaps the bottom edge of its parent, and offers the order that the list is holding back. */
export function OrderPill({ newCount, onPress }: OrderPillProps) {
  const { t } = useTranslation('answers');
  const label =
    newCount > 0
      ? t('list.newAnswers', { count: newCount, amount: formatNumber(newCount) })
      : t('list.rankingChanged');

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute top-full -mt-1.5 min-h-target self-center rounded-2xl"
    >
      <View
        className="flex-row items-center gap-1 rounded-full bg-primary py-1 pl-2.5 pr-3.5"
        style={{ boxShadow: shadows.brand }}
      >
        <Icon name="arrow-up" size={16} color="white" />
        <AppText variant="caption" weight="semibold" color="white">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
