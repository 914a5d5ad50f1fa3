import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

interface ListFooterProps {
  isLoading: boolean;
  hasError: boolean;
  onRetry: () => void;
}

/** The state of a paged list's next page. */
export function ListFooter({ isLoading, hasError, onRetry }: ListFooterProps) {
  const { t } = useTranslation(['common', 'errors']);

  if (isLoading) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('loading')}
        color={colors.primary}
        className="py-5"
      />
    );
  }
  if (!hasError) return null;
  return (
    <View className="items-center py-3">
      <AppText role="alert" variant="caption" color="muted" className="text-center">
        {t('errors:loadMoreFailed')}
      </AppText>
      <Button label={t('actions.retry')} variant="text" size="small" onPress={onRetry} />
    </View>
  );
}
