import type { Dashboard } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

interface TotalsProps {
  dashboard: Dashboard;
}

export function Totals({ dashboard }: TotalsProps) {
  const { t } = useTranslation('dashboard');
  return (
    <View className="flex-row flex-wrap gap-2">
      {TOTAL_PAIRS.map(pair => (
        <View key={pair[0]} className="min-w-[170px] max-w-full grow flex-row gap-2">
          {pair.map(name => (
            <Card
              key={name}
              accessible
              role="group"
              aria-label={`${t(`totals.${name}`)}: ${dashboard[name]}`}
              className="min-w-20 shrink grow items-center px-1.5 py-2.5"
            >
              <AppText variant="headline" color={TOTAL_COLORS[name]}>
                {formatNumber(dashboard[name])}
              </AppText>
              <AppText variant="micro" weight="regular" color="muted">
                {t(`totals.${name}`)}
              </AppText>
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}
