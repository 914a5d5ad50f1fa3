import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Mark } from '../../components/common';

/** Fills the SSO popup until the window that opened it closes it. */
export function SsoCallbackScreen() {
  const { t } = useTranslation('auth');
  return (
    <View role="main" className="flex-1 items-center justify-center gap-4 bg-surface p-6">
      <Mark />
      <AppText color="muted" className="text-center">
        {t('finishingSso')}
      </AppText>
    </View>
  );
}
