import type { Dashboard } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../i18n';
import { AppText, Card } from '../common';

const TOTAL_COLORS = {
  participants: 'primary',
  answers: 'accent',
  votes: 'info',
  comments: 'success',
} as const;

/** The tiles wrap in pairs, so that a narrow screen shows two rows of two. */
const TOTAL_PAIRS = [
  ['participants', 'answers'],
  ['votes', 'comments'],
] as const;

const MIN_PAIR_WIDTH = 174;

interface TotalsProps {
  dashboard: Dashboard;
}

export function Totals({ dashboard }: TotalsProps) {
  const { t } = useTranslation('dashboard');
  const { fontScale } = useWindowDimensions();
  const pairStyle = { flexBasis: MIN_PAIR_WIDTH * fontScale };

  return (
    <View className="flex-row flex-wrap gap-2">
      {TOTAL_PAIRS.map(pair => (
        <View key={pair[0]} className="shrink grow flex-row gap-2" style={pairStyle}>
          {pair.map(name => (
            <Card
              key={name}
              accessible
              role="group"
              aria-label={`${t(`totals.${name}`)}: ${dashboard[name]}`}
              className="flex-1 items-center py-2.5"
            >
              <AppText variant="headline" color={TOTAL_COLORS[name]}>
                {formatNumber(dashboard[name])}
              </AppText>
              <AppText
                variant="micro"
                weight="regular"
                color="muted"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`totals.${name}`)}
              </AppText>
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}
