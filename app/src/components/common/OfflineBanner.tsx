import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Whether the server is unreachable. The app root provides it, and every `Screen` reads it. */
export const IsOfflineContext = createContext(false);

export function OfflineBanner() {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-gutter py-2"
    >
      <Icon name="cloud-off-outline" size={16} color="warning-dark" />
      <AppText variant="caption" weight="semibold" color="warning-dark">
        {t('offline')}
      </AppText>
    </View>
  );
}
