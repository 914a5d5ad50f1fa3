import type { Dashboard } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../i18n';
import { AppText, Card } from '../common';

interface ParticipationCardProps {
  dashboard: Dashboard;
}

export function ParticipationCard({ dashboard }: ParticipationCardProps) {
  const { t } = useTranslation('dashboard');
  const percent = dashboard.participationRate * 100;

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="subheading" weight="bold">
          {t('participationRate', { percent: Math.round(percent) })}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('participantsOfInvitees', {
            participants: formatNumber(dashboard.participants),
            invitees: formatNumber(dashboard.invitees),
          })}
        </AppText>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-success-light" style={{ width: `${percent}%` }} />
      </View>
    </Card>
  );
}
