import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton, type IconButtonProps } from './IconButton';

interface RefreshButtonProps {
  isRefreshing: boolean;
  onRefresh: () => void;
  variant?: IconButtonProps['variant'];
}

/** The browser's counterpart of pull-to-refresh. Renders nothing on phones. */
export function RefreshButton({ isRefreshing, onRefresh, variant }: RefreshButtonProps) {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      icon="refresh"
      label={t('actions.refresh')}
      variant={variant}
      isBusy={isRefreshing}
      onPress={onRefresh}
    />
  );
}
