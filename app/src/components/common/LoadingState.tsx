import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

const SPINNER_DELAY_MS = 2000;

interface LoadingStateProps {
  cardCount?: number;
  className?: string;
}

/** Skeleton cards, joined by a spinner when the call is slow. Has no padding of its own. */
export function LoadingState({ cardCount = 3, className = '' }: LoadingStateProps) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} className={`gap-3 ${className}`}>
      {isSlow && (
        <View className="flex-row items-center justify-center gap-2">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="caption" color="muted">
            {t('stillLoading')}
          </AppText>
        </View>
      )}
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3 p-4">
          <View className="h-4 w-24 rounded-full bg-subtle" />
          <View className="h-4 rounded-full bg-border" />
          <View className="h-4 w-2/3 rounded-full bg-border" />
        </Card>
      ))}
    </View>
  );
}
